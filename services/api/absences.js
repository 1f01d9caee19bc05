import { definePostAction, getActionRecord } from './actionHelpers';

/** An event's unresolved absences. A captain gets those of their own teams. */
export const absencesQuery = {
  name: 'absences',
  getPath: ({ eventId }) => `/events/${eventId}/absences`,
  pollMs: 15_000,
};

/** The organisation's unresolved absences from today onwards, for admins. */
export const upcomingAbsencesQuery = {
  name: 'upcomingAbsences',
  getPath: () => '/absences',
  pollMs: 15_000,
};

export const myAbsencesQuery = { name: 'myAbsences', getPath: () => '/me/absences' };

function applyReport({ items }, action) {
  const absence = { reportedAt: action.occurredAt, ...getActionRecord(action) };
  return { items: [...items.filter(({ shiftId }) => shiftId !== absence.shiftId), absence] };
}

const applyWithdrawal = ({ items }, { payload }) => ({
  items: items.filter(({ id }) => id !== payload.absenceId),
});

const getOrderingKey = ({ shiftId }) => `absence.${shiftId}`;

export const absenceActions = {
  reportAbsence: definePostAction('/absences', {
    isFieldWrite: true,
    getOrderingKey,
    applyTo: { myAbsences: applyReport },
  }),
  withdrawAbsence: {
    isFieldWrite: true,
    buildRequest: ({ absenceId }) => ({ method: 'POST', path: `/absences/${absenceId}/withdraw` }),
    getOrderingKey,
    applyTo: { myAbsences: applyWithdrawal },
  },
};
