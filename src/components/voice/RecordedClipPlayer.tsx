import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useFileUri } from '../../hooks/useFileUri';
import type { RecordedClip } from '../../stores/composerStore';
import { stopClip } from '../../stores/playbackStore';
import { VoicePlayer } from './VoicePlayer';

type Props = {
  clip: RecordedClip;
  style?: StyleProp<ViewStyle>;
};

/** Plays a clip that is still on the device. */
export function RecordedClipPlayer({ clip, style }: Props) {
  const audioUrl = useFileUri(clip.path) ?? null;

  // Sending or discarding the clip unmounts this player and deletes its file.
  useEffect(() => () => stopClip(audioUrl), [audioUrl]);

  return <VoicePlayer clip={{ ...clip, audioUrl }} style={style} />;
}
