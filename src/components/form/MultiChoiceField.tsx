import type { FieldValues } from 'react-hook-form';
import { ChipGroup } from '../ChipGroup';
import type { ChoiceFieldProps } from './ChoiceField';
import { Field } from './Field';
import { useField } from './useField';

/** Its value lists the chosen options, in the order in which they are offered. */
export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...words
}: ChoiceFieldProps<Values, Output>) {
  const { field, error } = useField(control, name);
  return (
    <Field {...words} error={error}>
      <ChipGroup
        multiple
        label={words.label}
        options={options}
        value={Array.isArray(field.value) ? field.value : []}
        onChange={field.onChange}
      />
    </Field>
  );
}
