import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import type { Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useRecordGesture } from '../../hooks/useRecordGesture';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import type { RecordedClip } from '../../stores/composerStore';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { countCharacters } from '../../utils/text';
import { AppTextInput } from '../common/AppTextInput';
import { CharacterCounter } from '../common/CharacterCounter';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { ErrorText } from '../common/ErrorText';
import { IconButton } from '../common/IconButton';
import { PermissionNotice } from '../common/PermissionNotice';
import { RecordButton } from '../voice/RecordButton';
import { RecorderHint } from '../voice/RecorderHint';
import { RecordingMeter } from '../voice/RecordingMeter';

/** The counter appears when fewer characters than this remain. */
const COUNTER_THRESHOLD = 500;

export type ComposerInputOptions = {
  contentName: 'comment' | 'message';
  placeholder: string;
  maxLength: number;
  inputRef?: Ref<TextInput>;
};

type Props = ComposerInputOptions & {
  text: string;
  onChangeText: (text: string) => void;
  onRecorded: (clip: RecordedClip) => void;
  onSend: () => void;
};

export function ComposerInput({
  contentName,
  placeholder,
  maxLength,
  inputRef,
  text,
  onChangeText,
  onRecorded,
  onSend,
}: Props) {
  const recorder = useVoiceRecorder(onRecorded);
  const recordGesture = useRecordGesture(recorder);
  const isRecorderBusy = recorder.phase !== 'idle';
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > maxLength;

  function handleChangeText(newText: string) {
    recorder.clearOutcome();
    onChangeText(newText);
  }

  return (
    <>
      {recorder.isPermissionDenied && characterCount === 0 && (
        <PermissionNotice
          icon={MicrophoneSlashIcon}
          title="Microphone is off"
          message={`Allow it to record voice ${contentName}s.`}
        />
      )}
      <RecorderHint recorder={recorder} isHeld={recordGesture.isHeld} />
      {maxLength - characterCount < COUNTER_THRESHOLD && (
        <View style={styles.counterRow}>
          <CharacterCounter text={text} maxCharacterCount={maxLength} />
          {isTooLong && <ErrorText message={`Use ${maxLength} characters or fewer`} />}
        </View>
      )}
      <View style={styles.inputRow}>
        {/* The input stays mounted under the meter, so that an open keyboard does not close and move the button. */}
        <View style={styles.field}>
          <AppTextInput
            ref={inputRef}
            multiline
            aria-label={`Write a ${contentName}`}
            placeholder={placeholder}
            value={text}
            onChangeText={handleChangeText}
            style={[styles.input, isTooLong && styles.invalidInput]}
          />
          {isRecorderBusy && (
            <RecordingMeter
              progress={recorder.progress}
              isMicrophoneOn={recorder.phase === 'recording'}
            />
          )}
        </View>
        {characterCount === 0 || isRecorderBusy ? (
          <DoubleTapGuard>
            <RecordButton recorder={recorder} {...recordGesture} />
          </DoubleTapGuard>
        ) : (
          <IconButton
            icon={PaperPlaneRightIcon}
            weight="fill"
            size={20}
            accessibilityLabel="Send"
            isDisabled={isTooLong}
            onPress={onSend}
            style={isTooLong ? styles.disabledSendButton : styles.sendButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  counterRow: { flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'space-between' },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  field: { flex: 1 },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 104,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.danger },
  sendButton: { backgroundColor: colors.accent },
  disabledSendButton: { backgroundColor: colors.surfaceMuted },
});
