import { applyAlertsRead } from './alerts';

export const myShiftsQuery = { name: 'myShifts', getPath: () => '/me/shifts', pollMs: 15_000 };

function applyShiftSeen({ items }, { payload }) {
  const isSeen = (shift) => shift.id === payload.shiftId && shift.version === payload.version;
  return { items: items.map((shift) => (isSeen(shift) ? { ...shift, seenByUser: true } : shift)) };
}

export const myShiftsActions = {
  markShiftSeen: {
    isSilent: true,
    buildRequest: ({ shiftId, version }) => ({
      method: 'POST',
      path: `/me/shifts/${shiftId}/seen`,
      body: { version },
    }),
    applyTo: {
      myShifts: applyShiftSeen,
      myAlerts: (body, { payload }) =>
        applyAlertsRead(body, (alert) => alert.shiftId === payload.shiftId),
    },
  },
};
