import { applyUpsert, defineSaveAction } from './actionHelpers';

export const certificateTypesQuery = {
  name: 'certificateTypes',
  getPath: () => '/certificate-types',
};

export const certificateTypeActions = {
  saveCertificateType: defineSaveAction('/certificate-types', {
    applyTo: { certificateTypes: applyUpsert },
  }),
};
