import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { FieldError } from './FieldError';
import { useField, type BoundProps } from './useField';

type Props<Values extends FieldValues, Output> = BoundProps<Values, Output> &
  Pick<SwitchRowProps, 'icon' | 'tone'>;

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...row
}: Props<Values, Output>) {
  const { field, error } = useField(control, name);
  return (
    <View>
      <SwitchRow
        {...row}
        title={label}
        description={hint}
        value={Boolean(field.value)}
        onChange={field.onChange}
      />
      <FieldError text={error} />
    </View>
  );
}
