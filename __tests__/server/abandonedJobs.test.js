import { enqueueMail } from '../../server/jobs/enqueue.js';
import { runTask as unlockAbandonedJobs } from '../../server/jobs/tasks/unlockAbandonedJobs.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

test.each([
  ['1 minute', 0],
  ['6 minutes', 1],
])('mail that another process locked %s ago is sent %i times', async (lockAge, expectedCount) => {
  await enqueueMail(server, [{ to: 'asha@example.org', subject: 'Shift changed', text: 'Gate 5' }]);
  await server.db.raw(
    `update graphile_worker._private_jobs
    set locked_by = gen_random_uuid(), locked_at = now() - cast(? as interval)
    where locked_by is null`,
    [lockAge],
  );

  await unlockAbandonedJobs({}, server.services);
  await server.runJobs();
  expect(server.sentMail).toHaveLength(expectedCount);
});
