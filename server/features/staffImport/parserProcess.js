import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { limitFunction } from 'p-limit';
import { LIMITS } from '../../../rules/limits.js';
import { formatNumber } from '../../../rules/schemas/fields.js';
import { SECOND_MS } from '../../../rules/time.js';
import { ApiError } from '../../http/errors.js';

// Parsing runs in a child process, so it neither blocks the event loop nor exhausts the server's
// heap. A worker thread is not enough: one oversized allocation there aborts the whole process.

const PARSER_URL = new URL('./parser/main.js', import.meta.url);
const PARSER_OPTIONS = {
  execArgv: ['--max-old-space-size=192'],
  serialization: 'advanced',
  stdio: 'ignore',
};
const PARSE_TIMEOUT_MS = 12 * SECOND_MS;
// The process takes longer to start than to read a typical file, and an import follows each preview.
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;
const RESOURCE_LIMIT_MESSAGE = `That sheet is too large to read. The limit is ${formatNumber(LIMITS.staffListRows)} rows: copy just the staff list into a new file.`;

let parser;
let killTimer;

async function startParser() {
  const child = fork(PARSER_URL, PARSER_OPTIONS);
  await once(child, 'spawn');
  // An idle parser must not keep the server running. It exits when its channel closes.
  child.unref();
  child.channel.unref();
  return child;
}

function scheduleKill(delayMs) {
  clearTimeout(killTimer);
  killTimer = setTimeout(() => parser.kill(), delayMs);
  return killTimer;
}

async function runParser(bytes) {
  if (!parser?.connected || parser.killed) parser = await startParser();
  scheduleKill(PARSE_TIMEOUT_MS);
  try {
    // The callback discards a write error, because the exit that caused it is reported below.
    parser.send(bytes, () => {});
    for await (const [json] of on(parser, 'message', { close: ['exit'] })) return JSON.parse(json);
  } finally {
    scheduleKill(IDLE_TIMEOUT_MS).unref();
  }
  // Both the timeout and the heap limit end the process with a signal.
  if (parser.signalCode) throw new ApiError('too_large', RESOURCE_LIMIT_MESSAGE);
  throw new Error(`The staff file parser exited with code ${parser.exitCode}`);
}

// Concurrent imports must not multiply the memory limit.
const runParserSerially = limitFunction(runParser, { concurrency: 1 });

/** Resolves to `{ records, ignoredColumns, ignoredSheets }` for the .xlsx or CSV file `bytes`. */
export async function parseStaffFile(bytes) {
  const { error, ...staffList } = await runParserSerially(bytes);
  if (error) throw new ApiError(error.code, error.message);
  return staffList;
}
