import { compareText, getDistinctValues } from '../../../rules/collections.js';
import { PRE_CHECK_CATEGORY } from '../../../rules/concerns.js';
import { getFileUrl } from '../../../rules/files.js';
import { getOrgRow } from '../../db/orgScope.js';
import { deriveUuid } from '../../hashing.js';
import { ApiError } from '../../http/errors.js';
import { createConcern } from '../concerns/creation.js';
import { attachFile } from '../files/attachments.js';
import { appendEntries } from '../record/append.js';
import { snapshotLocation, snapshotUser } from '../record/snapshots.js';
import {
  selectCheckablePosts,
  selectPreCheckEntry,
  selectPreCheckInputs,
  selectPreCheckSummaries,
} from './queries.js';

export const PRE_CHECKS_TOPIC = 'preChecks';

const isIssue = ({ result }) => result === 'Issue';
const getConcernId = (preCheckId, { itemId }) => deriveUuid(preCheckId, `concern ${itemId}`);
const getActorBindings = ({ id, orgId, role }) => ({ userId: id, orgId, role });

function serialisePreCheck(entry) {
  const { id, eventId, shiftId, postId, userId, lat, lng, flags, detail } = entry;
  const { occurredAt, deviceAt, receivedAt, clockFlag } = entry;
  const times = { at: occurredAt, occurredAt, deviceAt, receivedAt, clockFlag };
  const names = { userName: detail.user.name, postName: detail.location.postName };
  const results = detail.results.map((result) => ({
    ...result,
    photoUrl: getFileUrl(result.photoFileId),
    concernId: isIssue(result) ? getConcernId(id, result) : null,
  }));
  return { id, eventId, shiftId, postId, userId, ...names, ...times, lat, lng, flags, results };
}

export async function listPreChecks(context) {
  const { db, actor, params } = context;
  const event = await getOrgRow(context, 'events', params.id);
  const bindings = { ...getActorBindings(actor), eventId: event.id };
  const items = await selectPreCheckSummaries(db, bindings);
  const checkedPostIds = getDistinctValues(items.map((item) => item.postId));
  const posts = await selectCheckablePosts(db, { ...bindings, checkedPostIds });
  return { items, posts: posts.sort((a, b) => compareText(a.postName, b.postName)) };
}

export async function getPreCheck({ db, actor, params }) {
  const [entry] = await selectPreCheckEntry(db, { ...getActorBindings(actor), id: params.id });
  if (!entry) throw new ApiError('not_found', 'That pre-check can’t be found.');
  return serialisePreCheck(entry);
}

async function loadPreCheckInputs({ db, actor, input: { shiftId, postId } }) {
  const [inputs] = await selectPreCheckInputs(db, { ...getActorBindings(actor), shiftId, postId });
  if (!inputs) throw new ApiError('not_found', 'That shift can’t be found.');
  if (!inputs.assignment) {
    throw new ApiError('forbidden', 'You can only do a pre-check on your own shift.');
  }
  if (!inputs.location) throw new ApiError('not_found', 'That post isn’t at this event’s venue.');
  return inputs;
}

async function createIssueConcerns(context, { id, eventId, detail: { location, results } }) {
  if (!results.some(isIssue)) return;
  const floor = await getOrgRow(context, 'floors', location.floorId);
  for (const issue of results.filter(isIssue)) {
    await createConcern(context, floor, {
      id: getConcernId(id, issue),
      eventId,
      preCheckId: id,
      source: 'pre_check',
      reporterName: context.actor.name,
      category: PRE_CHECK_CATEGORY,
      description: `${issue.note}\nChecklist item: ${issue.text}`,
      urgent: false,
      photoFileId: issue.photoFileId,
      postId: location.postId,
      postName: location.postName,
      x: location.x,
      y: location.y,
    });
  }
}

/** Such a check creates no concern or attachment, so its entry is its only write. */
export const hasNoIssueOrPhoto = ({ results }) =>
  !results.some((result) => isIssue(result) || result.photoFileId);

export async function submitPreCheck(context) {
  const { actor, clientId } = context;
  const { shiftId, postId } = context.input;
  const { eventId, assignment, location, tabardNumber } = await loadPreCheckInputs(context);
  const user = { ...actor, tabardNumber };

  const results = context.input.results.map((item) => ({ note: null, photoFileId: null, ...item }));
  for (const fileId of getDistinctValues(results.map((result) => result.photoFileId))) {
    await attachFile(context, fileId, 'concern', eventId);
  }

  const flags = {
    not_booked: assignment.removed,
    other_post: postId !== assignment.postId,
  };
  const [entry] = await appendEntries(context, [
    {
      id: clientId,
      eventId,
      kind: 'pre_check',
      action: 'submitted',
      subjectId: clientId,
      shiftId,
      postId,
      userId: actor.id,
      flags: Object.keys(flags).filter((flag) => flags[flag]),
      detail: { user: snapshotUser(user), location: snapshotLocation(location), results },
    },
  ]);
  await createIssueConcerns(context, entry);
  context.invalidateTopics([PRE_CHECKS_TOPIC]);
  return serialisePreCheck(entry);
}
