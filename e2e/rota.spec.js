import { addDaysToDate, buildInterval, getLondonDate } from '../rules/time.js';
import { createEventFixture } from '../test-utils/server/fixtures.js';
import { findViolations } from './support/accessibility.js';
import {
  fillFields,
  getButton,
  getText,
  pressButton,
  selectOption,
  submitSheet,
} from './support/actions.js';
import { goOffline, goOnline, PHONE_VIEWPORT, waitForStoredDraft } from './support/device.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { addSlots, assignOpenSlot, getSlot, openReview, saveRota } from './support/rotaSteps.js';

const EVENT_DATE = addDaysToDate(getLondonDate(Date.now()), 7);

const test = baseTest.extend({
  /** Asha Patel holds `shift` at Gate 4, and `slot` at Gate 5 is open. Both are 18:00 to 22:00. */
  rota: async ({ server, openApp }, provide) => {
    const fixture = await createEventFixture(server, { date: EVENT_DATE });
    const { admin, event, otherPost, saveShift } = fixture;
    await provide({
      ...fixture,
      shift: await saveShift(),
      slot: await saveShift({ postId: otherPost.id, userId: null }),
      openRota: (options) =>
        openApp(admin, { path: `/control/rota?eventId=${event.id}`, ...options }),
      loadShift: ({ id }) => server.db('shifts').where({ id }).first(),
    });
  },
});

const getDialog = (page) => page.getByRole('dialog');

async function retimeShift(page, name, fields) {
  await getSlot(page, name).click();
  await pressButton(page, 'Change times');
  await fillFields(page, fields);
  await submitSheet(page, 'Apply');
}

test('several slots are added to several posts at once', async ({ rota }) => {
  const page = await rota.openRota({ viewport: PHONE_VIEWPORT });
  await addSlots(page, ['All of North Stand'], { 'Slots at each post': '3' });
  await saveRota(page);
  await expect(getText(page, '1 of 8 filled')).toBeVisible();
  expect(await rota.getBoardRows()).toHaveLength(8);
});

test('staged edits survive a reload without being saved', async ({ rota }) => {
  const page = await rota.openRota();
  await assignOpenSlot(page, 'Gate 5', 'Carys Morgan');
  await expect(getText(page, '1 unsaved change')).toBeVisible();
  await waitForStoredDraft(page, rota.captain.id);
  await page.reload();
  await expect(getSlot(page, 'Carys Morgan')).toContainText('Unsaved');
  expect(await rota.loadShift(rota.slot)).toMatchObject({ userId: null });
});

test('the list of people puts the available first and says why others are not', async ({
  rota,
}) => {
  const eventId = rota.event.id;
  const zoe = await rota.createUser('Zoë Rahimi');
  await zoe.ok.postFieldWrite('/availability', { eventId, state: 'available' });
  await rota.captain.ok.postFieldWrite('/availability', { eventId, state: 'unavailable' });
  const page = await rota.openRota();
  await pressButton(page, /^Assign Gate 5/);
  await expect(getButton(getDialog(page), /Steward|Captain|Control room/)).toHaveText([
    /Zoë Rahimi/,
    /Sam Okafor.*No answer/,
    /Carys Morgan.*Unavailable/,
    /Asha Patel.*Booked 18:00–22:00 at Gate 4/,
  ]);
});

test('a swap lists who will be told before it is saved', async ({ rota }) => {
  await rota.saveShift({ ...rota.slot, userId: rota.captain.id });
  const page = await rota.openRota();
  await getSlot(page, 'Asha Patel').click();
  await getSlot(page, 'Carys Morgan').click();
  await pressButton(page, 'Swap');
  await openReview(page);
  await expect(getDialog(page)).toContainText(/2 people will be toldAsha PatelTaken off Gate 4/);
  await submitSheet(page);
  expect(await rota.loadShift(rota.shift)).toMatchObject({ userId: rota.captain.id });
  expect(await rota.loadShift(rota.slot)).toMatchObject({ userId: rota.steward.id });
});

test('clearing a search lists every slot again', async ({ rota }) => {
  const page = await rota.openRota();
  await fillFields(page, { 'Search name, post or tabard': 'asha' });
  await expect(getSlot(page, 'Open slot')).toBeHidden();
  await pressButton(page, 'Clear search');
  await expect(getSlot(page, 'Open slot')).toBeVisible();
});

