import { ADMIN_ROLES } from '../../../rules/roles.js';
import { exportCheckSchema } from '../../../rules/schemas/exports.js';
import { defineReadRoute } from '../../http/routes.js';
import { checkExport } from './service.js';

export default [
  defineReadRoute(
    'GET /exports/check',
    { roles: ADMIN_ROLES, schema: exportCheckSchema, isRateLimited: true },
    checkExport,
  ),
];
