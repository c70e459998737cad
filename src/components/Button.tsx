import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { centered, radius, space } from '../theme/scales';
import type { AppTheme } from '../theme/themes';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  /** Recolours the variant: a quiet red "Remove", an emerald "Approve". */
  tone?: Tone;
  icon?: IconName;
  /** Smaller type and padding, for a button inside a row or a card. */
  compact?: boolean;
  /** Shares a Row's width with its neighbours. */
  grow?: boolean;
  /** A compact quiet button's words line up with its neighbours, and its target spills over. */
  flush?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why beneath it. */
  disabledReason?: string;
  /** For when the label alone is ambiguous, as "Approve" is in a list. */
  accessibilityLabel?: string;
}

function paint(
  { colors, tones }: AppTheme,
  {
    variant = 'primary',
    tone,
    disabled,
  }: Pick<ButtonProps, 'variant' | 'tone' | 'disabled'>,
) {
  const shades = tones[tone ?? (variant === 'danger' ? 'red' : 'primary')];
  if (variant === 'quiet') {
    return { color: disabled ? colors.outline : shades.ink };
  }
  if (disabled) {
    return { backgroundColor: tones.neutral.tint, color: colors.outline };
  }
  return variant === 'secondary'
    ? { backgroundColor: shades.tint, color: shades.ink }
    : { backgroundColor: shades.fill, color: shades.onFill };
}

export function Button({
  label,
  onPress,
  variant,
  tone,
  icon,
  compact,
  grow,
  flush,
  busy,
  disabled,
  disabledReason,
  accessibilityLabel,
}: ButtonProps) {
  const unusable = disabled || Boolean(disabledReason);
  const { backgroundColor, color } = paint(useAppTheme(), {
    variant,
    tone,
    disabled: unusable,
  });
  return (
    <View style={[styles.frame, grow && styles.grow, flush && styles.flush]}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={busy}
        disabled={unusable || busy}
        onPress={onPress}
        style={[
          styles.button,
          variant !== 'quiet' && styles.filled,
          !compact && styles.roomy,
          { backgroundColor },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon name={icon} size={20} color={color} />
        )}
        <Text
          variant={compact ? 'label' : 'strong'}
          align="center"
          style={{ color }}
        >
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" muted align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs, maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  flush: { margin: -space.md },
  button: {
    ...centered,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  filled: { paddingHorizontal: space.lg },
  roomy: {
    minHeight: 52,
    paddingHorizontal: space.xl,
    borderRadius: radius.lg,
  },
});
