import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../rules/time';
import { exportFile } from '../../services/device/fileExport';
import { getActiveSession } from '../../services/session/activeSession';
import {
  advanceTime,
  launchWithShift,
  restartApp,
  server,
  signOut,
} from '../../test-utils/app/appDriver';
import { deviceEvents } from '../../test-utils/app/deviceEvents';
import { bytesByUri } from '../../test-utils/app/fakeFileSystem';

/** Resolves to the URLs that the app requests while `task` runs. */
async function recordRequestUrls(task) {
  const adapter = jest.spyOn(server, 'adapter');
  await task();
  return adapter.mock.calls.map(([config]) => config.url);
}

async function setCellularGeneration(cellularGeneration) {
  const network = { type: 'cellular', isConnected: true, details: { cellularGeneration } };
  act(() => deviceEvents.emit('netInfo', network));
  await advanceTime(2000);
}

describe('signing in on a full device', () => {
  const storeItem = AsyncStorage.setItem.getMockImplementation();
  const freeStorage = () => AsyncStorage.setItem.mockImplementation(storeItem);

  beforeEach(async () => {
    AsyncStorage.setItem.mockImplementation(async (key, value) => {
      if (key.startsWith('tabard.')) throw new Error('database or disk is full');
      await storeItem(key, value);
    });
    await launchWithShift();
  });
  afterEach(freeStorage);

  test('shows the shifts with a warning', () => {
    expect(screen.getByText('Town v Rovers')).toBeOnTheScreen();
    expect(screen.getByText('Storage full')).toBeOnTheScreen();
  });

  test('registers the badge key on the next launch with free space', async () => {
    freeStorage();
    await restartApp();
    expect(server.getWrites('POST /me/badge-keys')).toHaveLength(1);
  });
});

test('an action of a kind from a later release does not stop the app from opening', async () => {
  await launchWithShift();
  const action = { clientId: 'id', kind: 'laterKind', payload: {}, state: 'pending', tries: 0 };
  await AsyncStorage.setItem(
    `${getActiveSession().scopeId}.actions.item.id`,
    JSON.stringify(action),
  );
  await restartApp();
  expect(screen.getByText('Town v Rovers')).toBeOnTheScreen();
});

test('signing out deletes exported files', async () => {
  await launchWithShift();
  await exportFile({ fileName: 'hours.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1) });
  await signOut();
  expect([...bytesByUri.keys()]).toEqual([]);
});

test('a download that finishes after sign-out is not stored', async () => {
  await launchWithShift();
  let sendResponse;
  jest
    .spyOn(server, 'adapter')
    .mockReturnValueOnce(new Promise((resolve) => (sendResponse = resolve)));
  const download = Promise.allSettled([getActiveSession().files.ensureFile('plan')]);
  await advanceTime(0);
  await signOut();

  const headers = { 'x-server-time': new Date().toISOString() };
  sendResponse({ status: 200, headers, data: new ArrayBuffer(1) });
  await download;
  expect([...bytesByUri.keys()]).toEqual([]);
});

test('a change of cellular generation sends no request', async () => {
  await launchWithShift();
  await setCellularGeneration('5g');
  expect(await recordRequestUrls(() => setCellularGeneration('4g'))).toEqual([]);
});

test('My Shifts is at least 70% of an idle steward’s requests', async () => {
  await launchWithShift();
  const urls = await recordRequestUrls(() => advanceTime(16 * MINUTE_MS));
  const shiftUrls = urls.filter((url) => url.endsWith('/me/shifts'));
  expect(shiftUrls.length / urls.length).toBeGreaterThanOrEqual(0.7);
});
