import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import { formatQuantity } from '../../utils/format';
import type { EditablePhoto } from '../../utils/lookEditing';
import { isProductValid } from '../../utils/productForm';
import { AppPressable } from '../common/AppPressable';
import { Badge } from '../common/Badge';
import { TAB_ROLE } from '../common/tabRole';
import { PhotoPreview } from './PhotoPreview';

const VALID_BADGE_COLORS = { background: 'surface', color: 'text' } as const;
const INVALID_BADGE_COLORS = { background: 'danger', color: 'textInverse' } as const;

type Props = {
  photos: EditablePhoto[];
  selectedPhotoId: string;
  onSelect: (photoId: string) => void;
};

export function PhotoSelector({ photos, selectedPhotoId, onSelect }: Props) {
  return (
    <View role="tablist" style={styles.row}>
      {photos.map((photo, photoIndex) => (
        <AppPressable
          key={photo.id}
          role={TAB_ROLE}
          aria-label={`Photo ${photoIndex + 1}, ${formatQuantity(photo.tags.length, 'tag')}`}
          aria-selected={photo.id === selectedPhotoId}
          onPress={() => onSelect(photo.id)}
          style={[styles.tab, photo.id === selectedPhotoId && styles.selectedTab]}
        >
          <PhotoPreview photo={photo} style={styles.thumbnail} />
          {photo.tags.length > 0 && (
            <Badge
              label={String(photo.tags.length)}
              style={styles.badge}
              {...(photo.tags.every(isProductValid) ? VALID_BADGE_COLORS : INVALID_BADGE_COLORS)}
            />
          )}
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  tab: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.input },
  selectedTab: { borderColor: colors.text },
  thumbnail: { width: 48, height: 64, borderRadius: 10 },
  badge: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
  },
});
