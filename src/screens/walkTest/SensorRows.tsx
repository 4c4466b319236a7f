import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Footprints from 'lucide-react-native/icons/footprints';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { playSelectionHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { TONE_ICONS } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';

const DETECTION_GLOW = { level: 100, cctK: 2700 };

interface SensorRowProps {
  device: Device;
  position: RowPosition;
}

function describeDetections(detectionCount: number): string {
  return `Saw motion ${detectionCount === 1 ? 'once' : formatCount(detectionCount, 'time')}`;
}

export const LiveSensorRow = observer(function LiveSensorRow({
  device,
  position,
}: SensorRowProps): ReactElement {
  const { walkTest } = useZoneSession();
  const detections = walkTest.getDetections(device.id);
  const { detectionCount } = detections;
  // Without a connection, the last report may be out of date.
  const isDetecting = detections.isDetecting && walkTest.run?.status !== 'interrupted';
  const hasDetected = detectionCount > 0;
  const pastText = hasDetected ? describeDetections(detectionCount) : 'No motion yet';

  // The installer is looking at the ceiling, not at the phone.
  useEffect(() => {
    if (isDetecting) playSelectionHaptic();
  }, [isDetecting]);

  return (
    <Row
      title={device.name}
      subtitle={isDetecting ? 'Sees motion now' : pastText}
      subtitleTone={isDetecting ? 'success' : 'neutral'}
      leading={
        isDetecting ? (
          <IconTile icon={Footprints} light={DETECTION_GLOW} />
        ) : (
          <IconTile icon={DEVICE_TYPE_ICONS[device.type]} />
        )
      }
      trailing={
        <Icon
          source={hasDetected ? TONE_ICONS.success : CircleDashed}
          color={hasDetected ? 'success' : 'textSecondary'}
        />
      }
      position={position}
    />
  );
});

export function RecordedSensorRow({
  device,
  position,
  detectionCount,
}: SensorRowProps & { detectionCount: number }): ReactElement {
  const hasDetected = detectionCount > 0;
  const tone = hasDetected ? 'success' : 'warning';
  return (
    <Row
      icon={DEVICE_TYPE_ICONS[device.type]}
      title={device.name}
      subtitle={
        hasDetected
          ? describeDetections(detectionCount)
          : 'No motion reported. Check its power and view.'
      }
      subtitleTone={hasDetected ? 'neutral' : 'warning'}
      trailing={<Icon source={TONE_ICONS[tone]} color={tone} />}
      position={position}
    />
  );
}
