import { deriveAttendance } from '../../../rules/attendance.js';

export const createState = () => ({ shifts: [], boardRows: [] });

export const handlers = {
  'GET /me/shifts': ({ state, user }) => ({
    items: state.shifts.filter((shift) => shift.userId === user.id),
  }),
  'POST /me/shifts/:id/seen'({ state, params }) {
    const shift = state.shifts.find(({ id }) => id === params.id);
    return Object.assign(shift, { seenByUser: true });
  },
  'GET /events/:id/board': ({ state, query }) => ({
    items: state.boardRows,
    ...(query.at && { at: query.at, itemDetails: [], floors: [], concerns: [], headcounts: [] }),
  }),
  'POST /attendance'({ state, body, user }) {
    const entry = {
      ...body,
      id: body.clientId,
      actorId: user.id,
      actorName: user.name,
      occurredAt: body.deviceAt,
      flags: [],
    };
    for (const item of [...state.shifts, ...state.boardRows]) {
      if ((item.shiftId ?? item.id) !== body.shiftId) continue;
      item.entries = [...item.entries, entry];
      Object.assign(item, deriveAttendance(item.entries));
    }
    return entry;
  },
};
