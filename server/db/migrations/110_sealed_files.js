export const up = (db) =>
  db.raw(`
    -- The SHA-256 of each file that the sealed entries name, by file id. A hash is null if its file
    -- had not been uploaded. The column is null for a seal that covers entries only.
    alter table seals add "fileHashes" jsonb;
  `);

export const down = (db) => db.raw('alter table seals drop "fileHashes"');
