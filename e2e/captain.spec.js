import { getLondonTime, MINUTE_MS, toIso, toMillis } from '../rules/time.js';
import { attachBriefingPdf } from '../test-utils/server/pdfs.js';
import { getText, pressButton } from './support/actions.js';
import {
  bookStewards,
  clickCheckbox,
  getTeamRow,
  goOfflineAfterPrefetch,
  openCaptainTool,
  readBriefingPdf,
} from './support/captainSteps.js';
import { goOnline } from './support/device.js';
import { expect, test } from './support/fixtures.js';

const PDF_TEXT = 'Keep the exits clear';

async function listEventItems({ admin, event }, subject) {
  return (await admin.ok.get(`/events/${event.id}/${subject}`)).items;
}

test('Acceptance 5, Expired licence flag', async ({ openApp, liveEvent }) => {
  const { admin, steward, captain } = liveEvent;
  const type = await admin.ok.post('/certificate-types', {
    name: 'Gate licence',
    validityMonths: 36,
    requiredForRole: true,
    allowOverride: false,
  });
  await steward.ok.postFieldWrite('/certificates', {
    typeId: type.id,
    number: '1017',
    issuedOn: '2022-01-10',
  });
  await liveEvent.saveShift();
  const page = await openApp(captain);
  await openCaptainTool(page, 'Team');

  await expect(getTeamRow(page, 'Asha Patel')).toContainText('Licence lapsed');
});

test('Acceptance 8, Captain arrival', async ({ openApp, liveEvent }) => {
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.captain);
  await openCaptainTool(page, 'Team');
  const row = getTeamRow(page, 'Asha Patel');
  await expect(row).toContainText('Expected');
  await row.getByText('Tabard 114').click();

  await expect
    .poll(() => liveEvent.getBoardRows())
    .toMatchObject([{ status: 'arrived', markedBy: liveEvent.captain.id }]);
  const [{ checkInAt }] = await liveEvent.getBoardRows();
  await expect(row).toContainText('Arrived');
  await expect(row).toContainText(getLondonTime(checkInAt));
});

test('Acceptance 9, Headcount over capacity', async ({ openApp, liveEvent }) => {
  const page = await openApp(liveEvent.captain);
  await openCaptainTool(page, 'Headcount');
  for (const digit of '520') await pressButton(page, digit);
  await expect(getText(page, '104% · 20 over capacity')).toBeVisible();
  await pressButton(page, 'Save headcount');

  await expect.poll(() => listEventItems(liveEvent, 'headcounts')).toMatchObject([{ count: 520 }]);
  const [{ at }] = await listEventItems(liveEvent, 'headcounts');
  await expect(getText(page, `520 at ${getLondonTime(at)}`)).toBeVisible();
});

test('Acceptance 11, Briefing attendance', async ({ openApp, liveEvent }) => {
  const { admin, event, captain } = liveEvent;
  const fileId = await attachBriefingPdf(liveEvent, [PDF_TEXT]);
  const southTeam = await admin.ok.post('/teams', {
    eventId: event.id,
    name: 'South',
    captainId: captain.id,
  });
  const stewards = [
    ...(await bookStewards(liveEvent, 3, { namePrefix: 'Gate' })),
    ...(await bookStewards(liveEvent, 3, { namePrefix: 'Stand', teamId: southTeam.id })),
  ];
  const attendees = stewards.slice(0, 5);
  const page = await openApp(captain);
  await openCaptainTool(page, 'Briefing');
  await clickCheckbox(page, 'North');
  await clickCheckbox(page, 'South');
  await readBriefingPdf(page, PDF_TEXT);
  for (const { name } of attendees) await clickCheckbox(page, name);
  const beforeSaveMs = Date.now();
  await pressButton(page, 'Save briefing for 5');

  await expect.poll(() => listEventItems(liveEvent, 'briefings')).toHaveLength(1);
  const [briefing] = await listEventItems(liveEvent, 'briefings');
  expect(briefing).toMatchObject({
    fileId,
    teamIds: [liveEvent.team.id, southTeam.id],
    attendeeIds: attendees.map(({ id }) => id),
  });
  expect(toMillis(briefing.at)).toBeGreaterThanOrEqual(beforeSaveMs);
});

test('25 stewards are marked and briefed offline in at most 32 taps', async ({
  openApp,
  liveEvent,
}) => {
  const fileId = await attachBriefingPdf(liveEvent, [PDF_TEXT]);
  const stewards = await bookStewards(liveEvent, 25);
  const page = await openApp(liveEvent.captain, { goesOffline: true });
  await goOfflineAfterPrefetch(page, [fileId]);
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

  await openCaptainTool(page, 'Team');
  for (const { name } of stewards) {
    await pressButton(page, `Expected. Mark ${name} arrived`);
  }
  await pressButton(page, 'Brief team');
  await readBriefingPdf(page, PDF_TEXT);
  await pressButton(page, 'Tick all who have arrived');
  await pressButton(page, 'Save briefing for 25');
  await expect(getText(page, 'Saved, will sync.')).toBeVisible();
  expect((await tapCounter.jsonValue()).tapCount).toBeLessThanOrEqual(32);

  await goOnline(page);
  await expect.poll(() => listEventItems(liveEvent, 'briefings')).toHaveLength(1);
  const [{ attendeeIds }] = await listEventItems(liveEvent, 'briefings');
  const rows = await liveEvent.getBoardRows();
  expect(attendeeIds).toHaveLength(25);
  expect(rows.filter((row) => row.status === 'arrived')).toHaveLength(25);
});

test('Relief: the replacement is not late and inherits no arrival', async ({
  openApp,
  liveEvent,
}) => {
  const shift = await liveEvent.saveShift({ start: toIso(Date.now() - 120 * MINUTE_MS) });
  const deviceAt = toIso(Date.now() - 125 * MINUTE_MS);
  await liveEvent.steward.ok.postFieldWrite('/attendance', {
    shiftId: shift.id,
    action: 'check_in',
    deviceAt,
  });
  const replacement = await liveEvent.createUser('Ben Hughes');
  await liveEvent.saveShift({
    id: shift.id,
    version: shift.version,
    start: shift.start,
    userId: replacement.id,
  });
  const page = await openApp(liveEvent.captain);
  await openCaptainTool(page, 'Team');
  await pressButton(page, 'Expected. Mark Ben Hughes arrived');

  await expect(getTeamRow(page, 'Ben Hughes')).toContainText('Arrived');
  await expect(getTeamRow(page, 'Ben Hughes')).not.toContainText(getLondonTime(deviceAt));
  await expect(getTeamRow(page, 'Asha Patel')).toContainText(getLondonTime(deviceAt));
});
