export const up = (db) =>
  db.raw(`
    create extension if not exists btree_gist;

    create table events (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "venueId" uuid not null references venues,
      name text not null,
      date date not null,
      "rotaLocked" boolean not null default false,
      "briefingFileId" uuid references files,
      cancelled boolean not null default false,
      archived boolean not null default false
    );
    create index on events ("orgId", date);

    create table teams (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "eventId" uuid not null references events,
      name text not null,
      "captainId" uuid not null references users,
      archived boolean not null default false,
      unique ("eventId", id)
    );
    create index on teams ("captainId");

    -- "previous" holds the post, team and times that the assignee last saw.
    create table shifts (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "eventId" uuid not null references events,
      "postId" uuid not null references posts,
      "teamId" uuid not null,
      "userId" uuid references users,
      start timestamptz not null,
      "end" timestamptz not null check ("end" > start),
      cancelled boolean not null default false,
      version integer not null default 1,
      "updatedAt" timestamptz not null,
      "seenByUser" boolean not null default false,
      previous jsonb,
      foreign key ("eventId", "teamId") references teams ("eventId", id),
      -- Deferrable constraints are checked per statement, not per row, so two users can swap.
      constraint shifts_no_overlap
        exclude using gist ("userId" with =, tstzrange(start, "end") with &&)
        where (not cancelled and "userId" is not null) deferrable
    );
    create index on shifts ("eventId", "teamId");
    create index on shifts ("userId", "end");

    -- A copy of a shift at the time its assignee was removed. Their device may still be offline.
    create table former_assignments (
      "shiftId" uuid not null references shifts,
      "userId" uuid not null references users,
      "orgId" uuid not null references organisations,
      "eventId" uuid not null references events,
      "postId" uuid not null references posts,
      "teamId" uuid not null references teams,
      start timestamptz not null,
      "end" timestamptz not null,
      version integer not null,
      "updatedAt" timestamptz not null,
      "seenByUser" boolean not null,
      primary key ("shiftId", "userId")
    );
    create index on former_assignments ("eventId");
    create index on former_assignments ("userId", "end");

    -- One row per shift ("userId" is null for an open slot), plus one per former assignee.
    create view assignments as
    select id as "shiftId", "userId", "orgId", "eventId", "postId", "teamId", start, "end", version,
      "updatedAt", "seenByUser", previous, cancelled, false as former
    from shifts
    union all
    select "shiftId", "userId", "orgId", "eventId", "postId", "teamId", start, "end", version,
      "updatedAt", "seenByUser", null::jsonb, false, true
    from former_assignments;
  `);

export const down = (db) => db.raw('drop table former_assignments, shifts, teams, events cascade');
