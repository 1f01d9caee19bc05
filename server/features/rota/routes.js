import { ADMIN_ROLES } from '../../../rules/roles.js';
import { rotaSchema } from '../../../rules/schemas/rota.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { getRota, saveRota } from './service.js';

export default [
  defineReadRoute(
    'GET /events/:id/rota',
    { roles: ADMIN_ROLES, getTopics: ({ id }) => [id] },
    getRota,
  ),
  defineWriteRoute(
    'POST /events/:id/rota',
    { roles: ADMIN_ROLES, schema: rotaSchema, invalidatesOrganisation: false },
    saveRota,
  ),
];
