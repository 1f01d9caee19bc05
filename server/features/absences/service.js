import { isAdmin } from '../../../rules/roles.js';
import { getLondonDate, getStartOfDay } from '../../../rules/time.js';
import { getOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { appendEntries } from '../record/append.js';
import { snapshotLocation, snapshotUser } from '../record/snapshots.js';

const queryUnresolved = (context) =>
  queryOrgRows(context, 'unresolved_absences').orderBy(['start', 'reportedAt']);

// Filters by date, because the ETag changes with the date but not with the time.
const queryUpcoming = (context) =>
  queryUnresolved(context).where('end', '>', getStartOfDay(getLondonDate(context.now)));

export const listUpcomingAbsences = async (context) => ({ items: await queryUpcoming(context) });

export const listOwnAbsences = async (context) => ({
  items: await queryUpcoming(context).where({ userId: context.actor.id }),
});

/** An admin gets every team's absences, and a captain only those of the teams that they lead. */
export async function listEventAbsences(context) {
  const { db, actor, params } = context;
  const { id: eventId } = await getOrgRow(context, 'events', params.id);
  const query = queryUnresolved(context).where({ eventId });
  if (!isAdmin(actor)) {
    query.whereIn('teamId', db('teams').where({ eventId, captainId: actor.id }).select('id'));
  }
  return { items: await query };
}

/** Throws unless the caller is the current assignee of `shiftId`. */
async function getOwnAssignment(context, shiftId) {
  const assignment = await queryOrgRows(context, 'assignments')
    .where({ shiftId, userId: context.actor.id })
    .first();
  if (!assignment) throw new ApiError('not_found', 'That shift can’t be found.');
  if (assignment.former || assignment.cancelled) {
    throw new ApiError('rule_violation', 'Control has already taken you off this shift.');
  }
  return assignment;
}

async function appendAbsenceEntry(context, action, assignment, reason) {
  const { eventId, shiftId, postId, userId, start, end } = assignment;
  const location = await queryOrgRows(context, 'post_locations').where({ postId }).first();
  const user = await getOrgRow(context, 'users', userId);
  const detail = {
    user: snapshotUser(user),
    location: snapshotLocation(location),
    start,
    end,
    reason,
  };
  await appendEntries(context, [
    { id: context.clientId, eventId, kind: 'absence', action, shiftId, postId, userId, detail },
  ]);
  context.invalidateTopics(['absences']);
}

/** A second report for the same shift replaces the first. */
export async function reportAbsence(context) {
  const { db, clientId, input, provenance } = context;
  const assignment = await getOwnAssignment(context, input.shiftId);
  const { orgId, eventId, userId, start, end } = assignment;
  const reportedAt = provenance.occurredAt;
  if (reportedAt >= end) throw new ApiError('rule_violation', 'This shift has already ended.');

  const [absence] = await db('absences')
    .insert({ id: clientId, orgId, eventId, userId, start, end, reportedAt, ...input }, '*')
    .onConflict(['shiftId', 'userId'])
    .merge();
  await appendAbsenceEntry(context, 'reported', assignment, absence.reason);
  return absence;
}

export async function withdrawAbsence(context) {
  const [absence] = await queryOrgRows(context, 'absences')
    .where({ id: context.params.id, userId: context.actor.id })
    .delete('*');
  if (!absence) throw new ApiError('not_found', 'That absence can’t be found.');
  const assignment = await getOwnAssignment(context, absence.shiftId);
  await appendAbsenceEntry(context, 'withdrawn', assignment, absence.reason);
  return absence;
}
