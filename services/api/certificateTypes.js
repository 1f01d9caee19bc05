import { applyUpdate, applyUpsert, defineSaveAction } from './actionHelpers';
import { definePastQuery } from './queryHelpers';

export const certificateTypesQuery = {
  name: 'certificateTypes',
  getPath: () => '/certificate-types?scope=current',
};

export const pastCertificateTypesQuery = definePastQuery(
  'pastCertificateTypes',
  '/certificate-types',
);

export const certificateTypeActions = {
  saveCertificateType: defineSaveAction('/certificate-types', {
    applyTo: { certificateTypes: applyUpsert, pastCertificateTypes: applyUpdate },
    invalidates: ['myCertificates'],
  }),
};
