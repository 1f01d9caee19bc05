import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { advanceTime, openTab, pressButton } from '../../test-utils/app/appDriver';
import { launchControlScreen, storeStaffedEvent } from '../../test-utils/app/boardFixtures';
import { buildTeamRow, launchAsCaptain, openCaptainTool } from '../../test-utils/app/captainDriver';
import { launchAtEvent } from '../../test-utils/app/concernDriver';
import { showToast } from '../../utils/toast';

const MESSAGE = 'Address copied';

const showMessage = () => act(() => showToast(MESSAGE));
const openSheet = () => pressButton('Release team');
const getModal = () => screen.UNSAFE_getByType(Modal);

describe('with a sheet', () => {
  beforeEach(async () => {
    await launchAsCaptain([buildTeamRow('Asha Patel', { status: 'arrived' })]);
    await openCaptainTool('Team');
  });

  test('a toast is drawn inside the native modal of an open sheet', async () => {
    await openSheet();
    showMessage();
    expect(within(getModal()).getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('a toast moves into a sheet that opens over it', async () => {
    showMessage();
    await openSheet();
    expect(screen.getAllByText(MESSAGE)).toHaveLength(1);
    expect(within(getModal()).getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('a toast outlives the sheet that raised it', async () => {
    await openSheet();
    await pressButton('Release 1 steward');
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(screen.getByText('1 steward released')).toBeOnTheScreen();
  });

  test('a toast that expired in a sheet does not return when the sheet closes', async () => {
    showMessage();
    await openSheet();
    await advanceTime(4000);
    await pressButton('Close');
    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  test('a sheet hides when another screen opens over its own', async () => {
    const scanButton = screen.getByRole('button', { name: 'Scan a badge' });
    await openSheet();
    fireEvent.press(scanButton);
    await advanceTime(100);
    expect(getModal().props.visible).toBe(false);
  });

  test('iOS announces a toast once, although it moves into a sheet', async () => {
    showMessage();
    await openSheet();
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[MESSAGE]]);
  });
});

describe('with the camera open', () => {
  beforeEach(async () => {
    await launchAtEvent();
    await openTab('Report');
    await pressButton('Take a photo');
  });

  test('a toast is drawn inside the camera’s native modal', () => {
    showMessage();
    expect(within(getModal()).getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('the camera hides when another screen opens over its own', async () => {
    await openTab('Shifts');
    expect(getModal().props.visible).toBe(false);
  });
});

test('a toast is drawn inside the native modal of the image viewer', async () => {
  storeStaffedEvent();
  await launchControlScreen('Venue Map');
  await pressButton('Full screen');
  showMessage();
  expect(within(getModal()).getByText(MESSAGE)).toBeOnTheScreen();
});
