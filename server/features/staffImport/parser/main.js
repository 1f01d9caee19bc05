import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '../../../http/errors.js';
import { assertDistinctHeadings, getIgnoredHeadings } from './columns.js';
import { parseRecords } from './records.js';
import { readStaffTable } from './tables.js';

// Entry point of the parser process. It reads a file from stdin and writes JSON to stdout.

const CORRUPT_FILE_MESSAGE = 'That file can’t be read. Save it again as .xlsx or “CSV UTF-8”.';

/** On a truncated archive the unzip stream neither ends nor fails, and the event loop empties. */
async function rejectWhenIdle() {
  await once(process, 'beforeExit');
  throw new Error('The event loop emptied before the file was read');
}

async function buildOutput(bytes) {
  try {
    const table = await Promise.race([readStaffTable(bytes), rejectWhenIdle()]);
    assertDistinctHeadings(table.header);
    return {
      records: parseRecords(table),
      ignoredColumns: getIgnoredHeadings(table.header),
      ignoredSheets: table.ignoredSheets,
    };
  } catch (error) {
    const { code, message } =
      error instanceof ApiError ? error : new ApiError('unreadable_file', CORRUPT_FILE_MESSAGE);
    return { error: { code, message } };
  }
}

process.stdout.write(JSON.stringify(await buildOutput(await buffer(process.stdin))));
