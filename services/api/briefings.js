import { upsertById } from '../../rules/collections';
import { definePostAction, getActionRecord } from './actionHelpers';

export const briefingsQuery = {
  name: 'briefings',
  getPath: ({ eventId }) => `/events/${eventId}/briefings`,
  pollMs: 15_000,
};

function applyBriefing(body, action, { eventId }) {
  if (action.payload.eventId !== eventId) return body;
  const briefing = {
    at: action.occurredAt,
    captainName: action.actor.name,
    ...getActionRecord(action),
  };
  return { items: upsertById(body.items, briefing) };
}

export const briefingActions = {
  recordBriefing: definePostAction('/briefings', {
    isFieldWrite: true,
    applyTo: { briefings: applyBriefing },
    invalidates: ['myShifts'],
  }),
};
