import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';
import { Divider } from './Divider';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  /** `list` holds rows with a line between them; `edged` is a child's card. */
  variant?: 'plain' | 'list' | 'edged' | 'tinted';
  /** The colour of the edge or the tint. */
  tone?: Tone;
  /** A card that can be pressed must hold no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}>;

const divided = (rows: ReactNode) =>
  Children.toArray(rows)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));

export function Card({
  variant = 'plain',
  tone = 'primary',
  onPress,
  accessibilityLabel,
  style,
  children,
}: Props) {
  const styles = useStyles();
  const { accent, tint } = useAppTheme().tones[tone];
  const look = {
    plain: null,
    list: styles.list,
    edged: [styles.edged, { borderLeftColor: accent }],
    tinted: { backgroundColor: tint, borderColor: tint },
  }[variant];
  const shared = {
    'aria-label': accessibilityLabel,
    style: [styles.card, variant !== 'tinted' && styles.lifted, look, style],
    children: variant === 'list' ? divided(children) : children,
  };
  return onPress ? (
    <Touchable {...shared} onPress={onPress} />
  ) : (
    <View {...shared} role={accessibilityLabel ? 'group' : undefined} />
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  lifted: { boxShadow: shadows.card },
  list: { gap: 0, paddingVertical: space.xs },
  edged: { borderRadius: radius.xl, borderLeftWidth: 5 },
}));
