import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { DiscardUnsentFooter } from '../components/composer/DiscardUnsentFooter';
import { LookDetailContent } from '../components/look/LookDetailContent';
import { LookPlaceholder } from '../components/look/LookPlaceholder';
import { useLook } from '../queries/looks';
import { hasErrorCode } from '../services/api/apiError';
import type { ScreenProps } from '../types/navigation';
import { getThreadKey } from '../utils/threadKeys';

export function LookDetailScreen({ route }: ScreenProps<'LookDetail'>) {
  const { lookId } = route.params;
  const { data: look, error, refetch } = useLook(lookId);
  const isUnavailable = hasErrorCode(error, 'not_found');

  if (!look || isUnavailable) {
    return (
      <Screen>
        <ScreenHeader />
        <LookPlaceholder error={error} onRetry={refetch} />
        {isUnavailable && <DiscardUnsentFooter threadKey={getThreadKey('look', lookId)} />}
      </Screen>
    );
  }

  return (
    <Screen>
      <LookDetailContent serverLook={look} />
    </Screen>
  );
}
