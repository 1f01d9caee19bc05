/** Recent and upcoming events at which the user leads a team. */
export const ledEventsQuery = {
  name: 'ledEvents',
  getPath: () => '/me/led-events',
  pollMs: 15_000,
};

/** The public keys that verify the badges of the user's teams. */
export const badgeKeysQuery = {
  name: 'badgeKeys',
  getPath: ({ eventId }) => `/events/${eventId}/badge-keys`,
  pollMs: 60_000,
};
