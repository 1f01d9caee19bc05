import { deriveAttendance } from '../../../rules/attendance.js';
import { getDistinctValues, groupBy, indexById } from '../../../rules/collections.js';
import { getLondonDate } from '../../../rules/time.js';
import { loadLicenceEvaluator } from '../certificates/licenceEvaluator.js';
import { selectEventAttendance, selectTeamAssignments } from './queries.js';
import { serialiseBoardRow } from './serialise.js';

/** An arrival entry holds its own licence state, so only the others need their certificates. */
async function addLicences(context, staffing) {
  const notArrived = staffing.filter(
    ({ assignment, entries }) => assignment.userId && !deriveAttendance(entries).arrival,
  );
  if (notArrived.length === 0) return;
  const userIds = notArrived.map(({ assignment }) => assignment.userId);
  const getLicence = await loadLicenceEvaluator(context, userIds);
  for (const item of notArrived) {
    const { userId, start } = item.assignment;
    item.licence = getLicence(userId, item.location, getLondonDate(start));
  }
}

/**
 * Returns a board row for each shift of `teams`, including open slots. A removed assignment is
 * included only if it has attendance entries. `loadLocations` wraps loadPostLocations.
 */
export async function loadBoardRows(context, { eventId, teams, loadLocations }) {
  const teamIds = teams.map((team) => team.id);
  const assignments = await selectTeamAssignments(context.db, { eventId, teamIds });
  const userIds = getDistinctValues(assignments.map((assignment) => assignment.userId));
  const attendanceEntries = await selectEventAttendance(context.db, { eventId, userIds });
  const locations = await loadLocations();

  const entriesByUserId = groupBy(attendanceEntries, (entry) => entry.userId);
  const listEntries = ({ userId, shiftId }) =>
    entriesByUserId.get(userId)?.filter((entry) => entry.shiftId === shiftId) ?? [];
  const teamsById = indexById(teams);
  const staffing = assignments
    .map((assignment) => ({
      assignment,
      location: locations.get(assignment.postId),
      team: teamsById.get(assignment.teamId),
      licence: null,
      entries: listEntries(assignment),
    }))
    .filter(({ assignment, entries }) => !assignment.removed || entries.length > 0);
  await addLicences(context, staffing);
  return staffing.map(serialiseBoardRow);
}
