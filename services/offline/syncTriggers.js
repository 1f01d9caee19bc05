import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Subscribes to foreground and connectivity changes. Returns the unsubscribe function. */
export function subscribeToSyncTriggers({ serverUrl, onSyncNeeded, onDisconnected }) {
  // NetInfo's default reachability URL is Google's. Request outcomes measure reachability instead.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onDisconnected();
    else onSyncNeeded();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') onSyncNeeded();
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    focusManager.setFocused(undefined);
  };
}
