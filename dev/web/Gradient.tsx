import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/services/platform';

export function Gradient({ colors, style, children }: GradientProps) {
  const [from, to] = colors;
  const fill = {
    backgroundColor: from,
    backgroundImage: `linear-gradient(to bottom right, ${from}, ${to})`,
  } as ViewStyle;
  return <View style={[style, fill]}>{children}</View>;
}
