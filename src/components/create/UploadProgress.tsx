import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLookDraftStore } from '../../stores/lookDraftStore';
import { resetPublishing, usePublishStore } from '../../stores/publishStore';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ControlText } from '../common/ControlText';

type Props = {
  photoCount: number;
};

export function UploadProgress({ photoCount }: Props) {
  const uploadedPhotoCount = usePublishStore((state) => state.uploadedPhotoCount);
  const isSubmitted = useLookDraftStore(({ submission }) => submission === 'unconfirmed');
  const percentage = Math.round((uploadedPhotoCount / photoCount) * 100);
  const photoNumber = Math.min(Math.floor(uploadedPhotoCount) + 1, photoCount);
  const statusText = isSubmitted
    ? 'Almost there'
    : `Uploading photo ${photoNumber} of ${photoCount}`;

  useAnnouncement(statusText);

  return (
    <>
      <View style={styles.row}>
        <View
          accessible
          role="progressbar"
          aria-label={statusText}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.progress}
        >
          <View style={styles.labels}>
            <ControlText variant="captionStrong">{statusText}</ControlText>
            <ControlText variant="captionStrong" color="textSecondary">
              {percentage}%
            </ControlText>
          </View>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percentage}%` }]} />
          </View>
        </View>
        <Button
          label="Cancel"
          variant="secondary"
          size="compact"
          isDisabled={isSubmitted}
          onPress={resetPublishing}
        />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        You can close this and keep browsing. We'll tell you when your look is live.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radii.round, backgroundColor: colors.accent },
  // Fills the area of the Publish button, so that a double tap on it cannot reach Cancel.
  hint: { minHeight: sizes.control },
});
