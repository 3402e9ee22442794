import { StyleSheet } from 'react-native';

import { useCountdown } from '../../hooks/useCountdown';
import { spacing } from '../../styles/spacing';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const RESEND_DELAY_SEC = 30;

type Props = {
  isLoading: boolean;
  onPress: () => void;
};

/** Shows a countdown from mounting, and then the button. */
export function ResendButton(props: Props) {
  const remainingSec = useCountdown(RESEND_DELAY_SEC);

  if (remainingSec === 0) {
    return (
      <Button
        label="Send again"
        variant="secondary"
        size="compact"
        style={styles.button}
        {...props}
      />
    );
  }
  return (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.countdown}>
      Send again in {formatDuration(remainingSec)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
