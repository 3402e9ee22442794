import { StyleSheet, View } from 'react-native';

import { CredentialsForm } from '../components/account/CredentialsForm';
import { FormIntro } from '../components/account/FormIntro';
import { TextLink } from '../components/account/TextLink';
import { AppText } from '../components/common/AppText';
import { FormScrollView } from '../components/common/FormScrollView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { spacing } from '../styles/spacing';
import type { ScreenProps } from '../types/navigation';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView
        footer={
          <View style={styles.agreement}>
            <AppText variant="caption" color="textSecondary">
              By joining you agree to the
            </AppText>
            <TextLink
              label="Community rules"
              onPress={() => navigation.navigate('CommunityRules')}
            />
          </View>
        }
      >
        <FormIntro title="Join Swingtag" message="Vote on looks and post your own." />
        <CredentialsForm mode="signUp" />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  agreement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