test('a shift is moved to another post', async ({ rota }) => {
  const page = await rota.openRota();
  await getSlot(page, 'Asha Patel').click();
  await pressButton(page, 'Move');
  await selectOption(page, 'Post', 'Gate 5');
  await submitSheet(page, 'Apply');
  await saveRota(page);
  expect(await rota.loadShift(rota.shift)).toMatchObject({ postId: rota.otherPost.id });
});

test('a whole zone is cancelled by selection', async ({ rota }) => {
  const page = await rota.openRota();
  await page.getByRole('checkbox', { name: 'All slots at North Stand' }).click();
  await pressButton(page, 'Cancel slots');
  await saveRota(page);
  await expect(getText(page, 'No slots yet')).toBeVisible();
  expect(await rota.loadShift(rota.shift)).toMatchObject({ cancelled: true });
});

test('a stale save names the shift and loses no staged work', async ({ rota }) => {
  const ben = await rota.createUser('Ben Hughes');
  const secondAdmin = await rota.createUser('Moira Keane', 'admin');
  const page = await rota.openRota();
  await assignOpenSlot(page, 'Gate 5', 'Carys Morgan');
  await retimeShift(page, 'Asha Patel', { End: '23:00' });

  // The second admin's save commits just before this one, so no poll can reveal it first.
  await page.context().route('**/api/events/*/rota', async (route) => {
    if (route.request().method() === 'POST') {
      const shifts = [{ ...rota.shift, userId: ben.id }];
      await secondAdmin.ok.post(`/events/${rota.event.id}/rota`, { shifts });
    }
    await route.continue();
  });
  await openReview(page);
  await pressButton(page, 'Save');
  await expect(getDialog(page)).toContainText('Theirs: Ben Hughes · Gate 4, 18:00–22:00');
  await expect(getButton(page, 'Save')).toBeDisabled();

  await pressButton(page, 'Keep mine');
  await submitSheet(page);
  expect(await rota.loadShift(rota.slot)).toMatchObject({ userId: rota.captain.id });
  expect(await rota.loadShift(rota.shift)).toMatchObject({
    userId: ben.id,
    ...buildInterval(EVENT_DATE, '18:00', '23:00'),
  });
});

test('the edits of an offline save that is later refused can be restored', async ({ rota }) => {
  const page = await rota.openRota({ goesOffline: true });
  await assignOpenSlot(page, 'Gate 5', 'Carys Morgan');
  await goOffline(page);
  await retimeShift(page, 'Asha Patel', { End: '23:00' });
  await saveRota(page);
  await expect(getText(page, 'Saved, will sync. Nobody has been told yet.')).toBeVisible();

  await rota.saveShift({ ...rota.shift, cancelled: true });
  await goOnline(page);
  await pressButton(page, 'Bring my changes back');
  await openReview(page);
  await pressButton(page, 'Use theirs');
  await submitSheet(page);
  expect(await rota.loadShift(rota.slot)).toMatchObject({ userId: rota.captain.id });
  expect(await rota.loadShift(rota.shift)).toMatchObject({ cancelled: true });
});

test('a steward who cannot make it is replaced in two taps', async ({ rota, openApp }) => {
  const laptop = await rota.openRota();
  const phone = await openApp(rota.steward, { path: `/shifts/${rota.shift.id}` });
  await pressButton(phone, /^I can’t make it/);
  await fillFields(phone, { Reason: 'Train cancelled' });
  await pressButton(phone, 'Tell control');
  await expect(getText(laptop, 'Train cancelled')).toBeVisible();

  await pressButton(laptop, 'Replace Asha Patel');
  await submitSheet(laptop, /^Carys Morgan/);
  await expect(getText(laptop, 'Train cancelled')).toBeHidden();
  expect(await rota.loadShift(rota.shift)).toMatchObject({ userId: rota.captain.id });
});

for (const colorScheme of ['light', 'dark']) {
  test(`the rota has no accessibility violations in the ${colorScheme} scheme`, async ({
    rota,
  }) => {
    const page = await rota.openRota({ colorScheme });
    await addSlots(page, ['Gate 4'], {});
    await getSlot(page, 'Asha Patel').click();
    await expect(getText(page, '1 slot selected')).toBeVisible();
    await expect(getSlot(page, 'Asha Patel')).toHaveCSS('opacity', '1');
    expect(await findViolations(page, { runOnly: ['wcag2a', 'wcag2aa'] })).toEqual([]);
  });
}
