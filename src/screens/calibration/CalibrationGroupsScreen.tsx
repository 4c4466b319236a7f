import Gauge from 'lucide-react-native/icons/gauge';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { hasDaylightFollower } from '../../domain/planning/daylightLimitations';
import type { Calibration, Group } from '../../domain/records/schemas';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { ListScreen } from '../../ui/screen/ListScreen';
import { formatLux } from '../../ui/values/formatValues';
import { formatRelativeTime } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { useOpenScreen } from '../common/useZonePath';
import { NoGroupsScreen } from '../programs/NoGroupsScreen';
import { FAILURE_MESSAGES } from './calibrationMessages';

const EXPLANATION = 'A calibrated group dims as daylight rises, and keeps the room equally bright.';

interface GroupRowProps {
  group: Group;
  position: RowPosition;
  nowMs: number;
}

const GroupRow = observer(function GroupRow({
  group,
  position,
  nowMs,
}: GroupRowProps): ReactElement {
  const { calibration, live } = useZoneSession();
  const openScreen = useOpenScreen();
  const canFollowDaylight = hasDaylightFollower(live.getIndex(), group.id);
  const calibrated = calibration.listCalibrated(group.id);
  const results = calibrated.map(({ id }) => calibration.findActive(id));
  const result = results.includes(null) ? undefined : results[0];
  const hasLapsed = calibrated.some(({ id }) => calibration.hasLapsed(id));
  const preconditionFailure = calibration.getPreconditionFailure(group.id);
  const describeStatus = (): string => {
    if (preconditionFailure) return FAILURE_MESSAGES[preconditionFailure].title;
    if (!canFollowDaylight) return FAILURE_MESSAGES.noRegulator.title;
    if (hasLapsed) return 'Out of date · calibrate again';
    if (result) return `Calibrated ${formatRelativeTime(result.measuredAt, nowMs)}`;
    if (calibrated.length > 0) return 'Stopped · calibrate again';
    return `Ready · ${formatCount(calibration.listSensors(group.id).length, 'light sensor')}`;
  };
  const describeTarget = ({ targetLux }: Calibration): string =>
    group.calibration ? formatLux(targetLux) : formatCount(calibrated.length, 'row');
  return (
    <Row
      leading={<IconTile icon={Gauge} tone={result && !hasLapsed ? 'success' : 'neutral'} />}
      title={group.name}
      subtitle={describeStatus()}
      value={result ? describeTarget(result) : undefined}
      position={position}
      onPress={() => openScreen('groups', group.id, 'calibration')}
    />
  );
});

export const CalibrationGroupsScreen = observer(function CalibrationGroupsScreen(): ReactElement {
  const { list } = useZoneSession().groups;
  const nowMs = useNowMs();
  if (list.length === 0) {
    return <NoGroupsScreen title="Calibration" drawing="groups" message={EXPLANATION} />;
  }
  return (
    <ListScreen
      title="Calibration"
      subtitle="Choose a group to measure."
      items={list}
      getKey={(group) => group.id}
      renderItem={(group, position) => <GroupRow group={group} position={position} nowMs={nowMs} />}
      footer={<Footnote>{EXPLANATION}</Footnote>}
    />
  );
});
