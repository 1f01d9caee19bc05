import { selectPage } from '../../../rules/listScopes.js';
import { pageSchema } from '../../../rules/schemas/listScopes.js';
import { findArchivedLocations, omitArchivedLocations } from '../../../rules/venues.js';
import { selectListScope } from '../selectListScope.js';

export const createState = () => ({
  venues: [],
  events: [],
  certificateTypes: [],
  checklistTemplates: [],
  setupProgress: {
    hasVenue: true,
    hasPost: true,
    hasStaff: true,
    hasEvent: true,
    hasBooking: true,
  },
});

const listFloors = ({ venues }) => venues.flatMap((venue) => venue.floors);

function patchRecord(records, { params, body: { clientId, ...changes } }) {
  const record = records.find(({ id }) => id === params.id);
  return Object.assign(record, changes);
}

export const handlers = {
  'GET /venues': ({ state, query }) =>
    selectListScope(state.venues.map(omitArchivedLocations), query),
  'GET /venues/:id/archived'({ state, params, query }) {
    const venue = state.venues.find(({ id }) => id === params.id);
    return selectPage(findArchivedLocations(venue), pageSchema.cast(query));
  },
  'POST /venues'({ state, body }) {
    const venue = { id: body.clientId, name: body.name, floors: [] };
    state.venues.push(venue);
    return venue;
  },
  'GET /events': ({ state, query }) =>
    selectListScope(state.events, query, { isCurrent: ({ isPast }) => !isPast }),
  'GET /events/:id': ({ state, params }) => ({
    teams: [],
    ...state.events.find(({ id }) => id === params.id),
  }),
  'PATCH /events/:id': (request) => patchRecord(request.state.events, request),
  'PATCH /floors/:id': (request) => patchRecord(listFloors(request.state), request),
  'PATCH /posts/:id'(request) {
    const zones = listFloors(request.state).flatMap((floor) => floor.zones);
    const posts = zones.flatMap((zone) => zone.posts);
    return patchRecord(posts, request);
  },
  'GET /setup-progress': ({ state }) => state.setupProgress,
  'GET /checklist-templates': ({ state, query }) =>
    selectListScope(state.checklistTemplates, query),
  'GET /certificate-types': ({ state, query }) => selectListScope(state.certificateTypes, query),
};
