import { CredentialsForm } from '../components/account/CredentialsForm';
import { FormIntro } from '../components/account/FormIntro';
import { FormScrollView } from '../components/common/FormScrollView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import type { ScreenProps } from '../types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        <FormIntro title="Welcome back" message="There are new looks to vote on." />
        <CredentialsForm
          mode="signIn"
          onForgotPassword={(email) =>
            navigation.navigate('MagicRequest', { email, purpose: 'set_password' })
          }
        />
      </FormScrollView>
    </Screen>
  );
}
