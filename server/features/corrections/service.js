import { getEffectiveEntries, isArrival } from '../../../rules/attendance.js';
import { getCorrectionTimeError } from '../../../rules/corrections.js';
import { getOrgRow } from '../../db/orgScope.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { buildAttendanceEntry } from '../attendance/entries.js';
import { findArrivalAfterLastMove } from '../attendance/postPeriods.js';
import { appendAttendanceEntry, loadAttendance } from '../attendance/service.js';
import { selectPastCertificates } from '../board/pastQueries.js';
import { isCertificateOnRecord } from '../certificates/receipts.js';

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

/** A correction must not be the first entry to rely on a certificate that was received after `at`. */
async function loadCertificatesOnRecord(db, { userId, at, entries }) {
  const certificates = await selectPastCertificates(db, { at, userIds: [userId], includedIds: [] });
  return certificates.filter((certificate) => isCertificateOnRecord(certificate, entries, at));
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

  const earlierEntries = entries.filter((entry) => entry.occurredAt <= occurredAt);
  const bookings = earlierEntries.filter((entry) => entry.kind === 'shift');
  const attendance = getEffectiveEntries(entries).filter((entry) => earlierEntries.includes(entry));
  const voidedEntry = voidedEntryId ? getVoidableEntry(entries, voidedEntryId) : null;

  // The user may have been moved since, so the entry takes the post that applied at the time.
  const booking = bookings.at(-1);
  // Control does not choose a post, so a departure must not imply that a missed move took effect.
  const arrival = isArrival(input) ? null : findArrivalAfterLastMove(bookings, attendance);
  const postId = (voidedEntry ?? arrival ?? booking)?.postId;
  const { assignment } = await loadAttendance(context, { ...input, postId }, occurredAt);

  const timeError = input.occurredAt && getCorrectionTimeError(assignment, occurredAt, now);
  if (timeError) throw createFieldError('occurredAt', timeError);

  const certificates = await loadCertificatesOnRecord(db, {
    userId,
    at: occurredAt,
    entries: voidedEntry ? [...attendance, voidedEntry] : attendance,
  });
  const newEntry = buildAttendanceEntry(
    { ...assignment, certificates, postId: (booking ?? assignment).postId },
    { ...input, isCorrection: true },
    occurredAt,
  );
  const { detail, ...entry } = await appendAttendanceEntry(context, assignment, {
    id: clientId,
    ...newEntry,
  });
  return { ...entry, reason: detail.reason, postName: detail.location.postName };
}
