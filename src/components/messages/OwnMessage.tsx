import type { Message } from '../../types/api.generated';
import { VoicePlayer } from '../voice/VoicePlayer';
import { bubbleStyles } from './bubbleStyles';
import { OwnTextBubble } from './OwnTextBubble';
import { SharedLookCard } from './SharedLookCard';

type Props = {
  message: Message;
};

export function OwnMessage({ message }: Props) {
  if (message.body !== null) return <OwnTextBubble body={message.body} />;
  if (message.kind === 'look') return <SharedLookCard look={message.look} />;
  return <VoicePlayer clip={message} isProtected style={bubbleStyles.ownVoice} />;
}
