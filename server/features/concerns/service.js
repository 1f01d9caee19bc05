import {
  isTransitionAllowed,
  CONCERN_TRANSITIONS,
  describeTransitionConflict,
  findNearestPost,
  MAX_POST_DISTANCE,
} from '../../../rules/concerns.js';
import { DEFAULT_PLAN_SIZE } from '../../../rules/plans.js';
import { isAdmin } from '../../../rules/roles.js';
import { addDaysToDate, getLondonDate, getStartOfDay } from '../../../rules/time.js';
import { getOrgRow, updateOrgRow } from '../../db/orgScope.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { attachFile } from '../files/attachments.js';
import { appendConcernEntry, createConcern } from './creation.js';
import {
  selectConcernById,
  selectConcernFloor,
  selectEventConcerns,
  selectOpenConcerns,
  selectOwnConcerns,
} from './queries.js';

const OWN_HISTORY_DAYS = 30;

/** An admin, or a captain who works the event, gets every concern. Anyone else gets their own. */
export async function listEventConcerns(context) {
  const event = await getOrgRow(context, 'events', context.params.id);
  return { items: await selectEventConcerns(context, { eventId: event.id }) };
}

export async function listOwnConcerns(context) {
  const since = getStartOfDay(addDaysToDate(getLondonDate(context.now), -OWN_HISTORY_DAYS));
  return { items: await selectOwnConcerns(context, { since }) };
}

export const listOpenConcerns = async ({ db, actor }) => ({
  items: await selectOpenConcerns(db, { orgId: actor.orgId }),
});

async function getEventFloor({ db, actor, input }) {
  const bindings = { ...input, orgId: actor.orgId, maxDistance: MAX_POST_DISTANCE };
  const [floor] = await selectConcernFloor(db, bindings);
  if (!floor) throw new ApiError('not_found', 'That event can’t be found.');
  if (!floor.id) throw new ApiError('not_found', 'That floor can’t be found.');
  if (!floor.isAtEventVenue) {
    throw createFieldError('floorId', 'That floor isn’t at this event’s venue.');
  }
  return floor;
}

/** `floor` with the plan that the reporter saw: any that it has had, or null for the plain grid. */
async function getShownFloor({ db }, floor, planFileId = floor.planFileId) {
  if (planFileId === floor.planFileId) return floor;
  if (planFileId === null) return { ...floor, planFileId, ...DEFAULT_PLAN_SIZE };
  const file = await db('files')
    .join('file_attachments', 'fileId', 'id')
    .where({ id: planFileId, purpose: 'plan', subjectId: floor.id })
    .first('storedAt', 'widthPx', 'heightPx');
  if (!file) throw new ApiError('not_found', 'That isn’t a plan of this floor.');
  const { widthPx, heightPx } = file.storedAt ? file : DEFAULT_PLAN_SIZE;
  return { ...floor, planFileId, widthPx, heightPx };
}

export async function reportConcern(context) {
  const { actor, clientId } = context;
  const { callerName, planFileId, ...fields } = context.input;
  const isFromRadio = fields.source === 'radio';
  if (isFromRadio && !isAdmin(actor)) {
    throw new ApiError('forbidden', 'Only control can log a concern that came by radio.');
  }

  const floor = await getEventFloor(context);
  const shownFloor = await getShownFloor(context, floor, planFileId);
  // Post positions are fractions of the current plan, so a pin on another cannot be compared.
  const isCurrentPlan = shownFloor.planFileId === floor.planFileId;
  const posts = isCurrentPlan ? floor.nearbyPosts : [];
  const { postId = null, postName = null } = findNearestPost(posts, fields, floor) ?? {};
  if (fields.photoFileId) await attachFile(context, fields.photoFileId, 'concern', fields.eventId);

  const reporterName = (isFromRadio && callerName) || actor.name;
  await createConcern(context, shownFloor, { ...fields, postId, postName, reporterName });
  const [concern] = await selectConcernById(context, { id: clientId });
  return concern;
}

/** `transition` is a key of CONCERN_TRANSITIONS. */
export async function transitionConcern(context, transition) {
  const { actor, params, input, provenance, now } = context;
  const concern = await getOrgRow(context, 'concerns', params.id, { lock: true });
  if (transition === 'withdraw' && concern.userId !== actor.id) {
    throw new ApiError('forbidden', 'Only the person who reported a concern can withdraw it.');
  }
  if (!isTransitionAllowed(concern, transition)) {
    throw new ApiError('rule_violation', describeTransitionConflict(concern, transition, now));
  }

  const status = CONCERN_TRANSITIONS[transition].to;
  const note = input.note ?? null;
  const at = provenance.occurredAt;
  const updates = [
    ...concern.updates,
    { status, at, actorId: actor.id, actorName: actor.name, note },
  ];
  await updateOrgRow(context, 'concerns', concern.id, { status, updates: JSON.stringify(updates) });
  await appendConcernEntry(context, concern, status, note);
  const [updatedConcern] = await selectConcernById(context, { id: concern.id });
  return updatedConcern;
}
