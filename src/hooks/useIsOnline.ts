import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToConnectivity(listener: () => void) {
  return onlineManager.subscribe(listener);
}

/** False while the device has no network or the API does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
