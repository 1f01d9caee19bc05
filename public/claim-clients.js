// Imported by the generated service worker. See services/offline/webReleases.js.

self.addEventListener('message', (event) => {
  if (event.data === 'claimClients') event.waitUntil(self.clients.claim());
});
