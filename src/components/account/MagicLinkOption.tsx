import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { requestMagicEmail } from '../../services/api/authApi';
import { getErrorMessage } from '../../services/api/errorMessages';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';

type Props = {
  /** Resolves to the form's address, or to null after showing its error. */
  validateEmail: () => Promise<string | null>;
};

export function MagicLinkOption({ validateEmail }: Props) {
  const navigation = useStackNavigation();
  const delivery = useMutation({ mutationFn: requestMagicEmail });

  async function handlePress() {
    const email = await validateEmail();
    if (!email) return;
    const request = { email, purpose: 'sign_in' } as const;
    delivery.mutate(request, { onSuccess: () => navigation.navigate('MagicCode', request) });
  }

  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="caption" color="textSecondary">
          or
        </AppText>
        <View style={styles.line} />
      </View>
      {delivery.isError && <ErrorText message={getErrorMessage(delivery.error)} />}
      <Button
        label="E-mail me a magic link"
        variant="secondary"
        icon={EnvelopeSimpleIcon}
        iconWeight="regular"
        isLoading={delivery.isPending}
        onPress={() => void handlePress()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
