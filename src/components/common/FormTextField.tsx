import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites the text as it is typed. */
  transformText?: (text: string) => string;
};

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  transformText,
  error,
  ...props
}: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => onChange(transformText ? transformText(text) : text)}
      onBlur={onBlur}
      {...props}
    />
  );
}
