import { ADMIN_ROLES } from '../../../rules/roles.js';
import { defineReadRoute } from '../../http/routes.js';
import { getSetupProgress } from './service.js';

export default [
  defineReadRoute(
    'GET /setup-progress',
    { roles: ADMIN_ROLES, getTopics: () => ['rota'] },
    getSetupProgress,
  ),
];
