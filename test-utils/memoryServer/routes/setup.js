export const createState = () => ({
  venues: [],
  events: [],
  certificateTypes: [],
  checklistTemplates: [],
});

export const handlers = {
  'GET /venues': ({ state }) => ({ items: state.venues }),
  'POST /venues'({ state, body }) {
    const venue = { id: body.clientId, name: body.name, floors: [] };
    state.venues.push(venue);
    return venue;
  },
  'GET /events': ({ state }) => ({ items: state.events }),
  'GET /checklist-templates': ({ state }) => ({ items: state.checklistTemplates }),
  'GET /certificate-types': ({ state }) => ({ items: state.certificateTypes }),
};
