export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const LAPTOP_VIEWPORT = { width: 1440, height: 900 };
export const POSITION = { latitude: 52.4862, longitude: -1.8904 };

/** Adds a platform authenticator that passes user verification. */
async function addVirtualAuthenticator(page) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('WebAuthn.enable');
  await cdpSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Opens a page in a new browser context. Its time zone is deliberately not London. */
export async function createDevicePage(
  browser,
  server,
  { hasDeviceLock = true, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    permissions: ['camera', 'geolocation'],
    geolocation: POSITION,
    serviceWorkers: 'allow',
    ...contextOptions,
  });
  const page = await context.newPage();
  if (hasDeviceLock) await addVirtualAuthenticator(page);
  return page;
}

export async function setAnimationRate(page, playbackRate) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Animation.setPlaybackRate', { playbackRate });
}

/** A draft is stored a moment after it is shown, so a reload must wait for this. */
export const waitForStoredDraft = (page, text) =>
  page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(
        ([key, json]) => key.startsWith('draft.') && json.includes(expectedText),
      ),
    text,
  );

/** Waits for the service worker to cache the app, so that the page can reload while offline. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);
