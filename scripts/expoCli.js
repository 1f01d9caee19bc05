import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
// Babel allocates heavily, so a larger young generation shortens a cold build.
const SEMI_SPACE_FLAG = '--max-semi-space-size=64';

export const spawnExpo = (args, env = {}) =>
  spawn(process.execPath, [SEMI_SPACE_FLAG, CLI_PATH, ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });

/** Exits this process if the Expo CLI fails. */
export async function runExpo(args) {
  const [exitCode] = await once(spawnExpo(args), 'exit');
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}
