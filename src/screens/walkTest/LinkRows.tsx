import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { RoomLink } from '../../domain/planning/roomLinks';
import type { Group, LinkOutcome } from '../../domain/records/schemas';
import { LINK_OUTCOME_LABELS } from '../../domain/results/walkTestVerdict';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { TONE_ICONS } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';

export function RecordedLinkRow({
  room,
  outcome,
  position,
}: {
  room: Group;
  outcome: LinkOutcome;
  position: RowPosition;
}): ReactElement {
  const tone = outcome === 'passed' ? 'success' : 'warning';
  return (
    <Row
      icon={Link}
      title={room.name}
      subtitle={LINK_OUTCOME_LABELS[outcome]}
      subtitleTone={outcome === 'passed' ? 'neutral' : 'warning'}
      trailing={<Icon source={TONE_ICONS[tone]} color={tone} />}
      position={position}
    />
  );
}

export const LiveLinkRow = observer(function LiveLinkRow({
  link,
  position,
}: {
  link: RoomLink;
  position: RowPosition;
}): ReactElement {
  const { walkTest } = useZoneSession();
  const { room, sensor } = link;
  const outcome = walkTest.getLinkOutcome(link);
  if (!sensor || outcome === 'passed' || outcome === 'noLight')
    return <RecordedLinkRow room={room} outcome={outcome} position={position} />;
  return (
    <Row
      icon={Link}
      title={room.name}
      subtitle={
        outcome === 'noMotion'
          ? `Waiting for ${sensor.name} to see you`
          : `${sensor.name} saw you. Waiting to see the lights stay on`
      }
      trailing={<Icon source={CircleDashed} color="textSecondary" />}
      position={position}
    />
  );
});
