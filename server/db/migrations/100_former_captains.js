export const up = (db) =>
  db.raw(`
    -- A replaced captain's device may still hold actions that it queued before "replacedAt".
    create table former_captains (
      "teamId" uuid not null references teams,
      "userId" uuid not null references users,
      "replacedAt" timestamptz not null,
      primary key ("teamId", "userId")
    );
  `);

export const down = (db) => db.raw('drop table former_captains');
