import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { countSavedMembers } from '../../commissioning/sync/savedCounts';
import { isLight } from '../../domain/devices/capabilities';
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
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { SensorDiagram } from './SensorDiagram';
import { SensorModeControl } from './SensorModeControl';
import { listSensorNotices } from './sensorNotices';

const GroupSavedStatus = observer(function GroupSavedStatus({
  groupId,
}: {
  groupId: string;
}): ReactElement {
  const { groups, live, sync } = useZoneSession();
  const members = groups.getMembers(groupId);
  const memberIds = members.map(({ id }) => id);
  return (
    <SavedStatus
      counts={countSavedMembers(sync, live.getIndex(), groupId)}
      noun={members.every(isLight) ? 'light' : 'device'}
      deviceIds={memberIds}
    />
  );
});

/** What the group does when someone walks in, and whether its devices have confirmed that. */
export const SensorSummary = observer(function SensorSummary({
  group,
}: {
  group: Group;
}): ReactElement {
  const { groups, live, sceneLevels } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  const controllerNotice = describeBasicControllers(live.getIndex(), group);
  const turnOnLevel = sceneLevels.find(group.id)?.level ?? group.turnOnLevel;
  return (
    <RowGroup>
      <RowSurface>
        <VStack style={{ padding: spacing.lg }}>
          {listSensorNotices(live.getIndex(), group).map((notice) => (
            <StatusLine key={notice} tone="warning" text={notice} />
          ))}
          <SensorModeControl
            mode={group.mode}
            onChange={(mode) =>
              void runAction(() => groups.updateSensorSettings(group.id, { mode }))
            }
          />
          {groups.hasMotionSources(group.id) && (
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
