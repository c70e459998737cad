import type { PropsWithChildren } from 'react';
import { useLargeText } from '../theme/useLargeText';
import { Row } from './Row';
import { Text } from './Text';

/** A title with an amount at its right. In large text the amount moves down, sooner than break a word. */
export function TitleLine({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Row
      wrap={useLargeText()}
      gap="sm"
      align="flex-start"
      justify="space-between"
    >
      <Text variant="strong">{title}</Text>
      {children}
    </Row>
  );
}
