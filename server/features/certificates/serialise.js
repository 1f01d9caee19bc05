import { getFileUrl } from '../../../rules/files.js';
import { getCertificateStatus } from '../../../rules/licences.js';
import { getLondonDate } from '../../../rules/time.js';

export const serialiseCertificate = (certificate, now) => ({
  ...certificate,
  imageUrl: getFileUrl(certificate.imageFileId),
  status: getCertificateStatus(certificate, getLondonDate(now)),
});
