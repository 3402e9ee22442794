import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BannerContent } from '../../services/notificationBanner';
import { useSessionStore } from '../../stores/sessionStore';
import { colors, shadows } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ControlText } from '../common/ControlText';

type Props = BannerContent & {
  onPress: () => void;
};

export function NotificationBanner({
  payload: { title, body, actor },
  recipientId,
  onPress,
}: Props) {
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  const isRecipientSignedIn = useSessionStore(({ session }) => session?.user.id === recipientId);

  if (!isRecipientSignedIn) return null;

  return (
    <AppPressable
      accessibilityHint="Opens this notification"
      onPress={onPress}
      style={[styles.banner, { marginTop }]}
    >
      <Avatar user={actor} size={40} />
      <View style={styles.text}>
        <ControlText variant="bodyStrong" color="textInverse">
          {title}
        </ControlText>
        <AppText variant="caption" color="textInverse" numberOfLines={2}>
          {body}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  text: { flex: 1 },
});
