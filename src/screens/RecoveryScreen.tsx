import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { queryClient } from '../services/queryClient';
import { resetFeed } from '../stores/feedLoader';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  // Cached server data may have caused the error. The queue and the drafts are kept.
  function handleRestart() {
    queryClient.clear();
    resetFeed('for_you');
    resetFeed('following');
    resetErrorBoundary();
  }

  return (
    <Screen>
      <EmptyState
        icon={WarningCircleIcon}
        titleVariant="title"
        title="Something went wrong"
        message="Your votes and drafts are safe on this phone."
      >
        <Button label="Restart Swingtag" icon={ArrowClockwiseIcon} onPress={handleRestart} />
      </EmptyState>
    </Screen>
  );
}
