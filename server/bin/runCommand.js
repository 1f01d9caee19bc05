import { SetupError } from '../settings.js';

/** Runs an entry point. Configuration and usage errors exit with one line and no stack trace. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    const isUsageError = error instanceof SetupError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isUsageError ? error.message : error);
    process.exit(1);
  }
}
