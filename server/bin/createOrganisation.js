import { parseArgs } from 'node:util';
import { organisationSchema } from '../../rules/schemas/users.js';
import { validateSchema } from '../../rules/schemas/validate.js';
import { openDatabase } from '../db/connection.js';
import { createOrganisation } from '../features/organisations/service.js';
import { createLogger } from '../logger.js';
import { readSetting, SetupError } from '../settings.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run org:create -- --name N --admin-name N --admin-email E';
const OPTIONS = {
  name: { type: 'string' },
  'admin-name': { type: 'string' },
  'admin-email': { type: 'string' },
};

await runCommand(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  const { value: input, errors } = validateSchema(organisationSchema, {
    name: values.name,
    adminName: values['admin-name'],
    adminEmail: values['admin-email'],
  });
  if (errors) throw new SetupError(`${Object.values(errors).join(' ')} ${USAGE}`);

  const db = await openDatabase(readSetting('databaseUrl', process.env), createLogger('warn'));
  try {
    await createOrganisation(db, input);
    console.log(`Created ${input.name}. ${input.adminName} can sign in as ${input.adminEmail}.`);
  } finally {
    await db.destroy();
  }
});
