const BATCH_SIZE = 1000;

const queryEntries = (db, { eventId, lastEntryNumber }) =>
  db('entries').where({ eventId }).where('number', '<=', lastEntryNumber);

export async function countEntries(db, boundary) {
  const [{ count }] = await queryEntries(db, boundary).count();
  return count;
}

/** The entries within `boundary`, in number order, as JSON arrays that are cheap to pass to a worker. */
export async function loadEntryBatches(db, boundary) {
  const batches = [];
  let entries = [];
  do {
    entries = await queryEntries(db, boundary)
      .where('number', '>', entries.at(-1)?.number ?? 0)
      .orderBy('number')
      .limit(BATCH_SIZE);
    batches.push(JSON.stringify(entries));
  } while (entries.length === BATCH_SIZE);
  return batches;
}
