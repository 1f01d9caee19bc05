import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification raised while the app is in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Has no effect on iOS. Android shows no permission prompt until a channel exists. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Shift changes and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Resolves to "granted", "prompt" (it can be requested) or "blocked". */
export async function getNotificationPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'prompt' : 'blocked';
}

export async function askForNotificationPermission() {
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

export const CAN_ASK_WITHOUT_GESTURE = true;

export async function showNotification({ id, userId, title, body, path }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { id, userId, path } },
    trigger: { channelId: CHANNEL_ID },
  });
}

export const dismissNotifications = () => Notifications.dismissAllNotificationsAsync();

/** Calls `onTap({ id, userId, path })`, also for a tap that launched the app. Returns unsubscribe. */
export function subscribeToNotificationTaps(onTap) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
