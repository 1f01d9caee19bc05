import { isAdmin } from '../../../rules/roles.js';
import { ApiError } from '../../http/errors.js';

// An attachment's purpose and subject determine who may read the file: see queries.js.
const KIND_BY_PURPOSE = {
  plan: 'plan', // subjectId is a floor id
  briefing: 'briefing', // subjectId is an event id
  portrait: 'photo', // subjectId is a user id
  certificate: 'photo', // subjectId is a user id
  concern: 'photo', // subjectId is an event id
};

export const FILE_METADATA_COLUMNS = [
  'id',
  'kind',
  'contentType',
  'widthPx',
  'heightPx',
  'storedAt',
];

/** The first reference to, or upload of, a file `id` reserves it for the caller. */
export async function reserveFile({ db, actor }, id, kind) {
  const reservation = { id, kind, orgId: actor.orgId, ownerId: actor.id };
  await db('files').insert(reservation).onConflict().ignore();
  const file = await db('files')
    .where({ id })
    .forNoKeyUpdate()
    .first(...FILE_METADATA_COLUMNS, 'orgId', 'ownerId', 'uploadHash');

  if (file.orgId !== actor.orgId) throw new ApiError('not_found', 'That file can’t be found.');
  const isReusable = isAdmin(actor) && file.kind !== 'photo';
  if (file.ownerId !== actor.id && !isReusable) {
    throw new ApiError('forbidden', 'That file belongs to someone else.');
  }
  if (file.kind !== kind) {
    throw new ApiError('file_conflict', `That file is a ${file.kind}, not a ${kind}.`);
  }
  return file;
}

/** Links `fileId` to a record. The upload may complete before or after this call. */
export async function attachFile(context, fileId, purpose, subjectId) {
  const file = await reserveFile(context, fileId, KIND_BY_PURPOSE[purpose]);
  await context.db('file_attachments').insert({ fileId, purpose, subjectId }).onConflict().ignore();
  return file;
}
