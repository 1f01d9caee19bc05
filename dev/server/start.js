import { cp } from 'node:fs/promises';
import waitOn from 'wait-on';
import { spawnExpo } from '../../scripts/expoCli.js';
import { copyVendorAssets } from '../../scripts/vendorAssets.js';
import { createApp } from '../../server/app.js';
import { runCommand } from '../../server/bin/runCommand.js';
import { openDatabase } from '../../server/db/connection.js';
import { startServer, stopOnSignal } from '../../server/lifecycle.js';
import { createLogger } from '../../server/logger.js';
import { readSetting } from '../../server/settings.js';
import { seedDatabase } from '../seed/index.js';
import { TEST_LOGINS } from '../seed/users.js';
import { ensureDevDatabase } from './databases.js';
import { createDevGateway } from './gateway.js';
import { createLocalPushChannel } from './localPushChannel.js';
import { startMailbox } from './mailbox.js';

// Set to this computer's LAN address to reach the API and Metro from a phone.
const lanHost = process.env.DEV_LAN_HOST;
const appPort = process.env.DEV_APP_PORT ?? '8081';
const appUrl = `http://localhost:${appPort}`;

function printSummary(apiUrl, mailboxPort) {
  const logins = Object.entries(TEST_LOGINS).map(([role, email]) => `  ${role.padEnd(8)} ${email}`);
  console.log(`
Tabard is running.
  App      ${appUrl}
  API      ${apiUrl}/api
  Mailbox  http://localhost:${mailboxPort}

Sign in with one of these. The code appears here and in the mailbox.
${logins.join('\n')}
`);
}

async function startMetro(apiUrl) {
  await copyVendorAssets();
  await cp('public', 'dev/public', { recursive: true });
  const expo = spawnExpo(['start', 'dev', lanHost ? '--lan' : '--localhost', '--port', appPort], {
    EXPO_NO_METRO_LAZY: '1',
    EXPO_PUBLIC_DEV_API_URL: apiUrl,
  });
  expo.on('exit', (exitCode) => exitCode && process.exit(exitCode));
  process.on('exit', () => expo.kill());
}

await runCommand(async () => {
  const port = readSetting('port', process.env);
  const mailboxPort = Number(process.env.DEV_MAILBOX_PORT ?? port + 1);
  const apiUrl = `http://${lanHost ?? 'localhost'}:${port}`;
  const databaseUrl = await ensureDevDatabase();
  const log = createLogger('warn');
  const host = lanHost ? '0.0.0.0' : '127.0.0.1';
  const db = await openDatabase(databaseUrl, log);
  const services = {
    settings: { databaseUrl, publicUrl: appUrl, host, port, trustProxy: 0 },
    log,
    db,
    mailer: await startMailbox(mailboxPort),
    pushChannel: createLocalPushChannel(db),
    getTime: Date.now,
  };

  await startMetro(apiUrl);
  console.log('Seeding the dev database…');
  await seedDatabase(services);
  const gateway = createDevGateway([services.pushChannel.router, createApp(services)], appUrl);
  const server = await startServer(gateway, services);
  stopOnSignal(server.stop);

  await waitOn({ resources: [`tcp:localhost:${appPort}`] });
  printSummary(apiUrl, mailboxPort);
});
