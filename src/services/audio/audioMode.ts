import { setAudioModeAsync } from 'expo-audio';

// iOS resets every omitted field, and without playsInSilentMode it refuses to record.
const VOICE_MODE = {
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
  interruptionMode: 'doNotMix',
} as const;

export function setRecordingMode(): Promise<void> {
  return setAudioModeAsync({ ...VOICE_MODE, allowsRecording: true });
}

export function setPlaybackMode(): Promise<void> {
  return setAudioModeAsync({ ...VOICE_MODE, allowsRecording: false });
}
