import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MIN_PASSWORD_LENGTH } from '../../utils/accountSchemas';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

type Props<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values>> & {
  autoComplete: 'current-password' | 'new-password';
};

export function PasswordField<Values extends FieldValues>(props: Props<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  const isNewPassword = props.autoComplete === 'new-password';

  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeSlashIcon : EyeIcon}
          size={22}
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.visibilityButton}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  visibilityButton: { marginRight: -10 },
});
