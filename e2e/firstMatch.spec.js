import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getLondonTime } from '../rules/time.js';
import { startProductionServer } from '../test-utils/server/productionServer.js';
import { inviteSteward } from './support/accountSteps.js';
import { getText, openSection, pressButton } from './support/actions.js';
import { goOffline, goOnline } from './support/device.js';
import { test as sharedServerTest, expect } from './support/fixtures.js';
import { bookSteward } from './support/rotaSteps.js';
import { createEvent, createVenue } from './support/setupSteps.js';

const ADMIN = { email: 'sam@example.org', role: 'admin' };
const STEWARD = { email: 'asha@example.org', role: 'steward' };

// Overriding the worker fixture gives this file a database that no other test has used.
const test = sharedServerTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startProductionServer();
      const args = [
        '--name',
        'Aldermoor',
        '--admin-name',
        'Sam Okafor',
        '--admin-email',
        ADMIN.email,
      ];
      await promisify(execFile)('npm', ['run', 'org:create', '--', ...args], { env: server.env });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

test('from an empty database to an offline check-in on the Live Board', async ({
  openApp,
  server,
}) => {
  const startMs = Date.now();
  const laptop = await openApp(ADMIN, { usesSignInScreens: true });
  await createVenue(laptop);
  await inviteSteward(laptop, STEWARD.email);
  await createEvent(laptop, startMs);
  await bookSteward(laptop, startMs);

  const phone = await openApp(STEWARD, { usesSignInScreens: true, goesOffline: true });
  await expect(getText(phone, 'Check-in is open')).toBeVisible();
  await goOffline(phone);
  await phone.reload();
  await pressButton(phone, 'Open badge to check in');
  await pressButton(phone, 'Check in');
  await expect(getText(phone, 'Saved, will sync.')).toBeVisible();

  await openSection(laptop, 'Live Board');
  await goOnline(phone);
  const boardRow = laptop.getByRole('group', { name: 'Asha Patel' });
  await expect(boardRow).toContainText('Arrived');
  const { deviceAt } = await server.db('entries').where({ kind: 'attendance' }).first();
  await expect(boardRow).toContainText(getLondonTime(deviceAt));
});
