import { enqueueMail } from '../../server/jobs/enqueue.js';
import { runTask as unlockAbandonedJobs } from '../../server/jobs/tasks/unlockAbandonedJobs.js';
import { createEventFixture } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const lockJobs = (lockAge) =>
  server.db.raw(
    `update graphile_worker._private_jobs
    set locked_by = gen_random_uuid(), locked_at = now() - cast(? as interval)
    where locked_by is null`,
    [lockAge],
  );

test.each([
  ['1 minute', 0],
  ['6 minutes', 1],
])('mail that another process locked %s ago is sent %i times', async (lockAge, expectedCount) => {
  await enqueueMail(server, [{ to: 'asha@example.org', subject: 'Shift changed', text: 'Gate 5' }]);
  await lockJobs(lockAge);

  await unlockAbandonedJobs({}, server.services);
  await server.runJobs();
  expect(server.sentMail).toHaveLength(expectedCount);
});

test('two job runners send an abandoned alert’s push and e-mail once each', async () => {
  const { steward, saveShift } = await createEventFixture(server);
  await server.runJobs();
  server.sentMail = [];
  await saveShift();
  await lockJobs('6 minutes');

  await Promise.all([1, 2].map(() => unlockAbandonedJobs({}, server.services)));
  await Promise.all([server.runJobs(), server.runJobs()]);
  expect(server.sentPushes).toMatchObject([{ userIds: [steward.id] }]);
  expect(server.sentMail).toMatchObject([{ to: steward.email }]);
});
