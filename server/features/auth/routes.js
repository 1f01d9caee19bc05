import { ALL_ROLES } from '../../../rules/roles.js';
import {
  badgeKeySchema,
  codeRequestSchema,
  codeVerificationSchema,
} from '../../../rules/schemas/auth.js';
import { definePublicRoute, defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { limitFailuresByIp, requestCode, verifyCode } from './service.js';
import { getAccount, registerBadgeKey, revokeCurrentSession } from './sessions.js';

export default [
  definePublicRoute(
    'POST /auth/request-code',
    { schema: codeRequestSchema },
    limitFailuresByIp(requestCode),
  ),
  definePublicRoute(
    'POST /auth/verify-code',
    { schema: codeVerificationSchema },
    limitFailuresByIp(verifyCode),
  ),
  defineWriteRoute(
    'POST /auth/sign-out',
    { roles: ALL_ROLES, invalidatesOrganisation: false, requiresClientId: false },
    revokeCurrentSession,
  ),
  defineReadRoute('GET /me', { roles: ALL_ROLES, getTopics: () => [] }, ({ db, actor }) =>
    getAccount(db, actor.id),
  ),
  defineWriteRoute(
    'POST /me/badge-keys',
    { roles: ALL_ROLES, schema: badgeKeySchema, invalidatesOrganisation: false },
    registerBadgeKey,
  ),
];
