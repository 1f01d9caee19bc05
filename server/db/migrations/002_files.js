export const up = (db) =>
  db.raw(`
    -- "bytes" is null from when a record first references the id until the upload completes.
    create table files (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "ownerId" uuid not null references users,
      kind text not null check (kind in ('photo', 'plan', 'briefing')),
      "uploadHash" text,
      "contentType" text,
      "widthPx" integer,
      "heightPx" integer,
      "storedAt" timestamptz,
      bytes bytea
    );
    alter table files alter bytes set storage external;

    create table file_attachments (
      "fileId" uuid not null references files,
      purpose text not null,
      "subjectId" uuid not null,
      primary key ("fileId", purpose, "subjectId")
    );

    alter table users add foreign key ("photoFileId") references files;
  `);

export const down = (db) => db.raw('drop table file_attachments, files cascade');
