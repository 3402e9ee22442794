import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useClipPlayback } from '../../hooks/useClipPlayback';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import type { Comment } from '../../types/api.generated';
import { formatDuration } from '../../utils/format';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';
import { WaveformSlider } from './WaveformSlider';

type Props = {
  clip: Pick<Comment, 'audioUrl' | 'durationSec' | 'waveform'>;
  /** The request carries the session, which message audio and report evidence require. */
  isProtected?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function VoicePlayer({ clip, isProtected = false, style }: Props) {
  const audioUrl = clip.audioUrl ?? '';
  const durationSec = clip.durationSec ?? 0;
  const { playback, togglePlayback, seekTo } = useClipPlayback({ audioUrl, isProtected });
  const isPlaying = playback !== null && playback.status !== 'paused';
  const ToggleIcon = isPlaying ? PauseIcon : PlayIcon;

  return (
    <View style={[styles.player, style]}>
      <AppPressable
        aria-label={`${isPlaying ? 'Pause' : 'Play'} voice clip, ${formatDuration(durationSec)}`}
        disabled={!audioUrl}
        onPress={togglePlayback}
        style={styles.button}
      >
        <View style={[styles.circle, isPlaying && styles.playingCircle]}>
          {playback?.status === 'loading' ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <ToggleIcon size={16} weight="fill" color={colors.text} />
          )}
        </View>
      </AppPressable>
      <WaveformSlider
        waveform={clip.waveform ?? []}
        positionSec={playback?.positionSec ?? 0}
        durationSec={durationSec}
        onSeek={seekTo}
      />
      <ControlText variant="captionStrong" align="right" style={styles.time}>
        {formatDuration(playback?.positionSec ?? durationSec)}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 2,
    paddingRight: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  button: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  playingCircle: { backgroundColor: colors.accent },
  time: { minWidth: 34, flexShrink: 0, fontVariant: ['tabular-nums'] },
});
