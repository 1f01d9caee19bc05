import { definePostAction } from './actionHelpers';

// Not persisted, because the token is a secret and AsyncStorage is not encrypted.
export const calendarFeedQuery = {
  name: 'calendarFeed',
  getPath: () => '/me/calendar',
  isPersisted: false,
};

export const buildCalendarUrl = (serverUrl, token) =>
  `${serverUrl}/api/calendar/${token}/shifts.ics`;

const options = {
  getOrderingKey: () => 'calendarFeed',
  applyTo: { calendarFeed: (feed, action) => action.record ?? { token: null, isPending: true } },
};

export const calendarActions = {
  resetCalendarFeed: definePostAction('/me/calendar/reset', options),
  stopCalendarFeed: definePostAction('/me/calendar/stop', options),
};
