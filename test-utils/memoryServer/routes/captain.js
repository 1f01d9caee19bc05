export const createState = () => ({ ledEvents: [], badgeKeys: [], headcounts: [], briefings: [] });

export const handlers = {
  'GET /me/led-events': ({ state }) => ({ items: state.ledEvents }),
  'GET /events/:id/badge-keys': ({ state }) => ({ items: state.badgeKeys }),
  'GET /events/:id/headcounts': ({ state }) => ({ items: state.headcounts }),
  'POST /headcounts'({ state, body, user }) {
    const headcount = { ...body, id: body.clientId, userName: user.name, at: body.deviceAt };
    state.headcounts.push(headcount);
    return headcount;
  },
  'GET /events/:id/briefings': ({ state }) => ({ items: state.briefings }),
  'POST /briefings'({ state, body, user }) {
    const briefing = { ...body, id: body.clientId, captainName: user.name, at: body.deviceAt };
    state.briefings.push(briefing);
    return briefing;
  },
};
