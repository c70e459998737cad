import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { circle, TOUCH_TARGET } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'tinted' | 'filled';
  tone?: Tone;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'neutral',
  badge,
  disabled,
}: Props) {
  const { t } = useTranslation();
  const { ink, tint, fill, onFill } = useAppTheme().tones[tone];
  const backgroundColor = { plain: undefined, tinted: tint, filled: fill }[
    variant
  ];
  return (
    <Touchable
      aria-label={badge ? t('common.withBadge', { label, badge }) : label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled]}
    >
      <View>
        <Icon name={icon} color={variant === 'filled' ? onFill : ink} />
        {badge ? <CountBadge count={badge} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: circle(TOUCH_TARGET),
  disabled: { opacity: 0.4 },
});
