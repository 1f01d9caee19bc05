import { indexById } from '../../../rules/collections.js';
import { selectScope } from '../../../rules/listScopes.js';
import { getOrgRow, getOrgRowsById, queryOrgRows } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { loadPostLocations } from '../venues/locations.js';
import { fillRotaInWorker } from './fill/fillInWorker.js';
import { loadPeople, loadWorkHistory } from './people.js';

const NO_HISTORY = { shiftCount: 0, eventShiftCount: 0, usualPostId: null };

const queryShifts = ({ db }, event) => db('shifts').where({ eventId: event.id, cancelled: false });
const listCertificateTypes = (context) =>
  queryOrgRows(context, 'certificate_types').orderBy('name');

export async function getRotaPeople(context) {
  const event = await getOrgRow(context, 'events', context.params.id);
  const shifts = await queryShifts(context, event).distinct('start');
  return {
    items: await loadPeople(context, event, shifts),
    certificateTypes: selectScope(await listCertificateTypes(context), context.input).items,
  };
}

/** People who were taken off a shift and have not seen that. */
export async function listUnseenRemovals(context) {
  const event = await getOrgRow(context, 'events', context.params.id);
  const items = await queryOrgRows(context, 'former_assignments')
    .where({ eventId: event.id, seenByUser: false })
    .select('shiftId', 'userId', 'postId', 'start', 'end', 'updatedAt');
  return { items };
}

/** `input.shifts`, if given, are unsaved edits that override the stored shifts. */
async function loadFillProblem(context) {
  const { shifts: stagedShifts = [] } = context.input;
  const event = await getOrgRow(context, 'events', context.params.id);
  if (event.cancelled) throw new ApiError('rule_violation', `${event.name} is cancelled.`);

  const postsById = await loadPostLocations(context, event.venueId);
  if (stagedShifts.some((shift) => !postsById.has(shift.postId))) {
    throw new ApiError('not_found', 'That post isn’t at this event’s venue.');
  }
  const stagedUserIds = stagedShifts.map((shift) => shift.userId);
  await getOrgRowsById(context, 'users', stagedUserIds);

  const storedShifts = await queryShifts(context, event)
    .select('id', 'postId', 'userId', 'start', 'end')
    .orderBy(['start', 'id']);
  const shifts = [...indexById([...storedShifts, ...stagedShifts]).values()].filter(
    (shift) => !shift.cancelled,
  );
  const historyByUser = await loadWorkHistory(context, event, [...postsById.keys()]);
  const people = (await loadPeople(context, event, shifts)).map((person) =>
    Object.assign(person, historyByUser.get(person.id) ?? NO_HISTORY),
  );
  const certificateTypes = await listCertificateTypes(context);
  return { now: context.now, eventDate: event.date, certificateTypes, postsById, shifts, people };
}

export const suggestAssignments = (context) => fillRotaInWorker(() => loadFillProblem(context));
