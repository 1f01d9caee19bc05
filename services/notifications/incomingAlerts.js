import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS } from '../../rules/limits';
import { myAlertsQuery } from '../api/alerts';
import { myAvailabilityQuery } from '../api/availability';
import { myCertificatesQuery } from '../api/certificates';
import { myShiftsQuery } from '../api/myShifts';
import { getNotificationPermission, showNotification } from './notifier';

// After a long absence, older alerts are listed behind the bell without a notification each.
const MAX_NOTIFICATIONS_PER_SYNC = 3;
const MAX_STORED_IDS = 2 * LIMITS.listedAlerts;
const AFFECTED_QUERIES = [myAlertsQuery, myShiftsQuery, myAvailabilityQuery, myCertificatesQuery];

/** Returns those of `alerts` that this device has not received before, and stores their ids. */
async function claimNewAlerts(scopeId, alerts) {
  const storageKey = `${scopeId}.receivedAlertIds`;
  const receivedIds = JSON.parse(await AsyncStorage.getItem(storageKey)) ?? [];
  const newAlerts = alerts.filter((alert) => !receivedIds.includes(alert.id));
  if (newAlerts.length > 0) {
    const ids = [...newAlerts.map((alert) => alert.id), ...receivedIds];
    await AsyncStorage.setItem(storageKey, JSON.stringify(ids.slice(0, MAX_STORED_IDS)));
  }
  return newAlerts;
}

/**
 * The single handler for pushed and polled `alerts`, newest first. For each new one it shows a
 * notification and refetches the affected data. Alerts addressed to another user are ignored.
 */
export async function receiveAlerts({ scopeId, user, queries }, alerts) {
  const unreadAlerts = alerts.filter((alert) => alert.userId === user.id && !alert.isRead);
  const newAlerts = await claimNewAlerts(scopeId, unreadAlerts);
  if (newAlerts.length === 0) return;

  for (const { name } of AFFECTED_QUERIES) {
    queries.queryClient.invalidateQueries({ queryKey: [name] });
  }
  if ((await getNotificationPermission()) !== 'granted') return;
  for (const alert of newAlerts.slice(0, MAX_NOTIFICATIONS_PER_SYNC).reverse()) {
    await showNotification(alert);
  }
}

/** For a background task, where nothing polls: stores the latest shifts and notifies new alerts. */
export async function syncAlerts(session) {
  const { queryClient, buildQueryOptions } = session.queries;
  await queryClient.fetchQuery(buildQueryOptions(myShiftsQuery));
  const { body } = await queryClient.fetchQuery(buildQueryOptions(myAlertsQuery));
  await receiveAlerts(session, body.items);
}
