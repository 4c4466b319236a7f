import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Moon from 'lucide-react-native/icons/moon';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount, formatList } from '../../domain/labels';
import { MORNING_MINUTE_OF_DAY, NIGHTLY_RETURN_TIME } from '../../domain/programs/lightProgram';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import { toLocalTime } from '../../domain/programs/timeZone';
import { Banner } from '../../ui/status/Banner';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';

export const LostClockNotice = observer(function LostClockNotice(): ReactElement | null {
  const { timers, data } = useZoneSession();
  const names = timers.lostClockDeviceIds.flatMap((id) => data.devices.get(id)?.name ?? []);
  if (names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      title={`${formatCount(names.length, 'light')} had lost the time`}
      message={`${formatList(names)} may have missed timers, probably after a power cut. The app has set the time again.`}
      action={{ label: 'Got it', onPress: () => timers.dismissLostClocks() }}
    />
  );
});

export const ManualClockChangeNotice = observer(
  function ManualClockChangeNotice(): ReactElement | null {
    const { manualClockChange: change, timeZone } = useZoneSession().timers;
    if (!change) return null;
    const names = change.lights.map(({ name }) => name);
    return (
      <Banner
        icon={CalendarClock}
        title={`Visit on or after ${toLocalTime(timeZone, change.timeMs).format('D MMMM')}`}
        message={`The clocks change then, and ${formatList(names)} can’t follow automatically. Timers and curves there keep to the old time until you open this zone on site.`}
      />
    );
  },
);

/** Tells of the entry that the app itself schedules in a group with sensors and a dim button. */
export const NightlyReturnNotice = observer(function NightlyReturnNotice(): ReactElement | null {
  const { timers, groups } = useZoneSession();
  const { formatValue } = useClockTimeFormat();
  const names = groups.list
    .filter(({ id }) => timers.getNightlyReturnTime(id) !== null)
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Banner
      icon={Moon}
      title={`Back to Auto at ${formatValue(parseTimeOfDay(NIGHTLY_RETURN_TIME))}`}
      message={
        `The lights in ${formatList(names)} return to Auto every night, in case a wall switch dimmed ` +
        `them. That lights the empty room until it times out. To avoid it, add a daily off timer ` +
        `between midnight and ${formatValue(MORNING_MINUTE_OF_DAY)}.`
      }
    />
  );
});
