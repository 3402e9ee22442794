import { useAudioRecorder } from 'expo-audio';
import type { ReactNode } from 'react';

import { AudioRecorderContext } from '../../hooks/useVoiceRecorder';
import { RECORDING_OPTIONS } from '../../services/audio/recording';

type Props = {
  children: ReactNode;
};

/**
 * Owns the app's one native recorder. expo-audio releases a recorder when its component unmounts,
 * which would lose a recording whose sheet or screen closes before the file is finished.
 */
export function AudioRecorderProvider({ children }: Props) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);

  return <AudioRecorderContext value={recorder}>{children}</AudioRecorderContext>;
}
