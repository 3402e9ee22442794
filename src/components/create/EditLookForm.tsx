import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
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
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ErrorBanner } from '../common/ErrorBanner';
import { FormScrollView } from '../common/FormScrollView';
import { CaptionField } from './CaptionField';
import { TagEditor } from './TagEditor';
import { TagEditorHeader } from './TagEditorHeader';

type Props = {
  look: Look;
};

export function EditLookForm({ look }: Props) {
  const navigation = useStackNavigation();
  const update = useUpdateLook(look.id);
  const [edits, setEdits] = useState<Partial<EditableLook>>({});
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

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

  usePreventRemove(hasChanges && !update.isSuccess, ({ data }) => setExitAction(data.action));

  // Leaves after the render that lifts usePreventRemove.
  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [navigation, update.isSuccess]);

  function handleSave() {
    if (editor.validateTags()) update.mutate(request);
  }

  const footer = (
    <>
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
    </>
  );

  return (
    <>
      <TagEditorHeader title="Edit look" editor={editor} />
      <FormScrollView footer={footer}>
        <View style={styles.editor}>
          <TagEditor editor={editor} />
        </View>
        <CaptionField
          caption={caption}
          onChange={(text) => setEdits({ ...edits, caption: text })}
        />
      </FormScrollView>
      {exitAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="The look will stay as it was."
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(exitAction)}
          onClose={() => setExitAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, minHeight: 380 },
});
