import { ALL_ROLES } from '../../../rules/roles.js';
import { definePublicRoute, defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { getCalendarFile } from './feed.js';
import { getOwnFeed, resetOwnFeed, stopOwnFeed } from './service.js';

const WRITE_OPTIONS = { roles: ALL_ROLES, invalidatesOrganisation: false };

export default [
  defineReadRoute('GET /me/calendar', { roles: ALL_ROLES, getTopics: () => [] }, getOwnFeed),
  defineWriteRoute('POST /me/calendar/reset', WRITE_OPTIONS, resetOwnFeed),
  defineWriteRoute('POST /me/calendar/stop', WRITE_OPTIONS, stopOwnFeed),
  definePublicRoute('GET /calendar/:token/shifts.ics', {}, getCalendarFile),
];
