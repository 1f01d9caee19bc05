import { findSeal } from '../exportFixture.js';
import { EVENT_DATE, toEventInstant } from '../fixtures.js';
import { createMark } from './fixture.js';
import {
  ANY_ADMIN,
  ANY_LEADER,
  ANY_USER,
  HIDDEN_FROM_OTHERS,
  OWN_ADMINS,
  OWN_LEADERS,
  OWN_USERS,
} from './statuses.js';

const DATE_RANGE = { from: EVENT_DATE, to: EVENT_DATE };

/** A row whose `:id` is that of `fixture[recordName]`. */
const createRecordRow = (recordName, statuses) => ({
  statuses,
  buildRequest: (fixture) => ({ params: { id: fixture[recordName].id } }),
});

const createEventRow = (statuses) => createRecordRow('event', statuses);

export const READ_ROWS = {
  'GET /me': { statuses: ANY_USER },
  'GET /me/absences': { statuses: ANY_USER },
  'GET /me/alerts': { statuses: ANY_USER },
  'GET /me/availability': { statuses: ANY_USER },
  'GET /me/calendar': { statuses: ANY_USER },
  'GET /me/certificates': { statuses: ANY_USER },
  'GET /me/concerns': { statuses: ANY_USER },
  'GET /me/passkeys': { statuses: ANY_USER },
  'GET /me/shifts': { statuses: ANY_USER },
  'GET /me/led-events': { statuses: ANY_LEADER },
  'GET /certificate-types': { statuses: ANY_USER },
  'GET /checklist-templates': { statuses: ANY_USER },
  'GET /venues': { statuses: ANY_USER },
  'GET /events': {
    statuses: ANY_USER,
    buildRequest: () => ({ input: { ...DATE_RANGE, staffing: true } }),
  },
  'GET /absences': { statuses: ANY_ADMIN },
  'GET /concerns/open': { statuses: ANY_ADMIN },
  'GET /licences': { statuses: ANY_ADMIN },
  'GET /setup-progress': { statuses: ANY_ADMIN },
  'GET /users': { statuses: ANY_ADMIN },
  'GET /users/import/template.csv': { statuses: ANY_ADMIN },
  'GET /hours': { statuses: ANY_ADMIN, buildRequest: () => ({ input: DATE_RANGE }) },
  'GET /hours.csv': { statuses: ANY_ADMIN, buildRequest: () => ({ input: DATE_RANGE }) },
  'GET /exports/check': {
    statuses: ANY_ADMIN,
    async buildRequest({ admin, event }) {
      const { text } = await admin.get(`/events/${event.id}/evidence.csv`);
      return { input: { sha256: findSeal(text) } };
    },
  },
  'GET /files/:id': createRecordRow('photo', HIDDEN_FROM_OTHERS),
  'GET /pre-checks/:id': createRecordRow('preCheck', HIDDEN_FROM_OTHERS),
  'GET /users/:id/certificates': createRecordRow('steward', OWN_ADMINS),
  'GET /events/:id/concerns': { ...createEventRow(OWN_USERS), isSharedWithCaptains: true },
  'GET /events/:id/coverage': createEventRow(OWN_USERS),
  'GET /events/:id/absences': createEventRow(OWN_LEADERS),
  'GET /events/:id/badge-keys': createEventRow(OWN_LEADERS),
  'GET /events/:id/briefings': createEventRow(OWN_LEADERS),
  'GET /events/:id/headcounts': createEventRow(OWN_LEADERS),
  'GET /events/:id/pre-checks': createEventRow(OWN_LEADERS),
  'GET /events/:id/board': createEventRow(OWN_LEADERS),
  'GET /events/:id/board?at': {
    statuses: OWN_ADMINS,
    buildRequest: ({ event }) => ({
      params: { id: event.id },
      input: { at: toEventInstant('12:00') },
    }),
  },
  'GET /events/:id': createEventRow(OWN_ADMINS),
  'GET /events/:id/availability': createEventRow(OWN_ADMINS),
  'GET /events/:id/evidence': createEventRow(OWN_ADMINS),
  'GET /events/:id/evidence.csv': createEventRow(OWN_ADMINS),
  'GET /events/:id/readiness': createEventRow(OWN_ADMINS),
  'GET /events/:id/report.pdf': createEventRow(OWN_ADMINS),
  'GET /events/:id/rota': createEventRow(OWN_ADMINS),
  'GET /events/:id/rota/people': createEventRow(OWN_ADMINS),
  'GET /events/:id/rota/suggestion': createEventRow(OWN_ADMINS),
  'GET /events/:id/rota/unseen-removals': createEventRow(OWN_ADMINS),
  'GET /events/:id/log': {
    statuses: OWN_ADMINS,
    // An unknown cursor gives an empty page.
    foreignIdStatuses: { 'input.beforeId': 200 },
    buildRequest: async (fixture) => ({
      params: { id: fixture.event.id },
      input: {
        at: toEventInstant('12:00'),
        search: 'gate',
        beforeId: (await createMark(fixture)).id,
      },
    }),
  },
};
