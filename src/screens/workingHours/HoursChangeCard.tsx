import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { applyAfterHours } from '../../domain/afterHours';
import type { HoursChange } from '../../domain/programs/hoursProgram';
import { formatTimeOfDay } from '../../domain/programs/localTime';
import { getClosing, getOpening } from '../../domain/programs/workingHours';
import type { WorkingHours } from '../../domain/records/schemas';
import { summarizeAfterHours } from '../../domain/sensorBehaviour';
import { Text } from '../../ui/Text';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { type Schedule, ScheduleCard } from '../timers/ScheduleCard';
import { summarizeGroupNames } from './describeReturn';
import { WorkingHoursSheet } from './WorkingHoursSheet';

const CHANGE_NOTES: Record<HoursChange, string> = {
  opening: 'Anyone in early may have to move or press On again.',
  closing: 'Empty rooms light up once.',
};

export function getHoursSchedule(hours: WorkingHours, change: HoursChange): Schedule {
  const { minuteOfDay, weekdays } = change === 'opening' ? getOpening(hours) : getClosing(hours);
  return { time: formatTimeOfDay(minuteOfDay), weekdays, enabled: true };
}

/** The recall at the opening or the closing, for every room with after-hours settings. */
export const HoursChangeCard = observer(function HoursChangeCard({
  change,
}: {
  change: HoursChange;
}): ReactElement {
  const { workingHours } = useZoneSession();
  const [isOpen, setIsOpen] = useState(false);
  const rooms = workingHours.afterHoursRooms;
  const isOpening = change === 'opening';
  const [summary, ...otherSummaries] = new Set(
    rooms.map((room) => summarizeAfterHours(isOpening ? room : applyAfterHours(room))),
  );
  const settings = otherSummaries.length === 0 ? summary : 'Each room’s own level and timeout';
  return (
    <>
      <ScheduleCard
        schedule={getHoursSchedule(workingHours.hours, change)}
        kind={change}
        action={`${isOpening ? 'Working' : 'After'} hours in ${summarizeGroupNames(rooms)}`}
        onPress={() => setIsOpen(true)}
      >
        <SavedStatus counts={workingHours.getChangeSavedCounts(change)} />
        <Text variant="secondary">{`${settings}. ${CHANGE_NOTES[change]}`}</Text>
      </ScheduleCard>
      {isOpen && <WorkingHoursSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});
