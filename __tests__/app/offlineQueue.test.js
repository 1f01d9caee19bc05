import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchWithShift,
  pressButton,
  restartApp,
  server,
  setAppState,
  setConnected,
  signIn,
  signOut,
} from '../../test-utils/app/appDriver';
import { buildUser } from '../../test-utils/app/fixtures';
import { MemoryApiError } from '../../test-utils/memoryServer/createMemoryServer';

const ENDPOINT = 'POST /attendance';
const getSentActions = () => server.getWrites(ENDPOINT).map((write) => write.action);

async function checkIn() {
  await pressButton('Open badge to check in');
  await pressButton('Check in');
}

async function queueCheckInAndCheckOut() {
  const fixture = await launchWithShift();
  await setConnected(false);
  await checkIn();
  await pressButton('Check out');
  await pressButton('Yes, check out');
  await pressButton('Back');
  return fixture;
}

test('the offline banner shows the last sync time and the number waiting', async () => {
  await queueCheckInAndCheckOut();
  expect(screen.getByText('Offline · Last synced 17:45 · 2 waiting')).toBeOnTheScreen();
});

test('queued actions survive a restart and are sent in order', async () => {
  await queueCheckInAndCheckOut();
  await restartApp();
  await setConnected(true);
  expect(getSentActions()).toEqual(['check_in', 'check_out']);
});

test('cached shifts are shown after an offline restart', async () => {
  await launchWithShift();
  await setConnected(false);
  await advanceTime(16_000);
  await restartApp();
  expect(await screen.findByText('Town v Rovers')).toBeOnTheScreen();
});

test('Upgrade: queued actions survive a change of cache version', async () => {
  await queueCheckInAndCheckOut();
  const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('.query.'));
  for (const key of cacheKeys) await AsyncStorage.mergeItem(key, JSON.stringify({ version: 0 }));

  await restartApp();
  expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
  await setConnected(true);
  expect(getSentActions()).toEqual(['check_in', 'check_out']);
});

test('Lost reply: after the token expires and the user signs in, each action is stored once', async () => {
  const { user } = await queueCheckInAndCheckOut();
  await pressButton(/Town v Rovers/);
  await pressButton(/Badge/);
  await pressButton('Check in');
  const expiredToken = new MemoryApiError(401, 'signed_out', 'You have been signed out.');
  server.injectFaults(ENDPOINT, ['drop_response', expiredToken]);

  await setConnected(true);
  await advanceTime(45_000);
  expect(await screen.findByText(/3 unsent items will be kept/)).toBeOnTheScreen();
  await signIn(user);
  expect(getSentActions()).toEqual(['check_in', 'check_out', 'check_in']);
});

test('Wi-Fi login page: an action stays queued until the server accepts it', async () => {
  await launchWithShift();
  server.injectFaults(ENDPOINT, [
    { htmlStatus: 200 },
    { htmlStatus: 403 },
    new MemoryApiError(429, 'rate_limited', 'Too many tries.'),
    new MemoryApiError(503, 'database_unavailable', 'Try again shortly.'),
  ]);
  await checkIn();
  expect(screen.getByText('Saved, will sync.')).toBeOnTheScreen();
  await advanceTime(30_000);
  expect(getSentActions()).toEqual(['check_in']);
});

test('a request that hangs is retried after the 15 s timeout', async () => {
  await launchWithShift();
  server.injectFaults(ENDPOINT, ['hang']);
  await checkIn();
  await advanceTime(14_000);
  expect(getSentActions()).toEqual([]);
  await advanceTime(3000);
  expect(getSentActions()).toEqual(['check_in']);
});

test('a refused action is listed with its reason until it is dismissed', async () => {
  await launchWithShift();
  server.injectFaults(ENDPOINT, [
    new MemoryApiError(409, 'rule_violation', 'Check-in has closed.'),
  ]);
  await checkIn();
  await pressButton(/1 item refused/);
  expect(screen.getByText('Check-in has closed.')).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.getByText('Everything has been sent')).toBeOnTheScreen();
});

test('an action that gets five 500s is deferred with its dependants, then sent', async () => {
  await queueCheckInAndCheckOut();
  server.injectFaults(
    ENDPOINT,
    Array(5).fill(new MemoryApiError(500, 'internal_error', 'Failed.')),
  );
  await setConnected(true);
  for (let attempt = 0; attempt < 5; attempt += 1) await setAppState('active');
  expect(getSentActions()).toEqual([]);

  jest.setSystemTime(Date.now() + 5 * 60_000);
  await setAppState('active');
  expect(getSentActions()).toEqual(['check_in', 'check_out']);
});

test('one user’s queue is not sent when another user signs in', async () => {
  await queueCheckInAndCheckOut();
  await signOut();
  await setConnected(true);
  await signIn(buildUser({ name: 'Ben Hughes' }));
  expect(getSentActions()).toEqual([]);
  expect(screen.getByText('No shifts booked yet.')).toBeOnTheScreen();
});

test('a check-in that cannot be stored is reported as not saved', async () => {
  await launchWithShift();
  await setConnected(false);
  await pressButton('Open badge to check in');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await pressButton('Check in');
  expect(screen.getByText(/Not saved: this device’s storage is full/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved, will sync.')).toBeNull();
});
