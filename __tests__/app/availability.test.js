import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildInterval } from '../../rules/time';
import {
  fillField,
  launchSignedIn,
  launchWithShift,
  openTab,
  pressButton,
  pressByRole,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { buildUser } from '../../test-utils/app/fixtures';
import { buildMonthWeeks } from '../../utils/availability';

const buildEvent = (overrides) => ({
  eventId: randomUUID(),
  eventName: 'Town v Rovers',
  venueName: 'Aldermoor Park',
  date: '2027-07-17',
  ...buildInterval('2027-07-17', '13:00', '18:00'),
  rotaLocked: false,
  state: null,
  from: null,
  to: null,
  note: '',
  ...overrides,
});

async function openAvailability(events) {
  server.state.ownAvailability = events;
  await launchSignedIn(buildUser());
  await openTab('Availability');
}

test('an answer given offline, on a tab never opened online, syncs after a restart', async () => {
  server.state.ownAvailability = [buildEvent()];
  await launchSignedIn(buildUser());
  await setConnected(false);
  await openTab('Availability');
  await pressByRole('radio', 'Unavailable');
  await restartApp();
  await openTab('Availability');
  expect(screen.getByRole('radio', { name: 'Unavailable' })).toBeChecked();

  await setConnected(true);
  expect(server.getWrites('POST /availability')).toMatchObject([
    { state: 'unavailable', date: '2027-07-17' },
  ]);
});

test('Partial starts from the event’s times and saves a note', async () => {
  await openAvailability([buildEvent()]);
  await pressByRole('radio', 'Partial');
  await fillField('Note for control (optional)', 'No later, please');
  await pressButton('Save');
  expect(server.getWrites('POST /availability')).toMatchObject([
    { state: 'partial', from: '13:00', to: '18:00', note: 'No later, please' },
  ]);
});

test('Partial without times is blocked', async () => {
  await openAvailability([buildEvent({ start: null, end: null })]);
  await pressByRole('radio', 'Partial');
  await pressButton('Save');
  expect(screen.getByText('Enter the time you can start.')).toBeOnTheScreen();
  expect(server.getWrites('POST /availability')).toEqual([]);
});

test('a locked event is read-only', async () => {
  await openAvailability([buildEvent({ rotaLocked: true, state: 'available' })]);
  expect(screen.getByText('Rota locked')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('selecting a date in a later month lists only its events', async () => {
  await openAvailability([
    buildEvent(),
    buildEvent({ date: '2027-09-04', eventName: 'Cup tie' }),
    buildEvent({ date: '2027-09-11', eventName: 'Concert' }),
  ]);
  await pressButton('Later events');
  await pressByRole('checkbox', 'Sat 4 Sep: No answer');
  expect(screen.getByText('Cup tie')).toBeOnTheScreen();
  expect(screen.queryByText('Concert')).toBeNull();
});

test('Answer next shows the first unanswered event, even in a later month', async () => {
  await openAvailability([
    buildEvent({ state: 'available' }),
    buildEvent({ date: '2027-09-04', eventName: 'Cup tie' }),
  ]);
  await pressButton('Answer next');
  expect(screen.getByText('Cup tie')).toBeOnTheScreen();
});

describe('answering Unavailable for an event with a booked shift', () => {
  const BOOKING_WARNING = 'You are still booked at Gate 4.';

  beforeEach(async () => {
    const event = buildEvent();
    server.state.ownAvailability = [event];
    await launchWithShift({ eventId: event.eventId });
    await openTab('Availability');
    await pressByRole('radio', 'Unavailable');
  });

  test('warns that the shift is still booked', () => {
    expect(screen.getByText(BOOKING_WARNING)).toBeOnTheScreen();
  });

  test('stops warning once an absence is reported', async () => {
    await pressButton('I can’t make it');
    await fillField('Reason', 'Away');
    await pressButton('Tell control');
    await pressButton('Back');
    expect(screen.getByRole('radio', { name: 'Unavailable' })).toBeChecked();
    expect(screen.queryByText(BOOKING_WARNING)).toBeNull();
  });
});

test('a month that starts on a Sunday spans six weeks', () => {
  const weeks = buildMonthWeeks('2027-08-01');
  expect(weeks[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
  expect(weeks.slice(5)).toEqual([['2027-08-30', '2027-08-31', null, null, null, null, null]]);
});
