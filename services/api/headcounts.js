import { upsertById } from '../../rules/collections';
import { definePostAction, getActionRecord } from './actionHelpers';

export const headcountsQuery = {
  name: 'headcounts',
  getPath: ({ eventId }) => `/events/${eventId}/headcounts`,
  pollMs: 15_000,
};

function applyHeadcount(body, action, { eventId }) {
  if (action.payload.eventId !== eventId) return body;
  const headcount = {
    at: action.occurredAt,
    userName: action.actor.name,
    ...getActionRecord(action),
  };
  return { items: upsertById(body.items, headcount) };
}

export const headcountActions = {
  recordHeadcount: definePostAction('/headcounts', {
    isFieldWrite: true,
    applyTo: { headcounts: applyHeadcount },
  }),
};
