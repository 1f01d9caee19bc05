export const up = (db) =>
  db.raw(`
    -- "items" holds one { title, text, shiftId, version } for each change that the alert reports.
    create table alerts (
      id uuid primary key,
      number bigint generated always as identity,
      "userId" uuid not null references users,
      type text not null,
      items jsonb not null,
      "isRead" boolean not null default false,
      "createdAt" timestamptz not null
    );
    create index on alerts ("userId", number);

    create table device_tokens (
      "deviceToken" uuid primary key,
      "sessionId" uuid not null references sessions on delete cascade
    );
    create index on device_tokens ("sessionId");

    create table availability_reminders (
      "eventId" uuid primary key references events,
      "remindedAt" timestamptz not null
    );

    create table expiry_reminders (
      "certificateId" uuid not null references certificates on delete cascade,
      "thresholdDays" integer not null,
      primary key ("certificateId", "thresholdDays")
    );
  `);

export const down = (db) =>
  db.raw(`
    drop table expiry_reminders, availability_reminders, device_tokens, alerts`);
