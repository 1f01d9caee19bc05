import { indexById } from '../../rules/collections';

export const rotaQuery = {
  name: 'rota',
  getPath: ({ eventId }) => `/events/${eventId}/rota`,
  pollMs: 3000,
};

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
  },
};
