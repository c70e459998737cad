import type { TextStyle, ViewStyle } from 'react-native';

export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;
export type Space = keyof typeof space;

export const radius = {
  sm: 8,
  md: 12,
  lg: 16,
  sheet: 18,
  xl: 20,
  round: 999,
} as const;

export const typeScale = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '900' },
  hero: { fontSize: 32, lineHeight: 40, fontWeight: '900' },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 48;

export const MOTION_MS = 250;

/** Keeps lines a readable length on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} as const satisfies ViewStyle;

export const centered = {
  alignItems: 'center',
  justifyContent: 'center',
} as const satisfies ViewStyle;

export const circle = (size: number) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  ...centered,
});
