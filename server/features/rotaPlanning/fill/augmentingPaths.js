import { findConflict, hasConflict, listConflicts, setAssignee } from './model.js';

// A path node means: `candidate` takes `parent.slot` and gives up `slot`.

function isOnPath(lastNode, candidate) {
  for (let node = lastNode; node; node = node.parent) if (node.candidate === candidate) return true;
  return false;
}

function applyPath(lastNode) {
  for (let node = lastNode; node.parent; node = node.parent) {
    setAssignee(node.parent.slot, node.candidate);
  }
}

/** Ends the path at `parent` with someone who is free. Records a failure in `busyGroups`. */
function findLastNode(parent, busyGroups) {
  const { slot } = parent;
  if (busyGroups.has(slot.group)) return null;
  const candidate = slot.group.candidates.find(
    (other) => !hasConflict(other, slot) && !isOnPath(parent, other),
  );
  if (candidate) return { candidate, parent };
  busyGroups.add(slot.group);
  return null;
}

/**
 * Searches breadth-first for a chain of reassignments that fills `openSlot` and opens no other.
 * Slots of one group are interchangeable, so each group is expanded once. A failed search adds the
 * groups that it visited to `exhaustedGroups`, which later searches skip.
 */
function findAugmentingPath(openSlot, { exhaustedGroups, busyGroups }) {
  const visitedGroups = new Set([openSlot.group, ...exhaustedGroups]);
  const queue = [{ slot: openSlot, candidate: null, parent: null }];

  for (const parent of queue) {
    for (const candidate of parent.slot.group.candidates) {
      const slot = findConflict(candidate, parent.slot);
      if (slot && visitedGroups.has(slot.group)) continue;
      if (listConflicts(candidate, parent.slot).length > 1 || isOnPath(parent, candidate)) continue;
      const node = { slot, candidate, parent };
      // Looking one step ahead avoids expanding the rest of this level.
      const lastNode = slot ? findLastNode(node, busyGroups) : node;
      if (lastNode) return lastNode;
      visitedGroups.add(slot.group);
      queue.push(node);
    }
  }
  for (const group of visitedGroups) exhaustedGroups.add(group);
  return null;
}

/** Fills open `slots` until no path remains or `performance.now()` passes `deadlineMs`. */
export function fillByAugmentingPaths(slots, deadlineMs) {
  let hasProgressed = true;
  // Where a person can hold several slots, one path can create another for an exhausted group.
  while (hasProgressed) {
    hasProgressed = false;
    const exhaustedGroups = new Set();
    const busyGroups = new Set();
    for (const slot of slots) {
      if (slot.assignee || exhaustedGroups.has(slot.group)) continue;
      if (performance.now() > deadlineMs) return;
      const path = findAugmentingPath(slot, { exhaustedGroups, busyGroups });
      if (!path) continue;
      applyPath(path);
      hasProgressed = true;
    }
  }
}
