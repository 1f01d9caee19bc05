// Planning a rota reads the organisation's shifts near one date, however long its history is.
export const up = (db) => db.raw('create index shifts_org_end on shifts ("orgId", "end")');

export const down = (db) => db.raw('drop index shifts_org_end');
