import { ADMIN_ROLES, ALL_ROLES, LEADER_ROLES } from '../../../rules/roles.js';
import { absenceSchema } from '../../../rules/schemas/absences.js';
import { defineFieldWriteRoute, defineReadRoute } from '../../http/routes.js';
import {
  listEventAbsences,
  listOwnAbsences,
  listUpcomingAbsences,
  reportAbsence,
  withdrawAbsence,
} from './service.js';

export default [
  defineReadRoute('GET /me/absences', { roles: ALL_ROLES, getTopics: () => [] }, listOwnAbsences),
  defineReadRoute(
    'GET /absences',
    { roles: ADMIN_ROLES, getTopics: () => ['absences', 'rota'] },
    listUpcomingAbsences,
  ),
  defineReadRoute(
    'GET /events/:id/absences',
    { roles: LEADER_ROLES, getTopics: () => ['absences', 'rota'] },
    listEventAbsences,
  ),
  defineFieldWriteRoute(
    'POST /absences',
    { roles: ALL_ROLES, schema: absenceSchema },
    reportAbsence,
  ),
  defineFieldWriteRoute('POST /absences/:id/withdraw', { roles: ALL_ROLES }, withdrawAbsence),
];
