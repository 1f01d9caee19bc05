import { formatTimeRelativeTo } from './time.js';

/** The choices that the app offers. A concern's `category` is display text, and may be any other. */
export const CONCERN_CATEGORIES = [
  'Medical',
  'Crowding',
  'Disorder',
  'Fire or smoke',
  'Suspicious item',
  'Blocked exit',
  'Hazard or damage',
  'Welfare or lost child',
  'Other',
];

export const PRE_CHECK_CATEGORY = 'Pre-check issue';

export const CONCERN_STATUS_LABELS = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  resolved: 'Resolved',
  withdrawn: 'Withdrawn',
};

const ACTIVE_CONCERN_STATUSES = ['open', 'acknowledged'];

/** By the last path segment of the route that performs the transition. */
export const CONCERN_TRANSITIONS = {
  acknowledge: { from: ['open'], to: 'acknowledged' },
  resolve: { from: ACTIVE_CONCERN_STATUSES, to: 'resolved' },
  withdraw: { from: ['open'], to: 'withdrawn' },
};

/** As a fraction of the plan's long edge. */
export const MAX_POST_DISTANCE = 0.15;

export const isUnresolved = (concern) => ACTIVE_CONCERN_STATUSES.includes(concern.status);

export const isTransitionAllowed = (concern, transition) =>
  CONCERN_TRANSITIONS[transition].from.includes(concern.status);

/** The user-facing reason why `transition` is no longer possible. */
export function describeTransitionConflict(concern, transition, now) {
  const { actorName, status, at } = concern.updates.at(-1);
  const { to } = CONCERN_TRANSITIONS[transition];
  const cause = `This concern was already ${status} by ${actorName} at ${formatTimeRelativeTo(at, now)}`;
  return status === to ? `${cause}.` : `${cause}, so it can’t be ${to}.`;
}

/** The one of `posts` closest to `point` on the plan of `floor`, or undefined if none is close. */
export function findNearestPost(
  posts,
  point,
  { widthPx, heightPx },
  maxDistance = MAX_POST_DISTANCE,
) {
  const getDistancePx = ({ x, y }) => Math.hypot((x - point.x) * widthPx, (y - point.y) * heightPx);
  return posts
    .filter((post) => getDistancePx(post) <= maxDistance * Math.max(widthPx, heightPx))
    .sort((a, b) => getDistancePx(a) - getDistancePx(b))[0];
}
