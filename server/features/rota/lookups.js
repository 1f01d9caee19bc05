import { indexById } from '../../../rules/collections.js';
import { getOrgRowsById } from '../../db/orgScope.js';
import { loadLicenceEvaluator } from '../certificates/licenceEvaluator.js';
import { listTeams } from '../events/teams.js';
import { loadPostLocations } from '../venues/locations.js';

/** Loads the rows that `shifts` reference, as Maps by id, in a constant number of queries. */
export async function loadRotaLookups(context, event, shifts) {
  const userIds = shifts.map((shift) => shift.userId);
  return {
    event,
    locations: await loadPostLocations(context, event.venueId),
    teams: indexById(await listTeams(context, event.id)),
    users: await getOrgRowsById(context, 'users', userIds),
    getLicence: await loadLicenceEvaluator(context, userIds),
  };
}
