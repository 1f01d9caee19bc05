import { createSolidImage } from '../test-utils/server/fixtures.js';
import { getButton, getSheets, getText, pressButton } from './support/actions.js';
import { goOffline } from './support/device.js';
import { expect, test } from './support/fixtures.js';

const getPlan = (page, floorLabel) => page.getByRole('group', { name: `Plan of ${floorLabel}` });

test.use({ animationRate: 1 });

test('Acceptance 10, Floor switcher', async ({ openApp, liveEvent }) => {
  const { admin, steward, venue } = liveEvent;
  const plan = await admin.ok.uploadFile(await createSolidImage(800, 500).png().toBuffer(), {
    kind: 'plan',
  });
  const floor = await admin.ok.post('/floors', {
    venueId: venue.id,
    label: 'Upper tier',
    planFileId: plan.id,
  });
  const zone = await admin.ok.post('/zones', { floorId: floor.id, name: 'Boxes', capacity: 80 });
  await admin.ok.post('/posts', { zoneId: zone.id, name: 'Stairway A', x: 0.5, y: 0.5 });
  const shift = await liveEvent.saveShift();
  const page = await openApp(steward, { path: `/shifts/${shift.id}` });

  await pressButton(page, /^Venue Map/);
  await expect(getButton(page, 'Your post, Gate 4: None arrived, 0 of 1')).toBeVisible();
  await expect(getPlan(page, 'Ground level').locator('img')).toHaveCount(0);

  await page.getByRole('radio', { name: 'Upper tier' }).click();
  const upperPlan = getPlan(page, 'Upper tier');
  await expect(upperPlan.locator('img')).toHaveJSProperty('naturalWidth', 800);
  await expect(upperPlan.getByRole('button')).toHaveAccessibleName('Stairway A: Nobody due');
});

test('a map that was never opened works offline and counts a queued check-in', async ({
  openApp,
  liveEvent,
}) => {
  const { captain, steward, saveShift } = liveEvent;
  const captainShift = await saveShift({ userId: captain.id });
  await captain.ok.postFieldWrite('/attendance', { shiftId: captainShift.id, action: 'check_in' });
  const shift = await saveShift();
  const page = await openApp(steward, { goesOffline: true });
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('coverage')),
  );
  await goOffline(page);
  await pressButton(page, 'Open badge to check in');
  await pressButton(page, 'Check in');
  await expect(getText(page, 'Saved, will sync')).toBeVisible();

  await page.goto(`/map?shiftId=${shift.id}`);
  await expect(getButton(page, 'Your post, Gate 4: All arrived, 2 of 2')).toBeVisible();
});

test('a concern at a post opens from its own pin beside the Live Board', async ({
  openApp,
  liveEvent,
}) => {
  const { admin, steward, event, floor, post } = liveEvent;
  await liveEvent.saveShift();
  await steward.ok.postFieldWrite('/concerns', {
    eventId: event.id,
    category: 'Crowding',
    description: 'Queue on the stairs',
    floorId: floor.id,
    x: post.x,
    y: post.y,
  });
  const page = await openApp(admin, { path: '/control/board' });

  await expect(getButton(page, /^Gate 4:/)).toBeVisible();
  await pressButton(page, /^Concern: Crowding/);
  await expect(page.getByRole('heading', { name: 'Concern', exact: true })).toBeVisible();
});

test('pressing a cluster zooms in until its pins separate', async ({ openApp, liveEvent }) => {
  const { admin, zone, post } = liveEvent;
  await admin.ok.post('/posts', {
    zoneId: zone.id,
    name: 'Turnstile',
    x: post.x + 0.03,
    y: post.y,
  });
  const page = await openApp(admin, { path: '/map' });

  await pressButton(page, '2 pins together');
  await expect(getButton(page, 'Turnstile: Nobody due')).toBeInViewport();
  await expect(getButton(page, 'Gate 4: Nobody due')).toBeInViewport();
});

test('dragging the plan by a pin does not open the pin', async ({ openApp, liveEvent }) => {
  const { admin, zone } = liveEvent;
  await admin.ok.post('/posts', { zoneId: zone.id, name: 'Tunnel', x: 0.5, y: 0.5 });
  const page = await openApp(admin, { path: '/map' });
  await pressButton(page, 'Zoom in');
  const pin = getButton(page, 'Tunnel: Nobody due');
  await pin.hover();
  const { x, y } = await pin.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 150, y + 20, { steps: 30 });
  await page.mouse.up();
  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(x + 80);
  await expect(getSheets(page)).toHaveCount(0);
});

test('a pin can be moved with the keyboard alone', async ({ openApp, liveEvent }) => {
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward, { path: '/report' });
  await expect(getButton(page, 'Nearest post: Gate 4')).toBeVisible();

  const plan = getPlan(page, 'Ground level');
  for (let index = 0; index < 5; index += 1) await plan.press('Shift+ArrowRight');
  await plan.press('Enter');
  await expect(getButton(page, 'Nearest post: Gate 5')).toBeVisible();
});
