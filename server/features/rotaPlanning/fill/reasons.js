import { MIN_REST_HOURS } from '../../../../rules/staffing.js';
import { isAvailable } from './model.js';

const listFormat = new Intl.ListFormat('en-GB');

/** Names the first requirement that leaves nobody for the unfilled `slot`. */
export function getUnfilledReason(slot, candidates) {
  const { group, period, requiredTypes } = slot;
  if (slot.hasEnded) return 'This slot has already ended.';
  if (group.candidates.length > 0) return 'Everyone who could take it is needed for another slot.';
  if (group.qualifiedCount > 0) {
    return `Everyone who could take it is already booked then, or would have under ${MIN_REST_HOURS} hours’ rest.`;
  }
  if (!candidates.some((candidate) => isAvailable(candidate, period))) {
    return 'Nobody has said they are available for the whole slot.';
  }
  const typeNames = listFormat.format(requiredTypes.map((type) => type.name));
  return `Nobody who is available holds ${typeNames} on the day.`;
}
