import { indexById } from '../../rules/collections';

export const rotaQuery = {
  name: 'rota',
  getPath: ({ eventId }) => `/events/${eventId}/rota`,
  pollMs: 3000,
};

/** Everyone who could be booked on an event, with their availability, licences and other shifts. */
export const rotaPeopleQuery = {
  name: 'rotaPeople',
  getPath: ({ eventId }) => `/events/${eventId}/rota/people?scope=current`,
  pollMs: 10_000,
};

export const unseenRemovalsQuery = {
  name: 'unseenRemovals',
  getPath: ({ eventId }) => `/events/${eventId}/rota/unseen-removals`,
  pollMs: 3000,
};

/** Resolves to `{ items, unfilled }` for the rota with the unsaved `shifts` applied. */
export async function requestSuggestion(sendRequest, eventId, shifts) {
  const path = `/events/${eventId}/rota/suggestion`;
  const { body } = await sendRequest({ method: 'POST', path, body: { shifts } });
  return body;
}

function applyRotaSave(body, { payload, record }, { eventId }) {
  if (payload.eventId !== eventId) return body;
  const savedShifts =
    record?.items ?? payload.shifts.map((shift) => ({ ...shift, isPending: true }));
  return { ...body, items: [...indexById([...body.items, ...savedShifts]).values()] };
}

export const rotaActions = {
  saveRota: {
    buildRequest: ({ eventId, shifts }) => ({
      method: 'POST',
      path: `/events/${eventId}/rota`,
      body: { shifts },
    }),
    getOrderingKey: ({ eventId }) => eventId,
    applyTo: { rota: applyRotaSave },
    invalidates: ['unseenRemovals', 'absences', 'upcomingAbsences'],
  },
};
