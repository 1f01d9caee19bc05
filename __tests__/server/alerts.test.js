import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { buildInterval, DAY_MS, toIso } from '../../rules/time.js';
import { listDeviceTokens } from '../../server/features/alerts/deviceTokens.js';
import { raiseAlerts } from '../../server/features/alerts/service.js';
import { commitWrite } from '../../server/http/transaction.js';
import { runTask as deleteOldAlerts } from '../../server/jobs/tasks/deleteOldAlerts.js';
import {
  createEventFixture,
  EVENT_DATE,
  toEventInstant,
} from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const MORNING = buildInterval(EVENT_DATE, '08:00', '11:00');
const getAlerts = async (agent) => (await agent.ok.get('/me/alerts')).items;

afterEach(() => jest.restoreAllMocks());

/** Runs the queued jobs and returns what they sent. */
async function deliverQueued() {
  Object.assign(server, { sentMail: [], sentPushes: [] });
  await server.runJobs();
  return { mail: server.sentMail, pushes: server.sentPushes };
}

/** An event fixture with one booked `shift` and an empty job queue. */
async function createBookedFixture() {
  const fixture = await createEventFixture(server);
  const shift = await fixture.saveShift();
  await deliverQueued();
  return { ...fixture, shift };
}

test('a moved shift is pushed with its event, both posts and its times', async () => {
  const { steward, shift, otherPost, saveShift } = await createBookedFixture();
  await saveShift({ ...shift, postId: otherPost.id });
  expect((await deliverQueued()).pushes).toMatchObject([
    {
      userIds: [steward.id],
      payload: {
        type: 'shift-changed',
        title: 'Shift changed: Town v Rovers',
        body: 'Post was Gate 4, now Gate 5. You are at Gate 5 on Sat 10 Jul, 18:00–22:00.',
        path: `/shifts/${shift.id}`,
      },
    },
  ]);
});

test('a change is e-mailed with a link to the shift', async () => {
  const { steward, shift, otherPost, saveShift } = await createBookedFixture();
  await saveShift({ ...shift, postId: otherPost.id });
  expect((await deliverQueued()).mail).toEqual([
    {
      to: steward.email,
      subject: 'Shift changed: Town v Rovers',
      text: expect.stringContaining(`https://tabard.example.org/shifts/${shift.id}`),
    },
  ]);
});

test('Taken off: one removal alert for the former holder, one booking alert for the new', async () => {
  const { steward, captain, shift, saveShift } = await createBookedFixture();
  await saveShift({ ...shift, userId: captain.id });
  const { pushes, mail } = await deliverQueued();
  expect(pushes.map(({ userIds, payload }) => [payload.title, ...userIds]).sort()).toEqual([
    ['New shift: Town v Rovers', captain.id],
    ['Taken off: Town v Rovers', steward.id],
  ]);
  expect(mail.map(({ to }) => to).sort()).toEqual([captain.email, steward.email].sort());
});

test('someone replaced during their shift is told that they are taken off', async () => {
  const { steward, captain, shift, saveShift } = await createBookedFixture();
  server.setTime(toEventInstant('18:15'));
  await saveShift({ ...shift, userId: captain.id });
  const { mail } = await deliverQueued();
  expect(mail.filter(({ to }) => to === steward.email)).toMatchObject([
    {
      subject: 'Taken off: Town v Rovers',
      text: expect.stringMatching(/no longer needed at Gate 4.*Your shift ended at 18:15\./),
    },
  ]);
});

test('a cancelled shift alerts its holder', async () => {
  const { shift, saveShift } = await createBookedFixture();
  await saveShift({ ...shift, cancelled: true });
  expect((await deliverQueued()).mail).toMatchObject([
    { subject: 'Shift cancelled: Town v Rovers' },
  ]);
});

test('a postponed event alerts its staff with both dates', async () => {
  const { admin, event } = await createBookedFixture();
  await admin.ok.patch(`/events/${event.id}`, { date: '2027-07-17' });
  expect((await deliverQueued()).mail).toMatchObject([
    { text: expect.stringContaining('was Sat 10 Jul, 18:00–22:00, now Sat 17 Jul, 18:00–22:00') },
  ]);
});

test('a cancelled event alerts its staff', async () => {
  const { admin, event } = await createBookedFixture();
  await admin.ok.patch(`/events/${event.id}`, { cancelled: true });
  expect((await deliverQueued()).mail).toMatchObject([
    { subject: 'Event cancelled: Town v Rovers' },
  ]);
});

test('two changes for one user in one save form one alert', async () => {
  const { shift, otherPost, buildShift, postRota } = await createBookedFixture();
  await postRota([{ ...shift, postId: otherPost.id }, buildShift(MORNING)]);
  const { mail } = await deliverQueued();
  expect(mail).toMatchObject([{ subject: '2 changes to your shifts' }]);
  expect(mail[0].text).toMatch(/Town v Rovers.*18:00–22:00.*Town v Rovers.*08:00–11:00/s);
});

