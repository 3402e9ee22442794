import {
  AudioQuality,
  type AudioRecorder,
  IOSOutputFormat,
  type RecordingOptions,
} from 'expo-audio';
import { AppState } from 'react-native';

import { convertDecibelsToLevel } from '../../utils/waveform';
import { acquireAudioSession, releaseAudioSession } from './audioSession';

export const MIN_CLIP_DURATION_SEC = 1;
export const MAX_CLIP_DURATION_SEC = 60;
const METERING_INTERVAL_MS = 100;

// The presets record in stereo, and LOW_QUALITY records AMR on Android.
export const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

export type RecordingProgress = { durationSec: number; levels: number[] };

type RecordingControls = {
  stopSignal: AbortSignal;
  onStart: () => void;
  onProgress: (progress: RecordingProgress) => void;
};

/** Resolves on `stopSignal`, at the time limit, on a call, and when the user leaves the app. */
function meterUntilStopped(recorder: AudioRecorder, { stopSignal, onProgress }: RecordingControls) {
  let progress: RecordingProgress = { durationSec: 0, levels: [] };
  let subscriptions: { remove: () => void }[] = [];

  function readProgress() {
    const { durationMillis, metering } = recorder.getStatus();
    // expo-audio resets durationMillis to 0 when the recorder stops.
    const durationSec = Math.max(durationMillis / 1000, progress.durationSec);
    progress = {
      durationSec: Math.min(durationSec, MAX_CLIP_DURATION_SEC),
      levels: [...progress.levels, convertDecibelsToLevel(metering)],
    };
    return progress;
  }

  return new Promise<RecordingProgress>((resolve, reject) => {
    const finishRecording = () => resolve(readProgress());
    const intervalId = setInterval(() => {
      // A call pauses the recorder, and expo-audio would resume the microphone after it.
      const isPaused = !recorder.isRecording && recorder.getStatus().canRecord;
      if (isPaused) finishRecording();
      else onProgress(readProgress());
    }, METERING_INTERVAL_MS);

    stopSignal.addEventListener('abort', finishRecording);
    subscriptions = [
      { remove: () => clearInterval(intervalId) },
      { remove: () => stopSignal.removeEventListener('abort', finishRecording) },
      AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') finishRecording();
      }),
      recorder.addListener('recordingStatusUpdate', ({ url, error }) => {
        if (url) resolve({ ...progress, durationSec: MAX_CLIP_DURATION_SEC });
        else reject(new Error(`The recorder finished without a file, error is ${error}`));
      }),
    ];
    if (stopSignal.aborted) finishRecording();
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function runRecorder(recorder: AudioRecorder, controls: RecordingControls) {
  try {
    recorder.record({ forDuration: MAX_CLIP_DURATION_SEC });
    controls.onStart();
    return await meterUntilStopped(recorder, controls);
  } finally {
    // Also after an error: Android refuses to prepare a recorder that was not stopped.
    if (recorder.getStatus().canRecord) await recorder.stop();
  }
}

/** Records one clip into the cache directory. The microphone permission must be granted. */
export async function recordAudio(recorder: AudioRecorder, controls: RecordingControls) {
  try {
    await acquireAudioSession('recorder');
    // Without options, iOS records over the previous file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    const progress = await runRecorder(recorder, controls);
    if (!recorder.uri) throw new Error('recorder.uri is empty after the recording stopped');
    return { ...progress, uri: recorder.uri };
  } finally {
    await releaseAudioSession('recorder');
  }
}
