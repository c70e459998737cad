import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/scales';
import { Button, type ButtonProps } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  hint?: string;
  action?: ButtonProps;
}>;

export function Section({ title, hint, action, children }: Props) {
  return (
    <Stack>
      <Stack gap="xxs">
        <Row wrap justify="space-between">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {action && (
            <View style={styles.action}>
              <Button variant="quiet" compact {...action} />
            </View>
          )}
        </Row>
        {hint ? (
          <Text variant="small" muted>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The button keeps its full target without making the heading taller.
  action: { margin: -space.md },
});
