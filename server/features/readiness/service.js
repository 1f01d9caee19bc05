import { wasSentLate } from '../../../rules/clockSkew.js';
import { indexById } from '../../../rules/collections.js';
import { listOutstandingItems, toRecordedItem } from '../../../rules/readiness.js';
import { getOrgRow } from '../../db/orgScope.js';
import { createFieldError } from '../../http/errors.js';
import { loadActiveConcerns } from '../board/pastBoard.js';
import { loadBoardLookups, loadBoardRows } from '../board/liveRows.js';
import { selectArchivedPosts } from '../events/queries.js';
import { listTeams } from '../events/teams.js';
import { appendEntries } from '../record/append.js';
import { loadPostLocations } from '../venues/locations.js';

const serialiseSignOff = ({ id, actorName, occurredAt, detail }) => ({
  id,
  actorName,
  occurredAt,
  ...detail,
});

/** The "current" scope omits the archived posts that none of the event's shifts is on. */
async function listLocations(context, { id: eventId, orgId, venueId }) {
  const locations = [...(await loadPostLocations(context, venueId)).values()];
  if (context.input.scope !== 'current') return locations;
  const usedPostsById = indexById(await selectArchivedPosts(context.db, { orgId, eventId }));
  return locations.filter(({ postId, archived }) => !archived || usedPostsById.has(postId));
}

/** The inputs of listOutstandingItems other than the board. They do not depend on the time. */
export async function getReadiness(context) {
  const { db, params } = context;
  const event = await getOrgRow(context, 'events', params.id);
  const eventId = event.id;
  const queryEntries = (kind) => db('entries').where({ eventId, kind });
  const locations = await listLocations(context, event);
  const checkedIds = new Set(await queryEntries('pre_check').pluck('postId'));
  const briefedUserIds = await queryEntries('briefed').distinct().pluck('userId');
  const concerns = await loadActiveConcerns(db, { eventId, at: 'infinity' });
  const signOffs = await queryEntries('sign_off').orderBy(['occurredAt', 'number']);

  const posts = locations.map((location) => ({
    postId: location.postId,
    postName: location.postName,
    critical: location.critical && !location.archived,
    needsPreCheck: Boolean(location.checklistTemplateId) && !checkedIds.has(location.postId),
  }));
  return { posts, briefedUserIds, concerns, signOffs: signOffs.map(serialiseSignOff) };
}

async function assertNothingOutstanding(context, event) {
  const rows = await loadBoardRows(context, {
    eventId: event.id,
    teams: await listTeams(context, event.id),
    loadLookups: () => loadBoardLookups(context, event.venueId),
  });
  const [firstItem] = listOutstandingItems(rows, await getReadiness(context), context.now);
  if (!firstItem) return;
  const message = `Something is outstanding, so sign off again with a reason. ${toRecordedItem(firstItem).text}`;
  throw createFieldError('reason', message, 'rule_violation');
}

/** Stores the list that the signer saw, which may differ from the server's if they were offline. */
export async function recordSignOff(context) {
  const { clientId, params, input, provenance } = context;
  const event = await getOrgRow(context, 'events', params.id);
  if (!input.reason && !wasSentLate(provenance)) await assertNothingOutstanding(context, event);

  const detail = { reason: input.reason ?? null, outstanding: input.outstanding };
  const [entry] = await appendEntries(context, [
    { id: clientId, eventId: event.id, kind: 'sign_off', action: 'signed', detail },
  ]);
  return serialiseSignOff(entry);
}
