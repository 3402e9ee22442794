import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useSaveSelection } from '../../hooks/useSaveSelection';
import { spacing } from '../../styles/spacing';
import type { Collection, Look } from '../../types/api.generated';
import { formatLookCount } from '../../utils/collections';
import { Button } from '../common/Button';
import { CollectionNameSheet } from './CollectionNameSheet';
import { PICKER_ROW_HEIGHT, SavePickerRow } from './SavePickerRow';

/** Keeps Save in view on a small phone. The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 4.5;

type Props = {
  look: Look;
  collections: Collection[];
  onDone: () => void;
};

export function SavePicker({ look, collections, onDone }: Props) {
  const { selectedIds, isUnsaving, toggleCollection, submitSelection } = useSaveSelection(
    look,
    collections,
  );
  const nameSheet = useDisclosure();

  function handleSubmit() {
    submitSelection();
    onDone();
  }

  return (
    <>
      <ScrollView nestedScrollEnabled style={styles.list} contentContainerStyle={styles.rows}>
        {collections.map((collection) => (
          <SavePickerRow
            key={collection.id}
            label={collection.name}
            detail={formatLookCount(collection.lookCount)}
            photo={collection.coverPhotos[0]}
            icon={BookmarkSimpleIcon}
            isSelected={selectedIds.includes(collection.id)}
            onPress={() => toggleCollection(collection.id)}
          />
        ))}
      </ScrollView>
      <SavePickerRow label="New collection" icon={PlusIcon} onPress={nameSheet.open} />
      <Button
        label={isUnsaving ? 'Unsave' : 'Save'}
        variant={isUnsaving ? 'dark' : 'primary'}
        onPress={handleSubmit}
      />
      {nameSheet.isOpen && (
        <CollectionNameSheet onSaved={({ id }) => toggleCollection(id)} onClose={nameSheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: MAX_VISIBLE_ROW_COUNT * (PICKER_ROW_HEIGHT + spacing.md) },
  rows: { gap: spacing.md },
});
