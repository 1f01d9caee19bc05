import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import {
  certificateFilterSchema,
  certificateReviewSchema,
  certificateSchema,
} from '../../../rules/schemas/certificates.js';
import { defineFieldWriteRoute, defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { listLicences } from './licenceList.js';
import { reviewCertificate } from './review.js';
import {
  createCertificate,
  listOwnCertificates,
  listUserCertificates,
  removeCertificate,
} from './service.js';

export default [
  defineReadRoute(
    'GET /me/certificates',
    { roles: ALL_ROLES, schema: certificateFilterSchema, getTopics: () => [] },
    listOwnCertificates,
  ),
  defineReadRoute(
    'GET /users/:id/certificates',
    { roles: ADMIN_ROLES, schema: certificateFilterSchema, getTopics: ({ id }) => [id] },
    listUserCertificates,
  ),
  defineReadRoute(
    'GET /licences',
    { roles: ADMIN_ROLES, getTopics: () => ['licences', 'rota'] },
    listLicences,
  ),
  defineFieldWriteRoute(
    'POST /certificates',
    { roles: ALL_ROLES, schema: certificateSchema },
    createCertificate,
  ),
  defineWriteRoute(
    'POST /certificates/:id/remove',
    { roles: ALL_ROLES, invalidatesOrganisation: false },
    removeCertificate,
  ),
  defineWriteRoute(
    'POST /certificates/:id/review',
    { roles: ADMIN_ROLES, schema: certificateReviewSchema, invalidatesOrganisation: false },
    reviewCertificate,
  ),
];
