import { LEADER_ROLES } from '../../../rules/roles.js';
import { briefingSchema } from '../../../rules/schemas/briefings.js';
import { defineFieldWriteRoute, defineReadRoute } from '../../http/routes.js';
import { getBriefingTopic, listBriefings, recordBriefing } from './service.js';

const roles = LEADER_ROLES;

export default [
  defineFieldWriteRoute('POST /briefings', { roles, schema: briefingSchema }, recordBriefing),
  defineReadRoute(
    'GET /events/:id/briefings',
    { roles, getTopics: ({ id }) => [getBriefingTopic(id), 'rota'] },
    listBriefings,
  ),
];
