import { fireEvent, screen } from '@testing-library/react-native';
import { buildInterval } from '../../rules/time';
import {
  advanceTime,
  fillField,
  pickTime,
  pressButton,
  pressByRole,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { launchControlScreen, storeStaffedEvent } from '../../test-utils/app/boardFixtures';
import { EVENT_DATE } from '../../test-utils/app/fixtures';

async function addArrivalTime(time) {
  await pressButton(/Asha Patel/);
  await pressButton('Add a time');
  await pickTime('Time', time);
  await fillField('Reason', 'Phone died');
  await pressButton('Save');
}

test('a correction made offline shows at once and is sent on reconnecting', async () => {
  storeStaffedEvent();
  await launchControlScreen('Live Board');
  await setConnected(false);
  await addArrivalTime('17:30');
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();

  await setConnected(true);
  expect(server.getWrites('POST /corrections')).toMatchObject([
    { action: 'arrived', occurredAt: '2027-07-10T16:30:00.000Z', reason: 'Phone died' },
  ]);
});

test('a correction with a future time is refused in the form', async () => {
  storeStaffedEvent();
  await launchControlScreen('Live Board');
  await addArrivalTime('19:00');

  expect(screen.getByText('That time hasn’t happened yet.')).toBeOnTheScreen();
  expect(server.getWrites('POST /corrections')).toEqual([]);
});

test('the board lists the people of a post by name', async () => {
  storeStaffedEvent().rows.reverse();
  await launchControlScreen('Live Board');

  const [firstName] = screen.getAllByText(/^(Asha Patel|Ben Hughes)$/);
  expect(firstName).toHaveTextContent('Asha Patel');
});

test('searching for a post does not match the digits of a tabard number', async () => {
  const { rows } = storeStaffedEvent();
  Object.assign(rows[1], { postId: 'gate-1', postName: 'Gate 1', tabardNumber: '114' });
  await launchControlScreen('Live Board');
  await fillField('Search name, post or tabard', 'gate 4');
  await advanceTime(200);

  expect(screen.getByText('Asha Patel')).toBeOnTheScreen();
  expect(screen.queryByText('Ben Hughes')).toBeNull();
});

test('a post’s heading counts the people that a search hides', async () => {
  const { rows } = storeStaffedEvent();
  rows[1].status = 'arrived';
  await launchControlScreen('Live Board');
  await fillField('Search name, post or tabard', 'asha');
  await advanceTime(200);

  expect(screen.queryByText('Ben Hughes')).toBeNull();
  expect(screen.getByText('1 of 2 on post')).toBeOnTheScreen();
});

test('the Never arrived count filters the board to ended shifts with no arrival', async () => {
  const { rows } = storeStaffedEvent();
  Object.assign(rows[0], buildInterval(EVENT_DATE, '12:00', '17:00'));
  await launchControlScreen('Live Board');
  await pressByRole('checkbox', 'Never arrived: 1');
  await advanceTime(200);

  expect(screen.getByText('Asha Patel')).toBeOnTheScreen();
  expect(screen.queryByText('Ben Hughes')).toBeNull();
});

test('an open slot leads to the rota', async () => {
  const { rows } = storeStaffedEvent();
  Object.assign(rows[1], { userId: null, name: null });
  await launchControlScreen('Live Board');
  await pressButton(/Nobody assigned/);

  expect(await screen.findByRole('heading', { name: 'Rota' })).toBeOnTheScreen();
});

test('a person’s sheet leads to the rota', async () => {
  storeStaffedEvent();
  await launchControlScreen('Live Board');
  await pressButton(/Asha Patel/);
  await pressButton('Replace or move');

  expect(await screen.findByRole('heading', { name: 'Rota' })).toBeOnTheScreen();
});

describe('a rota with an open slot and no stewards', () => {
  beforeEach(async () => {
    const [{ shiftId, postId, teamId, start, end }] = storeStaffedEvent().rows;
    server.state.events[0].teams = [{ id: teamId, name: 'North' }];
    server.state.rotaShifts = [{ id: shiftId, postId, teamId, start, end, userId: null }];
    server.state.suggestion.unfilled = [{ shiftId, reason: 'Nobody is available.' }];
    await launchControlScreen(/^Rota/);
  });

  test('leads from the slot to Accounts', async () => {
    await pressButton(/^Assign Gate 4/);
    await pressButton('Open Accounts');
    expect(await screen.findByRole('heading', { name: 'Accounts' })).toBeOnTheScreen();
  });

  test('leads from Fill to the availability answers', async () => {
    await pressButton('Fill open slots');
    await pressButton('See who’s available');
    expect(await screen.findByRole('heading', { name: 'Who’s available' })).toBeOnTheScreen();
  });
});

test('an event that is cancelled while its rota is open can be reinstated from there', async () => {
  const { event } = storeStaffedEvent();
  await launchControlScreen('Event details');
  await pressButton('Open rota');
  event.cancelled = true;
  await advanceTime(15_000);
  await pressButton('Open the event');
  await pressButton('Reinstate');
  await pressButton('Yes, reinstate event');

  expect(server.getWrites('PATCH /events/:id')).toMatchObject([{ cancelled: false }]);
});

test('a sign-off sends the list as it was when the form opened', async () => {
  const { rows } = storeStaffedEvent();
  await launchControlScreen('Ready to open?');
  await pressButton('Sign off to open');
  rows[0].status = 'arrived';
  await advanceTime(5000);
  await fillField('Reason for opening', 'Gate 4 stays shut');
  await pressButton('Sign off');

  expect(server.getWrites('POST /events/:id/sign-offs')).toMatchObject([
    { outstanding: [{ text: 'Gate 4: 0 of 2 present. Not on post: Asha Patel, Ben Hughes.' }] },
  ]);
});

test('a screen reader can move the look-back timeline', async () => {
  storeStaffedEvent();
  await launchControlScreen('Look back');
  const timeline = await screen.findByLabelText('Timeline');
  fireEvent(timeline, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(await screen.findByRole('button', { name: 'Time: 17:40' })).toBeOnTheScreen();
});

test('Look back stays on the minute at which it opened', async () => {
  storeStaffedEvent();
  await launchControlScreen('Look back');
  await screen.findByText('Asha Patel');
  await advanceTime(61_000);

  expect(screen.getByRole('button', { name: 'Time: 17:45' })).toBeOnTheScreen();
});

test('an earlier look-back answer is not shown for a time that fails to load', async () => {
  storeStaffedEvent();
  await launchControlScreen('Look back');
  await screen.findByText('Asha Patel');
  await setConnected(false);
  fireEvent(screen.getByLabelText('Timeline'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
  expect(screen.queryByText('Asha Patel')).toBeNull();
});

test('a slot that ended with nobody assigned is not counted as a gap', async () => {
  const { rows } = storeStaffedEvent();
  Object.assign(rows[1], { userId: null, ...buildInterval(EVENT_DATE, '16:00', '17:00') });
  await launchControlScreen('Live Board');

  expect(await screen.findByText('Not filled')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1 on post')).toBeOnTheScreen();
});
