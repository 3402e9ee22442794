import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

type Props = {
  message: string;
  align?: 'center';
};

export function ErrorText({ message, align }: Props) {
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="caption" color="danger" align={align}>
      {message}
    </AppText>
  );
}
