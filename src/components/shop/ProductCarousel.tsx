import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles/spacing';
import type { Look } from '../../types/api.generated';
import { listProducts } from '../../utils/products';
import { ProductRow } from './ProductRow';

type Props = {
  look: Look;
};

export function ProductCarousel({ look }: Props) {
  const products = listProducts(look);
  const hasSeveralProducts = products.length > 1;
  const rows = products.map((product) => (
    <ProductRow
      key={product.tag.id}
      product={product}
      creatorHandle={look.creator.handle}
      style={hasSeveralProducts && styles.item}
    />
  ));

  if (!hasSeveralProducts) return rows;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {rows}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  item: { maxWidth: 332 },
});
