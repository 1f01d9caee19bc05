import { limitFunction } from 'p-limit';
import { LIMITS } from '../../../rules/limits.js';
import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import { processPhoto, processPlan } from './images.js';
import { processPdf } from './pdfs.js';

/** `processUpload(bytes)` validates the content and returns the `files` columns to store. */
export const FILE_KINDS = {
  photo: { roles: ALL_ROLES, maxBytes: LIMITS.imageBytes, processUpload: processPhoto },
  plan: { roles: ADMIN_ROLES, maxBytes: LIMITS.imageBytes, processUpload: processPlan },
  briefing: {
    roles: ADMIN_ROLES,
    maxBytes: LIMITS.pdfBytes,
    processUpload: limitFunction(processPdf, { concurrency: 1 }),
  },
};
