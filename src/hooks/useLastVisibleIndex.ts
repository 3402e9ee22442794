import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const MAX_END_DISTANCE = 8;

/**
 * Tracks the last visible row of a list that starts at its end. FlashList reports no viewable row
 * while such a list is too short to scroll, so the scroll position decides first.
 */
export function useLastVisibleIndex(rowCount: number) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [lastViewableIndex, setLastViewableIndex] = useState(-1);

  const listProps = {
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
      setIsAtEnd(endDistance <= MAX_END_DISTANCE);
    },
    onViewableItemsChanged({ viewableItems }: { viewableItems: { index: number | null }[] }) {
      setLastViewableIndex(viewableItems.at(-1)?.index ?? -1);
    },
  };

  return { lastVisibleIndex: isAtEnd ? rowCount - 1 : lastViewableIndex, listProps };
}
