import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { LightObservation } from '../../commissioning/walkTest/LightCycle';
import type { Device, LightOutcome } from '../../domain/records/schemas';
import { LIGHT_OUTCOME_LABELS } from '../../domain/results/walkTestVerdict';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { TONE_ICONS } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';

const LIT_GLOW = { level: 100, cctK: 3500 };

interface LightRowProps {
  device: Device;
  position: RowPosition;
}

function describeProgress({ isLit, didComeOn, didTimeOut }: LightObservation): string {
  if (didComeOn) return isLit ? 'Came on. Waiting for the timeout' : 'Came on. No timeout seen yet';
  if (didTimeOut) return 'Went down. Waiting for it to come on';
  return isLit ? 'On. Waiting for the timeout' : 'Waiting for it to come on';
}

export const LiveLightRow = observer(function LiveLightRow({
  device,
  position,
}: LightRowProps): ReactElement {
  const { walkTest } = useZoneSession();
  const observation = walkTest.getObservation(device.id);
  const outcome = walkTest.getOutcome(device);
  const isPreparing = outcome === 'noAnswer' && walkTest.run?.status === 'preparing';
  const isWaiting = isPreparing || outcome === 'didNotComeOn' || outcome === 'didNotTimeOut';
  const waitingText = isPreparing ? 'Getting ready' : describeProgress(observation);
  const isLit = observation.isLit === true && walkTest.run?.status !== 'interrupted';
  const tone = outcome === 'passed' ? 'success' : 'warning';
  return (
    <Row
      title={device.name}
      subtitle={isWaiting ? waitingText : LIGHT_OUTCOME_LABELS[outcome]}
      subtitleTone={isWaiting || outcome === 'passed' ? 'neutral' : 'warning'}
      leading={
        <IconTile icon={DEVICE_TYPE_ICONS[device.type]} light={isLit ? LIT_GLOW : undefined} />
      }
      trailing={
        <Icon
          source={isWaiting ? CircleDashed : TONE_ICONS[tone]}
          color={isWaiting ? 'textSecondary' : tone}
        />
      }
      position={position}
    />
  );
});

/** A light that did not pass opens its device. */
export function RecordedLightRow({
  device,
  position,
  outcome,
}: LightRowProps & { outcome: LightOutcome }): ReactElement {
  const openScreen = useOpenScreen();
  const hasPassed = outcome === 'passed';
  const tone = hasPassed ? 'success' : 'warning';
  return (
    <Row
      icon={DEVICE_TYPE_ICONS[device.type]}
      title={device.name}
      subtitle={LIGHT_OUTCOME_LABELS[outcome]}
      subtitleTone={hasPassed ? 'neutral' : 'warning'}
      trailing={<Icon source={TONE_ICONS[tone]} color={tone} />}
      position={position}
      onPress={hasPassed ? undefined : () => openScreen('devices', device.id)}
    />
  );
}
