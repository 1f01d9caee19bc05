import { isAdmin } from '../../../rules/roles.js';
import { getOrgRow } from '../../db/orgScope.js';
import { listTeams } from '../events/teams.js';
import { serialiseBoardRow } from './serialise.js';
import { loadStaffing } from './staffing.js';

/** An admin gets every team, and a captain only the teams that they lead. */
export async function getBoard(context) {
  const { actor, params } = context;
  const event = await getOrgRow(context, 'events', params.id);
  const allTeams = await listTeams(context, event.id);
  const teams = allTeams.filter((team) => isAdmin(actor) || team.captainId === actor.id);
  const staffing = await loadStaffing(context, event, teams);
  return { items: staffing.map(serialiseBoardRow) };
}
