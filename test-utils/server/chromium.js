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

const DISABLED_FEATURES = [
  // The address bar's pop-ups start an extra renderer for every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  // So does the spare renderer.
  'SpareRendererForSitePerProcess',
  // This flag replaces Playwright's own, so its entries are repeated here.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const buildLaunchOptions = (extraArgs = []) => ({
  executablePath: chromiumPath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    `--disable-features=${DISABLED_FEATURES}`,
    '--use-fake-device-for-media-stream',
    ...extraArgs,
  ],
});
