import { useMutation } from '@tanstack/react-query';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { useEffect } from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';

import { AccountSwitchPrompt } from '../components/account/AccountSwitchPrompt';
import { MagicLinkError } from '../components/account/MagicLinkError';
import { EmptyState } from '../components/common/EmptyState';
import { FormScrollView } from '../components/common/FormScrollView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { openMagicLink } from '../stores/verificationStore';
import { colors } from '../styles/colors';
import type { ScreenProps } from '../types/navigation';

export function MagicLinkScreen({ route }: ScreenProps<'MagicLink'>) {
  const { token } = route.params;
  const { mutate: openLink, data: conflict, error } = useMutation({ mutationFn: openMagicLink });

  useEffect(() => {
    Keyboard.dismiss();
    openLink(token);
  }, [openLink, token]);

  return (
    <Screen>
      <ScreenHeader variant="close" />
      <FormScrollView>
        {error && <MagicLinkError error={error} onRetry={() => openLink(token)} />}
        {conflict && <AccountSwitchPrompt token={token} email={conflict.otherEmail} />}
        {!error && !conflict && (
          <EmptyState
            icon={LinkIcon}
            title="Checking your link"
            titleVariant="title"
            message="This only takes a moment."
          >
            <ActivityIndicator aria-hidden color={colors.text} />
          </EmptyState>
        )}
      </FormScrollView>
    </Screen>
  );
}
