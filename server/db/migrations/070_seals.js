export const up = (db) =>
  db.raw(`
    create index entries_by_number on entries ("eventId", number);

    -- "sha256" covers the event's entries up to and including "lastEntryNumber".
    create table seals (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "eventId" uuid not null references events,
      source text not null check (source in ('export', 'morning')),
      "lastEntryNumber" bigint not null,
      "entryCount" integer not null,
      sha256 text not null,
      "sealedAt" timestamptz not null
    );
    create index on seals ("eventId");
    create index on seals (sha256);

    -- One row per file that the server produced in full. "sha256" covers the file's bytes.
    create table exports (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "eventId" uuid references events,
      "sealId" uuid references seals,
      kind text not null check (kind in ('evidence', 'report', 'hours')),
      "fileName" text not null,
      sha256 text not null,
      "issuedToId" uuid not null references users,
      "issuedToName" text not null,
      "issuedAt" timestamptz not null
    );
    create index on exports ("eventId");
    create index on exports (sha256);

    create trigger append_only before update or delete or truncate on seals
    for each statement execute function reject_modification();
    create trigger append_only before update or delete or truncate on exports
    for each statement execute function reject_modification();
  `);

export const down = (db) => db.raw('drop table exports, seals; drop index entries_by_number');
