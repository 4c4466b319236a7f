import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';
import { isBatteryLow } from '../../commissioning/maintenance/deviceReads';
import { Icon, type IconSource } from '../../ui/Icon';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { formatPercent } from '../../ui/values/formatValues';

const FULL_BATTERY_PCT = 75;

export function getBatteryIcon(batteryPct: number | null): IconSource {
  if (isBatteryLow(batteryPct)) return BatteryLow;
  return batteryPct !== null && batteryPct >= FULL_BATTERY_PCT ? BatteryFull : BatteryMedium;
}

export function BatteryLevel({ batteryPct }: { batteryPct: number }): ReactElement {
  const color = isBatteryLow(batteryPct) ? 'warning' : 'textSecondary';
  return (
    <HStack gap="xs">
      <Icon source={getBatteryIcon(batteryPct)} size={20} color={color} />
      <Text variant="secondary" color={color} maxScale={1.3} isTabular>
        {formatPercent(batteryPct)}
      </Text>
    </HStack>
  );
}
