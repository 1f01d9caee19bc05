import { randomUUID } from 'node:crypto';
import { buildInterval } from '../../rules/time';

// The tests' clock starts at 17:45 London time on this date.
export const EVENT_DATE = '2027-07-10';

export const buildUser = (overrides) => ({
  id: randomUUID(),
  name: 'Asha Patel',
  email: `${randomUUID()}@example.org`,
  role: 'steward',
  orgName: 'Aldermoor Town FC',
  tabardNumber: '114',
  photoUrl: null,
  active: true,
  ...overrides,
});

/** An item of GET /me/shifts. */
export const buildOwnShift = (user, overrides) => ({
  id: randomUUID(),
  userId: user.id,
  ...buildInterval(EVENT_DATE, '18:00', '22:00'),
  version: 1,
  seenByUser: true,
  removed: false,
  role: 'steward',
  eventId: randomUUID(),
  eventName: 'Town v Rovers',
  venueId: randomUUID(),
  venueName: 'Aldermoor Park',
  postId: randomUUID(),
  postName: 'Gate 4',
  zoneName: 'North Stand',
  floorLabel: 'Ground level',
  requiredTypeIds: [],
  teamName: 'North',
  captainName: 'Carys Morgan',
  status: 'expected',
  entries: [],
  ...overrides,
});
