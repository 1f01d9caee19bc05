import { ADMIN_ROLES } from '../../../rules/roles.js';
import { defineReadRoute } from '../../http/routes.js';
import { exportEvidence, getEvidenceSummary } from './service.js';

export default [
  defineReadRoute('GET /events/:id/evidence', { roles: ADMIN_ROLES }, getEvidenceSummary),
  defineReadRoute(
    'GET /events/:id/evidence.csv',
    { roles: ADMIN_ROLES, isRateLimited: true },
    exportEvidence,
  ),
];
