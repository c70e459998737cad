import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** For a parent who chooses a PIN. It shows the digits, so that no slip goes unseen. */
export function PinField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return (
    <TextField
      icon="dialpad"
      inputMode="numeric"
      autoComplete="off"
      {...props}
    />
  );
}
