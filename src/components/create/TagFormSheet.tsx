import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import type { DraftTag, EditablePhoto } from '../../utils/lookEditing';
import {
  getProductFields,
  isProductBlank,
  isProductValid,
  type ProductFields,
  productFormSchema,
} from '../../utils/productForm';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { ProductThumbnail } from '../look/ProductThumbnail';
import { ProductFormFields } from './ProductFormFields';
import { RecentProducts } from './RecentProducts';

const TITLE_BY_MODE = { add: 'Add a product', edit: 'Edit product', fix: 'Fix this tag' };

function getFormMode(tag: DraftTag): keyof typeof TITLE_BY_MODE {
  if (isProductBlank(tag)) return 'add';
  return isProductValid(tag) ? 'edit' : 'fix';
}

type Props = {
  tag: DraftTag;
  photo: EditablePhoto;
  /** Called on every keystroke, so that closing the sheet or the app loses nothing. */
  onChange: (product: ProductFields) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function TagFormSheet({ tag, photo, onChange, onRemove, onClose }: Props) {
  const [mode] = useState(() => getFormMode(tag));
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: getProductFields(tag),
    mode: mode === 'fix' ? 'onChange' : 'onTouched',
  });
  const { subscribe, trigger } = form;
  const handleChange = useEffectEvent(onChange);
  const handleSubmit = () => void form.handleSubmit(onClose)();
  const title = TITLE_BY_MODE[mode];

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [subscribe],
  );

  useEffect(() => {
    if (mode === 'fix') void trigger();
  }, [mode, trigger]);

  const thumbnail = !!photo.url && (
    <ProductThumbnail photo={{ ...photo, url: photo.url }} position={tag} size={56} />
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={<SheetHeader title={title} leading={thumbnail} onClose={onClose} />}
    >
      {mode === 'add' && <RecentProducts onSelect={(product) => form.reset(product)} />}
      <ProductFormFields form={form} onSubmit={handleSubmit} />
      <View style={styles.buttons}>
        {mode !== 'add' && (
          <Button
            label="Remove"
            accessibilityLabel="Remove tag"
            variant="dangerMuted"
            onPress={onRemove}
          />
        )}
        <Button
          label={mode === 'add' ? 'Add tag' : 'Done'}
          onPress={handleSubmit}
          style={styles.submitButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  submitButton: { flex: 1 },
});
