import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { saveProfile } from '../stores/profileUpdate';
import { profileFormSchema, type ProfileValues } from '../utils/accountSchemas';
import { useCurrentUser } from './useCurrentUser';
import { useFormSubmission } from './useFormSubmission';

export function useProfileForm() {
  const { handle, displayName, bio } = useCurrentUser();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      handle: handle ?? '',
      displayName: displayName ?? '',
      bio: bio ?? '',
      newAvatarUri: undefined,
    },
  });
  const submission = useFormSubmission(form, saveProfile, { handle_taken: 'handle' });

  return { form, submission };
}
