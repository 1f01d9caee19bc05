import { computeExpiry, selectCurrentCertificates } from '../../../rules/licences.js';
import { getCurrentScopeStart, selectScope } from '../../../rules/listScopes.js';
import { isAdmin } from '../../../rules/roles.js';
import { findCertificateError } from '../../../rules/schemas/certificates.js';
import { getLondonDate } from '../../../rules/time.js';
import { getOrgRow, insertOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { attachFile } from '../files/attachments.js';
import { saveCertificateVersion, selectRelyingEvents } from './queries.js';
import { serialiseCertificate } from './serialise.js';

async function listCertificates(context, userId) {
  const { db, now, input } = context;
  const query = db('certificates')
    .join('certificate_types', 'certificate_types.id', 'certificates.typeId')
    .leftJoin('users', 'users.id', 'certificates.reviewedBy')
    .where({ userId })
    .orderBy([{ column: 'issuedOn', order: 'desc' }, 'certificates.createdAt', 'certificates.id'])
    .select('certificates.*', 'certificate_types.name as typeName', 'users.name as reviewerName');
  if (input.typeId) query.where({ typeId: input.typeId });
  const certificates = (await query).map((certificate) => serialiseCertificate(certificate, now));

  const types = await queryOrgRows(context, 'certificate_types').where({ archived: false });
  const currentCertificates = selectCurrentCertificates(
    types,
    certificates,
    getCurrentScopeStart(now),
  );
  return selectScope(certificates, input, {
    isCurrent: (certificate) => currentCertificates.includes(certificate),
    getSearchFields: ({ typeName, number }) => [typeName, number],
  });
}

export const listOwnCertificates = (context) => listCertificates(context, context.actor.id);

export async function listUserCertificates(context) {
  const user = await getOrgRow(context, 'users', context.params.id);
  return listCertificates(context, user.id);
}

export async function createCertificate(context) {
  const { actor, input, now } = context;
  const userId = input.userId ?? actor.id;
  if (userId !== actor.id && !isAdmin(actor)) throw new ApiError('forbidden');
  await getOrgRow(context, 'users', userId);

  const type = await getOrgRow(context, 'certificate_types', input.typeId);
  const error = findCertificateError(input, type, getLondonDate(now));
  if (error) throw createFieldError(error.path, error.message);

  if (input.imageFileId) await attachFile(context, input.imageFileId, 'certificate', userId);
  context.invalidateTopics(['licences', userId]);
  const computedExpiresOn = computeExpiry(input.issuedOn, type);
  const expiresOn = input.expiresOn ?? computedExpiresOn;
  // A check-in that was queued after this certificate must count it, however late both are sent.
  const { occurredAt: createdAt, receivedAt } = context.provenance;
  const values = { ...input, userId, expiresOn, computedExpiresOn, createdAt, receivedAt };
  return serialiseCertificate(await insertOrgRow(context, 'certificates', values), now);
}

/** Deletes the caller's own certificate, unless control has reviewed it or a record names it. */
export async function removeCertificate(context) {
  const { db, actor, params } = context;
  const certificate = await getOrgRow(context, 'certificates', params.id, { lock: true });
  const { id, userId, review } = certificate;
  if (userId !== actor.id) throw new ApiError('not_found', 'That certificate can’t be found.');

  const relyingEvents = await selectRelyingEvents(db, { userId, certificateId: id });
  if (review !== 'unchecked' || relyingEvents.length > 0) {
    const message =
      'This certificate is already on record. If it is wrong, ask control to reject it.';
    throw new ApiError('rule_violation', message);
  }
  await saveCertificateVersion(context, certificate);
  await db('certificates').where({ id }).delete();
  context.invalidateTopics(['licences']);
  return { id };
}
