import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { buildInterval, toInstant } from '../../rules/time.js';
import { EVENT_DATE } from './fixtures.js';

const SLOTS_PER_POST = 5;
const TYPE_NAMES = ['Door Supervisor', 'First Aid', 'Fire Marshal'];

/** A `people` item for fillRota who is available all day, with no licences or bookings. */
export const buildFillPerson = (overrides) => ({
  id: randomUUID(),
  active: true,
  availability: { state: 'available' },
  certificates: [],
  bookings: [],
  absences: [],
  shiftCount: 0,
  eventShiftCount: 0,
  usualPostId: null,
  ...overrides,
});

export const buildCertificate = (typeId, overrides) => ({
  typeId,
  issuedOn: '2020-01-01',
  expiresOn: null,
  review: 'checked',
  ...overrides,
});

/** Builds the argument of fillRota. Each of `posts` is `{ postId, critical, requiredTypeIds }`. */
export const buildFillProblem = ({ posts, eventDate = EVENT_DATE, ...fields }) => ({
  now: toInstant(eventDate, '00:00'),
  eventDate,
  postsById: new Map(posts.map((post) => [post.postId, post])),
  ...fields,
});

/** Returns `(max) => integer` in the range 0 to `max` - 1, for at most `count` calls. */
function createSeededRandom(seed, count) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: count });
  return (max) => values.pop() % max;
}

const formatHalfHour = (index) =>
  `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`;

// Each returns the boundaries, in half hours since midnight, of one person's consecutive shifts.
const SHIFT_PATTERNS = {
  // Every shift covers 15:00 to 17:00, so nobody can hold two.
  match: (getRandom) => [22 + getRandom(9), 34 + getRandom(7)],
  festival(getRandom) {
    const boundaries = [14 + getRandom(8)];
    for (let shiftCount = 1 + getRandom(3); shiftCount > 0; shiftCount -= 1) {
      boundaries.push(boundaries.at(-1) + 5 + getRandom(4));
    }
    return boundaries;
  },
};

/**
 * Builds a tight rota that has a full solution. Each person is generated with shifts that they can
 * work, and there are no spare people. `pattern` is a key of SHIFT_PATTERNS.
 */
export function buildSolvableProblem({ slotCount, pattern, seed, eventDate = EVENT_DATE }) {
  const getRandom = createSeededRandom(seed, slotCount * 20);
  const certificateTypes = TYPE_NAMES.map((name) => ({ id: randomUUID(), name }));
  const pickTypeIds = (percent) =>
    certificateTypes.filter(() => getRandom(100) < percent).map((type) => type.id);
  const posts = Array.from({ length: slotCount / SLOTS_PER_POST }, () => ({
    postId: randomUUID(),
    critical: getRandom(100) < 15,
    requiredTypeIds: pickTypeIds(15),
  }));
  const shifts = [];
  const people = [];

  while (shifts.length < slotCount) {
    const boundaries = SHIFT_PATTERNS[pattern](getRandom).slice(0, slotCount - shifts.length + 1);
    const times = boundaries.map(formatHalfHour);
    const { postId, requiredTypeIds } = posts[getRandom(posts.length)];
    for (let index = 1; index < times.length; index += 1) {
      const interval = buildInterval(eventDate, times[index - 1], times[index]);
      shifts.splice(getRandom(shifts.length + 1), 0, { id: randomUUID(), postId, ...interval });
    }
    const from = formatHalfHour(boundaries[0] - getRandom(3));
    const to = formatHalfHour(boundaries.at(-1) + getRandom(3));
    const typeIds = new Set([...requiredTypeIds, ...pickTypeIds(3)]);
    people.push(
      buildFillPerson({
        availability: getRandom(5) === 0 ? { state: 'available' } : { state: 'partial', from, to },
        certificates: [...typeIds].map((typeId) => buildCertificate(typeId)),
        shiftCount: getRandom(20),
        usualPostId: posts[getRandom(posts.length)].postId,
      }),
    );
  }
  return buildFillProblem({ eventDate, posts, shifts, people, certificateTypes });
}
