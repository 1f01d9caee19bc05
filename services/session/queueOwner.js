// The open session and the background task share one JavaScript runtime, and only one of them may
// replay the queues at a time. The session takes precedence.

let currentOwner = null;

export const getQueueOwner = () => currentOwner;

/**
 * Makes `owner` (`{ drainQueues, onReplaced }`) the only sender, and returns a function that gives
 * up ownership. A request that the previous owner has in flight may finish: writes are idempotent.
 */
export function claimQueues(owner) {
  currentOwner?.onReplaced?.();
  currentOwner = owner;
  return () => {
    if (currentOwner === owner) currentOwner = null;
  };
}
