import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import { hasErrorCode } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = {
  error: unknown;
  onRetry: () => unknown;
};

export function ErrorState({ error, onRetry }: Props) {
  const isOffline = hasErrorCode(error, 'network_error');

  return (
    <EmptyState
      icon={isOffline ? CloudSlashIcon : WarningCircleIcon}
      title={isOffline ? 'No connection' : "This didn't load"}
      message={getErrorMessage(error)}
    >
      <Button label="Retry" icon={ArrowClockwiseIcon} onPress={onRetry} />
    </EmptyState>
  );
}
