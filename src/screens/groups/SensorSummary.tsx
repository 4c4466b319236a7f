import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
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
  const turnOnLevel = sceneLevels.find(group.id)?.level ?? group.turnOnLevel;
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
            <SensorDiagram
              settings={{ ...getSensorBehaviour(live.getIndex(), group), turnOnLevel }}
            />
          )}
          {controllerNotice && <Banner message={controllerNotice} />}
          <GroupSavedStatus groupId={group.id} />
        </VStack>
      </RowSurface>
      <Row
        icon={SlidersHorizontal}
        title="Sensor settings"
        value={formatDuration(group.occupancyTimeoutS)}
        onPress={() => openScreen('groups', group.id, 'sensors')}
      />
    </RowGroup>
  );
});
