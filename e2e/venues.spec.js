import { createEventFixture, createSolidImage } from '../test-utils/server/fixtures.js';
import {
  fillFields,
  getButton,
  getSheets,
  getText,
  pressButton,
  selectOption,
  submitSheet,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { openSetupSection, uploadDocument } from './support/setupSteps.js';

const createPlanFile = async () => ({
  name: 'ground.png',
  mimeType: 'image/png',
  buffer: await createSolidImage(2000, 1000).png().toBuffer(),
});

const getPlanView = (container) => container.getByRole('group', { name: 'Plan of Ground level' });

let fixture, page;

test.beforeEach(async ({ server, openApp }) => {
  fixture = await createEventFixture(server);
  page = await openApp(fixture.admin);
  await openSetupSection(page, 'Venues & posts');
  await pressButton(page, /^Aldermoor Park/);
});

test.describe('a 2000 x 1000 plan in a 400 x 600 view', () => {
  test.use({ animationRate: 1 });

  test.beforeEach(async () => {
    for (const { id } of [fixture.post, fixture.otherPost]) {
      await fixture.admin.ok.patch(`/posts/${id}`, { archived: true });
    }
    await uploadDocument(page, 'Upload plan', await createPlanFile());
    await expect(getButton(page, 'Replace plan')).toBeVisible();
    await expect(getButton(page, 'Archived (2)')).toBeVisible();
    await getPlanView(page).evaluate((element) => {
      Object.assign(element.style, { flex: 'none', width: '400px', height: '600px' });
    });
    await expect
      .poll(async () => (await getPlanView(page).locator('img').boundingBox()).width)
      .toBe(400);
  });

  async function placePost(position) {
    await getPlanView(page).click({ position });
    await fillFields(page, { 'Post name': 'Gate 9' });
    await submitSheet(page);
  }

  test('a tap in the margin places nothing, and one at (100, 250) places 0.25, 0.25', async ({
    server,
  }) => {
    await getPlanView(page).click({ position: { x: 100, y: 100 } });
    await expect(getSheets(page)).toHaveCount(0);
    await placePost({ x: 100, y: 250 });

    const post = await server
      .db('posts')
      .where({ zoneId: fixture.zone.id, name: 'Gate 9' })
      .first();
    expect(post).toMatchObject({ x: 0.25, y: 0.25 });
  });

  test('the tip of a pin stays on its point under zoom', async () => {
    await placePost({ x: 150, y: 250 });
    await pressButton(page, 'Zoom in');

    await expect(async () => {
      const image = await getPlanView(page).locator('img').boundingBox();
      const pin = await getButton(page, 'Gate 9 on the plan').boundingBox();
      expect(image.width).toBe(800);
      expect((pin.x + pin.width / 2 - image.x) / image.width).toBeCloseTo(0.375);
      expect((pin.y + pin.height - image.y) / image.height).toBeCloseTo(0.25);
    }).toPass({ timeout: 10_000 });
  });
});

test('tapping the plan in a post’s form moves the post', async ({ server }) => {
  await pressButton(page, 'Gate 4 on the plan');
  await getPlanView(page.getByRole('dialog')).click();
  await submitSheet(page);

  const post = await server.db('posts').where({ id: fixture.post.id }).first();
  expect(post).toMatchObject({ x: expect.closeTo(0.5), y: expect.closeTo(0.5) });
});

test('a refused replacement shows the reason and keeps the previous plan', async ({ server }) => {
  const getFloor = () => server.db('floors').where({ id: fixture.floor.id }).first();
  await uploadDocument(page, 'Upload plan', await createPlanFile());
  await expect.poll(getFloor).toMatchObject({ widthPx: 2000 });
  const expectedFloor = await getFloor();

  const damagedFile = { name: 'damaged.png', mimeType: 'image/png', buffer: Buffer.from('text') };
  await uploadDocument(page, 'Replace plan', damagedFile);

  await expect(getText(page, 'That isn’t a picture we can read.')).toBeVisible();
  expect(await getFloor()).toEqual(expectedFloor);
});

test('a post takes a new checklist, a required certificate and the critical mark', async () => {
  await openSetupSection(page, 'Checklists');
  await pressButton(page, 'Add checklist');
  await fillFields(page, { 'Checklist name': 'Gate check', 'Item 1': 'Turnstiles turn' });
  await submitSheet(page);

  await openSetupSection(page, 'Venues & posts');
  await pressButton(page, /^Aldermoor Park/);
  await pressButton(page, 'Gate 4 on the plan');
  await selectOption(page, 'Checklist', 'Gate check');
  await page.getByRole('switch', { name: 'SIA Door Supervisor' }).click();
  await page.getByRole('switch', { name: 'Critical post' }).click();
  await submitSheet(page);
  await page.reload();

  await expect(getButton(page, 'Gate 4 Gate check · SIA Door Supervisor Critical')).toBeVisible();
});

test('an archived post leaves the plan until it is restored', async () => {
  await pressButton(page, 'Gate 4 on the plan');
  await submitSheet(page, 'Archive post');
  await expect(getButton(page, 'Gate 4 on the plan')).toHaveCount(0);

  await pressButton(page, 'Archived (1)');
  await pressButton(page, 'Restore Gate 4');
  await expect(getButton(page, 'Gate 4 on the plan')).toBeVisible();
});
