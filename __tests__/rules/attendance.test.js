import fc from 'fast-check';
import { deriveAttendance, getBadgeActionError, getDisplayStatus } from '../../rules/attendance.js';
import { toInstant } from '../../rules/time.js';

const toTestInstant = (time) => toInstant('2027-07-10', time);
const shift = { start: toTestInstant('18:00'), end: toTestInstant('21:00') };

const buildEntry = (action, time, overrides) => ({
  id: `${action} ${time}`,
  action,
  occurredAt: toTestInstant(time),
  actorId: action.startsWith('check') ? 'steward' : 'captain',
  ...overrides,
});

test('the earlier of a check-in and a captain’s mark is the arrival', () => {
  const entries = [buildEntry('arrived', '18:05'), buildEntry('check_in', '17:50')];
  expect(deriveAttendance(entries)).toMatchObject({
    status: 'arrived',
    checkInAt: toTestInstant('17:50'),
    markedBy: 'steward',
  });
});

test('a check-in that syncs late does not override a later departure', () => {
  const entries = [buildEntry('left', '20:00'), buildEntry('check_in', '17:50')];
  expect(deriveAttendance(entries)).toMatchObject({
    status: 'left',
    checkOutAt: toTestInstant('20:00'),
  });
});

test('an arrival after a departure clears the check-out time', () => {
  const entries = [
    buildEntry('check_in', '17:50'),
    buildEntry('left', '19:00'),
    buildEntry('arrived', '19:30'),
  ];
  expect(deriveAttendance(entries)).toMatchObject({ status: 'arrived', checkOutAt: null });
});

test('a captain’s mark after a check-out does not change the check-out time', () => {
  const entries = [
    buildEntry('check_in', '17:50'),
    buildEntry('check_out', '20:00'),
    buildEntry('left', '21:00'),
  ];
  expect(deriveAttendance(entries).checkOutAt).toBe(toTestInstant('20:00'));
});

describe('an undo', () => {
  const mark = buildEntry('arrived', '18:00');
  const undo = buildEntry('undo', '18:01', { voidedEntryId: mark.id });

  test('voids the entry that it references', () => {
    expect(deriveAttendance([mark, undo]).status).toBe('expected');
  });

  test('leaves other entries in effect', () => {
    expect(deriveAttendance([mark, undo, buildEntry('check_in', '17:55')]).status).toBe('arrived');
  });
});

test('entries from one device keep their order when its clock moves backwards', () => {
  const device = { deviceId: 'phone' };
  const entries = [
    buildEntry('check_in', '18:00', device),
    buildEntry('check_out', '17:30', device),
  ];
  expect(deriveAttendance(entries).status).toBe('left');
});

test('attendance is independent of the order in which entries are received', () => {
  const actionArbitrary = fc.record({
    action: fc.constantFrom('check_in', 'check_out', 'arrived', 'left', 'stood_down'),
    occurredAt: fc.constantFrom('18:00', '18:30', '19:00').map(toTestInstant),
    deviceId: fc.constantFrom('a', 'b', 'c'),
  });
  const addIdentity = (action, index) => ({
    ...action,
    id: `entry ${index}`,
    sequenceNumber: index,
  });
  const permutationArbitrary = fc
    .array(actionArbitrary)
    .map((actions) => actions.map(addIdentity))
    .chain((entries) =>
      fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
    );

  fc.assert(
    fc.property(permutationArbitrary, ([entries, shuffledEntries]) => {
      expect(deriveAttendance(shuffledEntries)).toEqual(deriveAttendance(entries));
    }),
    { seed: 2, numRuns: 500 },
  );
});

test.each([
  ['15:59', 'Check-in opens at 16:00, 2 hours before your shift.'],
  ['16:00', null],
  ['21:00', null],
  ['21:01', 'Check-in closed when your shift ended at 21:00.'],
])('the error for a badge check-in at %s is %p', (time, expectedError) => {
  expect(getBadgeActionError(shift, [], buildEntry('check_in', time))).toBe(expectedError);
});

test('a check-out with no earlier arrival is rejected', () => {
  expect(getBadgeActionError(shift, [], buildEntry('check_out', '20:00'))).toMatch(
    /check in before/,
  );
});

test('a check-out is allowed after the shift has ended', () => {
  const arrival = buildEntry('arrived', '18:00');
  expect(getBadgeActionError(shift, [arrival], buildEntry('check_out', '23:00'))).toBeNull();
});

test.each([
  ['expected', '18:09', 'expected'],
  ['expected', '18:10', 'late'],
  ['expected', '20:59', 'late'],
  ['expected', '21:00', 'never_arrived'],
  ['arrived', '22:00', 'arrived'],
  ['arrived', '23:30', 'no_check_out'],
  ['stood_down', '23:30', 'stood_down'],
])('status %s at %s is displayed as %s', (status, time, expectedStatus) => {
  expect(getDisplayStatus({ ...shift, status }, toTestInstant(time))).toBe(expectedStatus);
});
