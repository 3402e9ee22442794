import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { useEffect } from 'react';

import { DeleteAccountSheet } from '../components/account/DeleteAccountSheet';
import { SignOutSheet } from '../components/account/SignOutSheet';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { FormScrollView } from '../components/common/FormScrollView';
import { Screen } from '../components/common/Screen';
import { useDisclosure } from '../hooks/useDisclosure';
import { useSessionUserRefresh } from '../hooks/useSessionUserRefresh';
import { useSignOut } from '../hooks/useSignOut';
import { refreshSessionUser } from '../stores/sessionStore';
import type { ScreenProps } from '../types/navigation';

const STATUS_POLL_INTERVAL_MS = 10_000;

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>) {
  const { requestSignOut, confirmation } = useSignOut();
  const deletion = useDisclosure();
  useSessionUserRefresh();

  // A suspended account has no socket, so only polling notices a reversal.
  useEffect(() => {
    const timer = setInterval(() => void refreshSessionUser(), STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Screen>
      <FormScrollView
        footer={
          <>
            <Button label="Sign out" variant="secondary" onPress={requestSignOut} />
            <Button label="Delete account" variant="dangerMuted" onPress={deletion.open} />
          </>
        }
      >
        <EmptyState
          icon={ProhibitIcon}
          title="Your account is suspended"
          titleVariant="title"
          message="A moderator found a breach of the rules. Your profile is hidden, and you can't vote, post or message."
        >
          <Button
            label="Community rules"
            size="compact"
            onPress={() => navigation.navigate('CommunityRules')}
          />
        </EmptyState>
      </FormScrollView>
      {confirmation.isOpen && <SignOutSheet onClose={confirmation.close} />}
      {deletion.isOpen && <DeleteAccountSheet onClose={deletion.close} />}
    </Screen>
  );
}
