export const createState = () => ({ concerns: [], preChecks: [], preCheckPosts: [] });

const createTransitionHandler =
  (status) =>
  ({ state, params, body, user }) => {
    const concern = state.concerns.find(({ id }) => id === params.id);
    const update = { status, note: body.note, at: new Date().toISOString(), actorName: user.name };
    return Object.assign(concern, { status, updates: [...concern.updates, update] });
  };

export const handlers = {
  'GET /me/concerns': ({ state, user }) => ({
    items: state.concerns.filter((concern) => concern.userId === user.id),
  }),
  'GET /events/:id/concerns': ({ state, params }) => ({
    items: state.concerns.filter((concern) => concern.eventId === params.id),
  }),
  'GET /concerns/open': ({ state }) => ({
    items: state.concerns.filter((concern) => concern.status === 'open'),
  }),
  'POST /concerns'({ state, body, user }) {
    const floors = state.venues.flatMap((venue) => venue.floors);
    const floor = floors.find(({ id }) => id === body.floorId);
    const concern = {
      ...body,
      id: body.clientId,
      userId: user.id,
      authorName: user.name,
      reporterName: body.callerName ?? user.name,
      floorLabel: floor.label,
      planWidthPx: floor.widthPx,
      planHeightPx: floor.heightPx,
      createdAt: body.deviceAt,
      status: 'open',
      updates: [],
    };
    state.concerns.push(concern);
    return concern;
  },
  'POST /concerns/:id/withdraw': createTransitionHandler('withdrawn'),
  'POST /concerns/:id/acknowledge': createTransitionHandler('acknowledged'),
  'POST /concerns/:id/resolve': createTransitionHandler('resolved'),
  'GET /events/:id/pre-checks': ({ state }) => ({
    items: state.preChecks,
    posts: state.preCheckPosts,
  }),
  'GET /pre-checks/:id': ({ state, params }) => state.preChecks.find(({ id }) => id === params.id),
  'POST /pre-checks'({ state, body, user }) {
    const preCheck = { ...body, id: body.clientId, userName: user.name, at: body.deviceAt };
    state.preChecks.push(preCheck);
    state.shifts.find(({ id }) => id === body.shiftId).preCheckedAt = preCheck.at;
    return preCheck;
  },
};
