const BATCH_SIZE = 1000;

const queryEntries = (db, { eventId, lastEntryNumber }) =>
  db('entries').where({ eventId }).where('number', '<=', lastEntryNumber);

export async function countEntries(db, boundary) {
  const [{ count }] = await queryEntries(db, boundary).count();
  return count;
}

/** Loads the entries within `boundary` in number order. Batching keeps the event loop responsive. */
export async function loadEntries(db, boundary) {
  const entries = [];
  let batch;
  do {
    batch = await queryEntries(db, boundary)
      .where('number', '>', entries.at(-1)?.number ?? 0)
      .orderBy('number')
      .limit(BATCH_SIZE);
    entries.push(...batch);
  } while (batch.length === BATCH_SIZE);
  return entries;
}
