import { ALL_ROLES } from '../../../rules/roles.js';
import { shiftSeenSchema } from '../../../rules/schemas/attendance.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { listOwnShifts, markShiftSeen } from './service.js';

export default [
  defineReadRoute('GET /me/shifts', { roles: ALL_ROLES, getTopics: () => [] }, listOwnShifts),
  defineWriteRoute(
    'POST /me/shifts/:id/seen',
    { roles: ALL_ROLES, schema: shiftSeenSchema, invalidatesOrganisation: false },
    markShiftSeen,
  ),
];
