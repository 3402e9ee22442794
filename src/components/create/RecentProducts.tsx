import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useRecentProductsStore } from '../../stores/recentProductsStore';
import { spacing } from '../../styles/spacing';
import { getProductFields, type ProductFields } from '../../utils/productForm';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

type Props = {
  onSelect: (product: ProductFields) => void;
};

export function RecentProducts({ onSelect }: Props) {
  const { tags } = useRecentProductsStore();

  if (tags.length === 0) return null;

  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" color="textSecondary">
        Recent
      </AppText>
      {/* On Android, React Native's own ScrollView loses its touches to the sheet's gesture. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name.trim()}
            onPress={() => onSelect(getProductFields(tag))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.gutter,
  },
  chips: { gap: spacing.sm, paddingRight: spacing.gutter },
});
