import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatMoney, plainAmount } from '../../../domain/money';
import { typeScale } from '../../theme/scales';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { TextField, type TextFieldProps } from './TextField';
import { useField } from './useField';

type Props<Values extends FieldValues, Output> = TextFieldProps<
  Values,
  Output
> & {
  /** Amounts in cents that one tap fills in. */
  quickPicks?: readonly number[];
};

/** Its value is the text as typed. The form's schema turns that into cents. */
export function AmountField<Values extends FieldValues, Output>({
  quickPicks,
  ...text
}: Props<Values, Output>) {
  const { field } = useField(text.control, text.name);
  return (
    <Stack gap="sm">
      <TextField
        icon="currency-usd"
        inputMode="decimal"
        placeholder={plainAmount(0)}
        autoComplete="off"
        style={[styles.amount, Boolean(field.value) && styles.typed]}
        {...text}
      />
      {quickPicks && (
        <Row gap="sm" wrap>
          {quickPicks.map(cents => (
            <Chip
              key={cents}
              grow
              label={formatMoney(cents)}
              selected={field.value === plainAmount(cents)}
              onPress={() => field.onChange(plainAmount(cents))}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: typeScale.title.fontSize },
  // The placeholder stays light, or it would pass for an amount.
  typed: { fontWeight: '700' },
});
