import { Tabs } from 'expo-router/js-tabs';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { TabBar, type Tab } from '../../ui/screen/TabBar';
import { useZoneSession } from '../common/storeHooks';

const TABS: Tab[] = [
  { name: 'index', label: 'Groups', icon: LayoutGrid },
  { name: 'devices', label: 'Devices', icon: Lightbulb },
  { name: 'scenes', label: 'Scenes', icon: Sparkles },
  { name: 'timers', label: 'Timers', icon: Clock },
  { name: 'more', label: 'More', icon: Ellipsis },
];

export function ZoneTabsLayout(): ReactElement {
  const { zoneId } = useZoneSession();
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name, { zoneId })}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} initialParams={{ zoneId }} />
      ))}
    </Tabs>
  );
}
