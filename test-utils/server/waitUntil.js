import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 45_000;

/** Polls `predicate` until it resolves to a truthy value. */
export async function waitUntil(predicate) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out after ${TIMEOUT_MS} ms: ${predicate}`);
    await sleep(50);
  }
}
