import { DEFAULT_PLAN_SIZE } from '../../../rules/plans.js';
import { getOrgRow, getOrgRowsById, insertOrgRow, updateOrgRow } from '../../db/orgScope.js';
import { createFieldError } from '../../http/errors.js';
import { assertArchivable } from '../events/archiving.js';
import { attachFile } from '../files/attachments.js';
import { serialiseFloor } from './serialise.js';
import { saveLocationVersions } from './versions.js';

async function updateArchivableRow(context, table, changes) {
  await assertArchivable(context);
  await saveLocationVersions(context, context.params.id);
  return updateOrgRow(context, table, context.params.id, changes);
}

/** Events refer to a venue's floors, zones and posts, so those cannot move to another venue. */
function assertSameVenue(fieldName, currentVenueId, newVenueId) {
  if (newVenueId === currentVenueId) return;
  throw createFieldError(fieldName, 'This can’t move to another venue.', 'rule_violation');
}

export const createVenue = (context) => insertOrgRow(context, 'venues', context.input);

export const updateVenue = (context) => updateArchivableRow(context, 'venues', context.input);

/** Returns the floor's `widthPx` and `heightPx`. */
async function attachPlan(context, floorId) {
  const { planFileId } = context.input;
  if (!planFileId) return DEFAULT_PLAN_SIZE;
  const { storedAt, widthPx, heightPx } = await attachFile(context, planFileId, 'plan', floorId);
  return storedAt ? { widthPx, heightPx } : DEFAULT_PLAN_SIZE;
}

export async function createFloor(context) {
  await getOrgRow(context, 'venues', context.input.venueId);
  const planSize = await attachPlan(context, context.clientId);
  return serialiseFloor(await insertOrgRow(context, 'floors', { ...context.input, ...planSize }));
}

export async function updateFloor(context) {
  const { input, params } = context;
  const floor = await getOrgRow(context, 'floors', params.id);
  const venue = await getOrgRow(context, 'venues', input.venueId ?? floor.venueId);
  assertSameVenue('venueId', floor.venueId, venue.id);
  const planSize = 'planFileId' in input ? await attachPlan(context, params.id) : {};
  return serialiseFloor(await updateArchivableRow(context, 'floors', { ...input, ...planSize }));
}

export async function createZone(context) {
  await getOrgRow(context, 'floors', context.input.floorId);
  return insertOrgRow(context, 'zones', context.input);
}

const getFloorVenueId = async (context, floorId) =>
  (await getOrgRow(context, 'floors', floorId)).venueId;

async function getZoneVenueId(context, zoneId) {
  const zone = await getOrgRow(context, 'zones', zoneId);
  return getFloorVenueId(context, zone.floorId);
}

export async function updateZone(context) {
  const { input, params } = context;
  if (input.floorId) {
    const venueId = await getZoneVenueId(context, params.id);
    assertSameVenue('floorId', venueId, await getFloorVenueId(context, input.floorId));
  }
  return updateArchivableRow(context, 'zones', input);
}

async function assertPostReferencesExist(context) {
  const { checklistTemplateId, requiredTypeIds = [] } = context.input;
  await getOrgRowsById(context, 'checklist_templates', [checklistTemplateId]);
  await getOrgRowsById(context, 'certificate_types', requiredTypeIds);
}

export async function createPost(context) {
  await getOrgRow(context, 'zones', context.input.zoneId);
  await assertPostReferencesExist(context);
  return insertOrgRow(context, 'posts', context.input);
}

export async function updatePost(context) {
  const post = await getOrgRow(context, 'posts', context.params.id);
  if (context.input.zoneId) {
    const venueId = await getZoneVenueId(context, post.zoneId);
    assertSameVenue('zoneId', venueId, await getZoneVenueId(context, context.input.zoneId));
  }
  await assertPostReferencesExist(context);
  return updateArchivableRow(context, 'posts', context.input);
}
