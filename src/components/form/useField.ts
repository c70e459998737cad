import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { readCause } from '../../../domain/refusal';
import { describeCause } from '../../i18n/describeCause';

/** `Output` is what the form's schema makes of its values, such as cents from typed text. */
export interface BoundProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A form's field, with its error in words. */
export function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return {
    field,
    error: message ? describeCause(readCause(message)) : undefined,
  };
}
