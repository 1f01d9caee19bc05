import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

export const buildSharedOptions = (log) => ({
  logger: new Logger(() => (level, message) => log[PINO_LEVELS[level]](message)),
  noHandleSignals: true,
});

/**
 * graphile-worker removes the error listeners of its own pool before it closes that pool, so a
 * connection that fails while a runner stops would end the process. This pool keeps its listeners.
 */
export function createJobPool(connectionString, log) {
  const logError = (error) => log.error(`Job runner connection failed: ${error.message}`);
  return new pg.Pool({ connectionString, max: 5 })
    .on('error', logError)
    .on('connect', (client) => client.on('error', logError));
}

export const migrateJobSchema = (databaseUrl, log) =>
  runMigrations({ ...buildSharedOptions(log), connectionString: databaseUrl });
