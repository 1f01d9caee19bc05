import { isTransitionAllowed, CONCERN_TRANSITIONS } from '../../rules/concerns';

/** The concerns of one event that the user may see, oldest first. */
export const eventConcernsQuery = {
  name: 'eventConcerns',
  getPath: ({ eventId }) => `/events/${eventId}/concerns`,
  pollMs: 3000,
};

/** The user's own recent or unresolved concerns, across events. */
export const myConcernsQuery = {
  name: 'myConcerns',
  getPath: () => '/me/concerns',
  pollMs: 15_000,
};

/** Summaries of the organisation's unacknowledged concerns, across events. For admins. */
export const openConcernsQuery = {
  name: 'openConcerns',
  getPath: () => '/concerns/open',
  pollMs: 3000,
  pollsInBackground: true,
};

const buildUnsentConcern = ({ clientId, payload, actor, occurredAt }) => ({
  ...payload.fields,
  ...payload.displayFields,
  id: clientId,
  userId: actor.id,
  authorName: actor.name,
  reporterName: payload.fields.callerName ?? actor.name,
  createdAt: occurredAt,
  status: 'open',
  updates: [],
  isPending: true,
});

function applyReport(body, action, { eventId }) {
  const concern = action.record ?? buildUnsentConcern(action);
  const isOtherEvent = eventId !== undefined && eventId !== concern.eventId;
  if (isOtherEvent || body.items.some(({ id }) => id === concern.id)) return body;
  return { items: [...body.items, concern] };
}

function applyTransition({ items }, { payload, record, actor, occurredAt }) {
  const { concernId, transition, note } = payload;
  const status = CONCERN_TRANSITIONS[transition].to;
  const update = { status, note, at: occurredAt, actorName: actor.name, isPending: true };
  return {
    items: items.map((concern) => {
      if (concern.id !== concernId || !isTransitionAllowed(concern, transition)) return concern;
      return record ?? { ...concern, status, updates: [...concern.updates, update] };
    }),
  };
}

// The payload is `{ fields, displayFields }`. `displayFields` stand in for the names and plan size
// that the server adds, and are not sent.
const reportAction = {
  isFieldWrite: true,
  buildRequest: ({ fields }) => ({ method: 'POST', path: '/concerns', body: fields }),
  applyTo: { myConcerns: applyReport, eventConcerns: applyReport },
  invalidates: ['openConcerns'],
};

const transitionAction = {
  buildRequest: ({ concernId, transition, note }) => ({
    method: 'POST',
    path: `/concerns/${concernId}/${transition}`,
    body: { note },
  }),
  getOrderingKey: ({ concernId }) => concernId,
  applyTo: {
    myConcerns: applyTransition,
    eventConcerns: applyTransition,
    openConcerns: ({ items }, { payload }) => ({
      items: items.filter(({ id }) => id !== payload.concernId),
    }),
  },
};

export const concernActions = {
  reportConcern: { ...reportAction, attachesPosition: true },
  // No position is attached, because the control room is not where the concern is.
  logRadioConcern: reportAction,
  withdrawConcern: { ...transitionAction, isFieldWrite: true },
  answerConcern: transitionAction,
};
