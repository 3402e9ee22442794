import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../components/common/Screen';
import { PublishFooter } from '../components/create/PublishFooter';
import { PublishStatus } from '../components/create/PublishStatus';
import { StepIndicator } from '../components/create/StepIndicator';
import { TagEditor } from '../components/create/TagEditor';
import { TagEditorHeader } from '../components/create/TagEditorHeader';
import { useLookDraft } from '../hooks/useLookDraft';
import { useTagEditor } from '../hooks/useTagEditor';
import { updateDraftPhoto } from '../stores/lookDraftStore';
import { publishLookDraft } from '../stores/publishStore';
import { spacing } from '../styles/spacing';
import type { ScreenProps } from '../types/navigation';

export function TagProductsScreen({ navigation }: ScreenProps<'TagProducts'>) {
  const { photos, isLocked } = useLookDraft();
  const editor = useTagEditor(photos, (photoId, tags) => updateDraftPhoto(photoId, { tags }));
  const hasPhotos = photos.length > 0;

  // Removing an unusable photo can leave nothing to tag.
  useFocusEffect(
    useCallback(() => {
      if (!hasPhotos) navigation.goBack();
    }, [hasPhotos, navigation]),
  );

  function handlePublish() {
    if (editor.validateTags()) void publishLookDraft();
  }

  if (isLocked) return <PublishStatus photos={photos} />;

  return (
    <Screen>
      <TagEditorHeader title="Tag products" editor={editor} />
      <StepIndicator stepNumber={2} />
      <View style={styles.editor}>
        <TagEditor editor={editor} />
      </View>
      <PublishFooter photos={photos} onPublish={handlePublish} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, paddingHorizontal: spacing.gutter },
});
