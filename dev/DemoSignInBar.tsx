import { useMutation } from '@tanstack/react-query';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { logIn } from '../src/services/api/authApi';
import { queryClient } from '../src/services/queryClient';
import { showErrorToast } from '../src/services/toast';
import { startSession } from '../src/stores/sessionStore';
import { colors } from '../src/styles/colors';
import { radii, sizes, spacing } from '../src/styles/spacing';
import { textStyles } from '../src/styles/typography';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts';

/** One-tap sign-in for the seeded accounts. It renders outside the app and its providers. */
export function DemoSignInBar() {
  const { mutate: signIn, isPending } = useMutation(
    {
      mutationFn: async (email: string) =>
        startSession(await logIn({ email, password: DEMO_PASSWORD })),
      onError: (error) => showErrorToast(`Demo sign-in failed: ${error.message}`),
    },
    queryClient,
  );

  return (
    <View style={styles.bar}>
      <Text allowFontScaling={false} style={styles.title}>
        Demo
      </Text>
      {Object.values(DEMO_ACCOUNTS).map(({ label, email }) => (
        <Pressable
          key={email}
          role="button"
          aria-label={`Demo account: ${label}`}
          disabled={isPending}
          onPress={() => signIn(email)}
          style={({ pressed }) => [styles.button, (pressed || isPending) && styles.dimmed]}
        >
          <Text allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: colors.text,
  },
  title: { ...textStyles.captionStrong, flex: 1, color: colors.textInverseSecondary },
  button: { height: sizes.touchTarget, justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
  label: {
    ...textStyles.captionStrong,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    borderRadius: radii.round,
    color: colors.textInverse,
  },
});
