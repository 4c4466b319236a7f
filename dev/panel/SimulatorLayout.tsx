import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ElevatedTheme, useTheme } from '../../src/ui/theme/ThemeProvider';
import type { Simulator } from '../Simulator';
import { SimulatorBar } from './SimulatorBar';
import { SimulatorPanel } from './SimulatorPanel';

const SIDE_PANEL_MIN_WINDOW_WIDTH = 900;

interface SimulatorLayoutProps {
  simulator: Simulator;
  children: ReactNode;
}

/** The simulator takes space of its own, below the app or beside it, so that it covers no control. */
export function SimulatorLayout({ simulator, children }: SimulatorLayoutProps): ReactElement {
  const isWide = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const [isOpen, setIsOpen] = useState(isWide);
  const { colors } = useTheme();
  const isBeside = isOpen && isWide;
  const placement = isBeside ? styles.beside : [styles.below, isOpen && styles.belowOpen];
  return (
    <View style={[styles.fill, isBeside && styles.row]}>
      <View style={styles.fill}>{children}</View>
      <View style={[placement, { borderColor: colors.separator }]}>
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
  row: { flexDirection: 'row' },
  beside: { width: 390, borderLeftWidth: 1 },
  below: { borderTopWidth: 1 },
  belowOpen: { height: '46%' },
});
