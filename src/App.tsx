import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppProviders } from './AppProviders';
import { routeContext } from './routeContext';
import { LaunchErrorScreen } from './screens/shell/LaunchErrorScreen';
import type { AppLauncher } from './stores/AppLauncher';
import { useTheme } from './ui/theme/ThemeProvider';
import { useAppFonts } from './ui/theme/useAppFonts';

interface AppProps {
  /** Read once, on mount. */
  launcher: AppLauncher;
  /** Multiplies font sizes on top of the system font scale. */
  extraTextScale?: number;
}

/** Each render of `ExpoRoot` resets the nested navigators, so a change of theme must not reach it. */
const Router = memo(function Router(): ReactElement {
  return <ExpoRoot context={routeContext} />;
});

/** The background covers the native root view, which is white on iOS in dark mode too. */
function RootView({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View
      onLayout={() => SplashScreen.hide()}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

export function App({ launcher, extraTextScale }: AppProps): ReactElement | null {
  const [launch, setLaunch] = useState(() => launcher.launchApp());
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  const retryLaunch = (): boolean => {
    const nextLaunch = launcher.launchApp();
    setLaunch(nextLaunch);
    return nextLaunch.app !== null;
  };
  return (
    <AppProviders app={launch.app} extraTextScale={extraTextScale}>
      <RootView>
        {launch.app ? <Router /> : <LaunchErrorScreen error={launch.error} onRetry={retryLaunch} />}
      </RootView>
    </AppProviders>
  );
}
