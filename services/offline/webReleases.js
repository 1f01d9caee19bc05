import { HOUR_MS, SECOND_MS } from '../../rules/time';

const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const CHECK_INTERVAL_MS = HOUR_MS;

/** Rejects if the service worker, or any file that it caches, cannot be downloaded. */
async function installLatestRelease(serviceWorker) {
  const registration = await serviceWorker.register('/service-worker.js');
  if (!registration.installing) await registration.update();
  const worker = registration.installing;
  if (worker?.state !== 'installing') return;
  await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  if (worker.state === 'redundant') throw new Error('Service worker installation failed');
}

/** Installs the service worker that caches the web app, and reports when it has a new release. */
export const webReleases = {
  watchForRelease(onReleaseReady) {
    const { serviceWorker } = navigator;
    // Undefined in some private browsing modes. The app then works only while online.
    if (!serviceWorker) return;

    let isControlled = Boolean(serviceWorker.controller);
    serviceWorker.addEventListener('controllerchange', () => {
      if (isControlled) onReleaseReady();
      isControlled = true;
    });
    // A page that was hard-reloaded, or was still loading when the worker activated, starts with no
    // controller. It could not load the QR and PDF readers offline.
    serviceWorker.ready.then(({ active }) => {
      if (!serviceWorker.controller) active.postMessage('claimClients');
    });

    let timer;
    async function checkForRelease(retryDelayMs = MIN_RETRY_DELAY_MS) {
      const hasFailed = await installLatestRelease(serviceWorker).then(
        () => false,
        () => true,
      );
      clearTimeout(timer);
      timer = hasFailed
        ? setTimeout(checkForRelease, retryDelayMs, Math.min(retryDelayMs * 2, CHECK_INTERVAL_MS))
        : setTimeout(checkForRelease, CHECK_INTERVAL_MS);
    }
    checkForRelease();
    document.addEventListener('visibilitychange', () => checkForRelease());
    window.addEventListener('online', () => checkForRelease());
  },
  applyRelease: () => window.location.reload(),
};
