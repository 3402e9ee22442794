import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TagEditorState } from '../../hooks/useTagEditor';
import { radii } from '../../styles/spacing';
import type { EditablePhoto } from '../../utils/lookEditing';
import { convertPointToPosition, getContainedFrame, type Size } from '../../utils/tagGeometry';
import { DraggableTag } from './DraggableTag';
import { PhotoPreview } from './PhotoPreview';

const MAX_TAP_DISTANCE = 12;

/** With more tags than this, their labels would cover the outfit. */
const MAX_LABEL_COUNT = 4;

type Props = {
  photo: EditablePhoto;
  container: Size;
  editor: TagEditorState;
};

/** The whole, uncropped photo with its tags. A tap on it adds one. */
export function TagCanvas({ photo, container, editor }: Props) {
  const frame = getContainedFrame(photo, container);

  const tapGesture = Gesture.Tap()
    .withTestId('tap-photo')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) =>
      editor.addTag(convertPointToPosition({ x: frame.left + x, y: frame.top + y }, frame)),
    );

  return (
    <>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View accessible role="img" aria-label="Photo to tag" style={[styles.frame, frame]}>
          <PhotoPreview photo={photo} style={styles.photo} />
        </View>
      </GestureDetector>
      {photo.tags.map((tag) => (
        <DraggableTag
          key={tag.id}
          tag={tag}
          frame={frame}
          container={container}
          isSelected={tag.id === editor.selectedTag?.id}
          hasLabel={photo.tags.length <= MAX_LABEL_COUNT}
          onPress={() => editor.selectTag(tag.id)}
          onMove={(position) => editor.updateTag(tag.id, position)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  photo: { flex: 1, borderRadius: radii.card },
});
