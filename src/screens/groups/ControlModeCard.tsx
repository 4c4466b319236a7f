import Hand from 'lucide-react-native/icons/hand';
import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { LightTarget } from '../../commissioning/live/CommandDelivery';
import { applyAfterHours } from '../../domain/afterHours';
import { createLightProfile } from '../../domain/planning/lightProfiles';
import { findSensorControl } from '../../domain/planning/sensorControl';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device } from '../../domain/records/schemas';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { formatDuration } from '../../domain/sensorBehaviour';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { Card } from '../../ui/rows/Card';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { listTargetLights } from '../common/lightSupport';
import { useZoneSession } from '../common/storeHooks';
import { type Period, usePeriod } from '../workingHours/usePeriod';

const MODE_OPTIONS = [
  { value: 'automatic', label: 'Auto', icon: Radar },
  { value: 'manual', label: 'Manual', icon: Hand },
] as const;

function describeAutomaticControl(index: ZoneIndex, light: Device, period: Period | null): string {
  const sensorControl = light.node.isManaged && findSensorControl(index, light);
  if (!sensorControl) return 'Sensors switch it, as the other app set them up.';
  const isAfterHours =
    period === 'afterHours' && createLightProfile(index, light).workingHours !== null;
  const group = isAfterHours ? applyAfterHours(sensorControl.group) : sensorControl.group;
  if (group.duskToDawn?.method === 'lightSensor')
    return 'The light sensor switches it at dusk and dawn.';
  if (!sensorControl.hasMotionInput) return 'The light sensor dims it as daylight rises.';
  const turnsOff = group.dimmedDurationS === 0 && group.vacancyLevel === 0;
  const subject = isAfterHours ? 'After hours, sensors' : 'Sensors';
  const timeout = formatDuration(group.occupancyTimeoutS);
  return `${subject} ${turnsOff ? 'turn it off' : 'dim it'} after ${timeout} without motion.`;
}

/** Auto or Manual, and what that means. Left out where no sensor controls a light. */
export const ControlModeCard = observer(function ControlModeCard({
  target,
}: {
  target: LightTarget;
}): ReactElement | null {
  const session = useZoneSession();
  const { groups, lights, live, connectionState } = session;
  const light = listTargetLights(session, target).find((each) => live.isSensorControlled(each));
  const period = usePeriod(light && findPrimaryGroup(session.data, light));
  if (!light) return null;
  const mode =
    target.type === 'group' ? groups.getControlMode(target.id) : lights.getLight(target).control;
  return (
    <Card style={{ padding: spacing.md }}>
      <SegmentedControl
        label="Control"
        options={MODE_OPTIONS}
        value={mode}
        isDisabled={connectionState !== 'connected'}
        onChange={(value) =>
          value === 'manual' ? lights.switchToManual(target) : lights.returnToAuto(target)
        }
      />
      <Text
        variant="secondary"
        color={mode === 'manual' ? 'warning' : 'textSecondary'}
        style={{ paddingHorizontal: spacing.xs }}
      >
        {mode === 'manual'
          ? 'Sensors won’t switch it until it is back in Auto.'
          : describeAutomaticControl(live.getIndex(), light, period)}
      </Text>
    </Card>
  );
});
