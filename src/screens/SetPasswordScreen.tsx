import { zodResolver } from '@hookform/resolvers/zod';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useForm } from 'react-hook-form';

import { FormIntro } from '../components/account/FormIntro';
import { PasswordField } from '../components/account/PasswordField';
import { Button } from '../components/common/Button';
import { ErrorText } from '../components/common/ErrorText';
import { FormScrollView } from '../components/common/FormScrollView';
import { IconCircle } from '../components/common/IconCircle';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { setPassword } from '../services/api/accountApi';
import { hasErrorCode } from '../services/api/apiError';
import { showSuccessToast } from '../services/toast';
import { updateSessionUser } from '../stores/sessionStore';
import type { ScreenProps } from '../types/navigation';
import { newPasswordFormSchema } from '../utils/accountSchemas';

export function SetPasswordScreen({ navigation, route }: ScreenProps<'SetPassword'>) {
  const { email } = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { password: '' },
  });
  const { submitForm, isPending, error, errorMessage } = useFormSubmission(form, savePassword);

  async function savePassword({ password }: { password: string }) {
    await updateSessionUser(await setPassword(password));
    showSuccessToast('Password saved');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader variant="close" />
      <FormScrollView>
        <FormIntro
          title="Set a password"
          message={`Saving it signs ${email} out on every other device.`}
        />
        {route.params.isPasswordCleared && (
          <Notice
            background="accentMuted"
            leading={<IconCircle icon={ShieldCheckIcon} />}
            title="Your old password was removed"
            message="It was set before this e-mail was confirmed, so we cleared it and signed out other devices. Set one now, or keep using magic links."
          />
        )}
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          autoComplete="new-password"
          onSubmitEditing={submitForm}
        />
        {!!errorMessage && <ErrorText message={errorMessage} />}
        {hasErrorCode(error, 'verification_required') ? (
          <Button
            label="Confirm e-mail"
            onPress={() => navigation.replace('MagicRequest', { email, purpose: 'set_password' })}
          />
        ) : (
          <Button label="Save password" isLoading={isPending} onPress={submitForm} />
        )}
        <Button label="Not now" variant="plain" size="compact" onPress={navigation.goBack} />
      </FormScrollView>
    </Screen>
  );
}
