import type { PropsWithChildren } from 'react';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { FieldError } from './FieldError';

type Props = PropsWithChildren<{
  label: string;
  hint?: string;
  error?: string;
}>;

/** A label over any control, and beneath it the error, or else the hint. */
export function Field({ label, hint, error, children }: Props) {
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError text={error} />
      {hint && !error ? (
        <Text variant="caption" muted>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
