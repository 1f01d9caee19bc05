import { groupBy } from '../../../../rules/collections.js';
import { listConflicts, setAssignee } from './model.js';

const isAtUsualPost = (slot) => slot.assignee?.usualPostId === slot.postId;

/** Whether `candidate` can take `slot` once they have given up `vacatedSlot`, if any. */
const canTakeSlot = (candidate, slot, vacatedSlot) =>
  listConflicts(candidate, slot).every((conflict) => conflict === vacatedSlot) &&
  slot.group.candidates.includes(candidate);

/** An exchange must not reduce the number of filled slots, or of filled critical slots. */
function canExchange(candidate, heldSlot, usualSlot) {
  const { assignee } = usualSlot;
  if (isAtUsualPost(usualSlot) || !canTakeSlot(candidate, usualSlot, heldSlot)) return false;
  if (!heldSlot) return true;
  if (!assignee) return usualSlot.isCritical || !heldSlot.isCritical;
  return canTakeSlot(assignee, heldSlot, usualSlot);
}

/** Moves people to their usual post by exchanging them with the assignee of a slot there. */
export function moveToUsualPosts(slots, candidates) {
  const slotsByPost = groupBy(slots, (slot) => slot.postId);
  const queue = [...candidates];
  for (const candidate of queue) {
    if (candidate.slots.some(isAtUsualPost)) continue;
    const [heldSlot] = candidate.slots;
    // A second shift at the event is never given in place of someone else's first.
    if (!heldSlot && candidate.eventShiftCount > 0) continue;
    const usualSlot = slotsByPost
      .get(candidate.usualPostId)
      ?.find((slot) => canExchange(candidate, heldSlot, slot));
    if (!usualSlot) continue;

    const displacedCandidate = usualSlot.assignee;
    setAssignee(usualSlot, candidate);
    if (heldSlot) setAssignee(heldSlot, displacedCandidate);
    if (displacedCandidate) queue.push(displacedCandidate);
  }
}
