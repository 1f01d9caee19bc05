import { ADMIN_ROLES } from '../../../rules/roles.js';
import { signOffSchema } from '../../../rules/schemas/board.js';
import { currentScopeSchema } from '../../../rules/schemas/listScopes.js';
import { defineFieldWriteRoute, defineReadRoute } from '../../http/routes.js';
import { getReadiness, recordSignOff } from './service.js';

const roles = ADMIN_ROLES;

export default [
  defineReadRoute(
    'GET /events/:id/readiness',
    { roles, schema: currentScopeSchema, getTopics: ({ id }) => [id] },
    getReadiness,
  ),
  defineFieldWriteRoute(
    'POST /events/:id/sign-offs',
    { roles, schema: signOffSchema },
    recordSignOff,
  ),
];
