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

    async function checkForRelease() {
      try {
        const registration = await serviceWorker.register('/service-worker.js');
        await registration.update();
      } catch {
        // Offline. The next visibility change retries.
      }
    }
    checkForRelease();
    document.addEventListener('visibilitychange', checkForRelease);
  },
  applyRelease: () => window.location.reload(),
};
