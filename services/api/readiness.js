import { upsertById } from '../../rules/collections';
import { getActionRecord } from './actionHelpers';

export const readinessQuery = {
  name: 'readiness',
  getPath: ({ eventId }) => `/events/${eventId}/readiness?scope=current`,
  pollMs: 3000,
};

function applySignOff(body, action, { eventId }) {
  if (action.payload.eventId !== eventId) return body;
  const { actor, occurredAt } = action;
  const signOff = { actorName: actor.name, occurredAt, ...getActionRecord(action) };
  return { ...body, signOffs: upsertById(body.signOffs, signOff) };
}

export const readinessActions = {
  signOff: {
    isFieldWrite: true,
    buildRequest: ({ eventId, ...body }) => ({
      method: 'POST',
      path: `/events/${eventId}/sign-offs`,
      body,
    }),
    applyTo: { readiness: applySignOff },
  },
};
