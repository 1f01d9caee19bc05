import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { runCommand } from '../../server/bin/runCommand.js';
import { SetupError } from '../../server/settings.js';
import { chromiumPath } from './chromium.js';

await runCommand(async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  if (!chromiumPath) {
    throw new SetupError('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
});
