import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps, PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from './themes';

export type Appearance = 'system' | 'light' | 'dark';

// A control carries its own label, so a screen reader should skip the icon in it.
const settings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      color={color}
      size={size}
    />
  ),
};

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  return (
    <PaperProvider theme={dark ? darkTheme : lightTheme} settings={settings}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
