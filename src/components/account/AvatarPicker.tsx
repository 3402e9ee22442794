import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import { AppPressable } from '../common/AppPressable';
import { Avatar } from '../common/Avatar';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { PermissionNotice } from '../common/PermissionNotice';
import { Sheet } from '../common/Sheet';

type Props = {
  handle: string;
  avatarUrl: string | null;
  /** Receives the picked photo's URI, or null when the photo is removed. */
  onChange: (photoUri: string | null) => void;
};

export function AvatarPicker({ handle, avatarUrl, onChange }: Props) {
  const menu = useDisclosure();
  const picker = usePhotoPicker({ onPhotoPicked: ({ uri }) => onChange(uri) });

  function createMenuHandler(action: () => void) {
    return () => {
      menu.close();
      action();
    };
  }

  return (
    <>
      <AppPressable
        aria-label={avatarUrl ? 'Change profile photo' : 'Add profile photo'}
        disabled={picker.isPicking}
        onPress={menu.open}
        style={styles.button}
      >
        <Avatar user={{ handle, avatarUrl }} size={108} />
        {!avatarUrl && !handle && (
          <View style={styles.placeholder}>
            <UserIcon size={48} weight="light" color={colors.text} />
          </View>
        )}
        <View aria-hidden style={styles.badge}>
          {picker.isPicking ? (
            <ActivityIndicator color={colors.text} />
          ) : (
            <CameraIcon size={20} color={colors.text} />
          )}
        </View>
      </AppPressable>
      {picker.isCameraDenied && (
        <PermissionNotice
          icon={CameraSlashIcon}
          title="Camera access is off"
          message="Turn it on to take a profile photo, or choose one from your gallery."
        />
      )}
      {menu.isOpen && (
        <Sheet title="Profile photo" onClose={menu.close}>
          <MenuGroup>
            <MenuRow
              icon={ImagesIcon}
              label="Choose from gallery"
              onPress={createMenuHandler(picker.pickFromGallery)}
            />
            <MenuRow
              icon={CameraIcon}
              label="Take a photo"
              onPress={createMenuHandler(picker.takePhoto)}
            />
            {!!avatarUrl && (
              <MenuRow
                icon={TrashIcon}
                label="Remove photo"
                color="danger"
                onPress={createMenuHandler(() => onChange(null))}
              />
            )}
          </MenuGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  placeholder: { position: 'absolute' },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 9,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
