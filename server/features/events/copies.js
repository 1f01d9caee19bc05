import { formatNumber } from '../../../rules/schemas/fields.js';
import { LEADER_ROLES } from '../../../rules/roles.js';
import { hasOfferedPeriod, parsePerson, toPeriod } from '../../../rules/staffing.js';
import { getOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { deriveUuid } from '../../hashing.js';
import { ApiError } from '../../http/errors.js';
import { lockOrganisation } from '../organisations/lock.js';
import { mergeHandovers } from '../rota/handovers.js';
import { saveShifts } from '../rota/service.js';
import { selectAnswersForDate, selectPlannedShifts } from './queries.js';
import { findAssigneeConflicts, reopenShifts, rescheduleOrReject } from './rescheduling.js';
import { insertEvent } from './service.js';

const MAX_COPIED_SHIFTS = 20_000;

function assertWithinShiftLimit(shiftCount, copyCount) {
  if (shiftCount * copyCount <= MAX_COPIED_SHIFTS) return;
  const message = `That would make ${formatNumber(shiftCount * copyCount)} shifts, over the limit of ${formatNumber(MAX_COPIED_SHIFTS)}. Copy to fewer dates at a time.`;
  throw new ApiError('too_large', message);
}

/** The unarchived teams. The caller replaces a captain who can no longer lead a team. */
async function loadSourceTeams(context, eventId) {
  const teams = await queryOrgRows(context, 'teams').where({ eventId, archived: false });
  const leaderIds = await queryOrgRows(context, 'users')
    .where({ active: true })
    .whereIn('role', LEADER_ROLES)
    .pluck('id');
  return teams.map((team) =>
    leaderIds.includes(team.captainId)
      ? team
      : { ...team, captainId: context.actor.id, isCaptainReplaced: true },
  );
}

function isRuledOutBy(availability, date, shift) {
  if (!availability) return false;
  const person = parsePerson({ availability, bookings: [], absences: [] }, date);
  return !hasOfferedPeriod(person, toPeriod(shift));
}

/** A new event has no answers yet, so those given for other events on its date are used. */
async function findAvailabilityConflicts({ db, actor }, shifts, date) {
  const answers = await selectAnswersForDate(db, { orgId: actor.orgId, date });
  const answersByUserId = new Map(answers.map((answer) => [answer.userId, answer]));
  return shifts
    .filter((shift) => isRuledOutBy(answersByUserId.get(shift.userId), date, shift))
    .map((shift) => [shift.id, 'unavailable']);
}

async function createCopy(context, source, { date, name, startTime }, copyIndex) {
  const { db, actor, clientId, input } = context;
  const schedule = { fromDate: source.event.date, toDate: date, startTime };
  const movedShifts = rescheduleOrReject(source.shifts, schedule, `copies[${copyIndex}].date`);
  const event = await insertEvent(context, {
    id: copyIndex === 0 ? clientId : deriveUuid(clientId, copyIndex),
    venueId: source.event.venueId,
    briefingFileId: source.event.briefingFileId,
    name: name ?? source.event.name,
    date,
  });
  const deriveCopyId = (sourceId) => deriveUuid(event.id, sourceId);

  const teams = source.teams.map((team) => ({
    id: deriveCopyId(team.id),
    orgId: actor.orgId,
    eventId: event.id,
    name: team.name,
    captainId: team.captainId,
  }));
  if (teams.length > 0) await db('teams').insert(teams);

  const copiedShifts = movedShifts.map((shift) => ({
    ...shift,
    id: deriveCopyId(shift.id),
    teamId: deriveCopyId(shift.teamId),
    userId: input.includesPeople ? shift.userId : null,
    cancelled: false,
  }));
  const conflicts = new Map([
    ...(await findAvailabilityConflicts(context, copiedShifts, date)),
    ...(await findAssigneeConflicts(context, copiedShifts)),
  ]);
  const { shifts, reopenedCounts } = reopenShifts(copiedShifts, conflicts);
  await saveShifts(context, event, shifts);
  const filledCount = shifts.filter((shift) => shift.userId).length;
  return { ...event, shiftCount: shifts.length, filledCount, reopenedCounts };
}

export async function copyEvent(context) {
  const { db, params, input } = context;
  await lockOrganisation(context);
  const event = await getOrgRow(context, 'events', params.id);
  const plannedShifts = mergeHandovers(await selectPlannedShifts(db, { eventId: event.id }));
  const shifts = plannedShifts.filter((shift) => !shift.isArchived);
  assertWithinShiftLimit(shifts.length, input.copies.length);
  const teams = await loadSourceTeams(context, event.id);

  const items = [];
  for (const [copyIndex, copy] of input.copies.entries()) {
    items.push(await createCopy(context, { event, teams, shifts }, copy, copyIndex));
  }
  return {
    items,
    skippedShiftCount: plannedShifts.length - shifts.length,
    captainlessTeamNames: teams.filter((team) => team.isCaptainReplaced).map((team) => team.name),
  };
}
