import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEVICE_TYPE_LABELS, joinDetails } from '../../domain/labels';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { Card } from '../../ui/rows/Card';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { createSection, type ListSection } from '../../ui/screen/SectionListScreen';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { DeviceFindings } from '../findings/DeviceFindings';

interface DeviceProblemsProps {
  deviceId: string;
  position: RowPosition;
}

/** One card that names a device, and holds each of its problems with the fix. */
const DeviceProblems = observer(function DeviceProblems({
  deviceId,
  position,
}: DeviceProblemsProps): ReactElement | null {
  const { data } = useZoneSession();
  const { colors } = useTheme();
  const openScreen = useOpenScreen();
  const device = data.devices.get(deviceId);
  if (!device) return null;

  const isFirst = position === 'first' || position === 'only';
  return (
    <Card style={[styles.card, !isFirst && styles.laterCard]}>
      <Row
        title={device.name}
        subtitle={joinDetails(
          DEVICE_TYPE_LABELS[device.type],
          findPrimaryGroup(data, device)?.name,
        )}
        position="first"
        onPress={() => openScreen('devices', deviceId)}
      />
      <View style={[styles.separator, { backgroundColor: colors.separator }]} />
      <DeviceFindings key={deviceId} device={device} />
    </Card>
  );
});

export function createProblemSection(title: string, deviceIds: string[]): ListSection {
  return createSection({
    title,
    items: deviceIds,
    getKey: (id) => id,
    renderRow: (id, position) => <DeviceProblems deviceId={id} position={position} />,
  });
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  laterCard: { marginTop: spacing.md },
  separator: { height: 1, marginHorizontal: spacing.lg },
});
