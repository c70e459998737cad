import { makeStyles } from '../theme/makeStyles';
import { centered, radius, space } from '../theme/scales';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  disabled?: boolean;
  /** Shares a Row's width with its neighbours. */
  grow?: boolean;
  /** The long form of a short label: "Monday" for "Mon". */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  disabled,
  grow,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const { colors, tones } = useAppTheme();
  const color = selected ? tones.emerald.onFill : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        grow && styles.grow,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  chip: {
    ...centered,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.card,
  },
  grow: { flexGrow: 1, paddingHorizontal: space.xs },
  selected: {
    borderColor: tones.emerald.fill,
    backgroundColor: tones.emerald.fill,
  },
  disabled: { opacity: 0.4 },
}));
