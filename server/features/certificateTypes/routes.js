import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import {
  certificateTypePatchSchema,
  certificateTypeSchema,
} from '../../../rules/schemas/certificates.js';
import { listScopeSchema } from '../../../rules/schemas/listScopes.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { createCertificateType, listCertificateTypes, updateCertificateType } from './service.js';

export default [
  defineReadRoute(
    'GET /certificate-types',
    { roles: ALL_ROLES, schema: listScopeSchema, getTopics: () => [] },
    listCertificateTypes,
  ),
  defineWriteRoute(
    'POST /certificate-types',
    { roles: ADMIN_ROLES, schema: certificateTypeSchema },
    createCertificateType,
  ),
  defineWriteRoute(
    'PATCH /certificate-types/:id',
    { roles: ADMIN_ROLES, schema: certificateTypePatchSchema },
    updateCertificateType,
  ),
];
