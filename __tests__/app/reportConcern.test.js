import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import {
  advanceTime,
  launchSignedIn,
  openTab,
  pressButton,
  pressByRole,
  restartApp,
  server,
  setConnected,
  signIn,
  signOut,
} from '../../test-utils/app/appDriver';
import {
  addEvent,
  fillReport,
  launchAtEvent,
  sendReport,
} from '../../test-utils/app/concernDriver';
import { buildUser } from '../../test-utils/app/fixtures';
import { MemoryApiError } from '../../test-utils/memoryServer/createMemoryServer';

const getSentConcerns = () => server.getWrites('POST /concerns');

test('a report is pinned at the steward’s post, with their position', async () => {
  const { shift } = await launchAtEvent();
  await sendReport();
  expect(getSentConcerns()).toMatchObject([
    { eventId: shift.eventId, floorId: shift.floorId, x: 0.25, y: 0.25, lat: 52.4862 },
  ]);
});

test('a report names the plan that its pin was placed on', async () => {
  const { floors } = addEvent();
  floors[0].planFileId = randomUUID();
  await launchSignedIn(buildUser());
  await fillReport();
  await pressButton(/^Nearest post/);
  await pressByRole('radio', /Gate 4/);
  await pressButton('Send report');
  expect(getSentConcerns()).toMatchObject([{ planFileId: floors[0].planFileId }]);
});

test('someone with no shift must place a pin, and can choose a post for it', async () => {
  const { floors } = addEvent();
  await launchSignedIn(buildUser());
  await sendReport();
  expect(screen.getByText('Tap the plan to show where it is.')).toBeOnTheScreen();

  await pressButton(/^Nearest post/);
  await pressByRole('radio', /Stairway A/);
  await pressButton('Send report');
  expect(getSentConcerns()).toMatchObject([{ floorId: floors[1].id, x: 0.75, y: 0.5 }]);
});

test('switching floor does not carry the pin over', async () => {
  await launchAtEvent();
  await fillReport();
  await pressByRole('radio', 'Upper tier');
  await pressButton('Send report');
  expect(screen.getByText('Tap the plan to show where it is.')).toBeOnTheScreen();
});

test('a half-written report survives a restart', async () => {
  await launchAtEvent();
  await fillReport('Smell of gas by the');
  await restartApp();
  await openTab('Report');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Smell of gas by the');
});

describe('with a draft from another event', () => {
  let previousEventId;
  let currentEventId;

  beforeEach(async () => {
    const { shift } = await launchAtEvent();
    await fillReport('Smell of gas');
    const { event, floors } = addEvent();
    previousEventId = shift.eventId;
    currentEventId = event.id;
    Object.assign(shift, { eventId: event.id, floorId: floors[0].id });
    await restartApp();
    await openTab('Report');
  });

  test('a new report is sent for the current event', async () => {
    await pressButton('Delete it and start a new one');
    await sendReport();
    expect(getSentConcerns()).toMatchObject([{ eventId: currentEventId }]);
  });

  test('the draft can be sent for its own event', async () => {
    await pressButton('Finish that report');
    await pressButton('Send report');
    expect(getSentConcerns()).toMatchObject([
      { eventId: previousEventId, description: 'Smell of gas' },
    ]);
  });
});

test('a steward who is moved to another post is asked about their draft', async () => {
  const { shift } = await launchAtEvent();
  await fillReport();
  shift.x = 0.9;
  await restartApp();
  await openTab('Report');
  expect(await screen.findByText('You have an unfinished report')).toBeOnTheScreen();
});

test('a move to another post does not interrupt a report that is being written', async () => {
  const { shift } = await launchAtEvent();
  await fillReport();
  shift.x = 0.9;
  await advanceTime(70_000);
  await pressButton('Send report');
  expect(getSentConcerns()).toMatchObject([{ x: 0.25 }]);
});

test('an unsent report says that control has not got it, until it is sent', async () => {
  await launchAtEvent();
  await setConnected(false);
  await sendReport();
  expect(screen.getByText(/Control has not got this yet.*use your radio/)).toBeOnTheScreen();

  await setConnected(true);
  expect(screen.getByText('Control has your report')).toBeOnTheScreen();
});

test('a form that cannot be loaded suggests the radio', async () => {
  const serverError = new MemoryApiError(500, 'internal', 'Something went wrong.');
  server.injectFaults('GET /events', Array(10).fill(serverError));
  await launchAtEvent();
  await openTab('Report');
  expect(await screen.findByText('If it is urgent, use your radio.')).toBeOnTheScreen();
});

test('Impatient thumb: nine taps send one concern', async () => {
  await launchAtEvent();
  await fillReport();
  const button = screen.getByRole('button', { name: 'Send report' });
  for (let tapCount = 0; tapCount < 9; tapCount += 1) fireEvent.press(button);
  await advanceTime(5000);
  expect(getSentConcerns()).toHaveLength(1);
});

test('No GPS: a fix that arrives after 3 s is not attached', async () => {
  Location.getCurrentPositionAsync.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 3500));
    return { coords: { latitude: 51, longitude: 0 }, timestamp: Date.now() };
  });
  await launchAtEvent();
  await setConnected(false);
  await sendReport();
  await advanceTime(5000);

  await setConnected(true);
  expect(getSentConcerns()).toHaveLength(1);
  expect(getSentConcerns()[0]).not.toHaveProperty('lat');
});

test('Shared phone: a queued concern is shown to, and sent as, its author only', async () => {
  const { user } = await launchAtEvent();
  await setConnected(false);
  await sendReport();
  await signOut();
  await setConnected(true);

  await signIn(buildUser({ name: 'Ben Carter' }));
  await openTab('Report');
  await pressButton('My Reports');
  expect(screen.getByText('No recent reports')).toBeOnTheScreen();
  expect(getSentConcerns()).toEqual([]);

  await pressButton('Back');
  await signOut();
  await signIn(user);
  expect(server.state.concerns).toMatchObject([{ userId: user.id }]);
});

test('Shared phone: a draft is not shown to the next user', async () => {
  await launchAtEvent();
  await fillReport();
  await signOut();
  await signIn(buildUser({ name: 'Ben Carter' }));
  await openTab('Report');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
});

test('with storage full, the report is kept on screen and not called saved', async () => {
  await launchAtEvent();
  await setConnected(false);
  await fillReport();
  await advanceTime(100);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await pressButton('Send report');

  expect(screen.getByText(/^Not saved: this device’s storage is full/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved, will sync.')).toBeNull();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Bins across the exit');
});

test('a refused withdrawal restores the status and shows the reason', async () => {
  await launchAtEvent();
  await sendReport();
  await setConnected(false);
  await pressButton('Withdraw');
  await pressButton('Yes, withdraw');

  server.state.concerns[0].status = 'acknowledged';
  const refusal = new MemoryApiError(409, 'rule_violation', 'Already acknowledged.');
  server.injectFaults('POST /concerns/:id/withdraw', [refusal]);
  await setConnected(true);
  expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
  await pressButton(/refused|not accepted/);
  expect(screen.getByText('Already acknowledged.')).toBeOnTheScreen();
});
