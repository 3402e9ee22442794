import { zodResolver } from '@hookform/resolvers/zod';
import { use } from 'react';
import { useForm } from 'react-hook-form';

import { EmailField } from '../components/account/EmailField';
import { FormIntro } from '../components/account/FormIntro';
import { Button } from '../components/common/Button';
import { ErrorText } from '../components/common/ErrorText';
import { FormScrollView } from '../components/common/FormScrollView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { requestMagicEmail } from '../services/api/authApi';
import type { ScreenProps } from '../types/navigation';
import { emailFormSchema } from '../utils/accountSchemas';

const TEXT_BY_PURPOSE = {
  sign_in: {
    title: 'Get a new link',
    message: "We'll e-mail you a link and a code. Either one signs you in.",
  },
  set_password: {
    title: 'Forgot password?',
    message: "We'll e-mail you a link and a code. Use either one, then choose a new password.",
  },
};

export function MagicRequestScreen({ navigation, route }: ScreenProps<'MagicRequest'>) {
  const { purpose } = route.params;
  const user = use(CurrentUserContext);
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: route.params.email },
  });
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, async ({ email }) => {
    await requestMagicEmail({ email, purpose });
    if (navigation.isFocused()) navigation.navigate('MagicCode', { email, purpose });
  });

  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        {user ? (
          <FormIntro
            title="Confirm it's you"
            message={`We'll send a link and a code to ${user.email}. Use either one, then choose a new password.`}
          />
        ) : (
          <>
            <FormIntro {...TEXT_BY_PURPOSE[purpose]} />
            <EmailField
              control={form.control}
              name="email"
              returnKeyType="send"
              onSubmitEditing={submitForm}
            />
          </>
        )}
        {!!errorMessage && <ErrorText message={errorMessage} />}
        <Button label="Send the e-mail" isLoading={isPending} onPress={submitForm} />
      </FormScrollView>
    </Screen>
  );
}
