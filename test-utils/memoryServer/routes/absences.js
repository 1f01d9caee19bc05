export const createState = () => ({ absences: [] });

export const handlers = {
  'GET /absences': ({ state }) => ({ items: state.absences }),
  'GET /events/:id/absences': ({ state }) => ({ items: state.absences }),
  'GET /me/absences': ({ state, user }) => ({
    items: state.absences.filter((absence) => absence.userId === user.id),
  }),
  'POST /absences'({ state, body, user }) {
    const { clientId, shiftId, reason, deviceAt } = body;
    const absence = { id: clientId, shiftId, userId: user.id, reason, reportedAt: deviceAt };
    state.absences.push(absence);
    return absence;
  },
  'POST /absences/:id/withdraw'({ state, params }) {
    state.absences = state.absences.filter(({ id }) => id !== params.id);
  },
};
