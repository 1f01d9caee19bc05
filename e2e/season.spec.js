import { addDaysToDate, getLondonDate } from '../rules/time.js';
import { createEventFixture } from '../test-utils/server/fixtures.js';
import { buildStaffRows, buildWorkbook } from '../test-utils/server/staffFiles.js';
import { importStaff } from './support/accountSteps.js';
import { pressButton, submitSheet } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { copyEvent } from './support/setupSteps.js';

const STAFF_COUNT = 400;
const POST_COUNT = 50;
const TODAY = getLondonDate(Date.now());

/** Last week's match, with STAFF_COUNT slots across POST_COUNT posts. */
async function createPreviousEvent(server) {
  const fixture = await createEventFixture(server, { date: addDaysToDate(TODAY, -7) });
  const { admin, zone, event, buildShift } = fixture;
  const posts = await Promise.all(
    Array.from({ length: POST_COUNT }, (unused, index) =>
      admin.ok.post('/posts', { zoneId: zone.id, name: `Turnstile ${index + 1}`, x: 0.5, y: 0.5 }),
    ),
  );
  const shifts = Array.from({ length: STAFF_COUNT }, (unused, index) =>
    buildShift({ postId: posts[index % POST_COUNT].id, userId: null }),
  );
  await admin.ok.post(`/events/${event.id}/rota`, { shifts });
  return fixture;
}

/** Each imported steward answers through the API, as their phone would. */
async function submitAvailability(server, event) {
  const users = await server
    .db('users')
    .where({ orgId: event.orgId })
    .whereLike('email', 'steward%');
  for (const user of users) {
    const agent = await server.signIn(user);
    await agent.ok.postFieldWrite('/availability', { eventId: event.id, state: 'available' });
  }
}

test('from a spreadsheet of 400 and last match’s plan to a full, saved rota', async ({
  openApp,
  server,
}) => {
  const { admin, event: previousEvent } = await createPreviousEvent(server);
  const name = 'Town v Athletic';
  const page = await openApp(admin);

  await importStaff(page, {
    name: 'staff.xlsx',
    buffer: buildWorkbook(buildStaffRows(STAFF_COUNT)),
  });
  await copyEvent(page, previousEvent.name, { date: addDaysToDate(TODAY, 7), name });
  const event = await server.db('events').where({ orgId: admin.orgId, name }).first();
  await submitAvailability(server, event);

  await pressButton(page.getByRole('main'), /^Rota/);
  await pressButton(page, 'Fill open slots');
  await submitSheet(page, 'Use 400 proposals');
  await pressButton(page, 'Review and save');
  await expect(page.getByRole('dialog')).toContainText('400 people will be told');
  await submitSheet(page);

  await expect(page.getByRole('checkbox', { name: 'Filled: 400' })).toBeVisible();
  const [totals] = await server
    .db('shifts')
    .where({ eventId: event.id })
    .count('id as shiftCount')
    .countDistinct('userId as userCount');
  expect(totals).toEqual({ shiftCount: STAFF_COUNT, userCount: STAFF_COUNT });
});
