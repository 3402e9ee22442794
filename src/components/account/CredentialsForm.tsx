import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { hasErrorCode } from '../../services/api/apiError';
import { logIn, signUp } from '../../services/api/authApi';
import { startSession } from '../../stores/sessionStore';
import type { SignUpRequest } from '../../types/api.generated';
import { emailFormSchema, signInFormSchema, signUpFormSchema } from '../../utils/accountSchemas';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { EmailField } from './EmailField';
import { MagicLinkOption } from './MagicLinkOption';
import { PasswordField } from './PasswordField';
import { TextLink } from './TextLink';

/** The account can be the user's own, also from an attempt whose response was lost. */
async function signUpOrLogIn(credentials: SignUpRequest) {
  try {
    return await signUp(credentials);
  } catch (signUpError) {
    if (!hasErrorCode(signUpError, 'email_taken')) throw signUpError;
    return logIn(credentials).catch(() => Promise.reject(signUpError));
  }
}

const MODES = {
  signIn: {
    schema: signInFormSchema,
    requestSession: logIn,
    autoComplete: 'current-password',
    submitLabel: 'Sign in',
  },
  signUp: {
    schema: signUpFormSchema,
    requestSession: signUpOrLogIn,
    autoComplete: 'new-password',
    submitLabel: 'Create account',
  },
} as const;

type Props = {
  mode: keyof typeof MODES;
  onForgotPassword?: (email: string) => void;
};

export function CredentialsForm({ mode, onForgotPassword }: Props) {
  const { schema, requestSession, autoComplete, submitLabel } = MODES[mode];
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isPending, errorMessage } = useFormSubmission(
    form,
    async (credentials) => startSession(await requestSession(credentials)),
    { credentials_invalid: 'password', email_taken: 'email' },
  );

  async function validateEmail() {
    form.clearErrors();
    const isValid = await form.trigger('email', { shouldFocus: true });
    return isValid ? emailFormSchema.parse(form.getValues()).email : null;
  }

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        // The form revalidates on change only after a submit, which validateEmail is not.
        onChange={() => form.clearErrors('email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete={autoComplete}
        labelAccessory={
          onForgotPassword && (
            <TextLink
              label="Forgot password?"
              onPress={() => onForgotPassword(form.getValues('email'))}
            />
          )
        }
        onSubmitEditing={submitForm}
      />
      {!!errorMessage && <ErrorText message={errorMessage} />}
      <Button label={submitLabel} isLoading={isPending} onPress={submitForm} />
      <MagicLinkOption validateEmail={validateEmail} />
    </>
  );
}
