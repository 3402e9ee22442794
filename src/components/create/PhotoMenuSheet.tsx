import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { AccessibilityInfo } from 'react-native';

import { moveDraftPhoto } from '../../stores/lookDraftStore';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

type Props = {
  photoIndex: number;
  photoCount: number;
  onRemove: () => void;
  onClose: () => void;
};

/** Reorders a draft's photos without a drag. */
export function PhotoMenuSheet({ photoIndex, photoCount, onRemove, onClose }: Props) {
  function handleMove(toIndex: number) {
    onClose();
    moveDraftPhoto(photoIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(`Now photo ${toIndex + 1} of ${photoCount}`);
  }

  return (
    <Sheet title={`Photo ${photoIndex + 1} of ${photoCount}`} onClose={onClose}>
      <MenuGroup>
        {photoIndex > 0 && (
          <MenuRow icon={ImagesIcon} label="Make cover" onPress={() => handleMove(0)} />
        )}
        {photoIndex > 1 && (
          <MenuRow
            icon={ArrowLeftIcon}
            label="Move earlier"
            onPress={() => handleMove(photoIndex - 1)}
          />
        )}
        {photoIndex < photoCount - 1 && (
          <MenuRow
            icon={ArrowRightIcon}
            label="Move later"
            onPress={() => handleMove(photoIndex + 1)}
          />
        )}
        <MenuRow icon={TrashIcon} label="Remove photo" color="danger" onPress={onRemove} />
      </MenuGroup>
    </Sheet>
  );
}
