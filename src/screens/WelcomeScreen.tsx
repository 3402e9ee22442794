import { StyleSheet, View } from 'react-native';

import { WelcomeCards } from '../components/account/WelcomeCards';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ControlText } from '../components/common/ControlText';
import { FormScrollView } from '../components/common/FormScrollView';
import { Logo } from '../components/common/Logo';
import { Screen } from '../components/common/Screen';
import { spacing } from '../styles/spacing';
import type { ScreenProps } from '../types/navigation';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  return (
    <Screen>
      <FormScrollView
        footer={
          <>
            <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
            <Button
              label="Sign in"
              variant="secondary"
              onPress={() => navigation.navigate('SignIn')}
            />
          </>
        }
      >
        <View style={styles.wordmark}>
          <Logo size={36} />
          <ControlText variant="title">swingtag</ControlText>
        </View>
        <WelcomeCards />
        <View style={styles.introduction}>
          <AppText role="heading" variant="display" align="center">
            {'Is it a thing,\nor nothing?'}
          </AppText>
          <AppText color="textSecondary" align="center">
            Swipe through looks, cast your vote and shop every piece you love.
          </AppText>
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  introduction: { maxWidth: 300, alignSelf: 'center', gap: spacing.sm, marginBottom: spacing.md },
});
