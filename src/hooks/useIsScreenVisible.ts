import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToForeground(listener: () => void) {
  return focusManager.subscribe(listener);
}

/** True while the app is in the foreground and no other screen covers this one. */
export function useIsScreenVisible(): boolean {
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  return useIsFocused() && isForeground;
}
