import { MemoryApiError } from '../createMemoryServer.js';

export const createState = () => ({ filesById: {} });

export const handlers = {
  'PUT /files/:id'({ state, params, body }) {
    state.filesById[params.id] = body;
    return { id: params.id };
  },
  'GET /files/:id'({ state, params }) {
    if (!state.filesById[params.id])
      throw new MemoryApiError(404, 'file_pending', 'Photo on its way');
    return state.filesById[params.id];
  },
};
