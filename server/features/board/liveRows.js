import { getDistinctValues, groupBy, indexById } from '../../../rules/collections.js';
import { loadLicenceEvaluator } from '../certificates/licenceEvaluator.js';
import { getLicenceBasis } from './licenceBasis.js';
import { selectEventAttendance, selectTeamAssignments } from './queries.js';
import { serialiseBoardRow } from './serialise.js';

/**
 * Returns a board row for each shift of `teams`, including open slots. A removed assignment is
 * included only if it has attendance entries. `loadLocations` wraps loadPostLocations.
 */
export async function loadBoardRows(context, { eventId, teams, loadLocations }) {
  const teamIds = teams.map((team) => team.id);
  const assignments = await selectTeamAssignments(context.db, { eventId, teamIds });
  const userIds = getDistinctValues(assignments.map((assignment) => assignment.userId));
  const attendanceEntries = await selectEventAttendance(context.db, { eventId, userIds });
  const getLicence = await loadLicenceEvaluator(context, userIds);
  const locations = await loadLocations();

  const entriesByUserId = groupBy(attendanceEntries, (entry) => entry.userId);
  const listEntries = ({ userId, shiftId }) =>
    entriesByUserId.get(userId)?.filter((entry) => entry.shiftId === shiftId) ?? [];
  const teamsById = indexById(teams);

  function buildRow(assignment) {
    const entries = listEntries(assignment);
    const location = locations.get(assignment.postId);
    const { departure, date } = getLicenceBasis(assignment, entries, context.now);
    const { userId, teamId } = assignment;
    const licenceState =
      userId && (departure?.licenceState ?? getLicence(userId, location, date).state);
    const team = teamsById.get(teamId);
    return serialiseBoardRow({ assignment, location, team, licenceState, entries });
  }

  return assignments.map(buildRow).filter((row) => !row.removed || row.entries.length > 0);
}
