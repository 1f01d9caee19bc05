import { randomUUID } from 'node:crypto';
import { createApiAgent } from '../../dev/server/apiAgent.js';
import { addDaysToDate, getLondonDate } from '../../rules/time.js';
import { enqueueJobs, enqueueMail } from '../../server/jobs/enqueue.js';
import { createCertificateFixture } from '../../test-utils/server/certificateFixture.js';
import { countBlockedQueries } from '../../test-utils/server/countBlockedQueries.js';
import {
  findFreePort,
  spawnServerProcess,
  startProductionServer,
  stopServerProcess,
} from '../../test-utils/server/productionServer.js';
import { waitUntil } from '../../test-utils/server/waitUntil.js';

let server;
let secondProcess;
let secondPort;
// The same admin, through each of the two processes.
let agents;

const spawnSecondProcess = () => spawnServerProcess({ ...server.env, PORT: String(secondPort) });

beforeAll(async () => {
  server = await startProductionServer();
  secondPort = await findFreePort();
  secondProcess = await spawnSecondProcess();
});

beforeEach(async () => {
  const admin = await server.createAdmin();
  agents = [admin, createApiAgent(`http://localhost:${secondPort}`, { token: admin.token })];
});

afterAll(async () => {
  await stopServerProcess(secondProcess);
  await server.stop();
});

test('a write sent to both processes is stored once and gets the same response', async () => {
  const body = { clientId: randomUUID(), name: 'The Oval' };
  const [first, second] = await Promise.all(agents.map((agent) => agent.ok.post('/venues', body)));
  expect(second).toEqual(first);
  expect((await agents[1].ok.get('/venues')).items).toHaveLength(1);
});

test('an ETag from one process is valid on the other until a write', async () => {
  const { headers } = await agents[0].get('/venues');
  const pollVenues = () => agents[1].get('/venues').set('If-None-Match', headers.etag);
  expect((await pollVenues()).status).toBe(304);
  await agents[0].ok.post('/venues', { name: 'The Oval' });
  expect((await pollVenues()).status).toBe(200);
});

test('the processes share rate limits', async () => {
  const statuses = [];
  for (let index = 0; index < 12; index += 1) {
    const response = await agents[index % 2].post('/auth/request-code', { email: agents[0].email });
    statuses.push(response.status);
  }
  expect(statuses).toEqual([...Array(10).fill(200), 429, 429]);
});

