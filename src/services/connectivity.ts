import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds network and foreground changes to TanStack Query's managers, which the whole app reads. */
export function startConnectivityMonitoring(healthUrl: string): void {
  // By default NetInfo probes a Google URL and expects status 204.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => {
      // Both fields are null until the first probe has finished.
      setOnline(state.isConnected !== false && state.isInternetReachable !== false);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      setFocused(status === 'active');
    });
    return () => subscription.remove();
  });
}
