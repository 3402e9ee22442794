import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../components/common/Button';
import { FormScrollView } from '../components/common/FormScrollView';
import { Screen } from '../components/common/Screen';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { CaptionField } from '../components/create/CaptionField';
import { DiscardDraftButton } from '../components/create/DiscardDraftButton';
import { DraftPhotoGrid } from '../components/create/DraftPhotoGrid';
import { PublishStatus } from '../components/create/PublishStatus';
import { StepIndicator } from '../components/create/StepIndicator';
import { useLookDraft } from '../hooks/useLookDraft';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { showSuccessToast } from '../services/toast';
import { addDraftPhoto, setDraftCaption } from '../stores/lookDraftStore';
import type { ScreenProps } from '../types/navigation';
import { getCaptionError, MAX_PHOTO_COUNT } from '../utils/lookEditing';

export function NewLookScreen({ navigation }: ScreenProps<'NewLook'>) {
  const { caption, photos, isEmpty, isLocked } = useLookDraft();
  const isFocused = useIsFocused();
  const picker = usePhotoPicker({
    maxPhotoCount: MAX_PHOTO_COUNT - photos.length,
    onPhotoPicked: addDraftPhoto,
  });

  useEffect(() => {
    if (isEmpty || isLocked) return;
    return navigation.addListener('beforeRemove', () => showSuccessToast('Draft saved'));
  }, [isEmpty, isLocked, navigation]);

  function handleNext() {
    Keyboard.dismiss();
    navigation.navigate('TagProducts');
  }

  // While the tagging screen covers this one, it shows the status.
  if (isLocked && isFocused) return <PublishStatus photos={photos} />;

  return (
    <Screen>
      <ScreenHeader
        variant="close"
        title="New look"
        detail={`${photos.length} of ${MAX_PHOTO_COUNT} photos`}
        actions={!isEmpty && picker.pendingPhotoCount === 0 && <DiscardDraftButton />}
      />
      <StepIndicator stepNumber={1} />
      <FormScrollView>
        <DraftPhotoGrid photos={photos} picker={picker} />
        <CaptionField caption={caption} onChange={setDraftCaption} />
      </FormScrollView>
      <ScreenFooter>
        <Button
          label="Next: tag products"
          isLoading={picker.pendingPhotoCount > 0}
          isDisabled={photos.length === 0 || getCaptionError(caption) !== undefined}
          onPress={handleNext}
        />
      </ScreenFooter>
    </Screen>
  );
}
