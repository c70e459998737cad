import { View } from 'react-native';
import { pickFor } from '../theme/pickFor';
import { circle } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';
import { useLargeText } from '../theme/useLargeText';
import { Text } from './Text';

export const AVATAR_TONES = [
  'indigo',
  'emerald',
  'amber',
  'cyan',
  'primary',
] as const;

export interface AvatarProps {
  id: string;
  name: string;
  size?: number;
  /** By default it follows from the id, so it is the same on every screen and device. */
  tone?: Tone;
}

/** Decorative: the name belongs beside it, and gets its room in large text. */
export function Avatar({
  id,
  name,
  size = 44,
  tone = pickFor(id, AVATAR_TONES),
}: AvatarProps) {
  const { fill, onFill } = useAppTheme().tones[tone];
  const [initial] = Array.from(name.trim().normalize().toUpperCase());
  return useLargeText() ? null : (
    <View aria-hidden style={[circle(size), { backgroundColor: fill }]}>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ color: onFill, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}
