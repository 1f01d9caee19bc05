import { act, screen } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  server,
  setConnected,
  signOut,
} from '../../test-utils/app/appDriver';
import { fillReport, launchAtEvent, takePhoto } from '../../test-utils/app/concernDriver';
// After appDriver, which must set the axios adapter before any service is loaded.
import { loadStoredAccount } from '../../redux/storedAccount';
import { registerBackgroundSync } from '../../services/session/backgroundSync';

function runBackgroundTask() {
  server.isReachable = true;
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask();
}

async function closeApp() {
  await advanceTime(100);
  screen.unmount();
  await advanceTime(100);
}

const getUploadCount = () => Object.keys(server.state.filesById).length;

/** Returns a function that lists the methods of the writes requested from now on, repeats included. */
function recordWriteMethods() {
  const adapter = jest.spyOn(server, 'adapter');
  return () => adapter.mock.calls.map(([{ method }]) => method).filter((name) => name !== 'get');
}

beforeEach(async () => {
  registerBackgroundSync(loadStoredAccount);
  await launchAtEvent();
  await setConnected(false);
  await fillReport();
  await takePhoto();
  await pressButton('Send report');
  await advanceTime(1000);
});

test('with the app closed, the task sends a queued report and its photo', async () => {
  await closeApp();
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
  expect(server.state.concerns).toHaveLength(1);
  expect(getUploadCount()).toBe(1);
});

test('a report that the task sent is listed as open on an offline launch', async () => {
  await closeApp();
  await runBackgroundTask();
  server.isReachable = false;
  await launchApp();
  await openTab('Report');
  await pressButton('My Reports');
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('the task keeps the photo of a draft', async () => {
  await pressButton('Report something else');
  await fillReport();
  await takePhoto();
  await closeApp();
  await runBackgroundTask();

  await launchApp();
  await openTab('Report');
  await pressButton('Send report');
  await advanceTime(1000);
  expect(getUploadCount()).toBe(2);
});

test('with the app open, the task sends each item once through the session', async () => {
  const getWriteMethods = recordWriteMethods();
  await act(runBackgroundTask);
  await advanceTime(50);
  expect(getWriteMethods()).toEqual(['post', 'put']);
  expect(screen.getByText('Control has your report')).toBeOnTheScreen();
});

test('an app that opens while the task is stalled takes over the queues', async () => {
  await closeApp();
  server.injectFaults('POST /concerns', ['hang']);
  const taskResult = runBackgroundTask();
  await advanceTime(100);

  const getWriteMethods = recordWriteMethods();
  await launchApp();
  await advanceTime(16_000);
  await taskResult;
  expect(getWriteMethods()).toEqual(['post', 'put']);
});

test('with the app closed, the task shows a notification for a new alert', async () => {
  await closeApp();
  const [{ id: userId }] = server.state.users;
  server.state.alerts.push({ id: 'alert', userId, title: 'Shift changed', body: 'Now Gate 5' });
  await runBackgroundTask();
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Shift changed' } }],
  ]);
});

test('after sign-out, the task sends nothing', async () => {
  await signOut();
  await closeApp();
  await runBackgroundTask();
  expect(server.state.concerns).toEqual([]);
});

test('an unreadable keychain fails one run and loses nothing', async () => {
  await closeApp();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed);
  await runBackgroundTask();
  expect(server.state.concerns).toHaveLength(1);
});
