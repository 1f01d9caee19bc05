import { EDITABLE_SHIFT_FIELDS } from '../../../rules/schemas/rota.js';
import { deriveSuccessorId } from './handovers.js';

export const hasShiftChanged = (stored, requested) =>
  !stored || EDITABLE_SHIFT_FIELDS.some((field) => stored[field] !== requested[field]);

/** The values that the assignee last saw, which survive consecutive unseen changes. */
function getLastSeenValues(stored, { locations, teams }) {
  if (!stored.seenByUser && stored.previous) return stored.previous;
  return {
    postName: locations.get(stored.postId).postName,
    teamName: teams.get(stored.teamId).name,
    start: stored.start,
    end: stored.end,
  };
}

function buildChange(stored, requested, lookups, now) {
  const hasSameAssignee = stored?.userId && stored.userId === requested.userId && !stored.cancelled;
  const after = {
    id: requested.id,
    orgId: lookups.event.orgId,
    eventId: lookups.event.id,
    ...Object.fromEntries(EDITABLE_SHIFT_FIELDS.map((field) => [field, requested[field]])),
    version: (stored?.version ?? 0) + 1,
    updatedAt: now,
    seenByUser: false,
    previous: hasSameAssignee ? getLastSeenValues(stored, lookups) : null,
  };
  return { before: stored, after };
}

const isInProgress = (shift, now) => !shift.cancelled && shift.start < now && now < shift.end;

const isHandover = (stored, requested, now) =>
  Boolean(stored) &&
  stored.userId !== requested.userId &&
  isInProgress(stored, now) &&
  !requested.cancelled &&
  requested.end > now;

/**
 * Returns the `{ before, after }` pairs for one edit. Filling or reassigning a shift in progress
 * splits it at `now`, so that each assignee's attendance covers only their own interval.
 */
export function buildShiftChanges(stored, requested, lookups, now) {
  if (!isHandover(stored, requested, now)) return [buildChange(stored, requested, lookups, now)];

  const id = deriveSuccessorId(stored.id, stored.version);
  const start = requested.start > now ? requested.start : now;
  return [
    { ...buildChange(stored, { ...stored, end: now }, lookups, now), isEndedByHandover: true },
    buildChange(undefined, { ...requested, id, start }, lookups, now),
  ];
}
