/** The number of queries in the database of `db` that are waiting for a lock. */
export async function countBlockedQueries(db) {
  const { rowCount } = await db.raw(`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount;
}
