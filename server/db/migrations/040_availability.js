export const up = (db) =>
  db.raw(`
    -- "from" and "to" are London times as HH:mm. A "to" before "from" is on the next day.
    create table availability (
      id uuid not null default gen_random_uuid(),
      "orgId" uuid not null references organisations,
      "eventId" uuid not null references events,
      "userId" uuid not null references users,
      state text not null check (state in ('available', 'unavailable', 'partial')),
      "from" text,
      "to" text,
      note text not null default '',
      "answeredAt" timestamptz not null default now(),
      primary key ("eventId", "userId")
    );
  `);

export const down = (db) => db.raw('drop table availability');
