import fc from 'fast-check';
import { areIntervalsOverlapping, buildInterval } from '../../rules/time.js';
import {
  fillRotaInWorker,
  MAX_CONCURRENT_FILLS,
} from '../../server/features/rotaPlanning/fill/fillInWorker.js';
import { fillRota } from '../../server/features/rotaPlanning/fill/fillRota.js';
import {
  buildCertificate,
  buildFillPerson,
  buildFillProblem,
  buildSolvableProblem,
} from '../../test-utils/server/fillProblems.js';
import { EVENT_DATE } from '../../test-utils/server/fixtures.js';

const TYPE_IDS = ['sia', 'firstAid'];

/** Slot `index` has the id `slot<index>`, and a post of its own unless it has a `postId`. */
function buildProblem(slots, people) {
  const posts = slots.map((slot, index) => ({
    postId: `post${index}`,
    critical: false,
    requiredTypeIds: [],
    ...slot,
  }));
  const shifts = posts.map(({ postId, from = '13:00', to = '18:00' }, index) => ({
    id: `slot${index}`,
    postId,
    ...buildInterval(EVENT_DATE, from, to),
  }));
  const certificateTypes = TYPE_IDS.map((id) => ({ id, name: id }));
  return buildFillProblem({ posts, shifts, certificateTypes, people: people.map(buildFillPerson) });
}

const getAssignees = (problem) =>
  Object.fromEntries(fillRota(problem).items.map(({ shiftId, userId }) => [shiftId, userId]));

/** The reference eligibility check. It shares no code with the solver. */
function isEligible({ postsById }, { availability, certificates }, shift) {
  const { state, from, to } = availability;
  const offered = state === 'partial' ? buildInterval(EVENT_DATE, from, to) : shift;
  const hasCertificate = (typeId) => certificates.some((held) => held.typeId === typeId);
  return (
    state !== 'unavailable' &&
    offered.start <= shift.start &&
    shift.end <= offered.end &&
    postsById.get(shift.postId).requiredTypeIds.every(hasCertificate)
  );
}

// One critical slot outweighs every other slot of a small case together.
const getWeight = ({ postsById }, shift) => (postsById.get(shift.postId).critical ? 101 : 1);

function computeBruteForceScore(problem, [shift, ...otherShifts], people) {
  if (!shift) return 0;
  const scores = people
    .filter((person) => isEligible(problem, person, shift))
    .map((person) => {
      const otherPeople = people.filter((other) => other !== person);
      return getWeight(problem, shift) + computeBruteForceScore(problem, otherShifts, otherPeople);
    });
  return Math.max(computeBruteForceScore(problem, otherShifts, people), ...scores);
}

function listInvalidAssignments(problem, assignees) {
  return problem.people.flatMap((person) => {
    const shifts = problem.shifts.filter((shift) => assignees[shift.id] === person.id);
    const hasOverlap = (shift) =>
      shifts.some((other) => other !== shift && areIntervalsOverlapping(shift, other));
    return shifts.filter((shift) => !isEligible(problem, person, shift) || hasOverlap(shift));
  });
}

// Every slot covers 14:00 to 17:00, so each person can take at most one.
const timeArbitraries = {
  from: fc.constantFrom('12:00', '13:00', '14:00'),
  to: fc.constantFrom('17:00', '18:00', '19:00'),
};
const slotArbitrary = fc.record({
  ...timeArbitraries,
  critical: fc.boolean(),
  requiredTypeIds: fc.subarray(TYPE_IDS),
});
const personArbitrary = fc.record({
  availability: fc.record({
    ...timeArbitraries,
    state: fc.constantFrom('available', 'partial', 'partial', 'unavailable'),
  }),
  certificates: fc.subarray(TYPE_IDS.map((typeId) => buildCertificate(typeId))),
  shiftCount: fc.nat(3),
  usualPostId: fc.nat(6).map((index) => `post${index}`),
});

test('filling matches the brute-force optimum when each person can take one slot', () => {
  const sizes = { minLength: 2, maxLength: 7 };
  const property = fc.property(
    fc.array(slotArbitrary, sizes),
    fc.array(personArbitrary, sizes),
    (slots, people) => {
      const problem = buildProblem(slots, people);
      const assignees = getAssignees(problem);
      const score = problem.shifts
        .filter((shift) => assignees[shift.id])
        .reduce((sum, shift) => sum + getWeight(problem, shift), 0);
      expect(listInvalidAssignments(problem, assignees)).toEqual([]);
      expect(score).toBe(computeBruteForceScore(problem, problem.shifts, problem.people));
    },
  );
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test.each(['match', 'festival'])('a solvable %s rota is filled completely', (pattern) => {
  const problem = buildSolvableProblem({ slotCount: 400, pattern, seed: 11 });
  const assignees = getAssignees(problem);
  expect(Object.keys(assignees)).toHaveLength(400);
  expect(listInvalidAssignments(problem, assignees)).toEqual([]);
});

test('a critical slot is filled in preference to two others', () => {
  const slots = [{ to: '15:00' }, { from: '15:00' }, { critical: true }];
  expect(getAssignees(buildProblem(slots, [{ id: 'asha' }]))).toEqual({ slot2: 'asha' });
});

test('each person gets their usual post', () => {
  const people = [
    { id: 'asha', usualPostId: 'post1' },
    { id: 'ben', usualPostId: 'post2' },
    { id: 'chloe', usualPostId: 'post0' },
  ];
  expect(getAssignees(buildProblem([{}, {}, {}], people))).toEqual({
    slot0: 'chloe',
    slot1: 'asha',
    slot2: 'ben',
  });
});

test('the person with fewer recent shifts is chosen', () => {
  const people = [
    { id: 'asha', shiftCount: 9 },
    { id: 'ben', shiftCount: 2 },
  ];
  expect(getAssignees(buildProblem([{}], people))).toEqual({ slot0: 'ben' });
});

test('back-to-back slots go to different people when there are enough', () => {
  const problem = buildProblem([{ to: '15:00' }, { from: '15:00' }], [{ id: 'a' }, { id: 'b' }]);
  expect(getAssignees(problem)).toEqual({ slot0: 'a', slot1: 'b' });
});

test('a shortage is shared between equivalent posts', () => {
  const slots = ['north', 'north', 'south', 'south'].map((postId) => ({ postId }));
  expect(Object.keys(getAssignees(buildProblem(slots, [{}, {}])))).toEqual(['slot0', 'slot2']);
});

test('a fill beyond the concurrency limit is rejected until another finishes', async () => {
  const loadProblem = async () => buildProblem([{}], [{}]);
  const fills = Array.from({ length: MAX_CONCURRENT_FILLS }, () => fillRotaInWorker(loadProblem));
  await expect(fillRotaInWorker(loadProblem)).rejects.toMatchObject({ status: 429 });
  await Promise.all(fills);
  expect((await fillRotaInWorker(loadProblem)).items).toHaveLength(1);
});
