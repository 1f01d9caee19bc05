import { groupBy } from '../../../../rules/collections.js';
import { SECOND_MS } from '../../../../rules/time.js';
import { fillByAugmentingPaths } from './augmentingPaths.js';
import { buildFillModel, hasConflict, setAssignee } from './model.js';
import { getUnfilledReason } from './reasons.js';
import { moveToUsualPosts } from './usualPosts.js';

// Leaves time to respond within the app's 15 s request timeout.
const SEARCH_TIMEOUT_MS = 8 * SECOND_MS;

const countEventShifts = (candidate) => candidate.eventShiftCount + candidate.slots.length;

/** Each post's first slot, then each post's second, so that a shortage leaves no post empty. */
function interleaveByPost(slots, shifts) {
  const filledShifts = groupBy(shifts, (shift) => shift.userId && shift.postId);
  return [...groupBy(slots, (slot) => slot.postId)]
    .flatMap(([postId, postSlots]) => {
      const filledCount = filledShifts.get(postId)?.length ?? 0;
      return postSlots.map((slot, index) => ({ slot, rank: filledCount + index }));
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ slot }) => slot);
}

// Start order comes before candidate count, because it leaves fewer unusable gaps between shifts.
const compareGroups = (a, b) =>
  a.licensedCount - b.licensedCount ||
  a.period.startMs - b.period.startMs ||
  a.candidates.length - b.candidates.length;

/** Fills the scarcest groups first, using the people with the least work. */
function fillGreedily(slots) {
  const groups = [...groupBy(slots, (slot) => slot.group)].sort(([a], [b]) => compareGroups(a, b));
  for (const [group, groupSlots] of groups) {
    group.candidates
      .filter((candidate) => !hasConflict(candidate, groupSlots[0]))
      .sort((a, b) => countEventShifts(a) - countEventShifts(b))
      .slice(0, groupSlots.length)
      .forEach((candidate, index) => setAssignee(groupSlots[index], candidate));
  }
}

/**
 * Proposes assignees for the open shifts of `problem`, which is
 * `{ now, eventDate, shifts, people, postsById, certificateTypes }`. docs/rota.md describes the
 * algorithm. Returns `{ items: [{ shiftId, userId }], unfilled: [{ shiftId, reason }] }`.
 */
export function fillRota(problem) {
  const deadlineMs = performance.now() + SEARCH_TIMEOUT_MS;
  const { slots, candidates } = buildFillModel(problem);
  const fillableSlots = interleaveByPost(slots, problem.shifts).filter((slot) => !slot.hasEnded);
  const criticalSlots = fillableSlots.filter((slot) => slot.isCritical);
  const otherSlots = fillableSlots.filter((slot) => !slot.isCritical);

  // An augmenting path never opens a filled slot, so the second tier cannot undo the first.
  for (const tierSlots of [criticalSlots, otherSlots]) {
    fillGreedily(tierSlots);
    fillByAugmentingPaths(tierSlots, deadlineMs);
  }
  moveToUsualPosts(fillableSlots, candidates);

  return {
    items: slots
      .filter((slot) => slot.assignee)
      .map((slot) => ({ shiftId: slot.id, userId: slot.assignee.id })),
    unfilled: slots
      .filter((slot) => !slot.assignee)
      .map((slot) => ({ shiftId: slot.id, reason: getUnfilledReason(slot, candidates) })),
  };
}
