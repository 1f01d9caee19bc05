export const up = (db) =>
  db.raw(`
    create table certificate_types (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      name text not null,
      "validityMonths" integer check ("validityMonths" > 0),
      "requiredForRole" boolean not null default false,
      "allowOverride" boolean not null default false,
      archived boolean not null default false
    );
    create index on certificate_types ("orgId");

    create table certificates (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "userId" uuid not null references users,
      "typeId" uuid not null references certificate_types,
      number text not null,
      "issuedOn" date not null,
      "expiresOn" date,
      "computedExpiresOn" date,
      "imageFileId" uuid references files,
      review text not null default 'unchecked'
        check (review in ('unchecked', 'checked', 'rejected')),
      "reviewNote" text,
      "reviewedBy" uuid references users,
      "reviewedAt" timestamptz,
      "createdAt" timestamptz not null
    );
    create index on certificates ("userId");
    create index on certificates ("orgId", "expiresOn");
  `);

export const down = (db) => db.raw('drop table certificates, certificate_types');
