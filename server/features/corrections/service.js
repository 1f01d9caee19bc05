import { getCorrectionTimeError } from '../../../rules/corrections.js';
import { getOrgRow } from '../../db/orgScope.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { buildAttendanceEntry } from '../attendance/entries.js';
import { appendAttendanceEntry, loadAttendance } from '../attendance/service.js';

function getVoidableEntry(entries, entryId) {
  const entry = entries.find(({ id, kind }) => id === entryId && kind === 'attendance');
  if (!entry || entry.action === 'undo') {
    throw new ApiError('not_found', 'The entry to correct can’t be found.');
  }
  const replacement = entries.find(({ voidedEntryId }) => voidedEntryId === entryId);
  if (replacement) {
    throw new ApiError('stale_version', `${replacement.actorName} has already changed this entry.`);
  }
  return entry;
}

/** Appends an attendance entry at `input.occurredAt`. It replaces `input.voidedEntryId`, if given. */
export async function recordCorrection(context) {
  const { db, clientId, input, now } = context;
  const { shiftId, userId, voidedEntryId, occurredAt = now } = input;
  // The lock prevents two concurrent corrections from both replacing one entry.
  const { eventId } = await getOrgRow(context, 'shifts', shiftId, { lock: true });
  const entries = await db('entries')
    .where({ eventId, shiftId, userId })
    .whereIn('kind', ['shift', 'attendance'])
    .orderBy('number');

  // The user may have been moved since, so the entry takes the post that applied at the time.
  const booking = entries.findLast(
    (entry) => entry.kind === 'shift' && entry.occurredAt <= occurredAt,
  );
  const voidedEntry = voidedEntryId ? getVoidableEntry(entries, voidedEntryId) : null;
  const postId = (voidedEntry ?? booking)?.postId;
  const { assignment } = await loadAttendance(context, { ...input, postId }, occurredAt);

  const timeError = input.occurredAt && getCorrectionTimeError(assignment, occurredAt, now);
  if (timeError) throw createFieldError('occurredAt', timeError);

  const newEntry = buildAttendanceEntry(
    { ...assignment, postId: (booking ?? assignment).postId },
    { ...input, isCorrection: true },
    occurredAt,
  );
  const { detail, ...entry } = await appendAttendanceEntry(context, assignment, {
    id: clientId,
    ...newEntry,
  });
  return { ...entry, reason: detail.reason, postName: detail.location.postName };
}
