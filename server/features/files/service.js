import { getFileUrl } from '../../../rules/files.js';
import { computeSha256 } from '../../hashing.js';
import { ApiError } from '../../http/errors.js';
import { FileResponse } from '../../http/responses.js';
import { ORGANISATION_TOPIC } from '../../http/revisions.js';
import { FILE_METADATA_COLUMNS, reserveFile } from './attachments.js';
import { FILE_KINDS } from './kinds.js';
import { selectReadableFile } from './queries.js';

async function storeContent({ db, now, bytes, invalidateTopics }, { id, kind }, uploadHash) {
  const content = await FILE_KINDS[kind].processUpload(bytes);
  await db('files')
    .where({ id })
    .update({ ...content, uploadHash, storedAt: now });

  // A floor can reference a plan before the upload provides its dimensions.
  if (kind === 'plan') {
    const { widthPx, heightPx } = content;
    const floorCount = await db('floors').where({ planFileId: id }).update({ widthPx, heightPx });
    if (floorCount > 0) invalidateTopics([ORGANISATION_TOPIC]);
  }
}

export async function uploadFile(context) {
  const { db, actor, params, input, bytes } = context;
  if (!FILE_KINDS[input.kind].roles.includes(actor.role)) throw new ApiError('forbidden');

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

export async function downloadFile({ db, actor, params }) {
  const { orgId, role } = actor;
  const [file] = await selectReadableFile(db, { id: params.id, userId: actor.id, orgId, role });
  if (!file) throw new ApiError('not_found', 'That file can’t be found.');
  if (!file.bytes) throw new ApiError('file_pending');
  return new FileResponse({ contentType: file.contentType, body: file.bytes });
}
