import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onResume` when the connection returns or the app comes to the foreground. */
export function useResumeEffect(onResume: () => void): void {
  const handleChange = useEffectEvent((isAvailable: boolean) => {
    if (isAvailable) onResume();
  });

  useEffect(() => onlineManager.subscribe((isOnline) => handleChange(isOnline)), []);
  useEffect(() => focusManager.subscribe((isFocused) => handleChange(isFocused)), []);
}
