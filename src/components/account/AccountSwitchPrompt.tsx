import { useMutation } from '@tanstack/react-query';
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { signInWithProof } from '../../stores/verificationStore';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { MagicLinkError } from './MagicLinkError';
import { UnsentDataWarning } from './UnsentDataWarning';

type Props = {
  token: string;
  /** The address that the link signs in. */
  email: string;
};

export function AccountSwitchPrompt({ token, email }: Props) {
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const signIn = useMutation({ mutationFn: () => signInWithProof({ token }) });

  if (signIn.isError) return <MagicLinkError error={signIn.error} onRetry={signIn.mutate} />;
  return (
    <EmptyState
      icon={UserSwitchIcon}
      title="Switch account?"
      titleVariant="title"
      message={`This link is for ${email}. Using it signs ${user.email} out of this phone.`}
    >
      <UnsentDataWarning />
      <Button label="Switch account" isLoading={signIn.isPending} onPress={signIn.mutate} />
      <Button
        label="Stay signed in"
        variant="plain"
        isDisabled={signIn.isPending}
        onPress={navigation.goBack}
      />
    </EmptyState>
  );
}
