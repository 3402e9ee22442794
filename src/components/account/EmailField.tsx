import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '../common/FormTextField';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  'label'
>;

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  return (
    <FormTextField
      label="E-mail"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
