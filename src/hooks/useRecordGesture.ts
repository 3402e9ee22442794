import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { VoiceRecorder } from './useVoiceRecorder';

/** A shorter press is a tap, which leaves the recording running until the next tap. */
const MIN_HOLD_DURATION_MS = 350;
/** Farther than a finger can move, so that drifting off the button never ends a recording. */
const MAX_HOLD_DISTANCE = 10_000;

export function useRecordGesture(recorder: VoiceRecorder) {
  const [isHeld, setIsHeld] = useState(false);

  function toggleRecording() {
    if (recorder.phase === 'idle') void recorder.startRecording();
    else recorder.stopRecording();
  }

  // Activating on touch down keeps a surrounding sheet from taking the touch for its own drag.
  const gesture = Gesture.LongPress()
    .withTestId('record')
    .runOnJS(true)
    .minDuration(0)
    .maxDistance(MAX_HOLD_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onStart(() => {
      setIsHeld(true);
      toggleRecording();
    })
    .onEnd(({ duration }) => {
      setIsHeld(false);
      if (duration >= MIN_HOLD_DURATION_MS) recorder.stopRecording();
    });

  return { gesture, isHeld, toggleRecording };
}
