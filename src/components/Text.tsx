import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { typeScale, type TextVariant } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  muted?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone,
  muted,
  align,
  style,
  ...rest
}: TextProps) {
  const { colors, tones } = useAppTheme();
  const plain = muted ? colors.muted : colors.text;
  const color = tone ? tones[tone].ink : plain;
  return (
    <NativeText
      {...rest}
      style={[styles.text, styles[variant], { color, textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1, maxWidth: '100%' },
});
