import { appendEntries } from '../record/append.js';
import { CONCERNS_TOPIC, insertConcerns } from './queries.js';

const snapshotConcern = (concern) => ({
  category: concern.category,
  description: concern.description,
  urgent: concern.urgent,
  source: concern.source,
  reporterName: concern.reporterName,
  floorId: concern.floorId,
  floorLabel: concern.floorLabel,
  planFileId: concern.planFileId,
  x: concern.x,
  y: concern.y,
  postName: concern.postName,
  photoFileId: concern.photoFileId,
});

export async function appendConcernEntry(context, concern, action, note = null) {
  const { id: subjectId, eventId, userId, postId } = concern;
  const detail = { note, concern: snapshotConcern(concern) };
  await appendEntries(context, [
    { eventId, kind: 'concern', action, subjectId, userId, postId, detail },
  ]);
  context.invalidateTopics([CONCERNS_TOPIC]);
}

/** Stores a concern by the caller on `floor`, and adds it to the event's record. */
export async function createConcern(context, floor, columns) {
  const { occurredAt, deviceAt, receivedAt, clockFlag, lat, lng } = context.provenance;
  const concern = {
    id: context.clientId,
    orgId: context.actor.orgId,
    userId: context.actor.id,
    floorId: floor.id,
    floorLabel: floor.label,
    planFileId: floor.planFileId,
    planWidthPx: floor.widthPx,
    planHeightPx: floor.heightPx,
    createdAt: occurredAt,
    deviceAt,
    receivedAt,
    clockFlag,
    lat,
    lng,
    photoFileId: null,
    ...columns,
  };
  await insertConcerns(context.db, [concern]);
  await appendConcernEntry(context, concern, 'reported');
}
