import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SegmentedControl } from '../../src/ui/SegmentedControl';
import { useTheme } from '../../src/ui/theme/ThemeProvider';
import { spacing } from '../../src/ui/theme/tokens';
import type { Simulator } from '../Simulator';
import { PhoneControls } from './PhoneControls';
import { RoomCard } from './RoomCard';
import { SiteControls } from './SiteControls';

const TABS = [
  { value: 'rooms', label: 'Rooms' },
  { value: 'phone', label: 'Phone' },
  { value: 'site', label: 'Site' },
] as const;

export function SimulatorPanel({ simulator }: { simulator: Simulator }): ReactElement {
  const { colors } = useTheme();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('rooms');
  const Controls = tab === 'phone' ? PhoneControls : SiteControls;
  return (
    <SafeAreaView edges={['bottom']} style={[styles.panel, { backgroundColor: colors.background }]}>
      <View style={styles.tabs}>
        <SegmentedControl label="Simulator section" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'rooms' ? (
        <FlashList
          data={simulator.mesh.rooms}
          keyExtractor={(room) => room.name}
          renderItem={({ item }) => <RoomCard room={item} />}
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
  tabs: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.md },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
