import { ApiError } from '../../http/errors.js';

export async function processPdf(bytes) {
  if (!bytes.subarray(0, 1024).includes('%PDF-')) {
    throw new ApiError('unreadable_file', 'That file isn’t a PDF.');
  }
  return { bytes, contentType: 'application/pdf' };
}
