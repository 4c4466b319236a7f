import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElevatedTheme, useTheme } from '../../src/ui/theme/ThemeProvider';
import type { Simulator } from '../Simulator';
import { SimulatorBar } from './SimulatorBar';
import { SimulatorPanel } from './SimulatorPanel';

interface SimulatorLayoutProps {
  simulator: Simulator;
  children: ReactNode;
}

/** The simulator sits below the app, so that it covers no control and the app keeps the window's width. */
export function SimulatorLayout({ simulator, children }: SimulatorLayoutProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { colors } = useTheme();
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      <View style={[styles.simulator, isOpen && styles.open, { borderColor: colors.separator }]}>
        <ElevatedTheme>
          <SimulatorBar simulator={simulator} isOpen={isOpen} onPress={() => setIsOpen(!isOpen)} />
          {isOpen && <SimulatorPanel simulator={simulator} />}
        </ElevatedTheme>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  simulator: { borderTopWidth: 1 },
  open: { height: '46%' },
});
