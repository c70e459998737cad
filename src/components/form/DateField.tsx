import type { FieldValues } from 'react-hook-form';
import { usePlatform } from '../../hooks/usePlatform';
import type { DateInputProps } from '../../services/platform';
import { Field } from './Field';
import { useField, type BoundProps } from './useField';

type Props<Values extends FieldValues, Output> = BoundProps<Values, Output> &
  Partial<Pick<DateInputProps, 'mode' | 'min' | 'max'>>;

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode = 'date',
  ...range
}: Props<Values, Output>) {
  const { DateInput } = usePlatform();
  const { field, error } = useField(control, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput
        {...range}
        mode={mode}
        label={label}
        value={String(field.value ?? '')}
        onChange={field.onChange}
      />
    </Field>
  );
}
