import { isInCheckInWindow } from './attendance.js';
import { getBadgeStep, parseBadgeCode, verifyBadgeSignature } from './badgeCode.js';
import { toMillis } from './time.js';

const MAX_STEP_DIFFERENCE = 2;

/** Selects the shift that a scan at `now` applies to from one user's `rows`, given in start order. */
function findScannedRow(rows, now) {
  const openRows = rows.filter((row) => isInCheckInWindow(row, now));
  return (
    openRows.find((row) => row.status === 'arrived') ??
    openRows.find((row) => row.status === 'expected') ??
    rows.find((row) => toMillis(row.end) >= now) ??
    rows.at(-1)
  );
}

function getScanOutcome(code, row, badgeKeys, now) {
  const key = badgeKeys.find(({ id }) => id === code.keyId);
  if (!key) return 'unknown_key';
  if (key.userId !== code.userId || !verifyBadgeSignature(code, key.publicKey)) return 'forged';
  if (Math.abs(getBadgeStep(now) - code.step) > MAX_STEP_DIFFERENCE) return 'expired';
  if (!isInCheckInWindow(row, now)) return 'outside_window';
  return row.status === 'arrived' ? 'already_arrived' : 'valid';
}

/**
 * Checks the QR `text` against a captain's board `rows` and `badgeKeys` at `now`, in epoch
 * milliseconds. Returns `{ outcome, row }`; `row` is null if the code names nobody in `rows`.
 */
export function evaluateBadgeScan(text, { rows, badgeKeys, now }) {
  const code = parseBadgeCode(text);
  if (!code) return { outcome: 'not_badge', row: null };
  const userRows = rows.filter((row) => row.userId === code.userId && !row.removed);
  if (userRows.length === 0) return { outcome: 'not_on_team', row: null };
  const row = findScannedRow(userRows, now);
  return { outcome: getScanOutcome(code, row, badgeKeys, now), row };
}
