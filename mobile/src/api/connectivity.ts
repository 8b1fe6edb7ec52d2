import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds the network and foreground state to TanStack Query. Returns a function that stops it. */
export function watchConnectivity(apiUrl: string): () => void {
  // By default NetInfo probes a Google URL. Any response from the API proves a connection.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  const removeNetworkListener = addEventListener(({ isConnected, isInternetReachable }) => {
    // null means not yet known.
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    // iOS reports no network change that happens in the background.
    if (state === 'active') void refresh();
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
