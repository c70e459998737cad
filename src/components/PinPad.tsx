import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useEased } from '../hooks/useEased';
import { makeStyles } from '../theme/makeStyles';
import { circle, space } from '../theme/scales';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LENGTH = 4;
const KEY_SIZE = 70;
const DIGITS = Array.from('1234567890');

interface Props {
  value: string;
  onChange(value: string): void;
  /** How many wrong PINs there have been. The dots shake each time that it grows. */
  failures?: number;
  disabled?: boolean;
}

function Dots({ entered, shake }: { entered: number; shake: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const translateX = useEased(1, {
    from: shake ? 0 : 1,
    duration: 600,
  }).interpolate({
    inputRange: [0, 0.25, 0.55, 0.8, 0.95, 1],
    outputRange: [0, -14, 12, -8, 4, 0],
  });
  return (
    <Animated.View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('common.pin.progress', { entered, length: LENGTH })}
      style={[styles.dots, { transform: [{ translateX }] }]}
    >
      {Array.from({ length: LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < entered && styles.dotFilled]}
        />
      ))}
    </Animated.View>
  );
}

export function PinPad({ value, onChange, failures = 0, disabled }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const enter = (digit: string) => {
    if (value.length < LENGTH) {
      onChange(value + digit);
    }
  };
  return (
    <Stack gap="xxl" align="center">
      <Dots key={failures} entered={value.length} shake={failures > 0} />
      <View style={[styles.keys, disabled && styles.disabled]}>
        {DIGITS.map(digit => (
          <Touchable
            key={digit}
            disabled={disabled}
            onPress={() => enter(digit)}
            style={[styles.key, styles.digit]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.6}>
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('common.pin.erase')}
          disabled={disabled}
          onPress={() => onChange(value.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={28} />
        </Touchable>
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  dots: { flexDirection: 'row', gap: space.xl },
  dot: { ...circle(20), borderWidth: 2, borderColor: colors.primary },
  dotFilled: { backgroundColor: colors.primary },
  keys: {
    width: 3 * KEY_SIZE + 2 * space.xl + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xl,
    rowGap: space.md,
  },
  key: circle(KEY_SIZE),
  digit: { backgroundColor: tones.primary.tint },
  disabled: { opacity: 0.4 },
}));
