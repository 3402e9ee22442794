import type { MutationStatus } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { sizes } from '../../styles/spacing';
import { Button } from '../common/Button';

type Props = {
  status: MutationStatus;
  onRetry: () => void;
};

/** Has the same height in every state, so that the messages below it never move. */
export function OlderMessagesStatus({ status, onRetry }: Props) {
  return (
    <View style={styles.container}>
      {status === 'pending' && (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.text} />
      )}
      {status === 'error' && (
        <Button
          label="Retry earlier messages"
          variant="secondary"
          size="compact"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: sizes.control, alignItems: 'center', justifyContent: 'center' },
});
