import { compareByName, updateById, upsertById } from '../../rules/collections';
import { defineSaveAction, getActionRecord } from './actionHelpers';

/** Recent and upcoming events. For an admin, each includes its staffing totals. */
export const eventsQuery = {
  name: 'events',
  getPath: () => '/events?staffing=true',
  pollMs: 15_000,
};

/** Every event. Not persisted, because it grows without bound. */
export const eventHistoryQuery = {
  name: 'eventHistory',
  getPath: () => '/events?from=1900-01-01',
  isPersisted: false,
};

export const eventQuery = {
  name: 'event',
  getPath: ({ eventId }) => `/events/${eventId}`,
  pollMs: 3000,
};

const compareByDate = (a, b) => a.date.localeCompare(b.date) || compareByName(a, b);

function applyToEventList({ items }, action) {
  const record = getActionRecord(action);
  // An edit may be to an event that is too old to be in this list.
  const newItems = action.payload.id ? updateById(items, record) : upsertById(items, record);
  return { items: newItems.sort(compareByDate) };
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
    applyTo: { events: applyToEventList, eventHistory: applyToEventList, event: applyEvent },
    invalidates: ['rota'],
  }),
  copyEvent: {
    buildRequest: ({ eventId, ...body }) => ({
      method: 'POST',
      path: `/events/${eventId}/copies`,
      body,
    }),
    getOrderingKey: ({ eventId }) => eventId,
    invalidates: ['events'],
  },
  saveTeam: defineSaveAction('/teams', { applyTo: { event: applyTeam } }),
};
