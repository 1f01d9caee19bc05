import { compareByDate, updateById, upsertById } from '../../rules/collections';
import { applyUpdate, defineSaveAction, getActionRecord } from './actionHelpers';
import { definePastQuery } from './queryHelpers';

/** Recent and upcoming events. For an admin, each includes its staffing totals. */
export const eventsQuery = {
  name: 'events',
  getPath: () => '/events?scope=current&staffing=true',
  pollMs: 15_000,
};

export const pastEventsQuery = definePastQuery('pastEvents', '/events');

export const eventQuery = {
  name: 'event',
  getPath: ({ eventId }) => `/events/${eventId}`,
  pollMs: 3000,
};

function applyToEventList({ items, pastCount }, action) {
  const record = getActionRecord(action);
  // An edit may be to an event that is too old to be in this list.
  const newItems = action.payload.id ? updateById(items, record) : upsertById(items, record);
  return { items: newItems.sort(compareByDate), pastCount };
}

function applyEvent(event, action) {
  const record = getActionRecord(action);
  return record.id === event.id ? { ...event, ...record } : event;
}

function applyTeam(event, action) {
  const team = getActionRecord(action);
  return team.eventId === event.id ? { ...event, teams: upsertById(event.teams, team) } : event;
}

export const eventActions = {
  saveEvent: defineSaveAction('/events', {
    applyTo: { events: applyToEventList, pastEvents: applyUpdate, event: applyEvent },
    invalidates: ['rota'],
  }),
  copyEvent: {
    buildRequest: ({ eventId, ...body }) => ({
      method: 'POST',
      path: `/events/${eventId}/copies`,
      body,
    }),
    getOrderingKey: ({ eventId }) => eventId,
    invalidates: ['events', 'pastEvents'],
  },
  saveTeam: defineSaveAction('/teams', { applyTo: { event: applyTeam } }),
};
