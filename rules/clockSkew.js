import { MINUTE_MS, SECOND_MS, toIso, toMillis } from './time.js';

// Skew within this tolerance is indistinguishable from network latency.
const SKEW_TOLERANCE_MS = 30 * SECOND_MS;
const CLOCK_CHANGE_THRESHOLD_MS = 2 * MINUTE_MS;
const LATE_SYNC_THRESHOLD_MS = 2 * MINUTE_MS;

export const CLOCK_FLAG_LABELS = { wrong: 'Phone clock wrong', changed: 'Phone clock changed' };

export const ignoreSmallSkew = (skewMs) => (Math.abs(skewMs) <= SKEW_TOLERANCE_MS ? 0 : skewMs);

/**
 * Computes `occurredAt` for a field write from a device whose clock may be wrong.
 * `clockOffset` is server time minus device time in milliseconds, measured before `deviceAt`.
 */
export function resolveTimestamps({ deviceAt, sentAt, lastServerTime, clockOffset }, receivedAt) {
  const skewAtSendMs = toMillis(receivedAt) - toMillis(sentAt);
  let skewMs = ignoreSmallSkew(skewAtSendMs);
  let clockFlag = skewMs === 0 ? null : 'wrong';

  if (clockOffset != null && Math.abs(clockOffset - skewAtSendMs) > CLOCK_CHANGE_THRESHOLD_MS) {
    // `deviceAt` may precede or follow the clock change. The larger skew prevents backdating.
    skewMs = Math.max(skewMs, ignoreSmallSkew(clockOffset));
    clockFlag = 'changed';
  }

  const lowerBoundMs = lastServerTime ? toMillis(lastServerTime) : -Infinity;
  const correctedMs = toMillis(deviceAt) + skewMs;
  const occurredMs = Math.min(Math.max(correctedMs, lowerBoundMs), toMillis(receivedAt));
  if (ignoreSmallSkew(occurredMs - toMillis(deviceAt)) !== 0) clockFlag ??= 'changed';

  return {
    deviceAt: toIso(deviceAt),
    receivedAt: toIso(receivedAt),
    occurredAt: toIso(occurredMs),
    clockFlag,
  };
}

export const wasSentLate = ({ occurredAt, receivedAt }) =>
  receivedAt != null && toMillis(receivedAt) - toMillis(occurredAt) > LATE_SYNC_THRESHOLD_MS;
