// `ownAvailability` holds items of GET /me/availability, and `availability` everyone's answers.
export const createState = () => ({ ownAvailability: [], availability: [] });

export const handlers = {
  'GET /me/availability': ({ state }) => ({ items: state.ownAvailability }),
  'POST /availability'({ state, body }) {
    const item = state.ownAvailability.find(({ eventId }) => eventId === body.eventId);
    return Object.assign(item, body);
  },
  'GET /events/:id/availability': ({ state }) => ({ items: state.availability }),
};
