import { definePostAction, getActionRecord } from './actionHelpers';
import { applyAttendance } from './attendance';

function applyCorrection(body, action) {
  const { actor, occurredAt } = action;
  const defaults = { actorId: actor.id, actorName: actor.name, occurredAt, flags: ['correction'] };
  return applyAttendance(body, { ...action, record: { ...defaults, ...getActionRecord(action) } });
}

export const correctionActions = {
  correctAttendance: definePostAction('/corrections', {
    getOrderingKey: ({ shiftId }) => shiftId,
    applyTo: { board: applyCorrection },
    invalidates: ['pastBoard', 'eventLog', 'hours'],
  }),
};
