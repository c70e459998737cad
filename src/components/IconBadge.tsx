import { View } from 'react-native';
import { circle, radius } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'circle' | 'tile';
}

export function IconBadge({
  icon,
  tone = 'primary',
  size = 44,
  shape = 'circle',
}: Props) {
  const { tones } = useAppTheme();
  return (
    <View
      style={[
        circle(size),
        shape === 'tile' && { borderRadius: radius.md },
        { backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.53)} />
    </View>
  );
}
