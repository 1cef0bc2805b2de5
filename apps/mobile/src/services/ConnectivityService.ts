import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Allows for a cold start of the function that answers the check. */
const REACHABILITY_TIMEOUT_MS = 30_000;

export interface ConnectivityService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export function createConnectivityService(functionsUrl: string): ConnectivityService {
  // NetInfo's default reachabilityUrl is a third party's host.
  NetInfo.configure({
    reachabilityUrl: `${functionsUrl}/serveTransit/health`,
    // Any HTTP response proves a connection; a failing server is an error, not "offline".
    reachabilityTest: () => Promise.resolve(true),
    reachabilityRequestTimeout: REACHABILITY_TIMEOUT_MS,
  });
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    addListener: (listener) =>
      // `null` means not yet determined, and must not block the first requests.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
