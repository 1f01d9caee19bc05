import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Location from 'expo-location';
import { buildInterval } from '../../rules/time';
import {
  advanceTime,
  launchWithShift,
  pressButton,
  server,
  setAppState,
  setConnected,
} from '../../test-utils/app/appDriver';
import { EVENT_DATE } from '../../test-utils/app/fixtures';

const queryQrCode = () => screen.queryByLabelText('Badge QR code');

async function openBadge() {
  const fixture = await launchWithShift();
  await pressButton('Open badge to check in');
  return fixture;
}

test('the badge unlocks with biometrics and allows the passcode fallback', async () => {
  await openBadge();
  expect(queryQrCode()).toBeOnTheScreen();
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: false }),
  );
});

test('a failed unlock keeps the badge hidden', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  await openBadge();
  expect(screen.getByText('Your badge is locked')).toBeOnTheScreen();
  expect(queryQrCode()).toBeNull();
});

test('with no biometrics enrolled, the badge explains the alternatives', async () => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);
  await openBadge();
  expect(screen.getByText('Set up device lock to use your badge.')).toBeOnTheScreen();
  expect(screen.getByText(/Carys Morgan, can mark you arrived/)).toBeOnTheScreen();
});

test('the badge locks when the app moves to the background', async () => {
  await openBadge();
  await setAppState('background');
  await setAppState('active');
  expect(queryQrCode()).toBeNull();
});

test('a check-in sends the shift, post, user and position', async () => {
  const { user, shift } = await openBadge();
  await pressButton('Check in');
  expect(server.getWrites('POST /attendance')).toMatchObject([
    {
      action: 'check_in',
      shiftId: shift.id,
      postId: shift.postId,
      userId: user.id,
      lat: 52.4862,
      lng: -1.8904,
    },
  ]);
});

test('an offline check-in marks as seen the version that the badge showed', async () => {
  const { shift } = await launchWithShift({ version: 1, seenByUser: false });
  await setConnected(false);
  await pressButton('Open badge to check in');
  await pressButton('Check in');
  shift.version = 2;
  await setConnected(true);
  expect(server.getWrites('POST /me/shifts/:id/seen')).toMatchObject([{ version: 1 }]);
});

test('a check-in does not mark a shift that is already seen', async () => {
  await openBadge();
  await pressButton('Check in');
  expect(server.getWrites('POST /me/shifts/:id/seen')).toEqual([]);
});

test('a check-in is confirmed with a haptic', async () => {
  await openBadge();
  await pressButton('Check in');
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'permission is denied',
    () =>
      Location.getForegroundPermissionsAsync.mockResolvedValue({
        status: 'denied',
        granted: false,
      }),
  ],
  ['no fix arrives', () => Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))],
  [
    'the fix is stale',
    () =>
      Location.getCurrentPositionAsync.mockResolvedValue({
        coords: { latitude: 1, longitude: 1 },
        timestamp: 0,
      }),
  ],
])(
  'a check-in is sent within 3 s without a position when %s',
  async (description, arrangeLocation) => {
    arrangeLocation();
    await openBadge();
    await pressButton('Check in');
    await advanceTime(3000);
    const [write] = server.getWrites('POST /attendance');
    expect(write).not.toHaveProperty('lat');
  },
);

test('opening the badge starts a fix', async () => {
  await openBadge();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

describe('the position service', () => {
  let position;

  // A new module instance, as after a launch.
  beforeEach(() => {
    jest.isolateModules(() => {
      position = jest.requireActual('../../services/device/position');
    });
  });

  const denyPermission = ({ canAskAgain }) =>
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain,
    });

  test.each([
    [1, true],
    [0, false],
  ])(
    'prompts a refusing user %i times when canAskAgain is %s',
    async (promptCount, canAskAgain) => {
      denyPermission({ canAskAgain });
      await position.preparePosition();
      await position.preparePosition();
      expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(promptCount);
    },
  );

  test('prompts again once a one-time grant has expired', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    denyPermission({ canAskAgain: true });
    await position.preparePosition();
    await position.preparePosition();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(2);
  });

  test('does not prompt on submit', async () => {
    denyPermission({ canAskAgain: true });
    expect(await position.getPosition()).toBeNull();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    [9000, true],
    [11_000, false],
    [-60_000, false],
  ])('uses a last known fix that is %i ms old: %s', async (ageMs, isUsed) => {
    Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge }) =>
      ageMs <= maxAge
        ? { coords: { latitude: 1, longitude: 1 }, timestamp: Date.now() - ageMs }
        : null,
    );
    expect((await position.getPosition()).lat).toBe(isUsed ? 1 : 52.4862);
  });
});

test('Check in is disabled, with the reason, before the window opens', async () => {
  await launchWithShift(buildInterval(EVENT_DATE, '21:00', '23:00'));
  await pressButton('View shift');
  await pressButton(/Badge/);
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  expect(screen.getByText('Check-in opens at 19:00, 2 hours before your shift.')).toBeOnTheScreen();
});

test('the badge shows the date of its shift', async () => {
  await launchWithShift(buildInterval('2027-07-17', '13:00', '18:00'));
  await pressButton('View shift');
  await pressButton(/Badge/);
  expect(screen.getByText('Sat 17 Jul, 13:00–18:00')).toBeOnTheScreen();
});

test('a steward on shift who cannot unlock is told who can mark them as left', async () => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);
  await launchWithShift({ status: 'arrived' });
  await pressButton('Open badge');
  expect(screen.getByText(/Carys Morgan, can mark you as left/)).toBeOnTheScreen();
});

describe('with a required licence missing', () => {
  beforeEach(async () => {
    const type = { id: randomUUID(), name: 'SIA licence', requiredForRole: true };
    server.state.certificateTypes.push(type);
    await openBadge();
  });

  test('the badge opens the form for that certificate', async () => {
    await pressButton('Add certificate');
    expect(screen.getByRole('button', { name: 'Type: SIA licence' })).toBeOnTheScreen();
  });

  test('the badge says that check-in is allowed only until the check-in', async () => {
    expect(screen.getByText(/You can still check in/)).toBeOnTheScreen();
    await pressButton('Check in');
    expect(screen.queryByText(/You can still check in/)).toBeNull();
  });
});
