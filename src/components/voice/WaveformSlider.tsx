import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { sizes } from '../../styles/spacing';
import { formatDuration } from '../../utils/format';
import { resampleLevels } from '../../utils/waveform';
import { getBarCount, Waveform } from './Waveform';

const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_STEP_SEC = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  waveform: number[];
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
};

export function WaveformSlider({ waveform, positionSec, durationSec, onSeek }: Props) {
  const [size, handleLayout] = useLayoutSize();
  const [draggedPositionSec, setDraggedPositionSec] = useState<number | null>(null);

  function getPositionSec(touch: { x: number }) {
    return size ? clamp(touch.x / size.width, 0, 1) * durationSec : 0;
  }

  function handleGestureEnd(touch: { x: number }, isSuccessful: boolean) {
    if (isSuccessful) onSeek(getPositionSec(touch));
    setDraggedPositionSec(null);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clamp(positionSec + direction * ACCESSIBILITY_STEP_SEC, 0, durationSec));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate((touch) => setDraggedPositionSec(getPositionSec(touch)))
      .onEnd(handleGestureEnd),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(handleGestureEnd),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // On iOS, role="slider" does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={styles.slider}
      >
        {size && (
          <Waveform
            levels={resampleLevels(waveform, getBarCount(size.width))}
            color="iconMuted"
            progress={(draggedPositionSec ?? positionSec) / durationSec}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget, justifyContent: 'center', overflow: 'hidden' },
});
