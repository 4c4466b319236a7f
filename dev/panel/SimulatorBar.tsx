import dayjs from 'dayjs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Touchable } from '../../src/ui/inputs/Touchable';
import { HStack } from '../../src/ui/Stack';
import { darkColors, fontFamily, spacing } from '../../src/ui/theme/tokens';
import type { SimulatedMesh } from '../../test/fakes/mesh/SimulatedMesh';
import type { SimulatedNode } from '../../test/fakes/mesh/SimulatedNode';
import type { Simulator } from '../Simulator';
import { getAppearance, LightGlow } from './LightGlow';
import { usePolledState } from './usePolledState';

const MAX_LIGHT_COUNT = 7;

interface SimulatorBarProps {
  simulator: Simulator;
  isOpen: boolean;
  onPress: () => void;
}

function listSampleLights({ rooms }: SimulatedMesh): SimulatedNode[] {
  const lightsPerRoom = rooms.length === 1 ? MAX_LIGHT_COUNT : 1;
  return rooms
    .slice(0, MAX_LIGHT_COUNT)
    .flatMap(({ nodes }) => nodes.filter((node) => node.isLight).slice(0, lightsPerRoom));
}

/** Opens and closes the panel, and shows one light of each room. It is dark in both themes. */
export function SimulatorBar({ simulator, isOpen, onPress }: SimulatorBarProps): ReactElement {
  const { mesh, clock } = simulator;
  const formatTime = (): string => dayjs(clock.getTimeMs()).format('ddd HH:mm');
  usePolledState(() => [formatTime(), listSampleLights(mesh).map(getAppearance)]);
  const Chevron = isOpen ? ChevronDown : ChevronUp;
  return (
    <SafeAreaView edges={isOpen ? [] : ['bottom']} style={styles.background}>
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
          {listSampleLights(mesh).map((node) => (
            <LightGlow key={node.uuid} {...getAppearance(node)} size={10} />
          ))}
        </HStack>
        <Text maxFontSizeMultiplier={1.2} style={styles.time}>
          {formatTime()}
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
