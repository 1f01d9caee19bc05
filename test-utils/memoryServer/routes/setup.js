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
  'GET /venues': ({ state }) => ({ items: state.venues }),
  'POST /venues'({ state, body }) {
    const venue = { id: body.clientId, name: body.name, floors: [] };
    state.venues.push(venue);
    return venue;
  },
  'GET /events': ({ state }) => ({ items: state.events }),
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
  'GET /checklist-templates': ({ state }) => ({ items: state.checklistTemplates }),
  'GET /certificate-types': ({ state }) => ({ items: state.certificateTypes }),
};
