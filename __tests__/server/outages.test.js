import { createApiAgent } from '../../dev/server/apiAgent.js';
import { runAdminQuery } from '../../dev/server/databases.js';
import {
  spawnServerProcess,
  startProductionServer,
  stopServerProcess,
  terminateConnections,
} from '../../test-utils/server/productionServer.js';
import { startSmtpListener } from '../../test-utils/server/smtpListener.js';
import { waitUntil } from '../../test-utils/server/waitUntil.js';

let server;
let admin;

beforeAll(async () => {
  server = await startProductionServer();
  admin = await server.createAdmin();
});
afterAll(() => server.stop());

const inviteUser = (email) => admin.ok.post('/users', { name: 'Ben Hughes', email });
const getMessagesTo = (email) => server.smtp.messages.filter(({ to }) => to === email);

async function runWithDatabaseDown(task) {
  await runAdminQuery(`alter database ${server.databaseName} allow_connections false`);
  await terminateConnections(server);
  try {
    return await task();
  } finally {
    await runAdminQuery(`alter database ${server.databaseName} allow_connections true`);
  }
}

async function runWithSmtpDown(task) {
  await server.smtp.close();
  try {
    return await task();
  } finally {
    server.smtp = await startSmtpListener(server.smtp.port);
  }
}

test.each(['/health', '/me/shifts'])(
  'GET %s returns 503 while the database is down',
  async (path) => {
    const { status, body } = await runWithDatabaseDown(() => admin.get(path));
    expect({ status, code: body.error.code }).toEqual({
      status: 503,
      code: 'database_unavailable',
    });
  },
);

test('requests and jobs resume after a database outage', async () => {
  const logLineCount = server.childProcess.logLines.length;
  const hasWorkerFailed = () =>
    server.childProcess.logLines
      .slice(logLineCount)
      .some((line) => /not currently accepting connections/.test(line));
  await runWithDatabaseDown(() => waitUntil(hasWorkerFailed));

  await inviteUser('after-outage@example.org');
  await waitUntil(() => getMessagesTo('after-outage@example.org').length > 0);
  expect((await admin.get('/health')).status).toBe(200);
});

test('jobs run after the job runner’s first query fails', async () => {
  async function cancelBlockedQueries() {
    const { rowCount } = await server.db.raw(`
      select pg_cancel_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount > 0;
  }
  await stopServerProcess(server.childProcess);
  await server.db.transaction(async (transaction) => {
    await transaction.raw('lock table graphile_worker._private_tasks');
    server.childProcess = await spawnServerProcess(server.env);
    await waitUntil(cancelBlockedQueries);
  });

  await inviteUser('after-start@example.org');
  await waitUntil(() => getMessagesTo('after-start@example.org').length > 0);
  expect(getMessagesTo('after-start@example.org')).toHaveLength(1);
});

test('the server keeps running if a job’s deletion is retried after its runner has stopped', async () => {
  // As in a PostgreSQL restart: the runner retries after the first error, and stops at the second.
  await server.db.raw(`
    create function fail_runner_deletion() returns trigger language plpgsql as $$ begin
      if current_query() like '%complete_jobs%' then return old; end if;
      if old.payload ->> 'to' = 'first@example.org' then raise cannot_connect_now; end if;
      if old.payload ->> 'to' = 'second@example.org' then raise admin_shutdown; end if;
      return old;
    end $$;
    create trigger fail_runner_deletion before delete on graphile_worker._private_jobs
    for each row execute function fail_runner_deletion()`);
  await inviteUser('first@example.org');
  await waitUntil(() => getMessagesTo('first@example.org').length > 0);
  await inviteUser('second@example.org');

  const { childProcess } = server;
  const hasRetried = () =>
    childProcess.logLines.some((line) => /pool after calling end.*Job runner failed/.test(line));
  await waitUntil(() => hasRetried() || childProcess.exitCode !== null);
  expect(childProcess.exitCode).toBeNull();
});

test('a code request returns mail_unavailable while the SMTP server is down', async () => {
  const { body } = await runWithSmtpDown(() =>
    createApiAgent(server.url).post('/auth/request-code', { email: admin.email }),
  );
  expect(body.error.code).toBe('mail_unavailable');
});

test('an invitation that fails during an SMTP outage is delivered afterwards', async () => {
  await runWithSmtpDown(async () => {
    await inviteUser('retried@example.org');
    await waitUntil(() => server.db('graphile_worker.jobs').whereNotNull('last_error').first());
  });
  await waitUntil(() => getMessagesTo('retried@example.org').length > 0);
  expect(getMessagesTo('retried@example.org')).toHaveLength(1);
});

test('SIGTERM stops the server with exit code 0', async () => {
  await stopServerProcess(server.childProcess);
  expect(server.childProcess.exitCode).toBe(0);
});
