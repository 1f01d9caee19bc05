import { compareByName } from '../../../rules/collections.js';
import { LEADER_ROLES } from '../../../rules/roles.js';
import { getOrgRow, insertOrgRow, queryOrgRows, updateOrgRow } from '../../db/orgScope.js';
import { createFieldError } from '../../http/errors.js';
import { assertArchivable } from './archiving.js';
import { recordFormerCaptain } from './pastAccess.js';

export async function listTeams(context, eventId) {
  const teams = await queryOrgRows(context, 'teams')
    .join('users', 'users.id', 'teams.captainId')
    .where({ eventId })
    .select('teams.*', 'users.name as captainName');
  return teams.sort(compareByName);
}

async function assertCanLeadTeam(context, userId) {
  const { name, role, active } = await getOrgRow(context, 'users', userId);
  if (!active || !LEADER_ROLES.includes(role)) {
    const message = `${name} needs an active captain’s account to lead a team.`;
    throw createFieldError('captainId', message, 'rule_violation');
  }
}

export async function createTeam(context) {
  await getOrgRow(context, 'events', context.input.eventId);
  await assertCanLeadTeam(context, context.input.captainId);
  return insertOrgRow(context, 'teams', context.input);
}

export async function updateTeam(context) {
  const team = await getOrgRow(context, 'teams', context.params.id);
  const { captainId = team.captainId, eventId = team.eventId } = context.input;
  if (eventId !== team.eventId) {
    await getOrgRow(context, 'events', eventId);
    throw createFieldError('eventId', 'A team can’t move to another event.', 'rule_violation');
  }
  if (captainId !== team.captainId) {
    await assertCanLeadTeam(context, captainId);
    await recordFormerCaptain(context, team);
  }
  await assertArchivable(context);
  return updateOrgRow(context, 'teams', team.id, context.input);
}
