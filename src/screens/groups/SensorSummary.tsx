import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { applyAfterHours } from '../../domain/afterHours';
import { describeAfterHoursProblem } from '../../domain/planning/afterHoursRooms';
import { describeBasicControllers } from '../../domain/planning/basicControllers';
import { getSensorBehaviour } from '../../domain/planning/groupBehaviour';
import type { Group } from '../../domain/records/schemas';
import { formatDuration } from '../../domain/sensorBehaviour';
import { Row } from '../../ui/rows/Row';
import { RowGroup, RowSurface } from '../../ui/rows/RowGroup';
import { VStack } from '../../ui/Stack';
import { Banner } from '../../ui/status/Banner';
import { StatusLine } from '../../ui/status/StatusLine';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { PeriodLine } from '../workingHours/PeriodLine';
import { usePeriod } from '../workingHours/usePeriod';
import { GroupSavedStatus } from './GroupSavedStatus';
import { SensorDiagram } from './SensorDiagram';
import { SensorModeControl } from './SensorModeControl';
import { listSensorNotices } from './sensorNotices';

/** What the group does when someone walks in, and whether its devices have confirmed that. */
export const SensorSummary = observer(function SensorSummary({
  group,
}: {
  group: Group;
}): ReactElement {
  const { groups, live, sceneLevels } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  const isEmpty = groups.getMembers(group.id).length === 0;
  const notices = isEmpty ? [] : listSensorNotices(live.getIndex(), group);
  const controllerNotice = describeBasicControllers(live.getIndex(), group);
  const period = usePeriod(group);
  const behaviour = getSensorBehaviour(live.getIndex(), group);
  const settings = period === 'afterHours' ? applyAfterHours(behaviour) : behaviour;
  const turnOnLevel = sceneLevels.find(group.id)?.level ?? settings.turnOnLevel;
  const afterHoursProblem = describeAfterHoursProblem(live.getIndex(), group);
  return (
    <RowGroup>
      <RowSurface>
        <VStack style={{ padding: spacing.lg }}>
          {notices.map((notice) => (
            <StatusLine key={notice} tone="warning" text={notice} />
          ))}
          <SensorModeControl
            mode={group.mode}
            onChange={(mode) =>
              void runAction(() => groups.updateSensorSettings(group.id, { mode }))
            }
          />
          {(isEmpty || groups.hasMotionSources(group.id)) && (
            <SensorDiagram settings={{ ...settings, turnOnLevel }} />
          )}
          {period && <PeriodLine room={group} period={period} />}
          {afterHoursProblem && <StatusLine tone="warning" text={afterHoursProblem} />}
          {controllerNotice && <Banner message={controllerNotice} />}
          <GroupSavedStatus groupId={group.id} />
        </VStack>
      </RowSurface>
      <Row
        icon={SlidersHorizontal}
        title="Sensor settings"
        value={formatDuration(settings.occupancyTimeoutS)}
        onPress={() => openScreen('groups', group.id, 'sensors')}
      />
    </RowGroup>
  );
});
