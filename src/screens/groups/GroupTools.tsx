import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { WALK_TEST_STATUS_LABELS } from '../../domain/results/walkTestVerdict';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { describeCalibrationStatus } from '../calibration/describeCalibrationStatus';
import { formatRelativeTime } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { useOpenScreen } from '../common/useZonePath';
import { useOpenNewScene } from '../scenes/useOpenNewScene';

export const GroupTools = observer(function GroupTools({ group }: { group: Group }): ReactElement {
  const session = useZoneSession();
  const { data, groups, scenes, walkTest } = session;
  const openScreen = useOpenScreen();
  const openNewScene = useOpenNewScene(group.id);
  const nowMs = useNowMs();
  const hasMembers = groups.getMembers(group.id).length > 0;
  const isIndoor = !group.duskToDawn;
  const verdict = walkTest.getVerdict(group);
  const passedAt =
    verdict.status === 'passed' && formatRelativeTime(verdict.result.finishedAt, nowMs);
  const openTool = (routeName: 'calibration' | 'circadian' | 'walk-test'): void =>
    openScreen('groups', group.id, routeName);
  return (
    <RowGroup>
      {scenes.listRoomScenes(group.id).length === 0 && (
        <Row icon={Sparkles} title="Add a scene" onPress={openNewScene} />
      )}
      {isIndoor && (
        <Row
          icon={Sunrise}
          title="Circadian rhythm"
          value={data.circadian.get(group.id)?.enabled ? 'On' : 'Off'}
          onPress={() => openTool('circadian')}
        />
      )}
      {isIndoor && hasMembers && (
        <Row
          icon={Gauge}
          title="Calibration"
          {...describeCalibrationStatus(session, group)}
          onPress={() => openTool('calibration')}
        />
      )}
      {hasMembers && (
        <Row
          icon={Footprints}
          title="Walk test"
          value={passedAt ? `Passed ${passedAt}` : WALK_TEST_STATUS_LABELS[verdict.status]}
          valueTone={'result' in verdict && !passedAt ? 'warning' : undefined}
          onPress={() => openTool('walk-test')}
        />
      )}
    </RowGroup>
  );
});
