import { Logger, runMigrations } from 'graphile-worker';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

export const buildConnectionOptions = (connectionString, log) => ({
  connectionString,
  logger: new Logger(() => (level, message) => log[PINO_LEVELS[level]](message)),
  noHandleSignals: true,
});

export const migrateJobSchema = (databaseUrl, log) =>
  runMigrations(buildConnectionOptions(databaseUrl, log));
