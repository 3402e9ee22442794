import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import {
  type ProductFields,
  removeTextBeforeLink,
  upperCaseCouponCode,
} from '../../utils/productForm';
import { FormTextField } from '../common/FormTextField';
import { PasteLinkButton } from './PasteLinkButton';

type Props = {
  form: UseFormReturn<ProductFields>;
  onSubmit: () => void;
};

export function ProductFormFields({ form: { control, setFocus, setValue }, onSubmit }: Props) {
  function getNextKeyProps(nextField: keyof ProductFields) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextField),
    } as const;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="url"
        label="Link"
        placeholder="https://"
        keyboardType="url"
        transformText={removeTextBeforeLink}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <PasteLinkButton
            onPaste={(link) => setValue('url', link, { shouldValidate: true, shouldTouch: true })}
          />
        }
        {...getNextKeyProps('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label="Product name"
        {...getNextKeyProps('brand')}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="brand"
          label="Brand (optional)"
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.column}
          {...getNextKeyProps('priceText')}
        />
        <FormTextField
          control={control}
          name="priceText"
          label="Price (optional)"
          keyboardType="numbers-and-punctuation"
          style={styles.column}
          {...getNextKeyProps('couponCode')}
        />
      </View>
      <FormTextField
        control={control}
        name="couponCode"
        label="Coupon code (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        transformText={upperCaseCouponCode}
        onSubmitEditing={onSubmit}
        leading={
          <View style={styles.couponIcon}>
            <TicketIcon size={20} color={colors.text} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  couponIcon: { marginRight: spacing.sm },
});
