import { useFocusEffect } from '@react-navigation/native';
import type { AudioRecorder } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createContext, use, useCallback, useRef, useState } from 'react';

import {
  MIN_CLIP_DURATION_SEC,
  recordAudio,
  type RecordingProgress,
} from '../services/audio/recording';
import type { RecordedClip } from '../stores/composerStore';
import { stopPlayback, usePlaybackStore } from '../stores/playbackStore';
import { useSheetStore } from '../stores/sheetStore';
import { saveUserFile } from '../stores/userFiles';
import { createWaveform } from '../utils/waveform';
import { useMicrophonePermission } from './useMicrophonePermission';

type RecorderPhase = 'idle' | 'starting' | 'recording' | 'saving';

/** Why the last attempt produced no clip. */
export type RecorderOutcome = 'permissionGranted' | 'tooShort' | 'failed';

const INITIAL_PROGRESS: RecordingProgress = { durationSec: 0, levels: [] };

export const AudioRecorderContext = createContext<AudioRecorder | null>(null);

/** `onRecorded` is also called when an interruption or an unmount ended the recording. */
export function useVoiceRecorder(onRecorded: (clip: RecordedClip) => void) {
  const recorder = use(AudioRecorderContext);
  const { isDenied, checkPermission, requestPermission } = useMicrophonePermission();
  const [phase, setPhase] = useState<RecorderPhase>('idle');
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [outcome, setOutcome] = useState<RecorderOutcome | null>(null);
  const stopControllerRef = useRef<AbortController>(null);

  const stopRecording = useCallback(() => stopControllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopRecording, [stopRecording]));

  async function recordClip(stopSignal: AbortSignal): Promise<RecorderOutcome | null> {
    if (!recorder) throw new Error('useVoiceRecorder was called outside AudioRecorderProvider');
    if (!(await checkPermission())) {
      // The prompt takes the finger off the button, so this press never records.
      return (await requestPermission()) ? 'permissionGranted' : null;
    }

    // iOS suppresses haptics once the microphone is on.
    void impactAsync(ImpactFeedbackStyle.Medium);
    setProgress(INITIAL_PROGRESS);
    setPhase('starting');
    const { uri, durationSec, levels } = await recordAudio(recorder, {
      stopSignal,
      onStart: () => setPhase('recording'),
      onProgress: setProgress,
    });
    if (durationSec < MIN_CLIP_DURATION_SEC) return 'tooShort';

    void impactAsync(ImpactFeedbackStyle.Light);
    setProgress({ durationSec, levels });
    setPhase('saving');
    const path = await saveUserFile(uri, 'm4a');
    onRecorded({ path, durationSec: Math.round(durationSec), waveform: createWaveform(levels) });
    return null;
  }

  async function startRecording() {
    if (stopControllerRef.current) return;
    stopControllerRef.current = new AbortController();
    setOutcome(null);
    stopPlayback();
    // Playing a clip ends the recording, as does a sheet that closes or covers the composer.
    const unsubscribers = [
      usePlaybackStore.subscribe(stopRecording),
      useSheetStore.subscribe(stopRecording),
    ];

    setOutcome(await recordClip(stopControllerRef.current.signal).catch(() => 'failed' as const));
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    stopControllerRef.current = null;
    setPhase('idle');
  }

  return {
    phase,
    progress,
    outcome,
    isPermissionDenied: isDenied,
    startRecording,
    stopRecording,
    clearOutcome: () => setOutcome(null),
  };
}

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;
