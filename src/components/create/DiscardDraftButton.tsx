import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

import { useDisclosure } from '../../hooks/useDisclosure';
import { deleteLookDraft } from '../../stores/lookDraftStore';
import { resetPublishing } from '../../stores/publishStore';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

async function discardDraft() {
  resetPublishing();
  await deleteLookDraft();
}

export function DiscardDraftButton() {
  const sheet = useDisclosure();

  return (
    <>
      <IconButton
        icon={TrashIcon}
        size={22}
        accessibilityLabel="Discard draft"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title="Discard this draft?"
          message="Its photos, caption and tags will be removed from Swingtag. Your gallery isn't changed."
          confirmLabel="Discard"
          onConfirm={discardDraft}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
