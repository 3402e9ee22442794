import { useHasUnsentContent } from '../../stores/composerStore';
import { discardThread } from '../../stores/outbox';
import { parseThreadKey } from '../../utils/threadKeys';
import { Button } from '../common/Button';
import { ScreenFooter } from '../common/ScreenFooter';

type Props = {
  threadKey: string;
};

/** Replaces the composer of an unavailable thread that has a draft or unsent items. */
export function DiscardUnsentFooter({ threadKey }: Props) {
  const hasUnsentContent = useHasUnsentContent(threadKey);
  if (!hasUnsentContent) return null;

  return (
    <ScreenFooter>
      <Button
        label={`Discard unsent ${parseThreadKey(threadKey).contentName}s`}
        variant="secondary"
        onPress={() => void discardThread(threadKey)}
      />
    </ScreenFooter>
  );
}
