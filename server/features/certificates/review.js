import { getOrgRow, updateOrgRow } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { raiseAlerts } from '../alerts/service.js';
import { appendEntries } from '../record/append.js';
import { saveCertificateVersion, selectRelyingEvents } from './queries.js';
import { buildRejectionNote } from './rejectionNotes.js';
import { serialiseCertificate } from './serialise.js';

/** Notes the rejection in each event that relied on `certificate`, and alerts its holder. */
async function reportRejection(context, certificate) {
  const { id, userId, reviewNote: note } = certificate;
  const user = await getOrgRow(context, 'users', userId);
  const type = await getOrgRow(context, 'certificate_types', certificate.typeId);

  const events = await selectRelyingEvents(context.db, { userId, certificateId: id });
  const entries = events.map(({ eventId }) =>
    buildRejectionNote(eventId, { ...certificate, typeName: type.name }, user),
  );
  await appendEntries(context, entries);
  await raiseAlerts(context, 'certificate-rejected', [
    { userId, title: `Your ${type.name} was rejected`, text: `Control says: ${note}` },
  ]);
}

/** A rejection is final, because it has been appended to event records. */
export async function reviewCertificate(context) {
  const { actor, input, now, params } = context;
  const stored = await getOrgRow(context, 'certificates', params.id, { lock: true });
  if (stored.review === 'rejected') {
    const message =
      'This certificate has already been rejected. Add it again if that was a mistake.';
    throw new ApiError('rule_violation', message);
  }

  await saveCertificateVersion(context, stored);
  const certificate = await updateOrgRow(context, 'certificates', stored.id, {
    review: input.review,
    reviewNote: input.note,
    reviewedBy: actor.id,
    reviewedAt: now,
  });
  if (input.review === 'rejected') await reportRejection(context, certificate);
  context.invalidateTopics(['licences', certificate.userId]);
  return serialiseCertificate({ ...certificate, reviewerName: actor.name }, now);
}
