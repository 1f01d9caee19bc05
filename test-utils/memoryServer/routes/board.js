export const createState = () => ({
  slotGroups: [],
  logEntries: [],
  readiness: { posts: [], briefedUserIds: [], concerns: [], signOffs: [] },
});

export const handlers = {
  'GET /events/:id/coverage': ({ state }) => ({ items: state.slotGroups }),
  'GET /events/:id/log': ({ state }) => ({ items: state.logEntries, nextBeforeId: null }),
  'GET /events/:id/readiness': ({ state }) => state.readiness,
  'POST /events/:id/sign-offs'({ state, body, user }) {
    const signOff = { ...body, id: body.clientId, actorName: user.name, occurredAt: body.deviceAt };
    state.readiness.signOffs.push(signOff);
    return signOff;
  },
  'POST /corrections': ({ body, user }) => ({
    ...body,
    id: body.clientId,
    actorName: user.name,
    flags: ['correction'],
  }),
};
