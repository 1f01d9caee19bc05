import { ADMIN_ROLES, ALL_ROLES, LEADER_ROLES } from '../../../rules/roles.js';
import { boardFilterSchema, logFilterSchema } from '../../../rules/schemas/board.js';
import { defineReadRoute } from '../../http/routes.js';
import { getCoverage } from './coverage.js';
import { getLiveBoard } from './liveBoard.js';
import { getEventLog } from './log.js';
import { getPastBoard } from './pastBoard.js';

export default [
  defineReadRoute(
    'GET /events/:id/board',
    { roles: LEADER_ROLES, schema: boardFilterSchema, getTopics: ({ id }) => [id, 'licences'] },
    (context) => (context.input.at ? getPastBoard(context) : getLiveBoard(context)),
  ),
  defineReadRoute(
    'GET /events/:id/coverage',
    { roles: ALL_ROLES, getTopics: ({ id }) => [id] },
    getCoverage,
  ),
  defineReadRoute(
    'GET /events/:id/log',
    { roles: ADMIN_ROLES, schema: logFilterSchema, getTopics: ({ id }) => [id] },
    getEventLog,
  ),
];
