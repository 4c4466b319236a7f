import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { Row } from '../../ui/rows/Row';
import { useZoneSession } from '../common/storeHooks';

/** Discover's way to a switch that no Bluetooth scan finds. */
export function AddSwitchRow({ groupId }: { groupId: string | undefined }): ReactElement {
  const { zoneId } = useZoneSession();
  const params = { zoneId, ...(groupId !== undefined && { groupId }) };
  return (
    <Row
      position="only"
      icon={ScanLine}
      title="EnOcean switch"
      subtitle="No battery or wires. Scan its label."
      onPress={() => router.push({ pathname: '/zones/[zoneId]/add-switch', params })}
    />
  );
}
