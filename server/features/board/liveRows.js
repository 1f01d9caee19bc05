import { getDistinctValues, groupBy, indexById } from '../../../rules/collections.js';
import { evaluateLicence, getRequiredTypes } from '../../../rules/licences.js';
import { queryOrgRows } from '../../db/orgScope.js';
import { loadPostLocations } from '../venues/locations.js';
import { loadLicenceBases } from './licenceBasis.js';
import { selectEventAttendance, selectTeamAssignments } from './queries.js';
import { serialiseBoardRow } from './serialise.js';

/** The inputs of loadBoardRows that all teams share. */
export async function loadBoardLookups(context, venueId) {
  const locations = await loadPostLocations(context, venueId);
  const types = await queryOrgRows(context, 'certificate_types');
  return { locations, types };
}

/**
 * Returns a board row for each shift of `teams`, including open slots. A removed assignment is
 * included only if it has attendance entries. `loadLookups` wraps loadBoardLookups.
 */
export async function loadBoardRows(context, { eventId, teams, loadLookups }) {
  const teamIds = teams.map((team) => team.id);
  const assignments = await selectTeamAssignments(context.db, { eventId, teamIds });
  const userIds = getDistinctValues(assignments.map((assignment) => assignment.userId));
  const attendanceEntries = await selectEventAttendance(context.db, { eventId, userIds });
  const { locations, types } = await loadLookups();

  const entriesByUserId = groupBy(attendanceEntries, (entry) => entry.userId);
  for (const assignment of assignments) {
    const userEntries = entriesByUserId.get(assignment.userId) ?? [];
    assignment.entries = userEntries.filter((entry) => entry.shiftId === assignment.shiftId);
  }
  const bases = await loadLicenceBases(context.db, assignments, { eventId, now: context.now });
  const teamsById = indexById(teams);

  const listPostTypes = ({ postId }) => getRequiredTypes(types, locations.get(postId));

  function getLicenceState(assignment, { finalEntry, date, arrival }) {
    if (finalEntry) return finalEntry.licenceState;
    const requiredTypes = listPostTypes(assignment);
    if (arrival) requiredTypes.push(...listPostTypes(arrival));
    return evaluateLicence(date, requiredTypes, assignment.certificates).state;
  }

  function buildRow(assignment, index) {
    const { entries } = assignment;
    const location = locations.get(assignment.postId);
    const team = teamsById.get(assignment.teamId);
    const licenceState = assignment.userId && getLicenceState(assignment, bases[index]);
    return serialiseBoardRow({ assignment, location, team, licenceState, entries });
  }

  return assignments.map(buildRow).filter((row) => !row.removed || row.entries.length > 0);
}
