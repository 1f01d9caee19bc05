export const up = (db) =>
  db.raw(`
    -- start and "end" are the shift's times when the absence was reported.
    create table absences (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "eventId" uuid not null references events,
      "shiftId" uuid not null references shifts,
      "userId" uuid not null references users,
      start timestamptz not null,
      "end" timestamptz not null,
      reason text not null,
      "reportedAt" timestamptz not null,
      unique ("shiftId", "userId")
    );
    create index on absences ("eventId");
    create index on absences ("orgId", "end");

    -- An absence is resolved once its shift is reassigned, cancelled or moved to other hours.
    create view unresolved_absences as
    select a.id, a."orgId", a."eventId", a."shiftId", a."userId", a.reason, a."reportedAt",
      s."teamId", s.start, s."end"
    from absences a
    join shifts s on s.id = a."shiftId" and s."userId" = a."userId" and not s.cancelled
      and s.start < a."end" and a.start < s."end";
  `);

export const down = (db) => db.raw('drop table absences cascade');
