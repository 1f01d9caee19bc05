import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { limitFunction } from 'p-limit';
import { LIMITS, MEGABYTE } from '../../../rules/limits.js';
import { formatNumber } from '../../../rules/schemas/fields.js';
import { SECOND_MS } from '../../../rules/time.js';
import { ApiError } from '../../http/errors.js';

// Parsing runs in a child process, so it neither blocks the event loop nor exhausts the server's
// heap. A worker thread is not enough: one oversized allocation there aborts the whole process.

const PARSER_ARGS = [
  '--max-old-space-size=192',
  fileURLToPath(new URL('./parser/main.js', import.meta.url)),
];
const PARSER_OPTIONS = { timeout: 12 * SECOND_MS, maxBuffer: 64 * MEGABYTE };
const RESOURCE_LIMIT_MESSAGE = `That sheet is too large to read. The limit is ${formatNumber(LIMITS.staffListRows)} rows: copy just the staff list into a new file.`;

async function runParser(bytes) {
  const execution = promisify(execFile)(process.execPath, PARSER_ARGS, PARSER_OPTIONS);
  // If the process exits before it has read its input, `execution` rejects with the cause.
  execution.child.stdin.on('error', () => {}).end(bytes);
  try {
    return JSON.parse((await execution).stdout);
  } catch (error) {
    // Both the timeout and the heap limit end the process with a signal.
    throw error.signal ? new ApiError('too_large', RESOURCE_LIMIT_MESSAGE) : error;
  }
}

// Concurrent imports must not multiply the memory limit.
const runParserSerially = limitFunction(runParser, { concurrency: 1 });

/** Resolves to `{ records, ignoredColumns, ignoredSheets }` for the .xlsx or CSV file `bytes`. */
export async function parseStaffFile(bytes) {
  const { error, ...staffList } = await runParserSerially(bytes);
  if (error) throw new ApiError(error.code, error.message);
  return staffList;
}
