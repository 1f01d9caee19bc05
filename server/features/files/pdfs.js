import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '../../../rules/time.js';
import { ApiError } from '../../http/errors.js';

const WORKER_URL = new URL('./pdfWorker.js', import.meta.url);
const PARSE_TIMEOUT_MS = 30 * SECOND_MS;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512 };
const RESOURCE_ERROR_CODES = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

const PROBLEM_MESSAGES = {
  password: 'That PDF needs a password to open. Save a copy without one, and upload that.',
  damaged: 'That PDF is damaged and can’t be opened. Export it again, and upload the new copy.',
  too_complex: 'That PDF is too complex to open on a phone. Export a simpler copy.',
};

/**
 * Resolves to a key of PROBLEM_MESSAGES, or null. PDF.js runs in a worker thread because it blocks
 * the event loop while parsing, and installs global polyfills.
 */
async function findPdfProblem(bytes) {
  const worker = new Worker(WORKER_URL, { workerData: bytes, resourceLimits: RESOURCE_LIMITS });
  try {
    const [problem] = await once(worker, 'message', {
      signal: AbortSignal.timeout(PARSE_TIMEOUT_MS),
    });
    return problem;
  } catch (error) {
    if (RESOURCE_ERROR_CODES.includes(error.code)) return 'too_complex';
    throw error;
  } finally {
    await worker.terminate();
  }
}

export async function processPdf(bytes) {
  if (!bytes.subarray(0, 1024).includes('%PDF-')) {
    throw new ApiError('unreadable_file', 'That file isn’t a PDF.');
  }
  const problem = await findPdfProblem(bytes);
  if (problem) throw new ApiError('unreadable_file', PROBLEM_MESSAGES[problem]);
  return { bytes, contentType: 'application/pdf' };
}
