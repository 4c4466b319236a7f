import Footprints from 'lucide-react-native/icons/footprints';
import Sun from 'lucide-react-native/icons/sun';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isBatteryLow } from '../../commissioning/maintenance/deviceReads';
import { hasSensor, isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import type { IconSource } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Card } from '../../ui/rows/Card';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import type { Tone } from '../../ui/theme/tokens';
import { formatLux, formatPercent } from '../../ui/values/formatValues';
import { useZoneSession } from '../common/storeHooks';
import { getBatteryIcon } from '../devices/BatteryLevel';
import { describeOccupancy } from '../devices/deviceSummary';

const MIN_TILE_WIDTH = 130;

interface ReadingTileProps {
  label: string;
  icon: IconSource;
  /** Null while the device has not reported it. */
  value: string | null;
  tone?: Tone;
}

function ReadingTile({ label, icon, value, tone }: ReadingTileProps): ReactElement {
  const { textScale } = useTheme();
  const text = value ?? 'Unknown';
  return (
    <Card
      accessible
      aria-label={`${label}, ${text}`}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * textScale }]}
    >
      <IconTile icon={icon} tone={tone} light={value === null ? null : undefined} />
      <VStack gap="none">
        <Text variant="heading" color={value === null ? 'textSecondary' : 'textPrimary'} isTabular>
          {text}
        </Text>
        <Text variant="secondary">{label}</Text>
      </VStack>
    </Card>
  );
}

/** Live occupancy and illuminance, and the battery level, for a device that has them. */
export const DeviceReadings = observer(function DeviceReadings({
  device,
}: {
  device: Device;
}): ReactElement | null {
  const { live, devices } = useZoneSession();
  const { isOccupied, lux } = live.getDevice(device.id);
  const { batteryPct } = devices.getStatus(device.id);
  if (device.sensors.length === 0 && !isBatteryPowered(device)) return null;
  return (
    <HStack align="stretch" wrap>
      {hasSensor(device, 'motion') && (
        <ReadingTile
          label="Occupancy"
          icon={Footprints}
          value={isOccupied === null ? null : describeOccupancy(isOccupied)}
          tone={isOccupied ? 'success' : 'neutral'}
        />
      )}
      {hasSensor(device, 'lux') && (
        <ReadingTile label="Light level" icon={Sun} value={lux === null ? null : formatLux(lux)} />
      )}
      {isBatteryPowered(device) && (
        <ReadingTile
          label="Battery"
          icon={getBatteryIcon(batteryPct)}
          value={batteryPct === null ? null : formatPercent(batteryPct)}
          tone={isBatteryLow(batteryPct) ? 'warning' : 'neutral'}
        />
      )}
    </HStack>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
});
