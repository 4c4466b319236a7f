import { useRecyclingState } from '@shopify/flash-list';
import Footprints from 'lucide-react-native/icons/footprints';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../src/ui/inputs/Chip';
import { Card } from '../../src/ui/rows/Card';
import { HStack } from '../../src/ui/Stack';
import { Text } from '../../src/ui/Text';
import { darkColors, radius, spacing } from '../../src/ui/theme/tokens';
import type { SimulatedNode } from '../../test/fakes/mesh/SimulatedNode';
import type { SimulatedRoom } from '../../test/fakes/mesh/SimulatedRoom';
import { ChipGroup } from './ChipGroup';
import { NodeButton } from './NodeButton';
import { NodeControls } from './NodeControls';
import { usePolledState } from './usePolledState';

const DAYLIGHT_STEPS_LUX = [150, 300, 600, 1500];

export function RoomCard({
  room,
  children,
}: {
  room: SimulatedRoom;
  children: ReactNode;
}): ReactElement {
  usePolledState(() => [
    room.isOccupied,
    room.daylightLux,
    room.nodes.length,
    Math.round(room.getLux()),
  ]);
  const [selectedNode, selectNode] = useRecyclingState<SimulatedNode | null>(null, [room]);
  const nextDaylightLux = DAYLIGHT_STEPS_LUX.find((lux) => lux > room.daylightLux) ?? 0;
  return (
    <Card style={styles.card}>
      <HStack justify="space-between">
        <Text variant="row">{room.name}</Text>
        <Text variant="secondary" isTabular>
          {Math.round(room.getLux())} lux
        </Text>
      </HStack>
      <HStack gap="none" wrap style={styles.ceiling}>
        {room.nodes.map((node) => (
          <NodeButton
            key={node.uuid}
            node={node}
            isSelected={node === selectedNode}
            onPress={() => selectNode(node === selectedNode ? null : node)}
          />
        ))}
      </HStack>
      {selectedNode ? (
        <NodeControls node={selectedNode} />
      ) : (
        <ChipGroup>
          <Chip
            isRaised
            icon={Footprints}
            label="Motion"
            accessibilityLabel={`Motion in ${room.name}`}
            onPress={() => room.triggerMotion()}
          />
          <Chip
            isRaised
            icon={Users}
            label="Occupied"
            accessibilityLabel={`${room.name} occupied`}
            isSelected={room.isOccupied}
            onPress={() => room.setOccupied(!room.isOccupied)}
          />
          <Chip
            isRaised
            icon={Sun}
            label={`${room.daylightLux} lux`}
            accessibilityLabel={`Daylight in ${room.name}: ${room.daylightLux} lux`}
            onPress={() => room.setDaylight(nextDaylightLux)}
          />
        </ChipGroup>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  ceiling: {
    padding: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: darkColors.background,
  },
});
