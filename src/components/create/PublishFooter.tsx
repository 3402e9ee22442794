import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';

import type { ResolvedDraftPhoto } from '../../hooks/useLookDraft';
import { removeDraftPhoto } from '../../stores/lookDraftStore';
import { usePublishStore } from '../../stores/publishStore';
import { Button } from '../common/Button';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { ErrorBanner } from '../common/ErrorBanner';
import { ScreenFooter } from '../common/ScreenFooter';
import { describePublishFailure } from './publishFailure';

type Props = {
  photos: ResolvedDraftPhoto[];
  onPublish: () => void;
};

export function PublishFooter({ photos, onPublish }: Props) {
  const error = usePublishStore((state) => state.error);
  const failure = describePublishFailure(error, photos);

  if (!failure) {
    return (
      <ScreenFooter>
        <DoubleTapGuard>
          <Button label="Publish" onPress={onPublish} />
        </DoubleTapGuard>
      </ScreenFooter>
    );
  }

  const { title, message, unusablePhoto } = failure;
  const removeButton = unusablePhoto && (
    <Button
      label="Remove"
      accessibilityLabel="Remove that photo"
      variant="surface"
      size="compact"
      onPress={() => void removeDraftPhoto(unusablePhoto)}
    />
  );

  return (
    <ScreenFooter>
      <ErrorBanner title={title} message={message} action={removeButton} />
      <Button label="Retry" icon={ArrowClockwiseIcon} onPress={onPublish} />
    </ScreenFooter>
  );
}
