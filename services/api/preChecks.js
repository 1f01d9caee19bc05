import { definePostAction } from './actionHelpers';

/** `items` are summaries of the event's checks, oldest first. `posts` are its staffed posts. */
export const eventPreChecksQuery = {
  name: 'eventPreChecks',
  getPath: ({ eventId }) => `/events/${eventId}/pre-checks`,
  pollMs: 5000,
};

export const preCheckQuery = {
  name: 'preCheck',
  getPath: ({ preCheckId }) => `/pre-checks/${preCheckId}`,
  isPersisted: false,
};

function applyPreCheck(body, { payload, record, occurredAt }) {
  const changes = { preCheckedAt: record?.at ?? occurredAt, isPreCheckPending: !record };
  const items = body.items.map((shift) =>
    shift.id === payload.shiftId ? { ...shift, ...changes } : shift,
  );
  return { ...body, items };
}

export const preCheckActions = {
  submitPreCheck: definePostAction('/pre-checks', {
    isFieldWrite: true,
    attachesPosition: true,
    applyTo: { myShifts: applyPreCheck },
    invalidates: ['myConcerns', 'eventPreChecks'],
  }),
};
