import { addDaysToDate, toInstant } from '../../rules/time.js';
import { runTask as sendExpiryReminders } from '../../server/jobs/tasks/sendExpiryReminders.js';
import { createCertificateFixture } from '../../test-utils/server/certificateFixture.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const EXPIRES_ON = '2028-01-10';

async function createFixture() {
  const fixture = await createCertificateFixture(server);
  const certificate = await fixture.addCertificate({ expiresOn: EXPIRES_ON });
  await server.runJobs();
  return { ...fixture, certificate };
}

/** Runs the daily job `remainingDays` before EXPIRES_ON. Returns the subjects mailed to `user`. */
async function runDailyJob(user, remainingDays) {
  server.sentMail = [];
  server.setTime(toInstant(addDaysToDate(EXPIRES_ON, -remainingDays), '08:00'));
  await sendExpiryReminders({}, server.services);
  await server.runJobs();
  return server.sentMail.filter(({ to }) => to === user.email).map(({ subject }) => subject);
}

test('one e-mail is sent at 120, 30 and 7 days, and on expiry', async () => {
  const { steward } = await createFixture();
  const mailedDays = [];
  for (const remainingDays of [121, 120, 120, 119, 31, 30, 29, 8, 7, 0, -1, -2]) {
    const subjects = await runDailyJob(steward, remainingDays);
    mailedDays.push(...subjects.map(() => remainingDays));
  }
  expect(mailedDays).toEqual([120, 30, 7, -1]);
});

test('after missed runs, only the latest reminder is sent', async () => {
  const { steward } = await createFixture();
  expect(await runDailyJob(steward, -3)).toEqual(['Your Door licence has expired']);
});

test('a renewal stops the reminders', async () => {
  const { steward, addCertificate } = await createFixture();
  await addCertificate({ issuedOn: '2027-07-01' });
  expect(await runDailyJob(steward, 30)).toEqual([]);
});

test('a rejected renewal does not stop the reminders', async () => {
  const { steward, addCertificate, postReview } = await createFixture();
  await postReview(await addCertificate({ issuedOn: '2027-07-01' }), 'rejected', 'Wrong name');
  await server.runJobs();
  expect(await runDailyJob(steward, 30)).toEqual(['Your Door licence expires on 10 Jan 2028']);
});

test('a certificate that expired long ago gets no reminder', async () => {
  const { steward } = await createFixture();
  expect(await runDailyJob(steward, -60)).toEqual([]);
});
