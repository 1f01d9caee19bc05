import { upsertById } from '../../../rules/collections.js';

export const createState = () => ({
  rotaShifts: [],
  rotaPeople: [],
  unseenRemovals: [],
  suggestion: { items: [], unfilled: [] },
});

export const handlers = {
  'GET /events/:id/rota': ({ state }) => ({ items: state.rotaShifts }),
  'POST /events/:id/rota'({ state, body }) {
    const items = body.shifts.map((shift) => ({ ...shift, version: (shift.version ?? 0) + 1 }));
    state.rotaShifts = items.reduce(upsertById, state.rotaShifts);
    return { items };
  },
  'GET /events/:id/rota/people': ({ state }) => ({
    items: state.rotaPeople,
    certificateTypes: state.certificateTypes,
  }),
  'GET /events/:id/rota/unseen-removals': ({ state }) => ({ items: state.unseenRemovals }),
  'POST /events/:id/rota/suggestion': ({ state }) => state.suggestion,
};
