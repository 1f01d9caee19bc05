import { MINUTE_MS, toIso, toMillis } from '../../../rules/time.js';
import { TEST_LOGINS } from '../users.js';

const SLOW_CLOCK_MS = 47 * MINUTE_MS;
const SYNC_DELAY_MS = 25 * MINUTE_MS;

/** Varies the source, clock and sync delay by `index`, so that the board shows each kind of label. */
async function recordArrival(seed, shift, captainId, index) {
  const occurredMs = toMillis(shift.start) - (30 - (index % 26)) * MINUTE_MS;
  const receivedMs = Math.min(Date.now(), occurredMs + (index % 9 === 4 ? SYNC_DELAY_MS : 0));
  const skewMs = index % 23 === 8 ? SLOW_CLOCK_MS : 0;
  const isMarkedByCaptain = index % 5 === 3;

  seed.setTime(receivedMs);
  const agent = await seed.getAgent(isMarkedByCaptain ? captainId : shift.userId);
  await agent.ok.postFieldWrite('/attendance', {
    shiftId: shift.id,
    action: isMarkedByCaptain ? 'arrived' : 'check_in',
    deviceAt: toIso(occurredMs - skewMs),
    sentAt: toIso(receivedMs - skewMs),
  });
}

export async function seedEvent(seed, { teams, shifts, timing }) {
  for (const [index, shift] of shifts.filter(({ userId }) => userId).entries()) {
    const agent = await seed.getAgent(shift.userId);
    if (timing !== 'future' || index % 8 !== 1) {
      await agent.ok.post(`/me/shifts/${shift.id}/seen`, { version: shift.version });
    }

    // The test steward is left to check in by hand.
    const isTestSteward = timing === 'live' && agent.email === TEST_LOGINS.steward;
    const isAbsent = index % (timing === 'live' ? 7 : 29) === 6;
    if (timing === 'future' || isTestSteward || isAbsent) continue;
    await recordArrival(seed, shift, teams.find(({ id }) => id === shift.teamId).captainId, index);

    if (timing === 'past' && index % 19 !== 2) {
      seed.setTime(toMillis(shift.end) + (index % 15) * MINUTE_MS);
      await agent.ok.postFieldWrite('/attendance', { shiftId: shift.id, action: 'check_out' });
    }
  }
}
