import { ALL_ROLES, LEADER_ROLES } from '../../../rules/roles.js';
import { headcountSchema } from '../../../rules/schemas/headcounts.js';
import { defineFieldWriteRoute, defineReadRoute } from '../../http/routes.js';
import { getHeadcountTopic, listHeadcounts, recordHeadcount } from './service.js';

export default [
  // The handler checks the caller's role as of `occurredAt`.
  defineFieldWriteRoute(
    'POST /headcounts',
    { roles: ALL_ROLES, schema: headcountSchema },
    recordHeadcount,
  ),
  defineReadRoute(
    'GET /events/:id/headcounts',
    { roles: LEADER_ROLES, getTopics: ({ id }) => [getHeadcountTopic(id)] },
    listHeadcounts,
  ),
];
