// Handles taps on the notifications that services/notifications/notifier.web.js shows.

async function openAlert(tappedAlert) {
  const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!client) return self.clients.openWindow(tappedAlert.path);
  client.postMessage({ tappedAlert });
  return client.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openAlert(event.notification.data));
});
