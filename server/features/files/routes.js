import { ALL_ROLES } from '../../../rules/roles.js';
import { createEnumField, createObjectSchema } from '../../../rules/schemas/fields.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { FILE_KINDS } from './kinds.js';
import { downloadFile, prepareUpload, uploadFile } from './service.js';

const uploadSchema = createObjectSchema({
  kind: createEnumField(Object.keys(FILE_KINDS)).default('photo'),
});

export default [
  defineWriteRoute(
    'PUT /files/:id',
    {
      roles: ALL_ROLES,
      schema: uploadSchema,
      getMaxBytes: ({ kind }) => FILE_KINDS[kind].maxBytes,
      prepare: prepareUpload,
      requiresClientId: false,
      invalidatesOrganisation: false,
      isRateLimited: true,
    },
    uploadFile,
  ),
  defineReadRoute('GET /files/:id', { roles: ALL_ROLES }, downloadFile),
];
