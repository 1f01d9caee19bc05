import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { runOnce } from 'graphile-worker';
import { createApiAgent } from '../../dev/server/apiAgent.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { toIso, toMillis } from '../../rules/time.js';
import { createApp } from '../../server/app.js';
import { openDatabase } from '../../server/db/connection.js';
import { createSession } from '../../server/features/auth/sessions.js';
import { createOrganisation } from '../../server/features/organisations/service.js';
import { createJobPool } from '../../server/jobs/connection.js';
import { buildRunnerOptions } from '../../server/jobs/runner.js';
import { createLogger } from '../../server/logger.js';
import { toEventInstant } from './fixtures.js';

/**
 * The real app, in this process, on a temporary database. Its clock starts at 12:00 on EVENT_DATE.
 * Mail, pushes and log lines are captured.
 */
export function createTestServer(settingOverrides = {}) {
  let nowMs;
  let database;
  const getTime = () => nowMs;

  const server = {
    sentMail: [],
    sentPushes: [],
    logLines: [],
    setTime(instant) {
      nowMs = toMillis(instant);
    },
    createAgent: (session) => createApiAgent(server.httpServer, { ...session, getTime }),
    async signIn(user) {
      return server.createAgent(await createSession({ db: server.db, now: toIso(nowMs) }, user.id));
    },
    async createAdmin({
      orgName = 'Aldermoor Town FC',
      email = `${randomUUID()}@example.org`,
    } = {}) {
      const input = { name: orgName, adminName: 'Sam Okafor', adminEmail: email };
      return server.signIn(await createOrganisation(server.db, input));
    },
    async runJobs() {
      const pgPool = createJobPool(database.url, server.services.log);
      // runOnce does not await the query that releases a job. Closing the pool does.
      await runOnce(buildRunnerOptions(server.services, pgPool)).finally(() => pgPool.end());
    },
  };

  function captureLogLine(line) {
    server.logLines.push(line);
    if (line.includes('"internal_error"')) process.stderr.write(line);
  }

  server.start = async () => {
    server.setTime(toEventInstant('12:00'));
    database = await createTemporaryDatabase();
    const log = createLogger('info', { write: captureLogLine });
    server.db = await openDatabase(database.url, log);
    server.services = {
      settings: {
        databaseUrl: database.url,
        publicUrl: 'https://tabard.example.org',
        trustProxy: 0,
        ...settingOverrides,
      },
      db: server.db,
      log,
      getTime,
      mailer: { send: async (message) => server.sentMail.push(message) },
      pushChannel: {
        send: async (userIds, payload) => server.sentPushes.push({ userIds, payload }),
      },
    };
    server.httpServer = createApp(server.services).listen(0, '127.0.0.1');
    await once(server.httpServer, 'listening');
  };

  server.reset = async () => {
    server.setTime(toEventInstant('12:00'));
    await server.db.raw(`
      select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
    Object.assign(server, { sentMail: [], sentPushes: [], logLines: [] });
  };

  server.stop = async () => {
    server.httpServer?.close();
    await server.db?.destroy();
    await database?.drop();
  };

  return server;
}
