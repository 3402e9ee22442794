import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsLookSaved } from '../../queries/collections';
import type { Look } from '../../types/api.generated';
import { IconButton } from '../common/IconButton';
import { SavePickerSheet } from './SavePickerSheet';

type Props = {
  /** With the viewer's queued saves applied. */
  look: Look;
};

export function SaveButton({ look }: Props) {
  const picker = useDisclosure();
  const isSaved = useIsLookSaved(look);

  return (
    <>
      <IconButton
        icon={BookmarkSimpleIcon}
        weight={isSaved ? 'fill' : 'regular'}
        accessibilityLabel={isSaved ? 'Saved. Change collections' : 'Save look'}
        onPress={picker.open}
      />
      {picker.isOpen && <SavePickerSheet look={look} onClose={picker.close} />}
    </>
  );
}
