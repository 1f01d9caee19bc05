import { DAY_MS, getLondonDate, HOUR_MS, toIso } from '../rules/time.js';
import { assignChecklist } from '../test-utils/server/concernFixtures.js';
import { createEventFixture } from '../test-utils/server/fixtures.js';
import { uploadPlan } from '../test-utils/server/matchDayFixture.js';
import { attachBriefingPdf } from '../test-utils/server/pdfs.js';
import { getText, pressButton } from './support/actions.js';
import {
  expectPdfText,
  getTeamRow,
  goOfflineAfterPrefetch,
  openCaptainTool,
  readBriefingPdf,
} from './support/captainSteps.js';
import { expect, test } from './support/fixtures.js';

const PDF_TEXT = 'Keep the exits clear';
const CHECKLIST_ITEM = 'Gate opens freely';
const PLAN_WIDTH_PX = 800;
const STEWARD_QUERY_NAMES = ['myShifts', 'venues', 'checklistTemplates'];

/** An event with a checklist, a plan, a PDF and one shift that starts in 48 to 49 hours. */
async function createUpcomingEvent(server) {
  const startMs = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + 2 * DAY_MS;
  const interval = { start: toIso(startMs), end: toIso(startMs + 4 * HOUR_MS) };
  const fixture = await createEventFixture(server, { date: getLondonDate(startMs), interval });

  const planFileId = await uploadPlan(fixture, PLAN_WIDTH_PX);
  await assignChecklist(fixture, [CHECKLIST_ITEM]);
  const pdfFileId = await attachBriefingPdf(fixture, [PDF_TEXT]);
  await fixture.saveShift();
  return { ...fixture, fileIds: [planFileId, pdfFileId] };
}

async function restartTwoDaysLater(page) {
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await page.reload();
}

/** Refocusing the app makes it poll at once. */
async function triggerFailedPoll(page) {
  const failure = page.waitForEvent('requestfailed', (request) => request.url().includes('shifts'));
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
  await failure;
}

test('Offline for two days: a steward’s shift, badge, checklist, plan and PDF open', async ({
  openApp,
  server,
}) => {
  const { steward, fileIds } = await createUpcomingEvent(server);
  const page = await openApp(steward, { goesOffline: true });
  await goOfflineAfterPrefetch(page, fileIds, STEWARD_QUERY_NAMES);
  await triggerFailedPoll(page);
  await restartTwoDaysLater(page);

  await pressButton(page, /Gate 4/);
  await expect(getText(page, 'Open your badge to check in.')).toBeVisible();

  await pressButton(page, /^Badge/);
  await expect(page.getByRole('img', { name: 'Badge QR code' })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /^Pre-check/);
  await expect(getText(page, CHECKLIST_ITEM)).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /^Venue Map/);
  const planImage = page.getByRole('group', { name: /^Plan of/ }).locator('img');
  await expect(planImage).toHaveJSProperty('naturalWidth', PLAN_WIDTH_PX);
  await pressButton(page, 'Back');

  await pressButton(page, /^Briefing/);
  await expectPdfText(page, PDF_TEXT);
});

test('Offline for two days: a captain’s team, zones and PDF open', async ({ openApp, server }) => {
  const { captain, fileIds } = await createUpcomingEvent(server);
  const page = await openApp(captain, { goesOffline: true });
  await goOfflineAfterPrefetch(page, fileIds);
  await restartTwoDaysLater(page);

  await openCaptainTool(page, 'Headcount');
  await expect(getText(page, 'Capacity 500')).toBeVisible();
  await pressButton(page, 'Back');
  await openCaptainTool(page, 'Team');
  await expect(getTeamRow(page, 'Asha Patel')).toBeVisible();
  await pressButton(page, 'Brief team');
  await readBriefingPdf(page, PDF_TEXT);
});
