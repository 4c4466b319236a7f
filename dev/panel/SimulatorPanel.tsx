import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SegmentedControl } from '../../src/ui/inputs/SegmentedControl';
import { useTheme } from '../../src/ui/theme/ThemeProvider';
import { spacing } from '../../src/ui/theme/tokens';
import type { Simulator } from '../Simulator';
import { KineticSwitchControls } from './KineticSwitchControls';
import { PhoneControls } from './PhoneControls';
import { RoomCard } from './RoomCard';
import { SiteControls } from './SiteControls';

const MIN_ROOM_WIDTH = 380;

const TABS = [
  { value: 'rooms', label: 'Rooms' },
  { value: 'phone', label: 'Phone' },
  { value: 'site', label: 'Site' },
] as const;

export function SimulatorPanel({ simulator }: { simulator: Simulator }): ReactElement {
  const { colors } = useTheme();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('rooms');
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_ROOM_WIDTH));
  const Controls = tab === 'phone' ? PhoneControls : SiteControls;
  return (
    <SafeAreaView edges={['bottom']} style={[styles.panel, { backgroundColor: colors.background }]}>
      <View style={styles.tabs}>
        <SegmentedControl label="Simulator section" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'rooms' ? (
        <FlashList
          data={simulator.mesh.rooms}
          masonry
          numColumns={columnCount}
          keyExtractor={(room) => room.name}
          renderItem={({ item }) => (
            <RoomCard room={item}>
              {simulator.mesh.kineticSwitches
                .filter(({ specification }) => specification.room === item.name)
                .map((each) => (
                  <KineticSwitchControls
                    key={each.label}
                    kineticSwitch={each}
                    scanner={simulator.scanner}
                  />
                ))}
            </RoomCard>
          )}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.controls}>
          <Controls simulator={simulator} />
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  tabs: { maxWidth: 420, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.sm },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
