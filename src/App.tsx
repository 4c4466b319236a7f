import { ExpoRoot } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import type { Services } from './services';
import { AppStore } from './stores/AppStore';
import { useAppFonts } from './ui/theme/useAppFonts';

const routeContext = require.context('./app', true, /\.tsx?$/);

interface AppProps {
  /** Read once, on mount. */
  services: Services;
  /** Multiplies font sizes on top of the system font scale. */
  extraTextScale?: number;
}

export function App({ services, extraTextScale }: AppProps): ReactElement | null {
  const [app] = useState(() => new AppStore(services));
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <AppProviders app={app} extraTextScale={extraTextScale}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
