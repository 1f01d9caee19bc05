import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { buildInterval } from '../../rules/time';
import {
  advanceTime,
  launchSignedIn,
  launchWithShift,
  pressButton,
} from '../../test-utils/app/appDriver';
import { buildUser, EVENT_DATE } from '../../test-utils/app/fixtures';

test('a user with no shifts sees the empty state', async () => {
  await launchSignedIn(buildUser());
  expect(screen.getByText('No shifts booked yet.')).toBeOnTheScreen();
});

test('Midnight: a shift is listed under its London date and time', async () => {
  await launchWithShift({ start: '2027-07-09T23:30:00Z', end: '2027-07-10T04:00:00Z' });
  expect(screen.getByRole('heading', { name: 'Today, Sat 10 Jul' })).toBeOnTheScreen();
  expect(screen.getByText('00:30')).toBeOnTheScreen();
});

test('Night shift: the badge is still offered at 02:00', async () => {
  jest.setSystemTime(new Date('2027-07-11T01:00:00Z'));
  await launchWithShift({ ...buildInterval(EVENT_DATE, '18:00', '07:00'), status: 'arrived' });
  expect(screen.getByRole('button', { name: 'Open badge' })).toBeOnTheScreen();
});

test('Forgot to check out: yesterday’s shift says so', async () => {
  await launchWithShift({ ...buildInterval('2027-07-09', '13:00', '18:00'), status: 'arrived' });
  await pressButton('Show the past week');
  expect(screen.getByText('No check-out recorded')).toBeOnTheScreen();
});

test('a past shift with no arrival is tagged Never arrived', async () => {
  await launchWithShift(buildInterval('2027-07-09', '13:00', '18:00'));
  await pressButton('Show the past week');
  expect(screen.getByText('Never arrived')).toBeOnTheScreen();
});

test('past shifts are listed under their own heading', async () => {
  await launchWithShift(buildInterval('2027-07-06', '13:00', '18:00'));
  await pressButton('Show the past week');
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings.slice(-2)).toEqual(['Past week', 'Tue 6 Jul']);
});

test('the list scrolls to the Past week heading on its first layout only', async () => {
  await launchWithShift(buildInterval('2027-07-06', '13:00', '18:00'));
  await pressButton('Show the past week');
  ScrollView.prototype.getScrollResponder.mockReturnThis();
  View.prototype.measureLayout.mockImplementation((parent, onSuccess) => onSuccess(0, 900));
  const heading = screen.getByText('Past week');
  fireEvent(heading, 'layout');
  fireEvent(heading, 'layout');
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 900 }]]);
});

test('a shift changed by control is tagged until it is opened', async () => {
  const { shift } = await launchWithShift();
  Object.assign(shift, {
    previous: { ...shift },
    postName: 'Gate 5',
    version: 2,
    seenByUser: false,
  });
  await advanceTime(15_000);
  await pressButton(/Changed/);
  expect(screen.getByText('Post was Gate 4, now Gate 5.')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.queryByText('Changed')).toBeNull();
});

test('a change to the current shift is tagged on its panel as well as its row', async () => {
  await launchWithShift({ previous: { postName: 'Gate 5' }, version: 2, seenByUser: false });
  expect(screen.getAllByText('Changed')).toHaveLength(2);
});
