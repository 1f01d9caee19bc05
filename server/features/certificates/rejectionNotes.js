import { deriveUuid } from '../../hashing.js';
import { appendEntries } from '../record/append.js';
import { snapshotUser } from '../record/snapshots.js';
import { selectUnnotedRejections } from './queries.js';

/** `certificate` is a rejected `certificates` row with its `typeName`, and `user` is its holder. */
export function buildRejectionNote(eventId, certificate, user) {
  const { id, userId, typeName, number, reviewNote: note } = certificate;
  return {
    // Derived, so that concurrent writes append the note once.
    id: deriveUuid(id, eventId, 'rejected'),
    eventId,
    kind: 'licence_note',
    action: 'rejected',
    subjectId: id,
    userId,
    detail: { user: snapshotUser(user), typeName, number, note },
  };
}

/** Appends the notes that rejections since `entry.occurredAt` would have made had `entry` been stored. */
export async function appendMissedRejectionNotes(context, entry) {
  const { eventId, occurredAt, detail } = entry;
  const certificates = await selectUnnotedRejections(context.db, {
    eventId,
    occurredAt,
    certificateIds: detail.licence.items.map((item) => item.certificateId),
  });
  const notes = certificates.map((certificate) => ({
    ...buildRejectionNote(eventId, certificate, detail.user),
    actorId: certificate.reviewedBy,
    actorName: certificate.reviewerName,
    occurredAt: certificate.reviewedAt,
  }));
  // The reviewer made the rejection, so the caller's device and position do not apply.
  await appendEntries({ ...context, provenance: { receivedAt: context.now } }, notes);
}
