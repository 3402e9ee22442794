import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { StyleSheet, View } from 'react-native';

import type { ShareStatus } from '../../hooks/useLookSharing';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import type { UserSummary } from '../../types/api.generated';
import { Button } from '../common/Button';
import { ControlText } from '../common/ControlText';
import { UserRow } from '../people/UserRow';

type Props = {
  user: UserSummary;
  status: ShareStatus | undefined;
  onSend: () => void;
};

export function ShareRecipientRow({ user, status, onSend }: Props) {
  const trailing =
    status === 'sent' ? (
      <View accessible role="status" aria-label={`Sent to @${user.handle}`} style={styles.sent}>
        <CheckCircleIcon size={20} weight="fill" color={colors.success} />
        <ControlText variant="bodyStrong">Sent</ControlText>
      </View>
    ) : (
      <Button
        label="Send"
        accessibilityLabel={`Send to @${user.handle}`}
        size="compact"
        isLoading={status === 'sending'}
        onPress={onSend}
      />
    );

  return <UserRow user={user} trailing={trailing} />;
}

const styles = StyleSheet.create({
  sent: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.xs },
});
