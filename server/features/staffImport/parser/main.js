import { once } from 'node:events';
import { ApiError } from '../../../http/errors.js';
import { clearDateCache } from './cells.js';
import { assertDistinctHeadings, getIgnoredHeadings } from './columns.js';
import { parseRecords } from './records.js';
import { readStaffTable } from './tables.js';

// Entry point of the parser process. It answers each message, a file's bytes, with a JSON string.

const CORRUPT_FILE_MESSAGE = 'That file can’t be read. Save it again as .xlsx or “CSV UTF-8”.';

/** On a truncated archive the unzip stream neither ends nor fails, and the event loop empties. */
async function rejectWhenIdle(signal) {
  await once(process, 'beforeExit', { signal });
  throw new Error('The event loop emptied before the file was read');
}

async function readTable(bytes) {
  const controller = new AbortController();
  // The open channel would keep the event loop from emptying.
  process.channel.unref();
  try {
    return await Promise.race([readStaffTable(bytes), rejectWhenIdle(controller.signal)]);
  } finally {
    process.channel.ref();
    controller.abort();
  }
}

async function buildOutput(bytes) {
  try {
    const table = await readTable(bytes);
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

process.on('message', async (bytes) => {
  process.send(JSON.stringify(await buildOutput(bytes)));
  clearDateCache();
});
