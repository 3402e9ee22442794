import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../utils/tagGeometry';

/** Returns a view's size, null before its first layout, and the handler for its `onLayout`. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is hidden behind another one can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);

  return [size, handleLayout] as const;
}
