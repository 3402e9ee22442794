import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTagEditor } from '../../hooks/useTagEditor';
import { useUpdateLook } from '../../queries/ownLooks';
import { getLookErrorMessage } from '../../services/api/lookErrorMessage';
import type { Look } from '../../types/api.generated';
import {
  createEditableLook,
  createUpdateRequest,
  type EditableLook,
  getCaptionError,
} from '../../utils/lookEditing';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { FormScrollView } from '../common/FormScrollView';
import { ScreenFooter } from '../common/ScreenFooter';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { CaptionField } from './CaptionField';
import { TagEditor } from './TagEditor';
import { TagEditorHeader } from './TagEditorHeader';

type Props = {
  look: Look;
};

export function EditLookForm({ look }: Props) {
  const update = useUpdateLook(look.id);
  const [edits, setEdits] = useState<Partial<EditableLook>>({});

  const savedLook = createEditableLook(look);
  const { caption, photos } = { ...savedLook, ...edits };
  const request = createUpdateRequest({ caption, photos });
  const hasChanges = JSON.stringify(request) !== JSON.stringify(createUpdateRequest(savedLook));

  const editor = useTagEditor(photos, (photoId, tags) =>
    setEdits({
      ...edits,
      photos: photos.map((photo) => (photo.id === photoId ? { ...photo, tags } : photo)),
    }),
  );

  function handleSave() {
    if (editor.validateTags()) update.mutate(request);
  }

  return (
    <>
      <TagEditorHeader title="Edit look" editor={editor} />
      <FormScrollView>
        <View style={styles.editor}>
          <TagEditor editor={editor} />
        </View>
        <CaptionField
          caption={caption}
          onChange={(text) => setEdits({ ...edits, caption: text })}
        />
      </FormScrollView>
      <ScreenFooter>
        {update.isError && (
          <ErrorBanner
            title="Your changes weren't saved"
            message={getLookErrorMessage(update.error, photos)}
          />
        )}
        <Button
          label="Save changes"
          isLoading={update.isPending}
          isDisabled={!hasChanges || getCaptionError(caption) !== undefined}
          onPress={handleSave}
        />
      </ScreenFooter>
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        isSaved={update.isSuccess}
        message="The look will stay as it was."
      />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, minHeight: 330 },
});
