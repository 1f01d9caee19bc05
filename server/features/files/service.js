import { getFileUrl } from '../../../rules/files.js';
import { computeSha256 } from '../../hashing.js';
import { limitConcurrency } from '../../http/concurrency.js';
import { ApiError } from '../../http/errors.js';
import { FileResponse } from '../../http/responses.js';
import { ORGANISATION_TOPIC } from '../../http/revisions.js';
import { FILE_METADATA_COLUMNS, reserveFile } from './attachments.js';
import { FILE_KINDS } from './kinds.js';
import { shrinkPortrait } from './portraits.js';
import { selectFileChunk, selectReadableFile } from './queries.js';

// A download is streamed after the handler returns, outside the route's own limit.
const selectFileChunkWithLimit = limitConcurrency(selectFileChunk);

const CHUNK_BYTES = 256 * 1024;

/** Returns the `files` columns to store, or null if the file is already stored. */
export async function prepareUpload({ db, actor, params, input, bytes }) {
  const { roles, processUpload } = FILE_KINDS[input.kind];
  if (!roles.includes(actor.role)) throw new ApiError('forbidden');
  const file = await db('files').where({ id: params.id }).first('storedAt');
  return file?.storedAt ? null : processUpload(bytes);
}

async function storeContent(context, { id, kind }, uploadHash) {
  const { db, now, prepared: content } = context;
  await db('files')
    .where({ id })
    .update({ ...content, uploadHash, storedAt: now });
  if (kind === 'photo') await shrinkPortrait(context, id);
  // A floor can reference a plan before the upload provides its dimensions.
  if (kind === 'plan') {
    const { widthPx, heightPx } = content;
    const floorCount = await db('floors').where({ planFileId: id }).update({ widthPx, heightPx });
    if (floorCount > 0) context.invalidateTopics([ORGANISATION_TOPIC]);
  }
}

export async function uploadFile(context) {
  const { db, params, input, bytes } = context;
  const file = await reserveFile(context, params.id, input.kind);
  const uploadHash = computeSha256(bytes);
  if (!file.uploadHash) {
    await storeContent(context, file, uploadHash);
  } else if (file.uploadHash !== uploadHash) {
    throw new ApiError('file_conflict', 'A stored file is immutable. Upload with a new id.');
  }
  const metadata = await db('files').where({ id: file.id }).first(FILE_METADATA_COLUMNS);
  return { ...metadata, url: getFileUrl(file.id) };
}

/** A slow client holds one chunk in memory instead of the whole file, and no connection. */
async function* generateChunks(db, id, byteCount) {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const [{ chunk }] = await selectFileChunkWithLimit(db, { id, offset, length: CHUNK_BYTES });
    yield chunk;
  }
}

export async function downloadFile({ db, actor, params: { id } }) {
  const { orgId, role } = actor;
  const [file] = await selectReadableFile(db, { id, userId: actor.id, orgId, role });
  if (!file) throw new ApiError('not_found', 'That file can’t be found.');
  if (!file.byteCount) throw new ApiError('file_pending');
  return new FileResponse({
    contentType: file.contentType,
    headers: { 'Content-Length': file.byteCount },
    body: generateChunks(db, id, file.byteCount),
  });
}
