import type { FieldValues } from 'react-hook-form';
import {
  TextField,
  type TextFieldProps,
} from '../../components/form/TextField';

export function LetterCodeField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
