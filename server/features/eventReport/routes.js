import { ADMIN_ROLES } from '../../../rules/roles.js';
import { defineReadRoute } from '../../http/routes.js';
import { exportEventReport } from './service.js';

export default [
  defineReadRoute(
    'GET /events/:id/report.pdf',
    { roles: ADMIN_ROLES, isRateLimited: true },
    exportEventReport,
  ),
];
