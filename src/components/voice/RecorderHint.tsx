import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RecorderOutcome, VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { MAX_CLIP_DURATION_SEC } from '../../services/audio/recording';
import { formatQuantity, joinDetails } from '../../utils/format';
import { AppText } from '../common/AppText';

const COUNTDOWN_START_SEC = 10;

const HINT_BY_OUTCOME: Record<RecorderOutcome, string> = {
  permissionGranted: 'Microphone is on. Hold the mic to record.',
  tooShort: 'Too short. Record for at least 1 second.',
  failed: "That didn't record. Check that no call is using the microphone.",
};

type Props = {
  recorder: VoiceRecorder;
  isHeld: boolean;
};

export function RecorderHint({ recorder: { phase, progress, outcome }, isHeld }: Props) {
  if (phase === 'idle') return outcome && <OutcomeHint outcome={outcome} />;

  const remainingSec = Math.ceil(MAX_CLIP_DURATION_SEC - progress.durationSec);
  // Not announced, because the microphone would record the screen reader.
  const instruction = joinDetails(
    isHeld ? 'Release to preview' : 'Tap stop to preview',
    remainingSec <= COUNTDOWN_START_SEC ? `${formatQuantity(remainingSec, 'second')} left` : null,
  );

  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {phase === 'saving' ? 'Preparing your preview…' : instruction}
    </AppText>
  );
}

function OutcomeHint({ outcome }: { outcome: RecorderOutcome }) {
  useAnnouncement(HINT_BY_OUTCOME[outcome]);

  return (
    <AppText
      role="alert"
      variant="captionStrong"
      color={outcome === 'failed' ? 'danger' : 'text'}
      align="center"
    >
      {HINT_BY_OUTCOME[outcome]}
    </AppText>
  );
}
