import { ADMIN_ROLES } from '../../../rules/roles.js';
import { hoursRangeSchema } from '../../../rules/schemas/exports.js';
import { defineReadRoute } from '../../http/routes.js';
import { exportHours, listHours } from './service.js';

const options = { roles: ADMIN_ROLES, schema: hoursRangeSchema, isRateLimited: true };

export default [
  defineReadRoute('GET /hours', options, listHours),
  defineReadRoute('GET /hours.csv', options, exportHours),
];
