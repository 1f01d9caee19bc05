import { ADMIN_ROLES } from '../../../rules/roles.js';
import { currentScopeSchema } from '../../../rules/schemas/listScopes.js';
import { rotaSchema } from '../../../rules/schemas/rota.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { getRotaPeople, listUnseenRemovals, suggestAssignments } from './service.js';

const roles = ADMIN_ROLES;

export default [
  defineReadRoute(
    'GET /events/:id/rota/people',
    {
      roles,
      schema: currentScopeSchema,
      getTopics: ({ id }) => [id, 'rota', 'licences', 'absences'],
    },
    getRotaPeople,
  ),
  defineReadRoute(
    'GET /events/:id/rota/unseen-removals',
    { roles, getTopics: ({ id }) => [id] },
    listUnseenRemovals,
  ),
  defineReadRoute(
    'GET /events/:id/rota/suggestion',
    { roles, isRateLimited: true },
    suggestAssignments,
  ),
  // A POST only because unsaved shifts do not fit in a URL. It stores nothing.
  defineWriteRoute(
    'POST /events/:id/rota/suggestion',
    {
      roles,
      schema: rotaSchema,
      isRateLimited: true,
      requiresClientId: false,
      invalidatesOrganisation: false,
    },
    suggestAssignments,
  ),
];
