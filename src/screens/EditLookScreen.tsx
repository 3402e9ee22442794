import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { EditLookForm } from '../components/create/EditLookForm';
import { LookPlaceholder } from '../components/look/LookPlaceholder';
import { useLook } from '../queries/looks';
import type { ScreenProps } from '../types/navigation';

export function EditLookScreen({ route }: ScreenProps<'EditLook'>) {
  const { data: look, error, refetch } = useLook(route.params.lookId);

  return (
    <Screen>
      {look ? (
        <EditLookForm look={look} />
      ) : (
        <>
          <ScreenHeader title="Edit look" />
          <LookPlaceholder error={error} onRetry={refetch} />
        </>
      )}
    </Screen>
  );
}
