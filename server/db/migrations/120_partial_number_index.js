// The predicate is always true, but it limits the index to queries that compare "number". Without
// statistics for an event, the planner would otherwise scan all its entries to find one user's.
export const up = (db) =>
  db.raw(`
    drop index entries_by_number;
    create index entries_by_number on entries ("eventId", number) where number is not null;
  `);

export const down = (db) =>
  db.raw(`
    drop index entries_by_number;
    create index entries_by_number on entries ("eventId", number);
  `);
