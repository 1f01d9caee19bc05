import { ALL_ROLES } from '../../../rules/roles.js';
import { certificateSchema } from '../../../rules/schemas/certificates.js';
import { defineFieldWriteRoute, defineReadRoute } from '../../http/routes.js';
import { createCertificate, listOwnCertificates } from './service.js';

export default [
  defineReadRoute(
    'GET /me/certificates',
    { roles: ALL_ROLES, getTopics: () => [] },
    listOwnCertificates,
  ),
  defineFieldWriteRoute(
    'POST /certificates',
    { roles: ALL_ROLES, schema: certificateSchema },
    createCertificate,
  ),
];
