import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, elevatedDarkColors, lightColors, type Colors } from './tokens';

const LARGE_TEXT_SCALE = 1.35;
const TABLET_MIN_WIDTH = 700;

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system font scale times `extraTextScale`. */
  textScale: number;
  /** True when a label and its value no longer fit side by side. */
  isLargeText: boolean;
  isTablet: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  /** Multiplies font sizes on top of the system font scale. */
  extraTextScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ extraTextScale = 1, children }: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { fontScale, width } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  const theme = useMemo(() => {
    const textScale = fontScale * extraTextScale;
    return {
      colors: isDark ? darkColors : lightColors,
      isDark,
      textScale,
      isLargeText: textScale >= LARGE_TEXT_SCALE,
      isTablet,
    };
  }, [isDark, extraTextScale, fontScale, isTablet]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives the contents of a sheet the colours of a raised layer. */
export function ElevatedTheme({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const elevatedTheme = useMemo(
    () => (theme.isDark ? { ...theme, colors: elevatedDarkColors } : theme),
    [theme],
  );
  return <ThemeContext value={elevatedTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}
