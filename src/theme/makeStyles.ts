import { StyleSheet } from 'react-native';
import type { AppTheme } from './themes';
import { useAppTheme } from './useAppTheme';

/** Gives a hook for a stylesheet that is built once per theme, however many components use it. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    theme: AppTheme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const sheets = new WeakMap<AppTheme, Styles>();
  return function useStyles(): Styles {
    const theme = useAppTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
