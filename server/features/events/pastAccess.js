import { LEADER_ROLES } from '../../../rules/roles.js';
import { DAY_MS, toMillis } from '../../../rules/time.js';
import { prepareStatement } from '../../db/statements.js';

// A field write is authorised as of its `occurredAt`, so that a change made while its device was
// offline does not discard it.

// The device supplies `occurredAt`, so this bounds how far a demoted captain can backdate a write.
const MAX_DEMOTED_WRITE_AGE_MS = 7 * DAY_MS;

const selectLedTeams = prepareStatement(`
  select id from teams t
  where "eventId" = :eventId and ("captainId" = :userId or exists (
    select from former_captains
    where "teamId" = t.id and "userId" = :userId and "replacedAt" > :occurredAt))`);

const selectLaterTeamChange = prepareStatement(`
  select from entries
  where "eventId" = :eventId and kind = 'shift' and "shiftId" = :shiftId
    and "occurredAt" > :occurredAt and detail #>> '{before,userId}' = :userId
    and cast(detail #>> '{before,team,id}' as uuid) = any(:teamIds)
  limit 1`);

export const recordFormerCaptain = ({ db, now }, team) =>
  db('former_captains')
    .insert({ teamId: team.id, userId: team.captainId, replacedAt: now })
    .onConflict(['teamId', 'userId'])
    .merge();

/** Whether the caller is a captain or an admin, or was one at a recent `occurredAt`. */
export async function hadLeaderRole({ db, actor, now, provenance: { occurredAt } }) {
  if (LEADER_ROLES.includes(actor.role)) return true;
  if (toMillis(now) - toMillis(occurredAt) > MAX_DEMOTED_WRITE_AGE_MS) return false;
  const laterDemotion = await db('demotions')
    .where({ userId: actor.id })
    .where('demotedAt', '>', occurredAt)
    .first();
  return Boolean(laterDemotion);
}

/** The ids of the event's teams that the caller has led at any time since `occurredAt`. */
export async function listRecentlyLedTeamIds({ db, actor, provenance: { occurredAt } }, eventId) {
  const teams = await selectLedTeams(db, { eventId, userId: actor.id, occurredAt });
  return teams.map((team) => team.id);
}

/** Whether `assignment`, a row of selectAssignment, was in one of the caller's teams. */
export async function wasCaptainOf(context, { eventId, shiftId, userId, team }) {
  const teamIds = await listRecentlyLedTeamIds(context, eventId);
  if (teamIds.includes(team.id)) return true;
  const { occurredAt } = context.provenance;
  const bindings = { eventId, shiftId, userId, teamIds, occurredAt };
  return (await selectLaterTeamChange(context.db, bindings)).length > 0;
}

/** Whether `voidedEntryId` names another user's entry that was made after `occurredAt`. */
export const isBackdatedUndo = ({ actor, provenance }, { userEntries }, { voidedEntryId }) =>
  userEntries.some(
    ({ id, actorId, occurredAt }) =>
      id === voidedEntryId &&
      actorId !== actor.id &&
      toMillis(occurredAt) > toMillis(provenance.occurredAt),
  );

/** Whether the caller led a team at the event, or was booked on it. */
export async function wasWorkingEvent(context, eventId) {
  const { db, actor, provenance } = context;
  const laterChange = await db('assignments')
    .where({ eventId, userId: actor.id })
    .where('updatedAt', '>', provenance.occurredAt)
    .first('shiftId');
  return Boolean(laterChange) || (await listRecentlyLedTeamIds(context, eventId)).length > 0;
}
