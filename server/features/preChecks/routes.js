import { ALL_ROLES, LEADER_ROLES } from '../../../rules/roles.js';
import { preCheckSchema } from '../../../rules/schemas/preChecks.js';
import { defineFieldWriteRoute, defineReadRoute } from '../../http/routes.js';
import { CONCERNS_TOPIC } from '../concerns/queries.js';
import {
  getPreCheck,
  hasNoIssueOrPhoto,
  listPreChecks,
  PRE_CHECKS_TOPIC,
  submitPreCheck,
} from './service.js';

export default [
  defineReadRoute(
    'GET /events/:id/pre-checks',
    { roles: LEADER_ROLES, getTopics: () => [PRE_CHECKS_TOPIC, CONCERNS_TOPIC, 'rota'] },
    listPreChecks,
  ),
  defineReadRoute('GET /pre-checks/:id', { roles: ALL_ROLES }, getPreCheck),
  defineFieldWriteRoute(
    'POST /pre-checks',
    { roles: ALL_ROLES, schema: preCheckSchema, isAppendOnly: hasNoIssueOrPhoto },
    submitPreCheck,
  ),
];
