import { getEffectiveEntries } from '../rules/attendance';
import { isLapsed, LICENCE_LABELS } from '../rules/licences';
import { HOUR_MS, MINUTE_MS, toMillis } from '../rules/time';
import { LICENCE_TONES } from './tones';

const BAR_COUNT = 72;

export const floorToMinute = (instant) => Math.floor(toMillis(instant) / MINUTE_MS) * MINUTE_MS;

/** Whether control did not yet have `record` at `at`. */
export const wasReceivedAfter = (record, at) => toMillis(record.receivedAt) > toMillis(at);

/**
 * The span of an event's board `rows` up to `now`, with an hour's margin, and the number of people
 * on post at even steps across it. Returns null if the span has not begun.
 */
export function buildTimeline(rows, now) {
  const firstStartMs = Math.min(...new Set(rows.map((row) => toMillis(row.start))));
  const lastEndMs = Math.max(...new Set(rows.map((row) => toMillis(row.end))));
  const startMs = floorToMinute(firstStartMs - HOUR_MS);
  const endMs = floorToMinute(Math.min(now, lastEndMs + HOUR_MS));
  if (startMs >= endMs) return null;

  const presences = rows
    .filter((row) => row.checkInAt)
    .map((row) => [toMillis(row.checkInAt), toMillis(row.checkOutAt ?? row.end)]);
  const presentCounts = Array.from({ length: BAR_COUNT }, (unused, index) => {
    const barMs = startMs + ((index + 0.5) / BAR_COUNT) * (endMs - startMs);
    return presences.filter(([fromMs, toMs]) => fromMs <= barMs && barMs < toMs).length;
  });
  const defaultMs = now < lastEndMs ? endMs : floorToMinute((firstStartMs + lastEndMs) / 2);
  return { startMs, endMs, defaultMs, presentCounts };
}

/** Chip props for what a past board `row` shows in addition to a live one. */
export function listPastRowChips(row, at) {
  if (!row.userId) return [];
  const { licenceState } = row;
  const isLicensed = licenceState !== 'not_required' && !isLapsed(licenceState);
  const hasLaterEntry = getEffectiveEntries(row.entries).some((entry) =>
    wasReceivedAfter(entry, at),
  );
  return [
    isLicensed && { label: LICENCE_LABELS[licenceState], tone: LICENCE_TONES[licenceState] },
    row.briefedAt ? { label: 'Briefed', tone: 'good' } : { label: 'Not briefed' },
    hasLaterEntry && { label: 'Received later', tone: 'info' },
    row.wasCorrectedLater && { label: 'Corrected later', tone: 'info' },
  ].filter(Boolean);
}
