import { useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Keeps a list at its end while the keyboard opens. FlashList stops following a resize that exceeds
 * its autoscroll threshold.
 */
export function useKeyboardAutoScroll(isAtEnd: boolean, scrollToEnd: () => void): void {
  const wasAtEndRef = useRef(false);

  const handleWillShow = useEffectEvent(() => {
    wasAtEndRef.current = isAtEnd;
  });

  const handleDidShow = useEffectEvent(() => {
    if (wasAtEndRef.current) scrollToEnd();
  });

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', () => handleWillShow()),
      KeyboardEvents.addListener('keyboardDidShow', () => handleDidShow()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}
