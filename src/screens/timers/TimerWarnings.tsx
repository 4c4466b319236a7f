import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import {
  listTimerGroupIds,
  switchesGroupOff,
  type TimerDraft,
} from '../../domain/edits/timerEdits';
import { listTimerTimes } from '../../domain/programs/timerTimes';
import { describeMonths } from '../../domain/timerLabels';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { formatGroupNames } from '../workingHours/describeReturn';

/** How the timer gets in the way of sensors, curves and other timers. */
export const TimerWarnings = observer(function TimerWarnings({
  timer,
}: {
  timer: TimerDraft;
}): ReactElement {
  const { circadian, timers, data } = useZoneSession();
  const groups = listTimerGroupIds(data, timer).flatMap((id) => data.groups.get(id) ?? []);
  const litGroups = groups.filter(
    ({ id }) => circadian.hasMotionInput(id) && !switchesGroupOff(data, timer, id),
  );
  const times = listTimerTimes(data.zone, timer);
  const rampGroups = groups.filter(({ id }) =>
    times.some(({ minuteOfDay }) => circadian.isInRamp(id, minuteOfDay)),
  );
  const stuckOn = timers.listStuckOnGroups(timer);
  const stuckMonths = stuckOn.reduce((all, { months }) => all | months, 0);
  return (
    <>
      {stuckOn.length > 0 && (
        <Banner
          tone="warning"
          message={`${formatGroupNames(stuckOn.map(({ group }) => group))} would stay on through the day (${describeMonths(stuckMonths)}), since no off timer follows in time. Move a timer, or change its months.`}
        />
      )}
      {litGroups.length > 0 && (
        <Banner
          tone="warning"
          message={`This lights ${formatGroupNames(litGroups)} even when nobody is in, until the sensors time out. The energy code may not allow that.`}
        />
      )}
      {rampGroups.length > 0 && (
        <Banner
          tone="warning"
          message={`This stops the circadian colour fade in ${formatGroupNames(rampGroups)} for the rest of the day.`}
        />
      )}
    </>
  );
});
