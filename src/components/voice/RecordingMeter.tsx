import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MAX_CLIP_DURATION_SEC, type RecordingProgress } from '../../services/audio/recording';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { formatDuration } from '../../utils/format';
import { ControlText } from '../common/ControlText';
import { getBarCount, Waveform } from './Waveform';

type Props = {
  progress: RecordingProgress;
  isMicrophoneOn: boolean;
};

/** Covers its parent with the timer and the most recent levels, newest on the right. */
export function RecordingMeter({ progress: { durationSec, levels }, isMicrophoneOn }: Props) {
  // Auto-lock can be as short as 30 s, and would end a recording that was started with a tap.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [size, handleLayout] = useLayoutSize();
  const barCount = getBarCount(size?.width ?? 0);
  const recentLevels = Array.from(
    { length: barCount },
    (_, index) => levels.at(index - barCount) ?? 0,
  );

  return (
    <View
      role="timer"
      accessible
      aria-label={`Recorded ${formatDuration(durationSec)}`}
      style={[StyleSheet.absoluteFill, styles.meter]}
    >
      <View style={[styles.dot, isMicrophoneOn && styles.activeDot]} />
      <ControlText variant="label" color="textInverse" style={styles.elapsedTime}>
        {formatDuration(durationSec)}
      </ControlText>
      <View onLayout={handleLayout} style={styles.levels}>
        <Waveform levels={recentLevels} color="accent" />
      </View>
      <ControlText variant="caption" color="textInverseSecondary">
        {formatDuration(MAX_CLIP_DURATION_SEC)}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  dot: { width: 9, height: 9, borderRadius: radii.round, backgroundColor: colors.textSecondary },
  activeDot: { backgroundColor: colors.recording },
  elapsedTime: { minWidth: 34, fontVariant: ['tabular-nums'] },
  levels: { flex: 1, overflow: 'hidden' },
});
