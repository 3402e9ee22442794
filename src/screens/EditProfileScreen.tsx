import { ProfileForm } from '../components/account/ProfileForm';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { UnsavedChangesGuard } from '../components/common/UnsavedChangesGuard';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen() {
  const { form, submission } = useProfileForm();

  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <ProfileForm form={form} submission={submission} submitLabel="Save" />
      <UnsavedChangesGuard
        hasChanges={form.formState.isDirty}
        isSaved={submission.isSuccess}
        message="Your profile stays as it was."
      />
    </Screen>
  );
}
