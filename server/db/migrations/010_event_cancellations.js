export const up = (db) =>
  db.raw(`
    -- The shifts that were cancelled together with their event. Reinstating restores only these.
    create table event_cancellations (
      "eventId" uuid primary key references events,
      "shiftIds" uuid[] not null
    );
  `);

export const down = (db) => db.raw('drop table event_cancellations');
