export const boardQuery = {
  name: 'board',
  getPath: ({ eventId }) => `/events/${eventId}/board`,
  pollMs: 3000,
};
