import { getAssignmentKey } from '../../../rules/attendance.js';
import { getDistinctValues, groupBy, indexById } from '../../../rules/collections.js';
import { getLondonDate } from '../../../rules/time.js';
import { loadLicenceEvaluator } from '../certificates/licenceEvaluator.js';
import { loadPostLocations } from '../venues/locations.js';
import { selectEventAttendance, selectTeamAssignments } from './queries.js';

/**
 * Returns `{ assignment, location, team, licence, entries }` for each shift of `teams`, including
 * open slots. A removed assignment is included only if it has attendance entries.
 */
export async function loadStaffing(context, event, teams) {
  const eventId = event.id;
  const teamIds = teams.map((team) => team.id);
  const assignments = await selectTeamAssignments(context.db, { eventId, teamIds });
  const userIds = getDistinctValues(assignments.map((assignment) => assignment.userId));
  const attendanceEntries = await selectEventAttendance(context.db, { eventId, userIds });
  const locations = await loadPostLocations(context, event.venueId);
  const getLicence = await loadLicenceEvaluator(context, userIds);

  const entriesByAssignment = groupBy(attendanceEntries, getAssignmentKey);
  const teamsById = indexById(teams);
  return assignments
    .map((assignment) => {
      const { userId, postId, teamId, start } = assignment;
      const location = locations.get(postId);
      return {
        assignment,
        location,
        team: teamsById.get(teamId),
        licence: userId && getLicence(userId, location, getLondonDate(start)),
        entries: entriesByAssignment.get(getAssignmentKey(assignment)) ?? [],
      };
    })
    .filter(({ assignment, entries }) => !assignment.removed || entries.length > 0);
}
