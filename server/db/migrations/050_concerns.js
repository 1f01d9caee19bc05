export const up = (db) =>
  db.raw(`
    -- Names and the plan are copied when the concern is reported. "updates" lists status changes.
    create table concerns (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "eventId" uuid not null references events,
      "userId" uuid not null references users,
      "reporterName" text not null,
      source text not null check (source in ('app', 'radio', 'pre_check')),
      "preCheckId" uuid,
      category text not null,
      description text not null,
      urgent boolean not null,
      "photoFileId" uuid references files,
      "floorId" uuid not null references floors,
      "floorLabel" text not null,
      "planFileId" uuid references files,
      "planWidthPx" integer not null,
      "planHeightPx" integer not null,
      x double precision not null check (x between 0 and 1),
      y double precision not null check (y between 0 and 1),
      "postId" uuid references posts,
      "postName" text,
      lat double precision,
      lng double precision,
      "createdAt" timestamptz not null,
      "deviceAt" timestamptz not null,
      "receivedAt" timestamptz not null,
      "clockFlag" text,
      status text not null default 'open'
        check (status in ('open', 'acknowledged', 'resolved', 'withdrawn')),
      updates jsonb not null default '[]'
    );
    create index on concerns ("eventId");
    create index on concerns ("userId", "createdAt");
    create index on concerns ("preCheckId") where "preCheckId" is not null;
    create index on concerns ("orgId") where status = 'open';
  `);

export const down = (db) => db.raw('drop table concerns');
