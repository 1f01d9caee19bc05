import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Subscribes to foreground and connectivity changes. Returns the unsubscribe function. */
export function subscribeToSyncTriggers({ serverUrl, onSyncNeeded, onDisconnected }) {
  // NetInfo's default reachability URL is Google's. Request outcomes measure reachability instead.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  let lastNetworkKey = null;
  const unsubscribeFromNetInfo = NetInfo.addEventListener((network) => {
    // Changes of cellular generation and of a browser's speed estimate are frequent, and ignored.
    const networkKey = [network.type, network.isConnected, network.isInternetReachable].join();
    if (networkKey === lastNetworkKey) return;
    lastNetworkKey = networkKey;
    if (network.isConnected === false) onDisconnected();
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
