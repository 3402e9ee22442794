import { selectionAsync } from 'expo-haptics';
import { Gesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getNearestTileIndex, getTileOrigin, moveItem } from '../utils/photoGrid';
import type { Point, Size } from '../utils/tagGeometry';

const DRAG_DELAY_MS = 250;

const DRAG_SCALE = 1.06;
const TILE_SPRING = { duration: 200, dampingRatio: 1 };

type Options = {
  tileId: string;
  index: number;
  size: Size;
  /** The tile ids in the order shown, which during a drag is ahead of the stored order. */
  displayOrder: SharedValue<string[]>;
  onMove: (fromIndex: number, toIndex: number) => void;
};

/** Positions a grid tile, and reorders the grid on the UI thread while it is held and dragged. */
export function useTileDrag({ tileId, index, size, displayOrder, onMove }: Options) {
  const dragOrigin = useSharedValue<Point | null>(null);
  const restOrigin = getTileOrigin(index, size);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      dragOrigin.set(restOrigin);
      scheduleOnRN(selectionAsync);
    })
    .onUpdate(({ translationX, translationY }) => {
      const origin = { x: restOrigin.x + translationX, y: restOrigin.y + translationY };
      dragOrigin.set(origin);

      const tileIds = displayOrder.get();
      const fromIndex = tileIds.indexOf(tileId);
      const toIndex = getNearestTileIndex(origin, size, tileIds.length);
      if (toIndex !== fromIndex) displayOrder.set(moveItem(tileIds, fromIndex, toIndex));
    })
    .onEnd(() => {
      dragOrigin.set(null);
      scheduleOnRN(onMove, index, displayOrder.get().indexOf(tileId));
    });

  const positionStyle = useAnimatedStyle(() => {
    const displayIndex = displayOrder.get().indexOf(tileId);
    // A new tile renders once before displayOrder includes it.
    const target = getTileOrigin(displayIndex === -1 ? index : displayIndex, size);
    const dragged = dragOrigin.get();
    return {
      zIndex: dragged ? 2 : 1,
      transform: [
        { translateX: dragged ? dragged.x : withSpring(target.x, TILE_SPRING) },
        { translateY: dragged ? dragged.y : withSpring(target.y, TILE_SPRING) },
        { scale: withSpring(dragged ? DRAG_SCALE : 1, TILE_SPRING) },
      ],
    };
  });

  return { gesture, positionStyle };
}
