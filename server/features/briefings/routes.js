import { ALL_ROLES, LEADER_ROLES } from '../../../rules/roles.js';
import { briefingSchema } from '../../../rules/schemas/briefings.js';
import { defineFieldWriteRoute, defineReadRoute } from '../../http/routes.js';
import { getBriefingTopic, listBriefings, recordBriefing } from './service.js';

export default [
  // The handler checks the caller's role as of `occurredAt`.
  defineFieldWriteRoute(
    'POST /briefings',
    { roles: ALL_ROLES, schema: briefingSchema },
    recordBriefing,
  ),
  defineReadRoute(
    'GET /events/:id/briefings',
    { roles: LEADER_ROLES, getTopics: ({ id }) => [getBriefingTopic(id), 'rota'] },
    listBriefings,
  ),
];
