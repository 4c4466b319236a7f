import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import Radar from 'lucide-react-native/icons/radar';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { hasModel, hasSensor, isLight } from '../../domain/devices/capabilities';
import {
  describeLostSensor,
  findGroupCalibratedBy,
} from '../../domain/planning/daylightLimitations';
import { timesOutOnlyWithMotion } from '../../domain/devices/lightCapabilities';
import type { Device, Group } from '../../domain/records/schemas';
import { findPrimaryGroup, reportsMotion } from '../../domain/records/selectors';
import { formatDuration } from '../../domain/sensorBehaviour';
import { ModelId } from '../../mesh/models';
import { Button } from '../../ui/inputs/Button';
import { Row, ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { AutoBadge, useIsInAutoMode } from '../devices/AutoBadge';

interface AutoModeRowProps {
  device: Device;
  group: Group | undefined;
}

const AutoModeRow = observer(function AutoModeRow({
  device,
  group,
}: AutoModeRowProps): ReactElement {
  const { groups, lights, connectionState } = useZoneSession();
  const isInAutoMode = useIsInAutoMode(device);
  if (!group || !device.node.isManaged || !reportsMotion(device)) {
    return (
      <Row icon={Radar} title="Auto mode is off" subtitle="Its motion doesn’t time any lights" />
    );
  }
  if (isInAutoMode) {
    const subtitle = `It switches the lights of ${group.name}`;
    return <Row leading={<AutoBadge size={40} />} title="Auto mode" subtitle={subtitle} />;
  }
  if (groups.getControlMode(group.id) !== 'manual') {
    const subtitle = `No light of ${group.name} has reported being in Auto`;
    return <Row icon={Radar} title="Auto mode not confirmed" subtitle={subtitle} />;
  }
  return (
    <Row
      icon={Hand}
      title="Manual"
      subtitle={`${group.name} ignores motion`}
      subtitleTone="warning"
      action={
        <Button
          label="Auto"
          accessibilityLabel="Back to Auto"
          variant="secondary"
          size="small"
          isDisabled={connectionState !== 'connected'}
          onPress={() => lights.returnToAuto({ type: 'group', id: group.id })}
        />
      }
    />
  );
});

function describeDisabledMotion(device: Device): string {
  if (!isLight(device)) return 'Makes the lights ignore this sensor';
  return timesOutOnlyWithMotion(device)
    ? 'It ignores motion, and this model then has no timeout'
    : 'It ignores motion, and its sensor triggers no other light';
}

/** How the device reports motion or reacts to it. Outside a group the controls are disabled. */
export const MotionControls = observer(function MotionControls({
  device,
}: {
  device: Device;
}): ReactElement | null {
  const { data, devices, live } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  if (!hasSensor(device, 'motion') && !hasModel(device, ModelId.lcServer)) return null;

  const group = findPrimaryGroup(data, device);
  const isDisabled = group === undefined || !device.node.isManaged;
  const calibratedGroup = findGroupCalibratedBy(data, device);
  const lostSensor = calibratedGroup && describeLostSensor(live.getIndex(), calibratedGroup.id);
  const canActAsSwitch =
    device.type === 'batteryCeilingSensor' && hasModel(device, ModelId.onOffClient);
  return (
    <>
      <SectionHeader title="Motion" />
      <RowGroup>
        {!isLight(device) && <AutoModeRow device={device} group={group} />}
        <Row
          icon={SlidersHorizontal}
          title="Sensor settings"
          subtitle={group && `Set by ${group.name}`}
          value={group && formatDuration(group.occupancyTimeoutS)}
          isDisabled={isDisabled}
          onPress={() => group && openScreen('groups', group.id, 'sensors')}
        />
        {canActAsSwitch && (
          <ToggleRow
            icon={ToggleRight}
            title="Act as a switch"
            subtitle="Makes motion work like an On button"
            isChecked={device.switchMode}
            isDisabled={isDisabled}
            onChange={(isOn) => void runAction(() => devices.setSwitchMode(device.id, isOn))}
          />
        )}
        <ToggleRow
          icon={EyeOff}
          title="Disable motion trigger"
          subtitle={describeDisabledMotion(device)}
          isChecked={device.disableMotion}
          isDisabled={isDisabled}
          onChange={(isOn) => void runAction(() => devices.setDisableMotion(device.id, isOn))}
        />
      </RowGroup>
      {lostSensor && <Banner tone="warning" message={lostSensor} />}
      {!group && <Footnote>These controls work once the device is in a group.</Footnote>}
    </>
  );
});
