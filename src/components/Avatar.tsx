import { View } from 'react-native';
import { pickFor } from '../theme/pickFor';
import { circle } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';
import { Text } from './Text';

/** A person's colour, the same on every screen and device. */
export const personTone = (id: string) =>
  pickFor<Tone>(id, ['indigo', 'emerald', 'amber', 'cyan', 'primary']);

interface Props {
  id: string;
  name: string;
  size?: number;
}

/** Decorative: the name belongs beside it. */
export function Avatar({ id, name, size = 44 }: Props) {
  const { fill, onFill } = useAppTheme().tones[personTone(id)];
  const [initial] = Array.from(name.trim().normalize().toUpperCase());
  return (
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
