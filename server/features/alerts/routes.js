import { ALL_ROLES } from '../../../rules/roles.js';
import { alertsReadSchema, deviceTokenSchema } from '../../../rules/schemas/alerts.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { registerDeviceToken } from './deviceTokens.js';
import { listOwnAlerts, markAlertsRead } from './service.js';

const roles = ALL_ROLES;

export default [
  defineReadRoute('GET /me/alerts', { roles, getTopics: () => [] }, listOwnAlerts),
  defineWriteRoute(
    'POST /me/alerts/read',
    { roles, schema: alertsReadSchema, invalidatesOrganisation: false },
    markAlertsRead,
  ),
  defineWriteRoute(
    'POST /me/device-tokens',
    { roles, schema: deviceTokenSchema, requiresClientId: false, invalidatesOrganisation: false },
    registerDeviceToken,
  ),
];
