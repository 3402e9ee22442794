import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { TagEditorState } from '../../hooks/useTagEditor';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { PhotoSelector } from './PhotoSelector';
import { TagCanvas } from './TagCanvas';
import { TagFormSheet } from './TagFormSheet';

type Props = {
  editor: TagEditorState;
};

export function TagEditor({ editor }: Props) {
  const [container, handleLayout] = useLayoutSize();
  const { photos, selectedPhoto, selectedTag } = editor;

  if (!selectedPhoto) return null;

  return (
    <View style={styles.editor}>
      <View onLayout={handleLayout} style={styles.canvas}>
        {container && <TagCanvas photo={selectedPhoto} container={container} editor={editor} />}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        Tap a piece to tag it. Drag a dot to move it.
      </AppText>
      {photos.length > 1 && (
        <PhotoSelector
          photos={photos}
          selectedPhotoId={selectedPhoto.id}
          onSelect={editor.selectPhoto}
        />
      )}
      {selectedTag && (
        <TagFormSheet
          key={selectedTag.id}
          tag={selectedTag}
          photo={selectedPhoto}
          onChange={(product) => editor.updateTag(selectedTag.id, product)}
          onRemove={editor.removeSelectedTag}
          onClose={editor.closeForm}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: spacing.sm },
  canvas: { flex: 1, zIndex: 1, marginBottom: spacing.xs },
});
