import { upsertById } from '../../rules/collections';

/** The server's record once `action` is sent. Until then, its payload with `isPending` set. */
export const getActionRecord = (action) =>
  action.record ?? { ...action.payload, id: action.payload.id ?? action.clientId, isPending: true };

/** An `applyTo` reducer that adds or updates the action's record in a list. */
export const applyUpsert = ({ items }, action) => ({
  items: upsertById(items, getActionRecord(action)),
});

/** An action kind that POSTs its payload to `path`. */
export const definePostAction = (path, options) => ({
  buildRequest: (payload) => ({ method: 'POST', path, body: payload }),
  ...options,
});

/** An action kind that PATCHes `path`/:id if the payload has an `id`, and otherwise POSTs. */
export const defineSaveAction = (path, options) => ({
  buildRequest: ({ id, ...body }) =>
    id ? { method: 'PATCH', path: `${path}/${id}`, body } : { method: 'POST', path, body },
  getOrderingKey: ({ id }) => id,
  ...options,
});
