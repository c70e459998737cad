import { StyleSheet } from 'react-native';
import { formatMoney } from '../../domain/money';
import { Text, type TextProps } from './Text';

interface Props extends Omit<TextProps, 'children'> {
  cents: number;
  /** Money coming in gets a plus and turns emerald. */
  signed?: boolean;
  /** Struck out, for money that never moved. */
  voided?: boolean;
}

export function Amount({ cents, signed, voided, style, ...text }: Props) {
  const gain = signed && cents > 0;
  return (
    <Text
      variant="strong"
      tone={gain && !voided ? 'emerald' : undefined}
      muted={voided}
      {...text}
      style={[styles.amount, voided && styles.voided, style]}
    >
      {`${gain ? '+' : ''}${formatMoney(cents)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  voided: { textDecorationLine: 'line-through' },
});
