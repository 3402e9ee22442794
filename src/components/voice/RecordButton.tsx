import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { useRecordGesture } from '../../hooks/useRecordGesture';
import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/spacing';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type Props = ReturnType<typeof useRecordGesture> & {
  recorder: VoiceRecorder;
};

export function RecordButton({ recorder, gesture, isHeld, toggleRecording }: Props) {
  const { phase, isPermissionDenied } = recorder;
  const isActive = phase === 'starting' || phase === 'recording';
  const ButtonIcon = isActive && !isHeld ? StopIcon : MicrophoneIcon;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={isActive ? 'Stop recording' : 'Record a voice clip'}
        aria-busy={phase === 'saving'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={toggleRecording}
        style={[styles.button, isActive && styles.active, isPermissionDenied && styles.denied]}
      >
        {phase === 'saving' ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <View style={styles.icon}>
            <ButtonIcon
              size={22}
              weight="fill"
              color={isPermissionDenied ? colors.iconMuted : colors.text}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  active: { boxShadow: `0 0 0 5px ${colors.accentMuted}`, transform: [{ scale: 1.12 }] },
  denied: { backgroundColor: colors.surfaceMuted },
  // The icon is replaced during a press, so it must not be the target of the touch.
  icon: { pointerEvents: 'none' },
});
