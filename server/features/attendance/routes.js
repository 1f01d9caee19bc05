import { ALL_ROLES } from '../../../rules/roles.js';
import { attendanceSchema } from '../../../rules/schemas/attendance.js';
import { defineFieldWriteRoute } from '../../http/routes.js';
import { recordAttendance } from './service.js';

export default [
  defineFieldWriteRoute(
    'POST /attendance',
    { roles: ALL_ROLES, schema: attendanceSchema, isAppendOnly: () => true },
    recordAttendance,
  ),
];
