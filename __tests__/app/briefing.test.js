import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressByRole,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { buildTeamRow, launchAsCaptain, openCaptainTool } from '../../test-utils/app/captainDriver';

const POLL_MS = 15_000;

const getBriefings = () => server.getWrites('POST /briefings');
let rows;
let event;

beforeEach(async () => {
  rows = [buildTeamRow('Asha Patel', { status: 'arrived' }), buildTeamRow('Ben Hughes')];
  ({ event } = await launchAsCaptain(rows));
});

async function briefArrivals() {
  await pressButton('Tick all who have arrived');
  await pressButton(/^Save briefing/);
}

test('Tick all who have arrived leaves out the others', async () => {
  await openCaptainTool('Briefing');
  await briefArrivals();
  expect(getBriefings()).toMatchObject([{ attendeeIds: [rows[0].userId] }]);
});

test('a second briefing ticks only the latecomer', async () => {
  await openCaptainTool('Briefing');
  await briefArrivals();
  rows[1].status = 'arrived';
  await advanceTime(POLL_MS);
  await briefArrivals();
  expect(getBriefings()[1].attendeeIds).toEqual([rows[1].userId]);
});

test('ticks survive a restart', async () => {
  await openCaptainTool('Briefing');
  await pressByRole('checkbox', 'Ben Hughes');
  await restartApp();
  await openCaptainTool('Briefing');
  expect(screen.getByRole('checkbox', { name: 'Ben Hughes' })).toBeChecked();
});

test('the briefing names the PDF that was shown, although it has been replaced', async () => {
  const shownFileId = event.briefingFileId;
  await openCaptainTool('Briefing');
  await pressButton('Open the briefing PDF');
  event.briefingFileId = randomUUID();
  await advanceTime(POLL_MS);
  await pressButton('Back');
  await briefArrivals();
  expect(getBriefings()).toMatchObject([{ fileId: shownFileId }]);
});

describe('the PDF viewer', () => {
  beforeEach(async () => {
    await setConnected(false);
    await restartApp();
    await openCaptainTool('Briefing');
    await pressButton('Open the briefing PDF');
  });

  test('opens the stored file after an offline restart', async () => {
    expect((await screen.findByTestId('pdf')).props).toMatchObject({
      source: { uri: expect.stringMatching(`^file:.*${event.briefingFileId}`) },
      trustAllCerts: false,
    });
  });

  test('shows the page number', async () => {
    fireEvent(await screen.findByTestId('pdf'), 'pageChanged', 2, 4);
    expect(screen.getByText('Page 2 of 4')).toBeVisible();
  });

  test('does not pass a pinch back to the native view', async () => {
    fireEvent(await screen.findByTestId('pdf'), 'scaleChanged', 2);
    expect(screen.getByTestId('pdf').props.scale).toBe(1);
  });

  test.each([
    [2.8, 'Zoom in', 3],
    [1.2, 'Zoom out', 1.001],
  ])('after a pinch to %d, %s requests %d', async (pinchScale, buttonName, expectedScale) => {
    fireEvent(await screen.findByTestId('pdf'), 'scaleChanged', pinchScale);
    await pressButton(buttonName);
    expect(screen.getByTestId('pdf').props.scale).toBe(expectedScale);
  });

  test('reports a file that it cannot open', async () => {
    fireEvent(await screen.findByTestId('pdf'), 'error', new Error('Load pdf failed'));
    expect(screen.getByText('The PDF can’t be shown')).toBeVisible();
  });
});
