import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { Button } from '../src/ui/inputs/Button';
import { ProgressRing } from '../src/ui/status/ProgressRing';
import { Text } from '../src/ui/Text';
import { ThemeProvider, useTheme } from '../src/ui/theme/ThemeProvider';
import { spacing } from '../src/ui/theme/tokens';
import { useAppFonts } from '../src/ui/theme/useAppFonts';
import { SimulatorLayout } from './panel/SimulatorLayout';
import type { SimulatorLaunch } from './SimulatorLaunch';

interface DevAppProps {
  launch: SimulatorLaunch;
}

/** The real app on simulated services, with the simulator panel below it. */
export function DevApp({ launch }: DevAppProps): ReactElement | null {
  if (!useAppFonts()) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <LaunchContent launch={launch} />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const LaunchContent = observer(function LaunchContent({ launch }: DevAppProps): ReactElement {
  const { status, options, host } = launch;
  if (status.type === 'building') {
    const text = `${Math.round(status.progress * 100)}%`;
    return (
      <CenteredPage>
        <ProgressRing label="Setting up" progress={status.progress} text={text} size={96} />
        <Text variant="secondary">Setting up the simulated building</Text>
      </CenteredPage>
    );
  }
  if (status.type === 'failed') {
    return (
      <CenteredPage>
        <Text variant="heading">The simulator did not start</Text>
        <Text variant="secondary" align="center" selectable>
          {status.message}
        </Text>
        <Button label="Start with a fresh install" onPress={() => host.restart('fresh')} />
      </CenteredPage>
    );
  }
  const app = <App launcher={status.simulator.launcher} extraTextScale={launch.textScale} />;
  if (options.isPanelHidden) return app;
  return <SimulatorLayout simulator={status.simulator}>{app}</SimulatorLayout>;
});

function CenteredPage({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.page, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
