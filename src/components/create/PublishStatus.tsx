import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePublishStore } from '../../stores/publishStore';
import { radii, spacing } from '../../styles/spacing';
import type { EditablePhoto } from '../../utils/lookEditing';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenHeader } from '../common/ScreenHeader';
import { PhotoPreview } from './PhotoPreview';
import { SubmissionCheck } from './SubmissionCheck';
import { UploadProgress } from './UploadProgress';

type Props = {
  photos: EditablePhoto[];
};

/** Replaces both Create screens while the draft cannot be edited. */
export function PublishStatus({ photos }: Props) {
  const navigation = useStackNavigation();
  const isPublishing = usePublishStore(({ attempt }) => attempt !== null);
  const [coverPhoto] = photos;

  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title="Publishing"
        actions={
          <IconButton
            icon={XIcon}
            accessibilityLabel="Close"
            onPress={() => navigation.popToTop()}
          />
        }
      />
      {coverPhoto && <PhotoPreview photo={coverPhoto} style={styles.cover} />}
      <ScreenFooter>
        {isPublishing ? <UploadProgress photoCount={photos.length} /> : <SubmissionCheck />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
