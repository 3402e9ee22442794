import { useNavigationState } from '@react-navigation/native';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { use } from 'react';

import { CurrentUserContext } from '../../hooks/useCurrentUser';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ApiError, type ApiErrorCode } from '../../services/api/apiError';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';

const TITLE_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  magic_link_expired: 'This link has expired',
  magic_link_used: 'This link was already used',
  magic_link_invalid: "This link doesn't work",
};

type Props = {
  error: Error;
  onRetry: () => void;
};

export function MagicLinkError({ error, onRetry }: Props) {
  const navigation = useStackNavigation();
  const user = use(CurrentUserContext);
  const isOverCodeScreen = useNavigationState(({ routes }) => routes.at(-2)?.name === 'MagicCode');
  const title = error instanceof ApiError && TITLE_BY_CODE[error.code];

  if (!title) return <ErrorState error={error} onRetry={onRetry} />;

  function handleNewLinkPress() {
    if (isOverCodeScreen) navigation.goBack();
    else navigation.replace('MagicRequest', { email: '', purpose: 'sign_in' });
  }

  const isSessionUnaffected = user !== null && !isOverCodeScreen;
  const advice = isSessionUnaffected
    ? `You're still signed in as ${user.email}.`
    : 'A new one only takes a moment.';

  return (
    <EmptyState
      icon={LinkBreakIcon}
      title={title}
      titleVariant="title"
      message={`Each link works once, for 15 minutes. ${advice}`}
    >
      {isSessionUnaffected ? (
        <Button label="Continue" onPress={navigation.goBack} />
      ) : (
        <Button label="Get a new link" onPress={handleNewLinkPress} />
      )}
    </EmptyState>
  );
}
