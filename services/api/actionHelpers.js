import { updateById, upsertById } from '../../rules/collections';

/** The server's record once `action` is sent. Until then, its payload with `isPending` set. */
export const getActionRecord = (action) =>
  action.record ?? { ...action.payload, id: action.payload.id ?? action.clientId, isPending: true };

/** An unsent edit holds only the changed fields, so it cannot add its record to a list. */
export const isUnsentEdit = (action) => Boolean(action.payload.id) && !action.record;

/** An `applyTo` reducer that updates the action's record if it is in the list. */
export const applyUpdate = (body, action) => ({
  ...body,
  items: updateById(body.items, getActionRecord(action)),
});

/** An `applyTo` reducer that adds or updates the action's record in a list. */
export function applyUpsert(body, action) {
  if (isUnsentEdit(action)) return applyUpdate(body, action);
  return { ...body, items: upsertById(body.items, getActionRecord(action)) };
}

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
