import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { myAlertsQuery } from '../../services/api/alerts';
import { receiveAlerts } from '../../services/notifications/incomingAlerts';
import {
  askForNotificationPermission,
  CAN_ASK_WITHOUT_GESTURE,
  dismissNotifications,
  subscribeToNotificationTaps,
} from '../../services/notifications/notifier';
import { registerForPush } from '../../services/notifications/pushChannel';
import { usePlatformServices } from '../common/usePlatformServices';
import { useSession } from '../data/useSession';
import { useOpenAlert } from './useOpenAlert';

// A failed notification needs no message: the alert is still listed, tagged and e-mailed.
const ignoreError = () => {};

function usePushedAlerts(session) {
  const { pushChannel } = usePlatformServices();
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: () => registerForPush(pushChannel, session),
    enabled: Boolean(pushChannel),
    staleTime: 'static',
    retry: true,
  });
  useEffect(
    () => pushChannel?.onReceive((payload) => receiveAlerts(session, [payload]).catch(ignoreError)),
    [pushChannel, session],
  );
}

/** Unlike other polls, this one continues in a hidden browser tab. */
function usePolledAlerts(session) {
  const { data } = useQuery({
    ...session.queries.buildQueryOptions(myAlertsQuery),
    refetchInterval: myAlertsQuery.pollMs,
    refetchIntervalInBackground: true,
  });
  const alerts = data?.body.items;
  useEffect(() => {
    if (alerts) receiveAlerts(session, alerts).catch(ignoreError);
  }, [alerts, session]);
}

function useNotificationTaps({ user }) {
  const openAlert = useEffectEvent(useOpenAlert());
  // State defers a tap that launched the app until the navigator has mounted.
  const [tappedAlert, setTappedAlert] = useState(null);
  useEffect(() => subscribeToNotificationTaps(setTappedAlert), []);
  useEffect(() => {
    if (tappedAlert?.userId === user.id) openAlert(tappedAlert);
  }, [tappedAlert, user.id]);
}

/** Asks for permission at sign-in, and clears the user's notifications at sign-out. */
function useNotificationLifecycle() {
  const store = useStore();
  useEffect(() => {
    if (CAN_ASK_WITHOUT_GESTURE) askForNotificationPermission().catch(ignoreError);
    return () => {
      const isSignedOut = !store.getState().account.current;
      if (isSignedOut) dismissNotifications().catch(ignoreError);
    };
  }, [store]);
}

/** Turns the session's alerts into notifications, and opens the one that is tapped. */
export function useAlertDelivery() {
  const session = useSession();
  useNotificationLifecycle();
  usePushedAlerts(session);
  usePolledAlerts(session);
  useNotificationTaps(session);
}
