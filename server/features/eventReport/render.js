import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { getOrgRow } from '../../db/orgScope.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);
const MAX_EDGE_PX = { photo: 1000, plan: 1600 };

/** Resolves to a JPEG at print size, or null if the file has not been uploaded or is corrupt. */
async function loadImageBytes(context, fileId) {
  const { kind, bytes } = await getOrgRow(context, 'files', fileId);
  if (!bytes?.length) return null;
  const edgePx = MAX_EDGE_PX[kind];
  return sharp(bytes)
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch((error) => {
      context.services.log.error({ err: error, fileId }, 'Stored image cannot be decoded');
      return null;
    });
}

/** Yields the PDF's bytes. Text layout takes seconds, so a worker thread keeps it from blocking check-ins. */
export async function* renderReport(context, workerData) {
  const worker = new Worker(WORKER_URL, { workerData, stdout: true });
  const abortOutput = (error) => worker.stdout.destroy(error);
  worker.on('error', abortOutput);
  worker.on('message', (fileId) => {
    loadImageBytes(context, fileId).then((bytes) => worker.postMessage(bytes), abortOutput);
  });
  try {
    yield* worker.stdout;
  } finally {
    await worker.terminate();
  }
}
