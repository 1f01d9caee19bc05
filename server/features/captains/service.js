import { isAdmin } from '../../../rules/roles.js';
import { addDaysToDate, getLondonDate } from '../../../rules/time.js';
import { getOrgRow } from '../../db/orgScope.js';
import { listTeams } from '../events/teams.js';
import { selectLedEvents, selectTeamBadgeKeys } from './queries.js';

const HISTORY_DAYS = 7;

const canLeadTeam = (actor, team) => isAdmin(actor) || team.captainId === actor.id;

/** The ids of the event's teams that the caller leads. An admin leads every team. */
export async function listLedTeamIds(context, eventId) {
  await getOrgRow(context, 'events', eventId);
  const teams = await listTeams(context, eventId);
  return teams.filter((team) => canLeadTeam(context.actor, team)).map((team) => team.id);
}

export async function listLedEvents({ db, actor, now }) {
  const fromDate = addDaysToDate(getLondonDate(now), -HISTORY_DAYS);
  return { items: await selectLedEvents(db, { userId: actor.id, fromDate }) };
}

export async function listBadgeKeys(context) {
  const eventId = context.params.id;
  const teamIds = await listLedTeamIds(context, eventId);
  return { items: await selectTeamBadgeKeys(context.db, { eventId, teamIds }) };
}
