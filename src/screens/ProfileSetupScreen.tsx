import { StyleSheet, View } from 'react-native';

import { ProfileForm } from '../components/account/ProfileForm';
import { TextLink } from '../components/account/TextLink';
import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSessionUserRefresh } from '../hooks/useSessionUserRefresh';
import { signOut } from '../stores/sessionStore';
import { spacing } from '../styles/spacing';

export function ProfileSetupScreen() {
  const profileForm = useProfileForm();
  useSessionUserRefresh();

  return (
    <Screen>
      <View style={styles.header}>
        <AppText role="heading" variant="display" allowFontScaling={false} style={styles.title}>
          Make it yours
        </AppText>
        <TextLink label="Sign out" onPress={() => void signOut()} />
      </View>
      <ProfileForm {...profileForm} submitLabel="Start swiping" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.gutter },
  title: { flex: 1 },
});
