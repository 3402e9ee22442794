import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';

import { IconCircle } from '../common/IconCircle';
import { Notice } from '../common/Notice';

const NOTICES = {
  under_review: {
    title: 'Under review',
    message: 'This look was reported. Only you can see it until a moderator has checked it.',
    background: 'accentMuted',
  },
  removed: {
    title: 'Removed',
    message: 'A moderator removed this look for breaking the community rules. Only you can see it.',
    background: 'dangerMuted',
  },
} as const;

type Props = {
  reason: keyof typeof NOTICES;
};

export function HiddenLookNotice({ reason }: Props) {
  return <Notice {...NOTICES[reason]} leading={<IconCircle icon={EyeSlashIcon} />} />;
}
