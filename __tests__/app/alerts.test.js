import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import {
  advanceTime,
  launchSignedIn,
  launchWithShift,
  pressButton,
  restartApp,
  server,
  setAppState,
  setConnected,
  signIn,
  signOut,
} from '../../test-utils/app/appDriver';
import { deviceEvents } from '../../test-utils/app/deviceEvents';
import { buildOwnShift, buildUser } from '../../test-utils/app/fixtures';

const getNotificationRequests = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

const buildTapResponse = () => ({ notification: { request: getNotificationRequests()[0] } });

async function launchWithPushChannel() {
  const emitter = new EventEmitter();
  const pushChannel = {
    register: jest.fn(async () => {}),
    onReceive(handler) {
      emitter.on('payload', handler);
      return () => emitter.off('payload', handler);
    },
  };
  async function pushPayload(payload) {
    emitter.emit('payload', payload);
    await advanceTime(100);
  }

  const user = buildUser();
  const shift = buildOwnShift(user);
  server.state.shifts.push(shift);
  await launchSignedIn(user, { pushChannel });
  return { shift, pushChannel, pushPayload };
}

/** Applies `changes` to `shift` on the server, and returns the alert that the server stores. */
function changeShift(shift, changes = { postName: 'Gate 5' }) {
  const version = shift.version + 1;
  Object.assign(shift, { previous: { ...shift }, version, seenByUser: false }, changes);
  const alert = {
    id: randomUUID(),
    userId: shift.userId,
    type: 'shift-changed',
    title: 'Shift changed: Town v Rovers',
    body: 'You are at Gate 5.',
    shiftId: shift.id,
    path: `/shifts/${shift.id}`,
    isRead: false,
    createdAt: new Date().toISOString(),
  };
  server.state.alerts.unshift(alert);
  return alert;
}

async function tapNotification() {
  act(() => deviceEvents.emit('notificationResponse', buildTapResponse()));
  await advanceTime(100);
}

test('Acceptance 3: a push to a locked phone shows a notification and tags the shift', async () => {
  const { shift, pushPayload } = await launchWithPushChannel();
  await setAppState('background');
  await pushPayload(changeShift(shift));
  expect(getNotificationRequests()).toMatchObject([
    {
      content: { title: 'Shift changed: Town v Rovers', body: 'You are at Gate 5.' },
      trigger: { channelId: 'alerts' },
    },
  ]);
  expect(screen.getByRole('button', { name: /Changed/ })).toBeOnTheScreen();
});

test('with no push channel, a change that a poll finds shows a notification', async () => {
  const { shift } = await launchWithShift();
  const alert = changeShift(shift);
  await advanceTime(15_000);
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  expect(getNotificationRequests()).toMatchObject([{ identifier: alert.id }]);
});

test('an alert that is pushed, polled and restored shows one notification', async () => {
  const { shift, pushChannel, pushPayload } = await launchWithPushChannel();
  await pushPayload(changeShift(shift));
  await restartApp({ pushChannel });
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  expect(getNotificationRequests()).toHaveLength(1);
});

describe('when no frame is drawn', () => {
  let frameSpy;
  beforeEach(() => {
    frameSpy = jest.spyOn(global, 'requestAnimationFrame');
  });
  afterEach(() => frameSpy.mockRestore());

  test('an app that starts in the background receives a push', async () => {
    const { shift, pushChannel, pushPayload } = await launchWithPushChannel();
    frameSpy.mockReturnValue(0);
    AppState.currentState = 'background';
    await restartApp({ pushChannel });
    await pushPayload(changeShift(shift));
    expect(getNotificationRequests()).toHaveLength(1);
  });

  test('an app that is hidden as it starts receives a push', async () => {
    const { shift, pushChannel, pushPayload } = await launchWithPushChannel();
    frameSpy.mockReturnValue(0);
    await restartApp({ pushChannel });
    await setAppState('background');
    await pushPayload(changeShift(shift));
    expect(getNotificationRequests()).toHaveLength(1);
  });
});

test('tapping the notification opens the shift', async () => {
  const { shift, pushPayload } = await launchWithPushChannel();
  await pushPayload(changeShift(shift));
  await tapNotification();
  expect(screen.getByText('Post was Gate 4, now Gate 5.')).toBeOnTheScreen();
});

test('a tap that launches the app opens the shift', async () => {
  const { shift, pushPayload } = await launchWithPushChannel();
  await pushPayload(changeShift(shift));
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildTapResponse());
  await restartApp();
  expect(await screen.findByText('Post was Gate 4, now Gate 5.')).toBeOnTheScreen();
});

test('Taken off: the shift stays listed until the notice has been opened', async () => {
  const { shift, pushPayload } = await launchWithPushChannel();
  await pushPayload(changeShift(shift, { removed: true }));
  await pressButton(/Taken off/);
  expect(screen.getByText('You have been taken off this shift')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByText('No shifts booked yet.')).toBeOnTheScreen();
});

test('opening the bell offline lists the alert and clears its count', async () => {
  const { shift, pushPayload } = await launchWithPushChannel();
  await pushPayload(changeShift(shift));
  await setConnected(false);
  await pressButton('Alerts, 1 unread');
  expect(screen.getByText('You are at Gate 5.')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
});

test('with notifications blocked, the alert list links to the system settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  await launchWithShift();
  await pressButton('Alerts');
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('Shared phone', () => {
  async function switchUserOffline() {
    await setConnected(false);
    await signOut();
    await setConnected(true);
    await signIn(buildUser({ name: 'Ben Hughes' }));
  }

  test('signing out dismisses the notifications, but closing the app does not', async () => {
    await launchWithShift();
    Notifications.dismissAllNotificationsAsync.mockClear();
    await restartApp();
    expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
    await signOut();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('the second user registers the same device token', async () => {
    const { pushChannel } = await launchWithPushChannel();
    await switchUserOffline();
    const [deviceToken] = pushChannel.register.mock.lastCall;
    expect(server.getWrites('POST /me/device-tokens')).toEqual([{ deviceToken }, { deviceToken }]);
  });

  test('only the second user’s alerts arrive', async () => {
    const { shift, pushPayload } = await launchWithPushChannel();
    await switchUserOffline();
    const secondUserAlert = changeShift(buildOwnShift(server.state.users[1]));
    await pushPayload(changeShift(shift));
    await pushPayload(secondUserAlert);
    expect(getNotificationRequests()).toMatchObject([{ identifier: secondUserAlert.id }]);
  });
});
