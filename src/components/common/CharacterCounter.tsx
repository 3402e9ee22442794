import { countCharacters } from '../../utils/text';
import { AppText } from './AppText';

type Props = {
  text: string;
  maxCharacterCount: number;
};

export function CharacterCounter({ text, maxCharacterCount }: Props) {
  const characterCount = countCharacters(text);

  return (
    <AppText
      variant="caption"
      color={characterCount > maxCharacterCount ? 'danger' : 'textSecondary'}
    >
      {characterCount}/{maxCharacterCount}
    </AppText>
  );
}
