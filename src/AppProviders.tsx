import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppStoreContext } from './screens/common/storeHooks';
import type { AppStore } from './stores/AppStore';
import { OverlayProvider } from './ui/overlays/OverlayProvider';
import { ThemeProvider } from './ui/theme/ThemeProvider';

interface AppProvidersProps {
  app: AppStore | null;
  extraTextScale?: number;
  children: ReactNode;
}

/** Separate from `App` because screen tests render it around a router of their own. */
export function AppProviders({ app, extraTextScale, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider extraTextScale={extraTextScale}>
            <AppStoreContext value={app}>
              <OverlayProvider>{children}</OverlayProvider>
            </AppStoreContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
