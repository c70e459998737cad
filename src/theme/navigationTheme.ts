import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { AppTheme } from './themes';

export const navigationTheme = ({ dark, colors, tones }: AppTheme): Theme => ({
  dark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
    notification: tones.red.fill,
  },
});
