import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/spacing';
import type { Conversation } from '../../types/api.generated';
import { formatParticipant } from '../../utils/messages';
import { Avatar } from '../common/Avatar';
import { ControlText } from '../common/ControlText';
import { ProfileLink } from '../common/ProfileLink';
import { ScreenHeader } from '../common/ScreenHeader';
import { UserSafetyButton } from '../safety/UserSafetyButton';

type Props = {
  conversation: Conversation;
};

export function ConversationHeader({ conversation: { user, canSend } }: Props) {
  const navigation = useStackNavigation();

  return (
    <View style={styles.header}>
      {canSend ? (
        <ScreenHeader
          actions={<UserSafetyButton user={user} onBlocked={() => navigation.goBack()} />}
        >
          <ProfileLink user={user} style={styles.link}>
            <Avatar user={user} size={36} />
            <View style={styles.names}>
              <ControlText variant="bodyStrong">{user.displayName}</ControlText>
              <ControlText variant="caption" color="textSecondary">
                @{user.handle}
              </ControlText>
            </View>
          </ProfileLink>
        </ScreenHeader>
      ) : (
        <ScreenHeader title={formatParticipant(user)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  link: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  names: { flexShrink: 1 },
});
