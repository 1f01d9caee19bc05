import {
  deriveAttendance,
  getBadgeActionError,
  isBadgeAction,
  isInCheckInWindow,
} from '../../../rules/attendance.js';
import { isAdmin } from '../../../rules/roles.js';
import { deriveUuid } from '../../hashing.js';
import { ApiError } from '../../http/errors.js';
import { hadLeaderRole, isBackdatedUndo, wasCaptainOf } from '../events/pastAccess.js';
import { appendEntries } from '../record/append.js';
import { buildAttendanceEntry } from './entries.js';
import { normaliseEntry, selectAssignment, selectPastShiftTimes } from './queries.js';
import { serialiseAttendance } from './serialise.js';

async function assertAuthorised(context, assignment, input) {
  const { actor } = context;
  if (isBadgeAction(input)) {
    if (assignment.userId === actor.id && (input.userId ?? actor.id) === actor.id) return;
    throw new ApiError('forbidden', 'A badge only works for its owner’s own shifts.');
  }
  const isTeamCaptain = actor.role === 'captain' && assignment.team.captainId === actor.id;
  if (isTeamCaptain || isAdmin(actor)) return;
  const wasTeamCaptain =
    (await hadLeaderRole(context)) && (await wasCaptainOf(context, assignment));
  if (!wasTeamCaptain || isBackdatedUndo(context, assignment, input)) {
    throw new ApiError('forbidden', 'Only this team’s captain, or control, can mark its stewards.');
  }
}

/** Authorises `input`, and returns the `assignment` that it refers to with its `entries`. */
export async function loadAttendance(context, input) {
  const { db, actor } = context;
  const userId = isBadgeAction(input) ? actor.id : (input.userId ?? null);
  const { shiftId, postId = null } = input;
  const [assignment] = await selectAssignment(db, { orgId: actor.orgId, shiftId, userId, postId });
  if (!assignment) throw new ApiError('not_found', 'That shift can’t be found.');
  await assertAuthorised(context, assignment, input);

  if (userId && assignment.userId !== userId) {
    throw new ApiError('not_found', 'That person has never been booked on this shift.');
  }
  if (!assignment.userId) throw new ApiError('rule_violation', 'Nobody is booked on this shift.');
  if (!assignment.location) {
    throw new ApiError('not_found', 'That post isn’t at this event’s venue.');
  }

  const entries = assignment.userEntries.filter((entry) => entry.shiftId === shiftId);
  return { assignment, entries: entries.map(normaliseEntry) };
}

function assertUndoable(entries, entryId) {
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) throw new ApiError('not_found', 'The mark to undo can’t be found.');
  if (isBadgeAction(entry) || entry.action === 'undo' || entry.flags.includes('correction')) {
    const message = 'Only a captain’s mark can be undone. Ask control to correct it.';
    throw new ApiError('rule_violation', message);
  }
}

/** Whether `entry` is a check-in that the shift allowed when its device last reached the server. */
async function isCheckInForLastSeenShift({ db, lastServerTime }, entry) {
  const { action, eventId, shiftId, userId, occurredAt } = entry;
  if (action !== 'check_in') return false;
  const at = lastServerTime ?? occurredAt;
  const [shift] = await selectPastShiftTimes(db, { eventId, shiftId, userId, at });
  return Boolean(shift) && isInCheckInWindow(shift, occurredAt);
}

/** A 409 that also appends a "refused" entry to the event's record. */
function createRecordedError(entry, reason) {
  const refusedEntry = {
    ...entry,
    id: deriveUuid(entry.id, 'refused'),
    kind: 'refused',
    detail: { ...entry.detail, reason },
  };
  return new ApiError('rule_violation', reason, {
    afterRollback: (context) => appendEntries(context, [refusedEntry]),
  });
}

export async function recordAttendance(context) {
  const { clientId, input, provenance } = context;
  const { assignment, entries } = await loadAttendance(context, input);
  const newEntry = {
    id: clientId,
    ...provenance,
    ...buildAttendanceEntry(assignment, input, provenance.occurredAt),
  };

  if (input.voidedEntryId) assertUndoable(entries, input.voidedEntryId);
  const errorMessage = getBadgeActionError(assignment, entries, newEntry);
  if (errorMessage && !(await isCheckInForLastSeenShift(context, newEntry))) {
    throw createRecordedError(newEntry, errorMessage);
  }

  const [entry] = await appendEntries(context, [newEntry]);
  return serialiseAttendance(entry, deriveAttendance([...entries, entry]));
}
