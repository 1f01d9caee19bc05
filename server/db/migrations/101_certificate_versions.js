export const up = (db) =>
  db.raw(`
    -- A copy of a certificate as it stood until it was reviewed or removed at "supersededAt".
    create table certificate_versions (
      "versionNumber" bigint generated always as identity primary key,
      id uuid not null,
      "userId" uuid not null references users,
      "typeId" uuid not null references certificate_types,
      number text not null,
      "issuedOn" date not null,
      "expiresOn" date,
      review text not null,
      "createdAt" timestamptz not null,
      "supersededAt" timestamptz not null
    );
    create index on certificate_versions ("userId");
  `);

export const down = (db) => db.raw('drop table certificate_versions');
