import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';

export type IconName = MaterialDesignIconsIconName;

/** The icon that a record names, or a star if this build doesn't have it. */
export const storedIcon = (name: string): IconName =>
  name in glyphs ? (name as IconName) : 'star';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour, for an icon on a filled surface. */
  color?: string;
}

/** Always decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 24, tone = 'neutral', color }: Props) {
  const { tones } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? tones[tone].ink}
    />
  );
}
