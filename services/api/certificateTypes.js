import { upsertById } from '../../rules/collections';
import { defineSaveAction, getActionRecord } from './actionHelpers';

export const certificateTypesQuery = {
  name: 'certificateTypes',
  getPath: () => '/certificate-types',
};

export const certificateTypeActions = {
  saveCertificateType: defineSaveAction('/certificate-types', {
    applyTo: {
      certificateTypes: ({ items }, action) => ({
        items: upsertById(items, getActionRecord(action)),
      }),
    },
  }),
};
