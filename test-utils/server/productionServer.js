import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { createApiAgent } from '../../dev/server/apiAgent.js';
import { createTemporaryDatabase, runAdminQuery } from '../../dev/server/databases.js';
import { toIso } from '../../rules/time.js';
import { openDatabase } from '../../server/db/connection.js';
import { createSession } from '../../server/features/auth/sessions.js';
import { createOrganisation } from '../../server/features/organisations/service.js';
import { createLogger } from '../../server/logger.js';
import { startSmtpListener } from './smtpListener.js';
import { waitUntil } from './waitUntil.js';

export async function findFreePort() {
  const netServer = createServer().listen(0, '127.0.0.1');
  await once(netServer, 'listening');
  const { port } = netServer.address();
  await once(netServer.close(), 'close');
  return port;
}

/** Runs `npm start`'s entry point with `env`, and resolves to the child process once it listens. */
export async function spawnServerProcess(env) {
  const child = spawn(process.execPath, ['server/main.js'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.logLines = [];
  createInterface(child.stdout).on('line', (line) => child.logLines.push(line));
  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return child.logLines.some((line) => line.includes('Tabard is listening'));
  });
  return child;
}

export async function stopServerProcess(child, signal = 'SIGTERM') {
  if (child.kill(signal)) await once(child, 'exit');
}

export const terminateConnections = ({ databaseName }) =>
  runAdminQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );

/** The production server as a child process, with a temporary database and an SMTP listener. */
export async function startProductionServer(envOverrides = {}) {
  const database = await createTemporaryDatabase();
  const db = await openDatabase(database.url, createLogger('error'));
  const smtp = await startSmtpListener();
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    MAIL_FROM: 'Tabard <tabard@example.org>',
    PUBLIC_URL: url,
    PORT: String(port),
    ...envOverrides,
  };

  const server = {
    url,
    env,
    db,
    smtp,
    databaseName: database.name,
    sentMail: smtp.messages,
    childProcess: await spawnServerProcess(env),
    signIn: async (user) =>
      createApiAgent(url, await createSession({ db, now: toIso(Date.now()) }, user.id)),
    async createAdmin() {
      const input = {
        name: 'Aldermoor Town FC',
        adminName: 'Sam Okafor',
        adminEmail: `${randomUUID()}@example.org`,
      };
      return server.signIn(await createOrganisation(db, input));
    },
    async stop() {
      await stopServerProcess(server.childProcess);
      await Promise.all([server.smtp.close(), db.destroy()]);
      await database.drop();
    },
  };
  return server;
}
