import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { showSuccessToast } from '../../services/toast';
import { removeCollection } from '../../stores/collections';
import type { Collection } from '../../types/api.generated';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { CollectionNameSheet } from './CollectionNameSheet';

type Props = {
  collection: Collection;
};

export function CollectionMenuButton({ collection }: Props) {
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function handleDelete() {
    await removeCollection(collection.id);
    showSuccessToast('Collection deleted');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        accessibilityLabel="Collection options"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={collection.name} onClose={closeSheet}>
          <MenuGroup>
            <MenuRow
              icon={PencilSimpleIcon}
              label="Rename collection"
              onPress={() => setOpenSheet('rename')}
            />
            <MenuRow
              icon={TrashIcon}
              label="Delete collection"
              color="danger"
              onPress={() => setOpenSheet('delete')}
            />
          </MenuGroup>
        </Sheet>
      )}
      {openSheet === 'rename' && (
        <CollectionNameSheet collection={collection} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete “${collection.name}”?`}
          message="This can't be undone. Its looks stay on Swingtag and in your other collections."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