test('two raiseAlerts calls in one write form one alert', async () => {
  const { steward } = await createBookedFixture();
  const { services, db } = server;
  const now = toIso(services.getTime());
  const context = { services, db, now, actor: steward, clientId: randomUUID() };
  const item = { userId: steward.id, title: 'New shift', text: 'Gate 4.' };
  await commitWrite(context, { topics: [] }, async (writeContext) => {
    await raiseAlerts(writeContext, 'shift-changed', [item]);
    await raiseAlerts(writeContext, 'shift-changed', [item]);
  });
  expect((await deliverQueued()).mail).toMatchObject([{ subject: '2 changes to your shifts' }]);
});

test('an unchanged save alerts nobody', async () => {
  const { shift, saveShift } = await createBookedFixture();
  await saveShift(shift);
  expect(await deliverQueued()).toEqual({ mail: [], pushes: [] });
});

test('a repeated save alerts once', async () => {
  const { admin, event, buildShift } = await createBookedFixture();
  const body = { clientId: randomUUID(), shifts: [buildShift(MORNING)] };
  await admin.ok.post(`/events/${event.id}/rota`, body);
  await admin.ok.post(`/events/${event.id}/rota`, body);
  expect((await deliverQueued()).mail).toMatchObject([{ subject: 'New shift: Town v Rovers' }]);
});

test('a failed save alerts nobody', async () => {
  const { buildShift, postRota } = await createBookedFixture();
  const { status } = await postRota([buildShift(MORNING), buildShift()]);
  expect(status).toBe(409);
  expect(await deliverQueued()).toEqual({ mail: [], pushes: [] });
});

test('mail is retried after an SMTP failure, without a second push', async () => {
  const { steward, saveShift } = await createBookedFixture();
  await saveShift(MORNING);
  jest.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  expect((await deliverQueued()).mail).toEqual([]);

  await server.db.raw(`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`);
  expect(await deliverQueued()).toMatchObject({ mail: [{ to: steward.email }], pushes: [] });
});

test('a sign-in code is sent while alert mail is still queued', async () => {
  const { steward, saveShift } = await createBookedFixture();
  await saveShift(MORNING);
  server.sentMail = [];
  await server.createAgent().ok.post('/auth/request-code', { email: steward.email });
  expect(server.sentMail).toMatchObject([{ subject: expect.stringContaining('sign-in code') }]);
});

test('a deactivated user is sent nothing', async () => {
  const { admin, steward } = await createBookedFixture();
  await admin.ok.patch(`/users/${steward.id}`, { active: false });
  expect(await deliverQueued()).toEqual({ mail: [], pushes: [] });
});

test('only its recipient can mark an alert read', async () => {
  const { steward, captain } = await createBookedFixture();
  const alertIds = (await getAlerts(steward)).map(({ id }) => id);
  await captain.ok.post('/me/alerts/read', { alertIds });
  expect(await getAlerts(steward)).toMatchObject([{ isRead: false }]);
  await steward.ok.post('/me/alerts/read', { alertIds });
  expect(await getAlerts(steward)).toMatchObject([{ isRead: true }]);
});

test('opening a shift reads its alert, but not the alert of a later change', async () => {
  const { steward, shift, otherPost, saveShift } = await createBookedFixture();
  await steward.ok.post(`/me/shifts/${shift.id}/seen`, { version: shift.version });
  expect(await getAlerts(steward)).toMatchObject([{ isRead: true }]);
  await saveShift({ ...shift, postId: otherPost.id });
  expect(await getAlerts(steward)).toMatchObject([{ isRead: false }, { isRead: true }]);
});

test('alerts are deleted after 90 days', async () => {
  const { steward } = await createBookedFixture();
  const getTime = () => server.services.getTime() + 91 * DAY_MS;
  await deleteOldAlerts({}, { db: server.db, getTime });
  expect(await getAlerts(steward)).toEqual([]);
});

test('Shared phone: a device token moves to the user who registered it last', async () => {
  const { steward, captain } = await createEventFixture(server);
  const deviceToken = randomUUID();
  await steward.ok.post('/me/device-tokens', { deviceToken });
  await captain.ok.post('/me/device-tokens', { deviceToken });
  expect(await listDeviceTokens(server.db, [steward.id])).toEqual([]);
  expect(await listDeviceTokens(server.db, [captain.id])).toEqual([deviceToken]);
});

test('a signed-out device has no token', async () => {
  const { steward } = await createEventFixture(server);
  await steward.ok.post('/me/device-tokens', { deviceToken: randomUUID() });
  await steward.ok.post('/auth/sign-out');
  expect(await listDeviceTokens(server.db, [steward.id])).toEqual([]);
});
