import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { type Control, useWatch } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';

import { useHandleAvailability } from '../../queries/handles';
import { colors } from '../../styles/colors';
import { HANDLE_HINT, normalizeHandle, type ProfileValues } from '../../utils/accountSchemas';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/FormTextField';

type Props = {
  control: Control<ProfileValues>;
  onSubmitEditing: () => void;
};

export function HandleField({ control, onSubmitEditing }: Props) {
  const availability = useHandleAvailability(useWatch({ control, name: 'handle' }));

  return (
    <FormTextField
      control={control}
      name="handle"
      label="Handle"
      hint={HANDLE_HINT}
      error={availability === 'taken' ? 'This handle is taken' : undefined}
      transformText={normalizeHandle}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmitEditing}
      leading={
        <AppText aria-hidden variant="input" color="textSecondary">
          @
        </AppText>
      }
      trailing={
        <>
          {availability === 'checking' && (
            <ActivityIndicator aria-label="Checking handle" color={colors.textSecondary} />
          )}
          {availability === 'available' && (
            <View accessible role="img" aria-label="Handle is available">
              <CheckCircleIcon size={22} weight="fill" color={colors.success} />
            </View>
          )}
        </>
      }
    />
  );
}
