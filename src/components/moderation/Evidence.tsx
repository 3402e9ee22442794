import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import type { ReportPreview } from '../../types/api.generated';
import { joinDetails } from '../../utils/format';
import { AppText } from '../common/AppText';
import { VoicePlayer } from '../voice/VoicePlayer';
import { EvidenceImage } from './EvidenceImage';
import { LookEvidence } from './LookEvidence';

type Props = {
  preview: ReportPreview | null;
};

/** The whole content of a target, as it was when it was reported. */
export function Evidence({ preview }: Props) {
  if (!preview) {
    return (
      <AppText variant="caption" color="textSecondary">
        The copy of this content is no longer kept.
      </AppText>
    );
  }

  switch (preview.kind) {
    case 'look':
      return <LookEvidence caption={preview.caption} photos={preview.photos} />;
    case 'voice':
      return <VoicePlayer clip={preview} isProtected />;
    case 'text':
      return (
        <View style={styles.panel}>
          <AppText selectable>{preview.body}</AppText>
        </View>
      );
    case 'profile':
      return (
        <View style={styles.panel}>
          {!!preview.avatarUrl && (
            <EvidenceImage url={preview.avatarUrl} alt="Profile photo" style={styles.avatar} />
          )}
          <AppText variant="bodyStrong">
            {joinDetails(preview.displayName, `@${preview.handle}`)}
          </AppText>
          {!!preview.bio && <AppText selectable>{preview.bio}</AppText>}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  avatar: { width: 160, height: 160, borderRadius: radii.thumbnail },
});
