import { getButton, getField, getText } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const MAX_TAB_COUNT = 80;

/** Presses Tab until `locator` has focus, and returns the number of presses. */
async function tabTo(page, locator) {
  await locator.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await locator.evaluate((element) => element.matches(':focus'))) return tabCount;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${locator} did not receive focus within ${MAX_TAB_COUNT} presses of Tab`);
}

async function activateButton(page, name, container = page) {
  await tabTo(page, getButton(container, name));
  await page.keyboard.press('Enter');
}

const activateLink = (page, title) =>
  activateButton(page, new RegExp(`^${title}`), page.getByRole('navigation'));

async function typeText(page, label, text) {
  await tabTo(page, getField(page, label));
  await page.keyboard.type(text);
}

test('control books, signs off and exports by keyboard alone', async ({ openApp, liveEvent }) => {
  await liveEvent.saveShift({ userId: null });
  const page = await openApp(liveEvent.admin);
  const dialog = page.getByRole('dialog');

  await activateLink(page, 'Rota');
  await activateButton(page, /^Assign Gate 4,/);
  await activateButton(page, /^Asha Patel/, dialog);
  await activateButton(page, 'Review and save');
  await activateButton(page, 'Save', dialog);
  await expect(dialog).toHaveCount(0);

  await activateLink(page, 'Ready to open');
  await activateButton(page, 'Sign off to open');
  await tabTo(page, dialog.getByRole('textbox'));
  await page.keyboard.type('Gate 4 stays shut');
  await activateButton(page, /^Sign off/, dialog);
  await expect(getButton(page, 'Sign off again')).toBeVisible();

  await activateLink(page, 'Evidence Export');
  const download = page.waitForEvent('download');
  await activateButton(page, 'Export CSV');
  const csvChunks = await (await (await download).createReadStream()).toArray();
  expect(csvChunks.join('')).toMatch(/Asha Patel.*Gate 4 stays shut/s);
});

test('control acknowledges a concern by keyboard alone', async ({ openApp, liveEvent }) => {
  const { event, floor, steward } = liveEvent;
  const concern = { category: 'Medical', description: 'Man with chest pain', x: 0.5, y: 0.5 };
  await steward.ok.postFieldWrite('/concerns', {
    eventId: event.id,
    floorId: floor.id,
    ...concern,
  });
  const page = await openApp(liveEvent.admin);

  await activateLink(page, 'Concern Inbox');
  await typeText(page, 'Note', 'Medics on their way');
  await activateButton(page, 'Acknowledge');
  await expect(getText(page, /Acknowledged by/)).toBeVisible();
});

test('a side bar link moves the focus to its screen', async ({ openApp, liveEvent }) => {
  const page = await openApp(liveEvent.admin);
  await activateLink(page, 'Live Board');
  expect(await tabTo(page, getButton(page, /^Event:/))).toBeLessThanOrEqual(2);
});
