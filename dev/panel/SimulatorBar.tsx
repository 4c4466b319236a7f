import dayjs from 'dayjs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { HStack } from '../../src/ui/Stack';
import { darkColors, fontFamily, spacing } from '../../src/ui/theme/tokens';
import { Touchable } from '../../src/ui/Touchable';
import type { Simulator } from '../Simulator';
import { getAppearance, LightGlow } from './LightGlow';
import { useRefresh } from './useRefresh';

const MAX_LIGHT_COUNT = 7;

interface SimulatorBarProps {
  simulator: Simulator;
  isOpen: boolean;
  onPress: () => void;
}

/** Opens and closes the panel, and shows one light of each room. It is dark in both themes. */
export function SimulatorBar({ simulator, isOpen, onPress }: SimulatorBarProps): ReactElement {
  useRefresh(250);
  const { mesh, clock } = simulator;
  const lights = mesh.rooms.flatMap(({ nodes }) => {
    const roomLights = nodes.filter((node) => node.isLight);
    return mesh.rooms.length === 1 ? roomLights : roomLights.slice(0, 1);
  });
  const Chevron = isOpen ? ChevronDown : ChevronUp;
  return (
    <SafeAreaView edges={isOpen ? ['top'] : ['bottom']} style={styles.background}>
      <Touchable
        role="button"
        label="Simulator"
        aria-expanded={isOpen}
        onPress={onPress}
        style={styles.bar}
      >
        <Text maxFontSizeMultiplier={1.2} style={styles.title}>
          Simulator
        </Text>
        <HStack gap="sm" fill>
          {lights.slice(0, MAX_LIGHT_COUNT).map((node) => (
            <LightGlow key={node.uuid} {...getAppearance(node)} size={10} />
          ))}
        </HStack>
        <Text maxFontSizeMultiplier={1.2} style={styles.time}>
          {dayjs(clock.getTimeMs()).format('ddd HH:mm')}
        </Text>
        <Chevron size={18} color={darkColors.textSecondary} />
      </Touchable>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: '#000000' },
  bar: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { fontFamily: fontFamily.semibold, fontSize: 13, color: darkColors.textPrimary },
  time: {
    fontFamily: fontFamily.regular,
    fontSize: 13,
    fontVariant: ['tabular-nums'],
    color: darkColors.textSecondary,
  },
});