describe('jobs', () => {
  const DAILY_MAIL_TASKS = ['seal_past_events', 'send_expiry_reminders'];

  const queryJobs = () => server.db('graphile_worker.jobs');
  const waitForJobs = () => waitUntil(async () => !(await queryJobs().first()));
  const inviteUser = (agent, email) => agent.ok.post('/users', { name: 'Ben', email });
  const countMail = (email, subjectPattern = /./) =>
    server.sentMail.filter(({ to, subject }) => to === email && subjectPattern.test(subject))
      .length;

  const stopProcesses = (signal) =>
    Promise.all(
      [server.childProcess, secondProcess].map((child) => stopServerProcess(child, signal)),
    );

  async function startProcesses() {
    const spawns = [spawnServerProcess(server.env), spawnSecondProcess()];
    [server.childProcess, secondProcess] = await Promise.all(spawns);
  }

  /** Makes the fixture's event due a seal, and its steward due an expiry reminder. */
  async function addDailyWork({ event, addCertificate }) {
    const expiresOn = addDaysToDate(getLondonDate(Date.now()), 20);
    await addCertificate({ issuedOn: '2024-01-10', expiresOn });
    await server.db('events').where({ id: event.id }).update({ date: '2024-01-10' });
  }

  const countDailyMail = ({ admin, steward }) => ({
    seals: countMail(admin.email, /record seals/),
    reminders: countMail(steward.email, /expires on/),
  });

  /**
   * Starts `copyCount` jobs of each of DAILY_MAIL_TASKS on new work, and blocks them part-way until
   * `onBlocked()` has resolved. Returns the work's fixture.
   */
  async function blockDailyJobs(copyCount, onBlocked) {
    const fixture = await createCertificateFixture(server);
    await fixture.saveShift();
    await server.db.transaction(async (transaction) => {
      await transaction.raw('lock table seals, alerts in share mode');
      await addDailyWork(fixture);
      for (const taskName of DAILY_MAIL_TASKS) {
        await enqueueJobs(server, taskName, Array(copyCount).fill({}));
      }
      const jobCount = copyCount * DAILY_MAIL_TASKS.length;
      await waitUntil(async () => (await countBlockedQueries(server.db)) >= jobCount);
      await onBlocked?.();
    });
    return fixture;
  }

  test('each e-mail is sent once', async () => {
    const emails = Array.from({ length: 30 }, (unused, index) => `steward${index}@example.org`);
    const messages = emails.map((to) => ({ to, subject: 'Shift changed', text: 'Gate 5' }));
    await enqueueMail(server, messages);
    await waitForJobs();
    expect(emails.map((email) => countMail(email))).toEqual(emails.map(() => 1));
  });

  test('overlapping runs of a daily job send one e-mail', async () => {
    const fixture = await blockDailyJobs(2);
    await waitForJobs();
    expect(countDailyMail(fixture)).toEqual({ seals: 1, reminders: 1 });
  });

  test('an e-mail is not sent again if the connection is cut while its job is deleted', async () => {
    await waitForJobs();
    // A sequence is not rolled back, so only the first deletion is cut.
    await server.db.raw(`
      create sequence deletion_count;
      create function cut_first_deletion() returns trigger language plpgsql as $$ begin
        if nextval('deletion_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
        return old;
      end $$;
      create trigger cut_first_deletion before delete on graphile_worker._private_jobs for each row
      when (old.payload ->> 'to' = 'cut@example.org') execute function cut_first_deletion()`);
    await inviteUser(agents[0], 'cut@example.org');
    await waitForJobs();
    expect(countMail('cut@example.org')).toBe(1);
  });

  describe('after both processes are killed during the daily jobs, and restart a day later', () => {
    let fixture;

    // Backfill runs in time order, so the most frequent task is scheduled last.
    const hasBackfilled = () =>
      server
        .db('graphile_worker._private_known_crontabs')
        .where({ identifier: 'unlock_abandoned_jobs' })
        .whereRaw(`last_execution > now() - interval '1 hour'`)
        .first();

    beforeAll(async () => {
      fixture = await blockDailyJobs(1, () => stopProcesses('SIGKILL'));
      await server.db.raw(`
        select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));
        update graphile_worker._private_known_crontabs set last_execution = now() - interval '1 day';

        create table scheduled_runs (task_id integer, scheduled_at text);
        create function log_scheduled_run() returns trigger language plpgsql as $$ begin
          insert into scheduled_runs values (new.task_id, new.payload #>> '{_cron,ts}');
          return new;
        end $$;
        create trigger log_scheduled_run after update on graphile_worker._private_jobs for each row
        when (new.attempts > old.attempts and new.payload #>> '{_cron,backfilled}' = 'true')
        execute function log_scheduled_run()`);
      await startProcesses();
      await waitUntil(hasBackfilled);
      await waitForJobs();
    });

    test('each interrupted job sends its e-mail once', () => {
      expect(countDailyMail(fixture)).toEqual({ seals: 1, reminders: 1 });
    });

    test('each missed schedule runs once', async () => {
      const { rows } = await server.db.raw(`
        select distinct count(*)::integer as "runCount" from scheduled_runs
        group by task_id, scheduled_at`);
      expect(rows).toEqual([{ runCount: 1 }]);
    });

    test('a frequent job skips its schedules that were missed long ago', async () => {
      const { rows } = await server.db.raw(`
        select distinct scheduled_at::timestamptz > now() - interval '1 hour' as "isRecent"
        from scheduled_runs join graphile_worker._private_tasks task on task.id = task_id
        where identifier = 'unlock_abandoned_jobs'`);
      expect(rows).toEqual([{ isRecent: true }]);
    });
  });
});
