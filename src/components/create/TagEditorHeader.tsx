import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';

import type { TagEditorState } from '../../hooks/useTagEditor';
import { formatQuantity } from '../../utils/format';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';

type Props = {
  title: string;
  editor: TagEditorState;
};

/** Its button adds a tag for someone who cannot point at the photo. */
export function TagEditorHeader({ title, editor }: Props) {
  const tagCount = editor.photos.flatMap(({ tags }) => tags).length;

  return (
    <ScreenHeader
      title={title}
      detail={formatQuantity(tagCount, 'tag')}
      actions={
        <IconButton
          icon={PlusIcon}
          size={22}
          accessibilityLabel="Tag a product"
          onPress={editor.addTag}
        />
      }
    />
  );
}
