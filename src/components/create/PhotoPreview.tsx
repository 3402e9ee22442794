import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '../../styles/colors';
import type { EditablePhoto } from '../../utils/lookEditing';
import { PhotoImage } from '../look/PhotoImage';

type Props = {
  photo: EditablePhoto;
  style: StyleProp<ViewStyle>;
};

/** A photo cropped to `style`, or an icon when its file is missing. */
export function PhotoPreview({ photo: { url, thumbhash }, style }: Props) {
  return (
    <View style={[styles.frame, style]}>
      {!!url && <PhotoImage url={url} thumbhash={thumbhash} style={StyleSheet.absoluteFill} />}
      {url === null && <ImageBrokenIcon size={28} color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
});
