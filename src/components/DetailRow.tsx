import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/scales';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  /** Text, or a part such as an Amount or a Tag. */
  value: ReactNode;
  /** For the line that sums the others. */
  total?: boolean;
}

export function DetailRow({ label, value, total }: Props) {
  return (
    <Row accessible wrap gap="xxs" justify="flex-end">
      <Text
        variant={total ? 'strong' : 'body'}
        muted={!total}
        style={styles.label}
      >
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="strong">{value}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, paddingRight: space.md },
});
