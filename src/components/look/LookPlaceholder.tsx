import { CoatHangerIcon } from 'phosphor-react-native/src/icons/CoatHanger';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { hasErrorCode } from '../../services/api/apiError';
import { PHOTO_ASPECT_RATIO, radii, sizes, spacing } from '../../styles/spacing';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';

type Props = {
  error: Error | null;
  onRetry: () => unknown;
};

/** Stands in for a look that is loading, failed to load or is gone. */
export function LookPlaceholder({ error, onRetry }: Props) {
  const navigation = useStackNavigation();

  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon={CoatHangerIcon}
        title="This look is no longer available"
        message="It was deleted, or it can't be shown to you."
      >
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  if (error) return <ErrorState error={error} onRetry={onRetry} />;

  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton style={styles.photo} />
      <View style={styles.buttons}>
        <Skeleton style={styles.button} />
        <Skeleton style={styles.button} />
      </View>
      <Skeleton style={styles.caption} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.card },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, height: sizes.touchTarget, borderRadius: radii.round },
  caption: { width: '70%', height: 16 },
});
