import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { CoatHangerIcon } from 'phosphor-react-native/src/icons/CoatHanger';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { TShirtIcon } from 'phosphor-react-native/src/icons/TShirt';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { FormScrollView } from '../components/common/FormScrollView';
import { IconCircle } from '../components/common/IconCircle';
import { MenuGroup } from '../components/common/MenuGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { spacing } from '../styles/spacing';

const RULES = [
  {
    icon: CoatHangerIcon,
    title: 'Judge the outfit, never the person',
    text: "THING and NOTHING are about clothes. Leave people's bodies, faces and identities out of it.",
  },
  {
    icon: ChatCircleIcon,
    title: 'Be good company',
    text: 'No harassment, hate, threats or spam, whether typed or spoken, in comments or in messages.',
  },
  {
    icon: CameraIcon,
    title: 'Post your own looks',
    text: 'Share photos you have the right to share, with the consent of everyone in them.',
  },
  { icon: TShirtIcon, title: 'Keep it dressed', text: 'No nudity or sexual content.' },
  {
    icon: TagIcon,
    title: 'Tag honestly',
    text: 'A link must lead to the product it names, and a coupon must be real. Earning from them is fine.',
  },
  {
    icon: FlagIcon,
    title: "Report what doesn't belong",
    text: "You can report any look, comment, message or profile, and block anyone. They aren't told who reported them.",
  },
];

export function CommunityRulesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Community rules" />
      <FormScrollView>
        <MenuGroup>
          {RULES.map(({ icon, title, text }) => (
            // Focusable, so that a hardware keyboard can scroll the list.
            <View key={title} tabIndex={0} style={styles.rule}>
              <IconCircle icon={icon} background="accentMuted" />
              <View style={styles.ruleText}>
                <AppText role="heading" variant="bodyStrong">
                  {title}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {text}
                </AppText>
              </View>
            </View>
          ))}
        </MenuGroup>
        <AppText variant="caption" color="textSecondary" align="center">
          Moderators review reports. They can hide content and suspend accounts that break these
          rules.
        </AppText>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  ruleText: { flex: 1, gap: 2 },
});
