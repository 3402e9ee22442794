import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LookDetailContent } from '../components/look/LookDetailContent';
import { LookPlaceholder } from '../components/look/LookPlaceholder';
import { useLook } from '../queries/looks';
import { hasErrorCode } from '../services/api/apiError';
import type { ScreenProps } from '../types/navigation';

export function LookDetailScreen({ route }: ScreenProps<'LookDetail'>) {
  const { data: look, error, refetch } = useLook(route.params.lookId);

  if (!look || hasErrorCode(error, 'not_found')) {
    return (
      <Screen>
        <ScreenHeader />
        <LookPlaceholder error={error} onRetry={refetch} />
      </Screen>
    );
  }

  return (
    <Screen>
      <LookDetailContent serverLook={look} />
    </Screen>
  );
}
