import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppProviders } from './AppProviders';
import type { Services } from './services';
import { AppStore } from './stores/AppStore';
import { useTheme } from './ui/theme/ThemeProvider';
import { useAppFonts } from './ui/theme/useAppFonts';

const routeContext = require.context('./app', true, /\.tsx?$/);

interface AppProps {
  /** Read once, on mount. */
  services: Services;
  /** Multiplies font sizes on top of the system font scale. */
  extraTextScale?: number;
}

/** Each render of `ExpoRoot` resets the nested navigators, so a change of theme must not reach it. */
const Router = memo(function Router(): ReactElement {
  return <ExpoRoot context={routeContext} />;
});

/** The background covers the native root view, which is white on iOS in dark mode too. */
function Routes(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      onLayout={() => SplashScreen.hide()}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <Router />
    </View>
  );
}

export function App({ services, extraTextScale }: AppProps): ReactElement | null {
  const [app] = useState(() => new AppStore(services));
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <AppProviders app={app} extraTextScale={extraTextScale}>
      <Routes />
    </AppProviders>
  );
}
