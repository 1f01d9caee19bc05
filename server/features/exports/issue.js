import { createHash, randomUUID } from 'node:crypto';
import { EXPORT_KINDS } from '../../../rules/exports.js';
import { FileResponse } from '../../http/responses.js';

/** Withholds the last chunk until the export is stored, so every whole file can be checked. */
async function* hashAndRegister({ db, actor, now }, { kind, fileName, chunks, pendingSeal }) {
  const hash = createHash('sha256');
  let withheldChunk;
  for await (const chunk of chunks) {
    if (withheldChunk) yield withheldChunk;
    withheldChunk = chunk;
    hash.update(chunk);
  }

  const seal = await pendingSeal;
  await db('exports').insert({
    id: randomUUID(),
    orgId: actor.orgId,
    eventId: seal?.eventId,
    sealId: seal?.id,
    kind,
    fileName,
    sha256: hash.digest('hex'),
    issuedToId: actor.id,
    issuedToName: actor.name,
    issuedAt: now,
  });
  yield withheldChunk;
}

/**
 * Streams the Buffers of `file.chunks`, and stores who they were issued to. `file.kind` is a key of
 * EXPORT_KINDS. `file.pendingSeal`, if given, is the seal that the file states, or its promise.
 */
export const issueExport = (context, file) =>
  new FileResponse({
    contentType: EXPORT_KINDS[file.kind].mimeType,
    fileName: file.fileName,
    body: hashAndRegister(context, file),
  });
