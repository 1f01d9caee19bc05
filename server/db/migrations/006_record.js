export const up = (db) =>
  db.raw(`
    -- "userId" is the subject of the entry and "actorId" its author. "detail" is a snapshot of
    -- names, location and licences, so later edits to those rows do not alter the entry.
    create table entries (
      number bigint generated always as identity primary key,
      id uuid not null unique,
      "eventId" uuid not null references events,
      kind text not null,
      action text not null,
      "subjectId" uuid,
      "shiftId" uuid references shifts,
      "postId" uuid references posts,
      "userId" uuid references users,
      "actorId" uuid not null references users,
      "actorName" text not null,
      "occurredAt" timestamptz not null,
      "receivedAt" timestamptz not null,
      "deviceAt" timestamptz,
      "clockFlag" text check ("clockFlag" in ('wrong', 'changed')),
      "deviceId" uuid,
      "sequenceNumber" bigint,
      lat double precision,
      lng double precision,
      "voidedEntryId" uuid references entries (id),
      "licenceState" text,
      flags text[] not null,
      detail jsonb not null
    );
    create index on entries ("eventId", kind, "userId");

    create function reject_modification() returns trigger language plpgsql as $$
    begin
      raise exception 'Table % is append-only', tg_table_name;
    end $$;

    create trigger append_only before update or delete or truncate on entries
    for each statement execute function reject_modification();
  `);

export const down = (db) => db.raw('drop table entries; drop function reject_modification');
