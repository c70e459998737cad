import type { FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Field } from './Field';
import { useField, type BoundProps } from './useField';

export type TextFieldProps<Values extends FieldValues, Output> = BoundProps<
  Values,
  Output
> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...input
}: TextFieldProps<Values, Output>) {
  const { field, error } = useField(control, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        {...input}
        ref={field.ref}
        label={label}
        accessibilityHint={error ?? hint}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={Boolean(error)}
      />
    </Field>
  );
}
