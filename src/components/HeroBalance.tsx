import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../domain/money';
import { radius, space } from '../theme/scales';
import { Amount } from './Amount';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = PropsWithChildren<{
  label: string;
  cents: number;
  hint?: string;
  /** A button beside the amount. Children go beneath it. */
  action?: ReactNode;
}>;

export function HeroBalance({ label, cents, hint, action, children }: Props) {
  return (
    <Card variant="tinted" style={styles.hero}>
      <Row wrap justify="space-between">
        <Stack
          accessible
          role="group"
          aria-label={`${label} ${formatMoney(cents)}`}
          gap="xxs"
          style={styles.balance}
        >
          <Text variant="small" muted>
            {label}
          </Text>
          <Amount
            cents={cents}
            variant="hero"
            tone="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
          />
        </Stack>
        {action}
      </Row>
      {hint ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.xxl, borderRadius: radius.xl },
  balance: { maxWidth: '100%' },
});
