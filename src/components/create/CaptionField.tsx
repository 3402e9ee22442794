import { getCaptionError, MAX_CAPTION_LENGTH } from '../../utils/lookEditing';
import { TextField } from '../common/TextField';

type Props = {
  caption: string;
  onChange: (caption: string) => void;
};

export function CaptionField({ caption, onChange }: Props) {
  return (
    <TextField
      multiline
      label="Caption"
      placeholder="Say something about this look"
      value={caption}
      maxCharacterCount={MAX_CAPTION_LENGTH}
      error={getCaptionError(caption)}
      onChangeText={onChange}
    />
  );
}
