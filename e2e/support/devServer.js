import { spawn } from 'node:child_process';
import waitOn from 'wait-on';
import { createApiAgent } from '../../dev/server/apiAgent.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { findFreePort, stopServerProcess } from '../../test-utils/server/productionServer.js';

const START_TIMEOUT_MS = 240_000;

const waitForPort = (host, port) =>
  waitOn({ resources: [`tcp:${host}:${port}`], window: 0, timeout: START_TIMEOUT_MS });

/** Runs the entry point of `npm run dev` on free ports and a temporary database. */
export async function spawnDevServer() {
  const database = await createTemporaryDatabase();
  const [apiPort, appPort, mailboxPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const child = spawn(process.execPath, ['dev/server/start.js'], {
    env: {
      ...process.env,
      // Turns off Metro's file watcher.
      CI: '1',
      DATABASE_URL: database.url,
      PORT: String(apiPort),
      DEV_APP_PORT: String(appPort),
      DEV_MAILBOX_PORT: String(mailboxPort),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  /** The mailbox lists the newest message first. */
  async function readLatestCode() {
    const mailbox = await (await fetch(`http://127.0.0.1:${mailboxPort}`)).text();
    return /sign-in code.*?(\d{8})/s.exec(mailbox)[1];
  }

  async function signIn(email) {
    const apiUrl = `http://127.0.0.1:${apiPort}`;
    const { post } = createApiAgent(apiUrl).ok;
    const { requestId } = await post('/auth/request-code', { email });
    const session = await post('/auth/verify-code', { requestId, code: await readLatestCode() });
    return createApiAgent(apiUrl, session);
  }

  return {
    url: `http://localhost:${appPort}`,
    waitForApp: () => waitForPort('localhost', appPort),
    waitForApi: () => waitForPort('127.0.0.1', apiPort),
    readLatestCode,
    signIn,
    async stop() {
      await stopServerProcess(child);
      await database.drop();
    },
  };
}
