import { getDistinctValues, groupBy, indexById } from '../../../rules/collections.js';
import { getFileUrl } from '../../../rules/files.js';
import { isAdmin } from '../../../rules/roles.js';
import { getOrgRow } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { listLedTeamIds } from '../captains/service.js';
import { hadLeaderRole, listRecentlyLedTeamIds } from '../events/pastAccess.js';
import { listTeams } from '../events/teams.js';
import { appendEntries } from '../record/append.js';
import { snapshotTeam, snapshotUser } from '../record/snapshots.js';
import { selectBriefingEntries, selectPastAndPresentMembers } from './queries.js';

/** Separate from the event's topic, so that a check-in does not invalidate briefing polls. */
export const getBriefingTopic = (eventId) => `briefings ${eventId}`;

const serialiseBriefing = (entry, attendeeEntries) => ({
  id: entry.subjectId,
  eventId: entry.eventId,
  captainId: entry.actorId,
  captainName: entry.actorName,
  teamIds: entry.detail.teams.map((team) => team.id),
  attendeeIds: attendeeEntries.map(({ userId }) => userId),
  fileId: entry.detail.fileId,
  pdfUrl: getFileUrl(entry.detail.fileId),
  at: entry.occurredAt,
  deviceAt: entry.deviceAt,
  receivedAt: entry.receivedAt,
});

async function getBriefedTeams(context) {
  const { eventId, teamIds } = context.input;
  const teamsById = indexById(await listTeams(context, eventId));
  const ledTeamIds = await listRecentlyLedTeamIds(context, eventId);
  return getDistinctValues(teamIds).map((teamId) => {
    const team = teamsById.get(teamId);
    if (!team) throw new ApiError('not_found', 'That team isn’t part of this event.');
    if (!isAdmin(context.actor) && !ledTeamIds.includes(teamId)) {
      throw new ApiError('forbidden', `Only its captain, or control, can brief ${team.name}.`);
    }
    return team;
  });
}

async function getAttendees({ db, input }) {
  const { eventId, teamIds, attendeeIds } = input;
  const membersById = indexById(await selectPastAndPresentMembers(db, { eventId, teamIds }));
  if (!attendeeIds.every((userId) => membersById.has(userId))) {
    throw new ApiError('not_found', 'Someone you ticked has never been booked on these teams.');
  }
  return getDistinctValues(attendeeIds).map((userId) => membersById.get(userId));
}

/** `input.fileId` may be any PDF that `event` has had, or null if none was shown. */
async function getShownFileId({ db, input }, event) {
  const { fileId = event.briefingFileId } = input;
  if (fileId === null) return null;
  const attachment = { fileId, purpose: 'briefing', subjectId: event.id };
  if (await db('file_attachments').where(attachment).first()) return fileId;
  throw new ApiError('not_found', 'That PDF isn’t a briefing for this event.');
}

export async function recordBriefing(context) {
  if (!(await hadLeaderRole(context))) throw new ApiError('forbidden');
  const { clientId, input } = context;
  const event = await getOrgRow(context, 'events', input.eventId);
  const teams = await getBriefedTeams(context);
  const attendees = await getAttendees(context);
  const fileId = await getShownFileId(context, event);

  const subject = { eventId: event.id, subjectId: clientId };
  const [entry, ...attendeeEntries] = await appendEntries(context, [
    {
      ...subject,
      id: clientId,
      kind: 'briefing',
      action: 'held',
      detail: { teams: teams.map(snapshotTeam), fileId, attendeeCount: attendees.length },
    },
    ...attendees.map((attendee) => ({
      ...subject,
      kind: 'briefed',
      action: 'attended',
      userId: attendee.id,
      detail: { user: snapshotUser(attendee), fileId },
    })),
  ]);
  context.invalidateTopics([getBriefingTopic(event.id)]);
  return serialiseBriefing(entry, attendeeEntries);
}

/** A captain gets only the attendees from their own teams, and the briefings that those attended. */
export async function listBriefings(context) {
  const eventId = context.params.id;
  const teamIds = await listLedTeamIds(context, eventId);
  const entries = await selectBriefingEntries(context.db, { eventId, teamIds });
  const attendeeEntries = entries.filter((entry) => entry.kind === 'briefed');
  const attendeesByBriefing = groupBy(attendeeEntries, (entry) => entry.subjectId);
  const items = entries
    .filter((entry) => entry.kind === 'briefing' && attendeesByBriefing.has(entry.subjectId))
    .map((entry) => serialiseBriefing(entry, attendeesByBriefing.get(entry.subjectId)));
  return { items };
}
