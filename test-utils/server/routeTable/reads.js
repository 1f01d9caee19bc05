import { findSeal } from '../exportFixture.js';
import { EVENT_DATE, toEventInstant } from '../fixtures.js';
import { createCertificate, createMark } from './fixture.js';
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
const PAGE = { search: 'gate', offset: 0 };

/** A row whose `:id` is that of `fixture[recordName]`. */
const createRecordRow = (recordName, statuses, input = {}) => ({
  statuses,
  buildRequest: (fixture) => ({ params: { id: fixture[recordName].id }, input }),
});

const createEventRow = (statuses) => createRecordRow('event', statuses);

/** A row for a list with scopes. An `id` that is not in the list selects nothing. */
const createListRow = (recordName, statuses, filters) => ({
  statuses,
  foreignIdStatuses: { 'input.id': 200 },
  buildRequest: (fixture) => ({
    input: { scope: 'past', id: fixture[recordName].id, ...PAGE, ...filters },
  }),
});

/** `buildTarget(fixture)` returns the `agent` or `params` that select the steward's certificates. */
const createCertificateListRow = (statuses, buildTarget) => ({
  statuses,
  foreignIdStatuses: { 'input.id': 200, 'input.typeId': 200 },
  async buildRequest(fixture) {
    const { id, typeId } = await createCertificate(fixture);
    return { ...buildTarget(fixture), input: { scope: 'past', id, typeId, ...PAGE } };
  },
});

export const READ_ROWS = {
  'GET /me': { statuses: ANY_USER },
  'GET /me/absences': { statuses: ANY_USER },
  'GET /me/alerts': { statuses: ANY_USER },
  'GET /me/availability': { statuses: ANY_USER },
  'GET /me/calendar': { statuses: ANY_USER },
  'GET /me/certificates': { statuses: ANY_USER },
  'GET /me/certificates?scope': createCertificateListRow(ANY_USER, ({ steward }) => ({
    agent: steward,
  })),
  'GET /me/concerns': { statuses: ANY_USER },
  'GET /me/passkeys': { statuses: ANY_USER },
  'GET /me/shifts': { statuses: ANY_USER },
  'GET /me/led-events': { statuses: ANY_LEADER },
  'GET /certificate-types': { statuses: ANY_USER },
  'GET /certificate-types?scope': createListRow('type', ANY_USER),
  'GET /checklist-templates': { statuses: ANY_USER },
  'GET /checklist-templates?scope': createListRow('template', ANY_USER),
  'GET /venues': { statuses: ANY_USER },
  'GET /venues?scope': createListRow('venue', ANY_USER),
  'GET /venues/:id/archived': createRecordRow('venue', OWN_ADMINS, PAGE),
  'GET /events': {
    statuses: ANY_USER,
    buildRequest: () => ({ input: { ...DATE_RANGE, staffing: true } }),
  },
  'GET /events?scope': createListRow('event', ANY_USER, { archived: false }),
  'GET /absences': { statuses: ANY_ADMIN },
  'GET /concerns/open': { statuses: ANY_ADMIN },
  'GET /licences': { statuses: ANY_ADMIN },
  'GET /setup-progress': { statuses: ANY_ADMIN },
  'GET /users': { statuses: ANY_ADMIN },
  'GET /users?scope': createListRow('steward', ANY_ADMIN, { role: 'steward' }),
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
  'GET /users/:id/certificates?scope': createCertificateListRow(OWN_ADMINS, ({ steward }) => ({
    params: { id: steward.id },
  })),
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
  'GET /events/:id/readiness': createRecordRow('event', OWN_ADMINS, { scope: 'current' }),
  'GET /events/:id/report.pdf': createEventRow(OWN_ADMINS),
  'GET /events/:id/rota': createEventRow(OWN_ADMINS),
  'GET /events/:id/rota/people': createRecordRow('event', OWN_ADMINS, { scope: 'current' }),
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
