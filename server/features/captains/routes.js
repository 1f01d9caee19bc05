import { LEADER_ROLES } from '../../../rules/roles.js';
import { defineReadRoute } from '../../http/routes.js';
import { listBadgeKeys, listLedEvents } from './service.js';

const roles = LEADER_ROLES;

export default [
  defineReadRoute('GET /me/led-events', { roles, getTopics: () => ['rota'] }, listLedEvents),
  defineReadRoute(
    'GET /events/:id/badge-keys',
    { roles, getTopics: ({ id }) => [id] },
    listBadgeKeys,
  ),
];
