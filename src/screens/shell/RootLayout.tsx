import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useImportNavigation } from '../importFile/useImportNavigation';
import { ScreenStack } from './ScreenStack';

export function RootLayout(): ReactElement {
  useImportNavigation();
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <ScreenStack />
    </NavigationThemeProvider>
  );
}
