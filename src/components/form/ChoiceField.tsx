import type { FieldValues } from 'react-hook-form';
import { ChipGroup, type Option, type OptionValue } from '../ChipGroup';
import { Field } from './Field';
import { useField, type BoundProps } from './useField';

export interface ChoiceFieldProps<Values extends FieldValues, Output>
  extends BoundProps<Values, Output> {
  options: readonly Option<OptionValue>[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...words
}: ChoiceFieldProps<Values, Output>) {
  const { field, error } = useField(control, name);
  return (
    <Field {...words} error={error}>
      <ChipGroup
        label={words.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
