import { useController, useWatch } from 'react-hook-form';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { useProfileForm } from '../../hooks/useProfileForm';
import { MAX_BIO_LENGTH } from '../../utils/accountSchemas';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { FormScrollView } from '../common/FormScrollView';
import { FormTextField } from '../common/FormTextField';
import { AvatarPicker } from './AvatarPicker';
import { HandleField } from './HandleField';
import { StickyFooter } from './StickyFooter';

type Props = ReturnType<typeof useProfileForm> & {
  submitLabel: string;
};

export function ProfileForm({ form, submission, submitLabel }: Props) {
  const user = useCurrentUser();
  const { control } = form;
  const handle = useWatch({ control, name: 'handle' });
  const { field: newAvatar } = useController({ control, name: 'newAvatarUri' });

  return (
    <>
      <FormScrollView>
        <AvatarPicker
          handle={handle}
          avatarUrl={newAvatar.value === undefined ? user.avatarUrl : newAvatar.value}
          onChange={newAvatar.onChange}
        />
        <HandleField control={control} onSubmitEditing={() => form.setFocus('displayName')} />
        <FormTextField
          control={control}
          name="displayName"
          label="Display name"
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('bio')}
        />
        <FormTextField
          control={control}
          name="bio"
          label="Bio (optional)"
          maxCharacterCount={MAX_BIO_LENGTH}
          multiline
        />
      </FormScrollView>
      <StickyFooter>
        {!!submission.errorMessage && <ErrorText message={submission.errorMessage} />}
        <Button
          label={submitLabel}
          isLoading={submission.isPending}
          onPress={submission.submitForm}
        />
      </StickyFooter>
    </>
  );
}
