// Mobile browsers show notifications only through a service worker. This one controls no page, so
// it is independent of the worker that caches the app.
const WORKER_URL = '/notifications/worker.js';
const PERMISSIONS = { granted: 'granted', default: 'prompt', denied: 'blocked' };

async function getActiveRegistration() {
  const registration = await navigator.serviceWorker.register(WORKER_URL);
  while (!registration.active) {
    const worker = registration.installing ?? registration.waiting;
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  return registration;
}

/** Also resolves to "unsupported", as in iOS Safari until the app is added to the Home Screen. */
export const getNotificationPermission = async () =>
  PERMISSIONS[window.Notification?.permission] ?? 'unsupported';

export const askForNotificationPermission = () => Notification.requestPermission();

export const CAN_ASK_WITHOUT_GESTURE = false;

export async function showNotification({ id, userId, title, body, path }) {
  const registration = await getActiveRegistration();
  const options = { body, tag: id, icon: '/icon-192.png', data: { id, userId, path } };
  await registration.showNotification(title, options);
}

export async function dismissNotifications() {
  const registration = await navigator.serviceWorker?.getRegistration(WORKER_URL);
  const notifications = (await registration?.getNotifications?.()) ?? [];
  for (const notification of notifications) notification.close();
}

export function subscribeToNotificationTaps(onTap) {
  function handleMessage({ data }) {
    if (data.tappedAlert) onTap(data.tappedAlert);
  }
  navigator.serviceWorker?.addEventListener('message', handleMessage);
  return () => navigator.serviceWorker?.removeEventListener('message', handleMessage);
}
