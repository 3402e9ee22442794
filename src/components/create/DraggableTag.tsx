import { useState } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import { sizes } from '../../styles/spacing';
import type { DraftTag } from '../../utils/lookEditing';
import { isProductValid } from '../../utils/productForm';
import {
  clampValue,
  convertPointToPosition,
  convertPositionToPoint,
  type PhotoFrame,
  type Point,
  type Size,
} from '../../utils/tagGeometry';
import { AppPressable } from '../common/AppPressable';
import { TagDot } from '../look/TagDot';
import { TagLabel } from '../look/TagLabel';

/** Below the distance at which a surrounding scroll view takes the touch. */
const DRAG_ACTIVATION_DISTANCE = 6;
const MOVE_STEP = 0.05;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', x: 0, y: -MOVE_STEP },
  { name: 'moveDown', label: 'Move down', x: 0, y: MOVE_STEP },
  { name: 'moveLeft', label: 'Move left', x: -MOVE_STEP, y: 0 },
  { name: 'moveRight', label: 'Move right', x: MOVE_STEP, y: 0 },
];

function describePosition({ x, y }: Point): string {
  return `${Math.round(x * 100)}% from the left, ${Math.round(y * 100)}% from the top`;
}

type Props = {
  tag: DraftTag;
  frame: PhotoFrame;
  container: Size;
  /** True while its form is open, when an incomplete tag is not an error yet. */
  isSelected: boolean;
  hasLabel: boolean;
  onPress: () => void;
  onMove: (position: Point) => void;
};

export function DraggableTag({
  tag,
  frame,
  container,
  isSelected,
  hasLabel,
  onPress,
  onMove,
}: Props) {
  const [dragPosition, setDragPosition] = useState<Point | null>(null);
  const point = convertPositionToPoint(dragPosition ?? tag, frame);
  const name = tag.name.trim() || 'New product';
  const hasError = !isSelected && !isProductValid(tag);
  const validColor = tag.couponCode.trim() ? 'accent' : 'surface';

  function getDragPosition({ translationX, translationY }: PanGestureHandlerEventPayload) {
    const start = convertPositionToPoint(tag, frame);
    return convertPointToPosition({ x: start.x + translationX, y: start.y + translationY }, frame);
  }

  // The drag goes through React state, because the label changes sides and width as it moves.
  const dragGesture = Gesture.Pan()
    .withTestId(`drag-tag-${name}`)
    .runOnJS(true)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => setDragPosition(getDragPosition(event)))
    .onEnd((event) => {
      onMove(getDragPosition(event));
      setDragPosition(null);
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = MOVE_ACTIONS.find((action) => action.name === nativeEvent.actionName);
    if (!step) return;
    const position = { x: clampValue(tag.x + step.x, 0, 1), y: clampValue(tag.y + step.y, 0, 1) };
    onMove(position);
    AccessibilityInfo.announceForAccessibility(describePosition(position));
  }

  return (
    <>
      {(hasLabel || dragPosition) && (
        <TagLabel name={name} point={point} container={container} onPress={onPress} />
      )}
      <GestureDetector gesture={dragGesture}>
        <View style={[styles.dot, { left: point.x, top: point.y }]}>
          <AppPressable
            aria-label={`${hasError ? 'Fix' : 'Edit'} tag: ${name}`}
            accessibilityHint={describePosition(tag)}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={onPress}
          >
            <TagDot color={hasError ? 'danger' : validColor} />
          </AppPressable>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  // Above every label, so that a crowded photo keeps each dot reachable.
  dot: { position: 'absolute', zIndex: 1, margin: -sizes.touchTarget / 2 },
});
