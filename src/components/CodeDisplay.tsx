import { StyleSheet } from 'react-native';
import { spacedCode } from '../../domain/codes';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

/** A code to be read out or copied by hand. */
export function CodeDisplay({ label, code }: { label: string; code: string }) {
  return (
    <Card variant="tinted" accessibilityLabel={label}>
      <Stack gap="xs" align="center">
        <Text variant="label" muted>
          {label}
        </Text>
        <Text
          selectable
          variant="hero"
          tone="primary"
          align="center"
          style={styles.code}
        >
          {spacedCode(code)}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
