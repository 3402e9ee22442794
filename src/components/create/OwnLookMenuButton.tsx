import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { deleteLook } from '../../services/api/looksApi';
import { showSuccessToast } from '../../services/toast';
import { removeCachedLook } from '../../stores/lookCache';
import type { Look } from '../../types/api.generated';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

type Props = {
  look: Look;
};

export function OwnLookMenuButton({ look }: Props) {
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function handleEdit() {
    closeSheet();
    navigation.navigate('EditLook', { lookId: look.id });
  }

  async function handleDelete() {
    await deleteLook(look.id);
    // The user can dismiss the sheet and leave the screen while the request is pending.
    if (navigation.isFocused()) navigation.goBack();
    showSuccessToast('Look deleted');
    void removeCachedLook(look.id);
  }

  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        accessibilityLabel="Edit or delete look"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title="Your look" onClose={closeSheet}>
          <MenuGroup>
            <MenuRow icon={PencilSimpleIcon} label="Edit caption and tags" onPress={handleEdit} />
            <MenuRow
              icon={TrashIcon}
              label="Delete look"
              color="danger"
              onPress={() => setOpenSheet('deletion')}
            />
          </MenuGroup>
        </Sheet>
      )}
      {openSheet === 'deletion' && (
        <ConfirmSheet
          title="Delete this look?"
          message="Its photos, tags and comments will be deleted, and its votes will leave your THING score. This can't be undone."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
