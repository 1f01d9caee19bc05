import { buildQueryString } from './queryHelpers';

export const boardQuery = {
  name: 'board',
  getPath: ({ eventId }) => `/events/${eventId}/board`,
  pollMs: 3000,
};

/** Anonymous present and needed counts by post. */
export const coverageQuery = {
  name: 'coverage',
  getPath: ({ eventId }) => `/events/${eventId}/coverage`,
  pollMs: 15_000,
};

/** The board as of `at`. It is polled because a late sync can add to the past. */
export const pastBoardQuery = {
  name: 'pastBoard',
  getPath: ({ eventId, at }) => `/events/${eventId}/board?at=${at}`,
  pollMs: 30_000,
  isPersisted: false,
};

/** One page of the event log. `filter` may have `at`, `search` and `beforeId`. */
export const eventLogQuery = {
  name: 'eventLog',
  getPath: ({ eventId, ...filter }) => `/events/${eventId}/log?${buildQueryString(filter)}`,
  pollMs: 30_000,
  isPersisted: false,
};
