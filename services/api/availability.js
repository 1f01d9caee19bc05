import { definePostAction } from './actionHelpers';

/** Upcoming events, each with the current user's answer. */
export const myAvailabilityQuery = {
  name: 'myAvailability',
  getPath: () => '/me/availability',
};

/** Everyone's answers for one event. Users who have not answered are omitted. */
export const eventAvailabilityQuery = {
  name: 'eventAvailability',
  getPath: ({ eventId }) => `/events/${eventId}/availability`,
  pollMs: 5000,
};

function applyAnswer({ items }, { payload, record }) {
  const { eventId, state, from, to, note } = record ?? payload;
  const answer = { state, from, to, note };
  return { items: items.map((item) => (item.eventId === eventId ? { ...item, ...answer } : item)) };
}

export const availabilityActions = {
  saveAvailability: definePostAction('/availability', {
    isFieldWrite: true,
    getOrderingKey: ({ eventId }) => `availability ${eventId}`,
    applyTo: { myAvailability: applyAnswer },
  }),
  remindAvailability: {
    buildRequest: ({ eventId }) => ({
      method: 'POST',
      path: `/events/${eventId}/availability/reminders`,
    }),
    invalidates: ['eventAvailability'],
  },
};
