import { LEADER_ROLES } from '../../../rules/roles.js';
import { headcountSchema } from '../../../rules/schemas/headcounts.js';
import { defineFieldWriteRoute, defineReadRoute } from '../../http/routes.js';
import { getHeadcountTopic, listHeadcounts, recordHeadcount } from './service.js';

const roles = LEADER_ROLES;

export default [
  defineFieldWriteRoute('POST /headcounts', { roles, schema: headcountSchema }, recordHeadcount),
  defineReadRoute(
    'GET /events/:id/headcounts',
    { roles, getTopics: ({ id }) => [getHeadcountTopic(id)] },
    listHeadcounts,
  ),
];
