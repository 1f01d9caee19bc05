import { freeze } from '@reduxjs/toolkit';
import { ACTION_KINDS } from '../../services/offline/actionKinds';
import { applyActions } from '../../services/offline/queryStore';
import { buildOwnShift, buildUser } from '../../test-utils/app/fixtures';
import { buildVersion1Queue } from '../../test-utils/server/version1Queue';

const admin = buildUser({ role: 'admin' });
const queue = buildVersion1Queue(admin, 'passkey-id');
const { eventId, shifts } = queue.find(({ kind }) => kind === 'saveRota').payload;
const shiftList = { items: [buildOwnShift(admin, shifts[0])] };

// Every other query starts as an empty list.
const INITIAL_BODIES = {
  board: shiftList,
  myShifts: shiftList,
  currentUser: admin,
  event: { id: eventId, teams: [] },
  readiness: { signOffs: [] },
};

const listQueryNames = (action) => Object.keys(ACTION_KINDS[action.kind].applyTo ?? {});

function applyToQuery(queryName, actions, body = INITIAL_BODIES[queryName] ?? { items: [] }) {
  const relevantActions = actions.filter((action) => listQueryNames(action).includes(queryName));
  const queryKey = [queryName, { eventId, userId: admin.id }];
  return applyActions(freeze(body, true), relevantActions, ACTION_KINDS, queryKey);
}

test('the version 1 queue has an action of every kind, and no unknown kind', () => {
  expect(new Set(queue.map(({ kind }) => kind))).toEqual(new Set(Object.keys(ACTION_KINDS)));
});

test.each(
  queue.flatMap((action, index) =>
    listQueryNames(action).map((name) => [action.kind, name, index]),
  ),
)('applying %s to %s is idempotent', (kind, queryName, index) => {
  const body = applyToQuery(queryName, queue.slice(0, index + 1));
  expect(applyToQuery(queryName, [queue[index]], body)).toEqual(body);
});

test.each([
  ['savePost', 'savePost'],
  ['saveUser', 'setPortrait'],
  ['resetCalendarFeed', 'stopCalendarFeed'],
])('%s and a later %s of the same record share an ordering key', (...kinds) => {
  const [key, laterKey] = kinds.map((kind) => ACTION_KINDS[kind].getOrderingKey({ id: 'record' }));
  expect([key, laterKey]).toEqual([expect.any(String), key]);
});

test.each([
  ['saveUser', 'users'],
  ['saveChecklistTemplate', 'checklistTemplates'],
  ['saveCertificateType', 'certificateTypes'],
  ['saveVenue', 'venues'],
  ['saveFloor', 'venues'],
])('an unsent %s of a past record leaves %s unchanged', (kind, queryName) => {
  const body = { items: [{ id: 'venue', floors: [] }], pastCount: 1 };
  const action = { kind, payload: { id: 'past', venueId: 'venue', archived: false } };
  expect(applyToQuery(queryName, [action], body)).toEqual(body);
});
