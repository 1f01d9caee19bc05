import { EventEmitter } from 'node:events';
import { runAdminQuery } from '../../dev/server/databases.js';
import { enqueueMail } from '../../server/jobs/enqueue.js';
import { trackJobs } from '../../server/jobs/jobTracker.js';
import { importUnsandboxed } from '../../test-utils/server/importUnsandboxed.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const { createJobPool } = await importUnsandboxed('server/jobs/connection.js');
const { startJobRunner } = await importUnsandboxed('server/jobs/runner.js');

const server = setUpTestServer();

describe('the pool of a stopped runner', () => {
  let pgPool;
  let client;

  beforeEach(async () => {
    const { settings, log } = server.services;
    pgPool = createJobPool(settings.databaseUrl, log);
    const runner = await startJobRunner(server.services, { pgPool });
    await runner.stop();
    client = await pgPool.connect();
  });
  afterEach(() => pgPool.end());

  const terminateClient = () =>
    Promise.all([
      new Promise((resolve) => client.once('end', resolve)),
      runAdminQuery('select pg_terminate_backend($1)', [client.processID]),
    ]);

  test('logs the failure of an idle connection', async () => {
    client.release();
    await terminateClient();
    expect(server.logLines.join()).toContain('Job runner connection failed');
  });

  test('logs the failure of a connection that is in use', async () => {
    await terminateClient();
    client.release();
    expect(server.logLines.join()).toContain('Job runner connection failed');
  });
});

describe('releasing the jobs of a stopped runner', () => {
  const POOL_ID = 'pool-stopped';
  let events;
  let releaseJobs;

  const queryJobs = () => server.db('graphile_worker._private_jobs');

  async function addLockedJob(poolId) {
    await enqueueMail(server, [{ to: 'asha@example.org', subject: 'Moved', text: 'Gate 5' }]);
    const [job] = await queryJobs().update({ locked_by: poolId, locked_at: 'now' }, ['id']);
    return job;
  }

  beforeEach(async () => {
    await queryJobs().delete();
    events = new EventEmitter();
    releaseJobs = trackJobs(events);
    events.emit('pool:create', { workerPool: { id: POOL_ID } });
  });

  test('deletes a job that succeeded', async () => {
    events.emit('job:success', { job: await addLockedJob(POOL_ID) });
    await releaseJobs(server.db);
    expect(await queryJobs()).toEqual([]);
  });

  test('unlocks a job that did not succeed', async () => {
    await addLockedJob(POOL_ID);
    await releaseJobs(server.db);
    expect(await queryJobs()).toMatchObject([{ locked_by: null }]);
  });

  test('leaves another runner’s job locked', async () => {
    await addLockedJob('pool-running');
    await releaseJobs(server.db);
    expect(await queryJobs()).toMatchObject([{ locked_by: 'pool-running' }]);
  });
});
