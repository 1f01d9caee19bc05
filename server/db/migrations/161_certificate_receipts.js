// "receivedAt" is null in earlier rows, which count as received at "createdAt".
export const up = (db) =>
  db.raw(`
    alter table certificates add column "receivedAt" timestamptz;
    alter table certificate_versions add column "receivedAt" timestamptz;
  `);

export const down = (db) =>
  db.raw(`
    alter table certificates drop column "receivedAt";
    alter table certificate_versions drop column "receivedAt";
  `);
