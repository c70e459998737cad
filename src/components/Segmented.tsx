import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { centered, radius, space } from '../theme/scales';
import type { Option, OptionValue } from './ChipGroup';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends OptionValue> {
  /** For screen readers; it isn't shown. */
  label: string;
  options: readonly Omit<Option<Value>, 'disabled'>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        const tone = chosen ? 'primary' : 'neutral';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <Text variant="label" tone={tone} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radius.md + space.xxs,
    backgroundColor: tones.neutral.tint,
  },
  segment: {
    ...centered,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.card },
}));
