import {
  deriveAttendance,
  getBadgeActionError,
  isBadgeAction,
  isInCheckInWindow,
} from '../../../rules/attendance.js';
import { isAdmin } from '../../../rules/roles.js';
import { deriveUuid } from '../../hashing.js';
import { ApiError } from '../../http/errors.js';
import { selectPastCertificates } from '../board/pastQueries.js';
import { appendMissedRejectionNotes } from '../certificates/rejectionNotes.js';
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

/** Returns `assignment` with its `location`, `types` and `certificates` as of the instant `at`. */
async function restorePastValues(db, assignment, at) {
  return {
    ...assignment,
    location: assignment.pastLocation ?? assignment.location,
    types: assignment.pastTypes ?? assignment.types,
    certificates: assignment.hasLaterCertificateChange
      ? await selectPastCertificates(db, { at, userIds: [assignment.userId], includedIds: [] })
      : assignment.certificates,
  };
}

/** Authorises `input`, and returns its `assignment`, as of the instant `at`, with its `entries`. */
export async function loadAttendance(context, input, at) {
  const { db, actor } = context;
  const userId = isBadgeAction(input) ? actor.id : (input.userId ?? null);
  const { shiftId, postId = null } = input;
  const [assignment] = await selectAssignment(db, {
    orgId: actor.orgId,
    shiftId,
    userId,
    postId,
    at,
  });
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
  return {
    assignment: await restorePastValues(db, assignment, at),
    entries: entries.map(normaliseEntry),
  };
}

/** Appends and returns `newEntry`, noting any later rejection of a certificate that it relies on. */
export async function appendAttendanceEntry(context, assignment, newEntry) {
  const [entry] = await appendEntries(context, [newEntry]);
  if (assignment.hasLaterCertificateChange) await appendMissedRejectionNotes(context, entry);
  return entry;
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
  const { assignment, entries } = await loadAttendance(context, input, provenance.occurredAt);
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

  const entry = await appendAttendanceEntry(context, assignment, newEntry);
  return serialiseAttendance(entry, deriveAttendance([...entries, entry]));
}
