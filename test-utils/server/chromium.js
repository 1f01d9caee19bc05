import { existsSync } from 'node:fs';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
  MACOS_PATHS.find(existsSync);

export const buildLaunchOptions = (extraArgs = []) => ({
  executablePath: chromiumPath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--use-fake-device-for-media-stream',
    ...extraArgs,
  ],
});
