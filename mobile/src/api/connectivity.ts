import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchNetwork(apiUrl: string): () => void {
  // By default NetInfo probes a Google URL. Any response from the API proves a connection.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return addEventListener(({ isConnected, isInternetReachable }) => {
    // null means not yet known.
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
}

/** Feeds the network and foreground state to TanStack Query. Returns a function that stops it. */
export function watchConnectivity(apiUrl: string): () => void {
  let stopWatchingNetwork = watchNetwork(apiUrl);
  // Android can mount the app again in a process that was last in the background.
  focusManager.setFocused(AppState.currentState !== 'background');

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    if (state !== 'active') return;
    // iOS reports no network change that happens in the background. NetInfo's refresh() would
    // replace the probe's result with Android's own, which is false on a network without Google.
    stopWatchingNetwork();
    stopWatchingNetwork = watchNetwork(apiUrl);
  });
  return () => {
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
