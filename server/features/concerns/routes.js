import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import { concernNoteSchema, concernSchema } from '../../../rules/schemas/concerns.js';
import { defineFieldWriteRoute, defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { CONCERNS_TOPIC } from './queries.js';
import {
  listEventConcerns,
  listOpenConcerns,
  listOwnConcerns,
  reportConcern,
  transitionConcern,
} from './service.js';

const getTopics = () => [CONCERNS_TOPIC];

const defineControlTransition = (transition) =>
  defineWriteRoute(
    `POST /concerns/:id/${transition}`,
    { roles: ADMIN_ROLES, schema: concernNoteSchema, invalidatesOrganisation: false },
    (context) => transitionConcern(context, transition),
  );

export default [
  defineReadRoute('GET /events/:id/concerns', { roles: ALL_ROLES, getTopics }, listEventConcerns),
  defineReadRoute('GET /me/concerns', { roles: ALL_ROLES, getTopics: () => [] }, listOwnConcerns),
  defineReadRoute('GET /concerns/open', { roles: ADMIN_ROLES, getTopics }, listOpenConcerns),
  defineFieldWriteRoute(
    'POST /concerns',
    { roles: ALL_ROLES, schema: concernSchema },
    reportConcern,
  ),
  defineFieldWriteRoute(
    'POST /concerns/:id/withdraw',
    { roles: ALL_ROLES, schema: concernNoteSchema },
    (context) => transitionConcern(context, 'withdraw'),
  ),
  defineControlTransition('acknowledge'),
  defineControlTransition('resolve'),
];
