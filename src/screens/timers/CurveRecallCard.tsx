import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatList } from '../../domain/labels';
import { EVERY_DAY, parseTimeOfDay } from '../../domain/programs/localTime';
import type { CurveRecalls } from '../../stores/CircadianStore';
import { Text } from '../../ui/Text';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { ScheduleCard, ScheduleSavedStatus } from './ScheduleCard';

interface CurveRecallCardProps {
  recalls: CurveRecalls;
  onEnabledChange: (enabled: boolean) => void;
}

/** The Standby recalls of one curve. Its points move them, and its switch is the curve's. */
export const CurveRecallCard = observer(function CurveRecallCard({
  recalls: { group, enabled, time, laterTimes },
  onEnabledChange,
}: CurveRecallCardProps): ReactElement {
  const { circadian } = useZoneSession();
  const openScreen = useOpenScreen();
  const { formatValue } = useClockTimeFormat();
  const labels = laterTimes.map((each) => formatValue(parseTimeOfDay(each)));
  const when = labels.length === 0 ? 'then' : `then and at ${formatList(labels, labels.length)}`;
  return (
    <ScheduleCard
      schedule={{ time, weekdays: EVERY_DAY, enabled }}
      kind="curve"
      action={`Circadian rhythm in ${group.name}`}
      onPress={() => openScreen('groups', group.id, 'circadian')}
      onEnabledChange={onEnabledChange}
    >
      <ScheduleSavedStatus isEnabled={enabled} counts={circadian.getSavedCounts(group.id)} />
      {enabled && (
        <Text variant="secondary">{`The lights go off ${when} to take the next colour.`}</Text>
      )}
    </ScheduleCard>
  );
});
