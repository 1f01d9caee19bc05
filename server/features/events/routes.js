import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import {
  eventCopySchema,
  eventFilterSchema,
  eventPatchSchema,
  eventSchema,
  teamPatchSchema,
  teamSchema,
} from '../../../rules/schemas/events.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { copyEvent } from './copies.js';
import { createEvent, getEvent, listEvents, updateEvent } from './service.js';
import { createTeam, updateTeam } from './teams.js';

const roles = ADMIN_ROLES;

export default [
  defineReadRoute(
    'GET /events',
    {
      roles: ALL_ROLES,
      schema: eventFilterSchema,
      getTopics: (params, request) => (request.query.staffing ? ['rota'] : []),
    },
    listEvents,
  ),
  defineReadRoute('GET /events/:id', { roles, getTopics: () => ['rota'] }, getEvent),
  defineWriteRoute('POST /events', { roles, schema: eventSchema }, createEvent),
  defineWriteRoute('PATCH /events/:id', { roles, schema: eventPatchSchema }, updateEvent),
  defineWriteRoute('POST /events/:id/copies', { roles, schema: eventCopySchema }, copyEvent),
  defineWriteRoute('POST /teams', { roles, schema: teamSchema }, createTeam),
  defineWriteRoute('PATCH /teams/:id', { roles, schema: teamPatchSchema }, updateTeam),
];
