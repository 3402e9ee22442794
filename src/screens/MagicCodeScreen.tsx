import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CodeInput } from '../components/account/CodeInput';
import { ResendButton } from '../components/account/ResendButton';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { CardsIllustration } from '../components/common/CardsIllustration';
import { ErrorText } from '../components/common/ErrorText';
import { FormScrollView } from '../components/common/FormScrollView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { hasErrorCode, isRefusal } from '../services/api/apiError';
import { requestMagicEmail } from '../services/api/authApi';
import { getErrorMessage } from '../services/api/errorMessages';
import { showErrorToast, showSuccessToast } from '../services/toast';
import { signInWithProof } from '../stores/verificationStore';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import type { ScreenProps } from '../types/navigation';
import { MAGIC_CODE_LENGTH } from '../utils/accountSchemas';

function isCodeRefused(error: unknown): boolean {
  return isRefusal(error) || hasErrorCode(error, 'magic_code_locked');
}

export function MagicCodeScreen({ route }: ScreenProps<'MagicCode'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  const verification = useMutation({
    mutationFn: signInWithProof,
    onError(error) {
      if (isCodeRefused(error)) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => requestMagicEmail(route.params),
    onSuccess() {
      setResendCount(resendCount + 1);
      showSuccessToast('We sent a new e-mail');
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  function handleCodeChange(newCode: string) {
    if (verification.isPending) return;
    setCode(newCode);
    if (newCode.length === MAGIC_CODE_LENGTH) verification.mutate({ email, code: newCode });
    else verification.reset();
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        <View style={styles.introduction}>
          <CardsIllustration icon={EnvelopeSimpleOpenIcon} />
          <AppText role="heading" variant="title" align="center">
            Check your inbox
          </AppText>
          <AppText color="textSecondary" align="center">
            Tap the link we sent to <AppText variant="bodyStrong">{email}</AppText>, or type the
            code.
          </AppText>
        </View>
        <CodeInput
          code={code}
          isInvalid={isCodeRefused(verification.error)}
          onChange={handleCodeChange}
        />
        {verification.isPending && (
          <ActivityIndicator aria-label="Checking the code" color={colors.text} />
        )}
        {verification.isError && (
          <ErrorText align="center" message={getErrorMessage(verification.error)} />
        )}
        {verification.isError && !isCodeRefused(verification.error) && (
          <Button label="Retry" onPress={() => verification.mutate({ email, code })} />
        )}
        <ResendButton key={resendCount} isLoading={resend.isPending} onPress={resend.mutate} />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
