import { randomUUID } from 'node:crypto';
import { SetupError } from '../../settings.js';
import { selectSetupProgress } from './queries.js';
import { insertStarterRecords } from './starters.js';

/** Returns the first admin's `users` row. */
export function createOrganisation(db, { name, adminName, adminEmail }) {
  return db.transaction(async (transaction) => {
    const duplicate = await transaction('organisations')
      .join('users', 'users.orgId', 'organisations.id')
      .where({ 'organisations.name': name, email: adminEmail })
      .first();
    if (duplicate) {
      throw new SetupError(`Organisation "${name}" already exists with the account ${adminEmail}.`);
    }

    const orgId = randomUUID();
    await transaction('organisations').insert({ id: orgId, name });
    const [admin] = await transaction('users').insert(
      { id: randomUUID(), orgId, name: adminName, email: adminEmail, role: 'admin' },
      '*',
    );
    await insertStarterRecords(transaction, orgId);
    return admin;
  });
}

export async function getSetupProgress({ db, actor }) {
  const [progress] = await selectSetupProgress(db, { orgId: actor.orgId });
  return progress;
}
