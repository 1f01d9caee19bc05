import { randomUUID } from 'node:crypto';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
  pressByRole,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { storeStaffedEvent } from '../../test-utils/app/boardFixtures';
import { buildUser } from '../../test-utils/app/fixtures';
import { MemoryApiError } from '../../test-utils/memoryServer/createMemoryServer';

const buildEvent = () => ({
  id: randomUUID(),
  name: 'Town v Rovers',
  date: '2027-07-17',
  start: '2027-07-17T12:00:00.000Z',
  end: '2027-07-17T17:00:00.000Z',
  shiftCount: 60,
  filledCount: 57,
  cancelled: false,
});

async function openControlHome() {
  await launchSignedIn(buildUser({ role: 'admin' }));
  await openTab('Control');
}

async function openEventDetail() {
  server.state.events.push(buildEvent());
  await openControlHome();
  await pressButton('Event details');
}

async function pickNewDate(date) {
  await pressButton(/^New date:/);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, 'valueChange', {}, new Date(`${date}T12:00:00`));
  await pressButton('Done');
}

const PORTRAIT_WINDOW = Dimensions.get('window');
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 1180, height: 820 };
const resizeWindow = (window) => act(() => Dimensions.set({ window }));

afterEach(() => resizeWindow(PORTRAIT_WINDOW));

test('Control lists the first steps until all are done', async () => {
  server.state.setupProgress = { hasVenue: true, hasPost: true };
  await openControlHome();

  expect(await screen.findByText('2 of 6 done')).toBeOnTheScreen();
});

test.each([
  ['for everyone', { requiredForRole: true, requiredTypeIds: [] }],
  ['by a post', { requiredForRole: false, requiredTypeIds: ['sia'] }],
])(
  'the licence step is done once a type is required %s',
  async (description, { requiredForRole, requiredTypeIds }) => {
    server.state.setupProgress = {};
    server.state.certificateTypes.push({ id: 'sia', name: 'SIA licence', requiredForRole });
    storeStaffedEvent().post.requiredTypeIds = requiredTypeIds;
    await openControlHome();

    expect(await screen.findByText('1 of 6 done')).toBeOnTheScreen();
  },
);

test('Get started is hidden when only the licence step remains', async () => {
  await openControlHome();

  expect(screen.queryByText('Get started')).toBeNull();
});

test('Control counts the open slots of the next event', async () => {
  server.state.events.push(buildEvent());
  await openControlHome();

  expect(await screen.findByLabelText('Open slots: 3')).toBeOnTheScreen();
});

test('locking the rota sends only that field', async () => {
  await openEventDetail();
  await pressByRole('switch', 'Rota locked');

  expect(server.getWrites('PATCH /events/:id')).toEqual([
    { rotaLocked: true, clientId: expect.any(String) },
  ]);
});

test('a refused postponement shows the reason in the form', async () => {
  const message = 'People have already checked in.';
  await openEventDetail();
  server.injectFaults('PATCH /events/:id', [
    new MemoryApiError(409, 'rule_violation', message, { date: message }),
  ]);
  await pressButton(/Postpone/);
  await pickNewDate('2027-07-24');
  await pressButton('Move to Sat 24 Jul');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a postponement to the same date and time is blocked', async () => {
  await openEventDetail();
  await pressButton(/Postpone/);
  await pressButton('Move to Sat 17 Jul');

  expect(screen.getByText('The event is already at this date and time.')).toBeOnTheScreen();
  expect(server.getWrites('PATCH /events/:id')).toEqual([]);
});

test('rotating a tablet keeps the text of an open form', async () => {
  await openEventDetail();
  await pressButton(/Rename or archive/);
  await fillField('Event name', 'Town v United');
  await resizeWindow(LANDSCAPE_WINDOW);

  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Town v United');
});

test('with no venue, Add event opens the venue form', async () => {
  await openControlHome();
  await pressButton(/Events & Posts/);
  await pressButton('Add event');

  expect(screen.getByLabelText('Venue name')).toBeOnTheScreen();
});

test('cancelling offline says that nobody has been told yet', async () => {
  await openEventDetail();
  await setConnected(false);
  await pressButton(/Cancel event/);
  await pressButton('Yes, cancel event');

  expect(screen.getByText('This event is cancelled')).toBeOnTheScreen();
  expect(screen.getByText(/Nobody has been told yet/)).toBeOnTheScreen();
});

test('a copy needs a date', async () => {
  await openEventDetail();
  await pressButton(/Copy to other dates/);
  await pressButton('Create 1 event');

  expect(screen.getByText('Choose the date.')).toBeOnTheScreen();
});

test('a team whose captain is deactivated keeps the name and asks for a captain', async () => {
  const captain = buildUser({ name: 'Huw Evans', role: 'captain', active: false });
  const team = {
    id: randomUUID(),
    name: 'North',
    captainId: captain.id,
    captainName: captain.name,
  };
  server.state.users.push(captain);
  server.state.events.push({ ...buildEvent(), teams: [team] });
  await openControlHome();
  await pressButton('Event details');
  expect(await screen.findByText('Needs a captain')).toBeOnTheScreen();
  expect(screen.getByText(/Huw Evans/)).toBeOnTheScreen();
});
