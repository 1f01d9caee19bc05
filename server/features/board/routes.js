import { LEADER_ROLES } from '../../../rules/roles.js';
import { defineReadRoute } from '../../http/routes.js';
import { getBoard } from './service.js';

export default [
  defineReadRoute(
    'GET /events/:id/board',
    { roles: LEADER_ROLES, getTopics: ({ id }) => [id, 'licences'] },
    getBoard,
  ),
];
