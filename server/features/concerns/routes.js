import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import { concernNoteSchema, concernSchema } from '../../../rules/schemas/concerns.js';
import { uuidField } from '../../../rules/schemas/fields.js';
import { defineFieldWriteRoute, defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { CONCERNS_TOPIC } from './queries.js';
import {
  listEventConcerns,
  listOpenConcerns,
  listOwnConcerns,
  reportConcern,
  transitionConcern,
} from './service.js';

// `planFileId` is not a form field: the app adds it on submission.
const reportSchema = concernSchema.shape({ planFileId: uuidField.nullable() });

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
    { roles: ALL_ROLES, schema: reportSchema },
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
