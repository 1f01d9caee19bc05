import { groupBy } from '../../../../rules/collections.js';
import { getRequiredTypes } from '../../../../rules/licences.js';
import {
  getPeriodConflict,
  hasOfferedPeriod,
  isAbsentDuring,
  listLapsedLicences,
  parsePerson,
  toPeriod,
} from '../../../../rules/staffing.js';

// A `slot` is an open shift, and a `candidate` is a person with the slots proposed for them so far.
// Slots with the same times and licence requirements share a `group`, which lists who is eligible.

function buildCandidates({ people, shifts, eventDate }) {
  const shiftsByUser = groupBy(shifts, (shift) => shift.userId);
  return people
    .filter((person) => person.active)
    .map((person) => parsePerson(person, eventDate))
    .filter((person) => person.offeredPeriod)
    .sort((a, b) => a.shiftCount - b.shiftCount)
    .map((person) => ({
      id: person.id,
      usualPostId: person.usualPostId,
      eventShiftCount: person.eventShiftCount,
      certificates: person.certificates,
      offeredPeriod: person.offeredPeriod,
      absences: person.absences,
      bookings: [...person.bookings, ...(shiftsByUser.get(person.id) ?? []).map(toPeriod)],
      slots: [],
    }));
}

export const isAvailable = (candidate, period) =>
  hasOfferedPeriod(candidate, period) && !isAbsentDuring(candidate, period);

const isFree = ({ bookings }, period) =>
  !bookings.some((booking) => getPeriodConflict(booking, period));

function assignGroups(slots, candidates) {
  const getLicenceKey = ({ period, requiredTypes }) =>
    `${period.date} ${requiredTypes.map((type) => type.id)}`;
  const getPeriodKey = ({ period }) => `${period.startMs} ${period.endMs}`;

  for (const licenceSlots of groupBy(slots, getLicenceKey).values()) {
    const { requiredTypes } = licenceSlots[0];
    const { date } = licenceSlots[0].period;
    const licensed = candidates.filter(
      (candidate) => listLapsedLicences(candidate, requiredTypes, date).length === 0,
    );
    for (const groupSlots of groupBy(licenceSlots, getPeriodKey).values()) {
      const { period } = groupSlots[0];
      const qualified = licensed.filter((candidate) => isAvailable(candidate, period));
      const group = {
        period,
        licensedCount: licensed.length,
        qualifiedCount: qualified.length,
        candidates: qualified.filter((candidate) => isFree(candidate, period)),
      };
      for (const slot of groupSlots) slot.group = group;
    }
  }
}

/** Returns `{ slots, candidates }`. Candidate lists are sorted by ascending `shiftCount`. */
export function buildFillModel(problem) {
  const { shifts, postsById, certificateTypes } = problem;
  const candidates = buildCandidates(problem);
  const slots = shifts
    .filter((shift) => !shift.userId)
    .map((shift) => ({
      id: shift.id,
      postId: shift.postId,
      isCritical: postsById.get(shift.postId).critical,
      hasEnded: shift.end <= problem.now,
      requiredTypes: getRequiredTypes(certificateTypes, postsById.get(shift.postId)),
      period: toPeriod(shift),
      group: null,
      assignee: null,
    }));
  assignGroups(slots, candidates);
  return { slots, candidates };
}

/** Sets the assignee of `slot`, replacing any previous one. `candidate` may be null. */
export function setAssignee(slot, candidate) {
  slot.assignee?.slots.splice(slot.assignee.slots.indexOf(slot), 1);
  slot.assignee = candidate;
  candidate?.slots.push(slot);
}

/** The slots that `candidate` would have to give up in order to take `slot`. */
export const listConflicts = (candidate, slot) =>
  candidate.slots.filter((heldSlot) => getPeriodConflict(heldSlot.period, slot.period));

export const findConflict = (candidate, slot) =>
  candidate.slots.find((heldSlot) => getPeriodConflict(heldSlot.period, slot.period));

export const hasConflict = (candidate, slot) => findConflict(candidate, slot) !== undefined;
