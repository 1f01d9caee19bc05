import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LIMITS } from '../../rules/limits';
import { buildInterval } from '../../rules/time';
import {
  advanceTime,
  fillField,
  launchSignedIn,
  openTab,
  pickTime,
  pressButton,
  pressByRole,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { buildUser, EVENT_DATE } from '../../test-utils/app/fixtures';
import { MemoryApiError } from '../../test-utils/memoryServer/createMemoryServer';

const buildPerson = (overrides) => ({
  ...buildUser({ phone: '07700 900114', availability: { state: 'available' } }),
  certificates: [],
  bookings: [],
  absences: [],
  ...overrides,
});

const buildBooking = (...interval) => ({ eventName: 'Cup', ...buildInterval(...interval) });

async function openRota() {
  await openTab('Control');
  await pressButton(/^Rota/);
  await screen.findByText('Gate 4');
}

/** Opens a rota with one slot, which is open unless `isBooked`, and one person, Asha Patel. */
async function launchRota({ person: personOverrides, shift: shiftOverrides, isBooked } = {}) {
  const [venueId, zoneId, postId, teamId, eventId] = Array.from({ length: 5 }, () => randomUUID());
  const posts = [{ id: postId, zoneId, name: 'Gate 4', requiredTypeIds: [] }];
  const zones = [{ id: zoneId, name: 'North Stand', posts }];
  const teams = [{ id: teamId, name: 'North' }];
  const person = buildPerson(personOverrides);
  const shift = {
    id: randomUUID(),
    postId,
    teamId,
    userId: isBooked ? person.id : null,
    cancelled: false,
    version: 1,
    ...buildInterval(EVENT_DATE, '18:00', '22:00'),
    ...shiftOverrides,
  };
  Object.assign(server.state, {
    venues: [{ id: venueId, floors: [{ id: randomUUID(), label: 'Ground level', zones }] }],
    events: [{ id: eventId, venueId, name: 'Town v Rovers', date: EVENT_DATE, teams }],
    rotaPeople: [person],
    rotaShifts: [shift],
  });
  await launchSignedIn(buildUser({ name: 'Sam Okafor', role: 'admin' }));
  await openRota();
  return { person, shift };
}

async function assignPerson() {
  await pressButton(/^Assign Gate 4/);
  await pressButton(/Asha Patel/);
}

async function saveRota() {
  await pressButton('Review and save');
  await pressButton('Save');
}

const getSavedShifts = () =>
  server.getWrites('POST /events/:id/rota').flatMap(({ shifts }) => shifts);

test.each([
  ['Unavailable', { person: { availability: { state: 'unavailable' } } }],
  ['No answer', { person: { availability: null } }],
  [
    'Only free 12:00–20:00',
    { person: { availability: { state: 'partial', from: '12:00', to: '20:00' } } },
  ],
  ['Only 9 h of rest', { person: { bookings: [buildBooking('2027-07-11', '07:00', '12:00')] } }],
  ['In the past', { shift: buildInterval(EVENT_DATE, '09:00', '12:00') }],
])('the warning "%s" does not block a save', async (warning, options) => {
  const { person } = await launchRota(options);
  await assignPerson();
  expect(screen.getByText(warning)).toBeOnTheScreen();
  await saveRota();
  expect(getSavedShifts()).toMatchObject([{ userId: person.id, version: 1 }]);
});

test('a missing licence is named and does not block a save', async () => {
  server.state.certificateTypes.push({ id: randomUUID(), name: 'SIA', requiredForRole: true });
  await launchRota();
  await assignPerson();
  await saveRota();
  expect(screen.getByText('SIA missing')).toBeOnTheScreen();
  expect(getSavedShifts()).toHaveLength(1);
});

test('a person booked at another event at the same time cannot be chosen', async () => {
  await launchRota({ person: { bookings: [buildBooking(EVENT_DATE, '17:00', '19:00')] } });
  await pressButton(/^Assign Gate 4/);
  expect(screen.getByRole('button', { name: /Booked 17:00–19:00 at Cup/ })).toBeDisabled();
});

test('an overlap that arises after staging blocks the save', async () => {
  const { person } = await launchRota();
  await assignPerson();
  person.bookings.push(buildBooking(EVENT_DATE, '17:00', '19:00'));
  await advanceTime(10_000);
  await pressButton('Review and save');
  expect(screen.getByText(/Asha Patel would have two shifts at once/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('a save refused for a stale version', () => {
  const message = 'Someone else has changed Gate 4.';
  let shift;

  beforeEach(async () => {
    ({ shift } = await launchRota());
    await assignPerson();
    server.injectFaults('POST /events/:id/rota', [
      new MemoryApiError(409, 'stale_version', message),
    ]);
    await saveRota();
  });

  test('shows the reason before the newer version has loaded', () => {
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('clears the reason once a version is chosen', async () => {
    shift.version += 1;
    await advanceTime(10_000);
    await pressButton('Keep mine');
    expect(screen.queryByText(message)).toBeNull();
  });
});

test('staged edits survive a restart while offline', async () => {
  await launchRota();
  await assignPerson();
  await setConnected(false);
  await restartApp();
  await openRota();
  expect(screen.getByRole('checkbox', { name: /^Asha Patel.*Unsaved/ })).toBeOnTheScreen();
});

test('Undo reverts the last edit', async () => {
  await launchRota();
  await assignPerson();
  await pressButton('Undo');
  expect(screen.getByText('Open slot')).toBeOnTheScreen();
  expect(screen.queryByText('1 unsaved change')).toBeNull();
});

test('an edit that restores the stored value is no longer staged', async () => {
  await launchRota({ isBooked: true });
  await pressByRole('checkbox', /^Asha Patel/);
  await pressButton('Unassign');
  await screen.findByText('1 unsaved change');
  await assignPerson();
  expect(screen.queryByText('1 unsaved change')).toBeNull();
});

test('an unedited time in the repeated autumn hour keeps its instant', async () => {
  await launchRota({
    shift: { start: '2027-10-30T21:00:00.000Z', end: '2027-10-31T01:30:00.000Z' },
  });
  await pressByRole('checkbox', /^Open slot ·/);
  await pressButton('Change times');
  await pressButton('Apply');
  expect(screen.queryByText(/^(Apply|1 unsaved change)$/)).toBeNull();
});

test('more slots than one save can hold are rejected in the form', async () => {
  await launchRota();
  await pressButton('Add slots at Gate 4');
  await fillField('Slots at each post', '5001');
  await pressButton('Add to the rota');
  expect(screen.getByRole('alert')).toHaveTextContent(/5,000/);
});

describe('with as many staged changes as one save can hold', () => {
  async function stageMaximumSlots() {
    await pressButton('Add slots at Gate 4');
    await fillField('Slots at each post', String(LIMITS.shiftsPerSave));
    await pressButton('Add to the rota');
  }

  test('another change is refused with the limit', async () => {
    await launchRota();
    await stageMaximumSlots();
    await pressButton('Add slots at Gate 4');
    await pressButton('Add to the rota');
    expect(screen.getByText(/over the limit of 5,000 unsaved changes/)).toBeOnTheScreen();
    expect(screen.getByText('5,000 unsaved changes')).toBeOnTheScreen();
  });

  test('a refused save that cannot be restored is kept', async () => {
    await launchRota();
    await assignPerson();
    await setConnected(false);
    await saveRota();
    server.injectFaults('POST /events/:id/rota', [
      new MemoryApiError(409, 'stale_version', 'Stale.'),
    ]);
    await setConnected(true);
    await stageMaximumSlots();
    await pressButton('Bring my changes back');
    expect(screen.getByText('Bring my changes back')).toBeOnTheScreen();
  });
});

test('filling gives the reason for a slot left open', async () => {
  const { shift } = await launchRota();
  server.state.suggestion.unfilled.push({ shiftId: shift.id, reason: 'Nobody is available.' });
  await pressButton('Fill open slots');
  expect(await screen.findByText('Nobody is available.')).toBeOnTheScreen();
});

test('accepted proposals are staged and not saved', async () => {
  const { person, shift } = await launchRota();
  server.state.suggestion.items.push({ shiftId: shift.id, userId: person.id });
  await pressButton('Fill open slots');
  await pressButton('Use 1 proposal');
  expect(screen.getByText('1 unsaved change')).toBeOnTheScreen();
  expect(getSavedShifts()).toEqual([]);
});

test('a person who has not seen a change can be called', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await launchRota({ isBooked: true, shift: { seenByUser: false } });
  await pressButton(/1 person hasn’t seen a change/);
  await pressButton('Call Asha Patel');
  expect(openUrl).toHaveBeenCalledWith('tel:07700900114');
});

test('a shift keeps its post’s name after the post and its venue are archived', async () => {
  await launchRota({ isBooked: true });
  const [venue] = server.state.venues;
  const [post] = venue.floors[0].zones[0].posts;
  venue.archived = true;
  post.archived = true;
  server.state.events[0].archivedPosts = [{ ...post, zoneName: 'North Stand' }];
  await advanceTime(3000);
  expect(await screen.findByText(/Archived/)).toBeOnTheScreen();
  expect(screen.getByText('Gate 4')).toBeOnTheScreen();
});

test('a slot that is staged at a post stays listed after the post is archived', async () => {
  await launchRota({ isBooked: true });
  const [{ posts }] = server.state.venues[0].floors[0].zones;
  posts.push({ ...posts[0], id: randomUUID(), name: 'Gate 5' });
  await advanceTime(3000);
  await pressButton('Add slots at Gate 5');
  await pressButton('Add to the rota');
  posts[1].archived = true;
  await advanceTime(3000);
  expect(screen.getByRole('button', { name: /^Assign Unlisted post/ })).toBeOnTheScreen();
});

describe('during a shift', () => {
  const RUNNING_INTERVAL = buildInterval(EVENT_DATE, '17:00', '22:00');

  test('a swap moves both people and leaves each with their own shift', async () => {
    const { person, shift } = await launchRota({ shift: RUNNING_INTERVAL, isBooked: true });
    const { posts } = server.state.venues[0].floors[0].zones[0];
    const otherPost = { ...posts[0], id: randomUUID(), name: 'Gate 5' };
    const otherPerson = buildPerson({ name: 'Ben Hughes' });
    const otherShift = { ...shift, id: randomUUID(), postId: otherPost.id, userId: otherPerson.id };
    posts.push(otherPost);
    server.state.rotaPeople.push(otherPerson);
    server.state.rotaShifts.push(otherShift);
    await restartApp();
    await openRota();

    await pressByRole('checkbox', /^Asha Patel/);
    await pressByRole('checkbox', /^Ben Hughes/);
    await pressButton('Swap');
    await saveRota();
    expect(getSavedShifts()).toMatchObject([
      { id: shift.id, userId: person.id, postId: otherPost.id },
      { id: otherShift.id, userId: otherPerson.id, postId: posts[0].id },
    ]);
  });

  test('extending a post leaves its ended shift and each start as they are', async () => {
    const { shift } = await launchRota({ shift: RUNNING_INTERVAL });
    const buildSlot = (...times) => ({
      ...shift,
      id: randomUUID(),
      ...buildInterval(EVENT_DATE, ...times),
    });
    const laterSlot = buildSlot('17:20', '22:00');
    server.state.rotaShifts.push(buildSlot('17:00', '17:20'), laterSlot);
    await restartApp();
    await openRota();

    await pressByRole('checkbox', /^All slots at Gate 4/);
    await pressButton('Change times');
    await pickTime('End', '23:00');
    await pressButton('Apply');
    await saveRota();
    expect(getSavedShifts()).toMatchObject([
      { id: shift.id, ...buildInterval(EVENT_DATE, '17:00', '23:00') },
      { id: laterSlot.id, ...buildInterval(EVENT_DATE, '17:20', '23:00') },
    ]);
  });

  test('the review says that someone who is taken off must check out', async () => {
    await launchRota({ shift: RUNNING_INTERVAL, isBooked: true });
    await pressByRole('checkbox', /^Asha Patel/);
    await pressButton('Unassign');
    await pressButton('Review and save');
    expect(screen.getByText(/Anyone taken off must check out/)).toBeOnTheScreen();
  });
});
