import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import { availabilitySchema } from '../../../rules/schemas/availability.js';
import { defineFieldWriteRoute, defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { sendAvailabilityReminders } from './reminders.js';
import { listEventAvailability, listOwnAvailability, saveAvailability } from './service.js';

export default [
  defineReadRoute(
    'GET /me/availability',
    { roles: ALL_ROLES, getTopics: () => ['rota'] },
    listOwnAvailability,
  ),
  defineFieldWriteRoute(
    'POST /availability',
    // It waits for the event's row lock, which a postponement holds for seconds.
    { roles: ALL_ROLES, schema: availabilitySchema, hasOwnQueue: true },
    saveAvailability,
  ),
  defineReadRoute(
    'GET /events/:id/availability',
    { roles: ADMIN_ROLES, getTopics: ({ id }) => [id] },
    listEventAvailability,
  ),
  defineWriteRoute(
    'POST /events/:id/availability/reminders',
    { roles: ADMIN_ROLES, invalidatesOrganisation: false },
    sendAvailabilityReminders,
  ),
];
