import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { getRoom, isRow } from '../../domain/records/selectors';
import { RowGroup } from '../../ui/rows/RowGroup';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { LuxTargetRow } from './LuxTargetRow';

/** The lux target of a calibrated room or row, which is saved as soon as it is set. */
export const SavedLuxTargetRow = observer(function SavedLuxTargetRow({
  group,
}: {
  group: Group;
}): ReactElement | null {
  const { groups, data } = useZoneSession();
  const { runAction } = useAction();
  if (!group.calibration) return null;
  const room = getRoom(data, group);
  const inheritedTarget = isRow(group) ? room.luxTarget : undefined;
  return (
    <RowGroup>
      <LuxTargetRow
        target={group.luxTarget ?? inheritedTarget}
        settings={room}
        fullSensorLux={group.calibration.targetLux}
        subtitle={inheritedTarget && !group.luxTarget ? 'Same as the room' : undefined}
        clearLabel={inheritedTarget && 'Same as the room'}
        onChange={(luxTarget) =>
          void runAction(() => groups.updateSensorSettings(group.id, { luxTarget }))
        }
      />
    </RowGroup>
  );
});
