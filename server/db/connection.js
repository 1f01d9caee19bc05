import { fileURLToPath } from 'node:url';
import knex from 'knex';
import pg from 'pg';
import { SECOND_MS, toIso } from '../../rules/time.js';
import { migrateJobSchema } from '../jobs/connection.js';
import { SetupError } from '../settings.js';

// Rows use the API's formats: dates as YYYY-MM-DD, instants as ISO strings, bigints as numbers.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIso);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Connects to `databaseUrl` and applies pending migrations. */
export async function openDatabase(databaseUrl, log) {
  const db = knex({
    client: 'pg',
    connection: { connectionString: databaseUrl, connectionTimeoutMillis: 5 * SECOND_MS },
    pool: { min: 0, max: 16 },
    acquireConnectionTimeout: 12 * SECOND_MS,
    // Keeps bound values, which may be personal data, out of error messages and logs.
    compileSqlOnError: false,
    log: { warn: (message) => log.debug(message), error: (message) => log.error(message) },
    migrations: { directory: fileURLToPath(new URL('./migrations', import.meta.url)) },
  });

  try {
    await db.raw('select 1');
  } catch (error) {
    await db.destroy();
    const cause = error.message || error.code;
    throw new SetupError(`Cannot connect to DATABASE_URL (${cause}). Check that PostgreSQL is up.`);
  }

  // The advisory lock serialises concurrent start-ups. Knex's own lock fails instead of blocking.
  await db.transaction(async (transaction) => {
    await transaction.raw(`select pg_advisory_xact_lock(hashtext('tabard migrations'))`);
    await migrateJobSchema(databaseUrl, log);
    await db.migrate.latest();
  });
  return db;
}
