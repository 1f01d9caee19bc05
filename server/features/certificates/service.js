import { getFileUrl } from '../../../rules/files.js';
import { computeExpiry, getCertificateStatus } from '../../../rules/licences.js';
import { getLondonDate } from '../../../rules/time.js';
import { getOrgRow, insertOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { createFieldError } from '../../http/errors.js';
import { attachFile } from '../files/attachments.js';

const serialiseCertificate = (certificate, now) => ({
  ...certificate,
  imageUrl: getFileUrl(certificate.imageFileId),
  status: getCertificateStatus(certificate, getLondonDate(now)),
});

export async function listOwnCertificates(context) {
  const { actor, now } = context;
  const certificates = await queryOrgRows(context, 'certificates')
    .where({ userId: actor.id })
    .orderBy('issuedOn', 'desc');
  return { items: certificates.map((certificate) => serialiseCertificate(certificate, now)) };
}

export async function createCertificate(context) {
  const { actor, input, now } = context;
  const type = await getOrgRow(context, 'certificate_types', input.typeId);
  const computedExpiresOn = computeExpiry(input.issuedOn, type);
  const expiresOn = input.expiresOn ?? computedExpiresOn;

  if (input.issuedOn > getLondonDate(now)) {
    throw createFieldError('issuedOn', 'The issue date can’t be in the future.');
  }
  if (expiresOn !== computedExpiresOn && !type.allowOverride) {
    throw createFieldError('expiresOn', `The expiry of ${type.name} follows from its issue date.`);
  }
  if (expiresOn && expiresOn < input.issuedOn) {
    throw createFieldError('expiresOn', 'The expiry can’t be before the issue date.');
  }

  if (input.imageFileId) await attachFile(context, input.imageFileId, 'certificate', actor.id);
  context.invalidateTopics(['licences']);
  const values = { ...input, userId: actor.id, expiresOn, computedExpiresOn, createdAt: now };
  return serialiseCertificate(await insertOrgRow(context, 'certificates', values), now);
}
