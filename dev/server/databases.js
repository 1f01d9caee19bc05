import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { readSetting, SetupError } from '../../server/settings.js';

const EXAMPLE_SETTING = 'DATABASE_URL=postgres://user:password@localhost:5432/tabard_dev';

function getDevDatabaseUrl() {
  if (process.env.DATABASE_URL) return readSetting('databaseUrl', process.env);
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgres://${user}@localhost:5432/tabard_dev`;
}

function buildDatabaseUrl(databaseName) {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` on the PostgreSQL server's maintenance database. */
export async function runAdminQuery(sql, values) {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    const cause = error.message || error.code;
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${cause}). Start it, or name a role with CREATEDB: ${EXAMPLE_SETTING}`,
    );
  } finally {
    await client.end();
  }
}

/** Creates the dev database if it does not exist, and returns its URL. */
export async function ensureDevDatabase() {
  const url = getDevDatabaseUrl();
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await runAdminQuery(`create database ${pg.escapeIdentifier(name)}`);
  return url;
}

export async function createTemporaryDatabase() {
  const name = `tabard_temp_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`create database ${name}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runAdminQuery(`drop database ${name} with (force)`),
  };
}
