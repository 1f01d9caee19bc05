import { computeSha256 } from '../../server/hashing.js';

/** Returns a deterministic replacement for Math.random. */
export function createSeededRandom(seed) {
  let callCount = 0;
  return () => {
    callCount += 1;
    return parseInt(computeSha256(`${seed} ${callCount}`).slice(0, 8), 16) / 2 ** 32;
  };
}
