import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount, formatList } from '../../domain/labels';
import { toLocalTime } from '../../domain/programs/timeZone';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';

export const LostClockNotice = observer(function LostClockNotice(): ReactElement | null {
  const { timers, data, context, connectionState } = useZoneSession();
  const { pendingLightCount } = timers;
  if (pendingLightCount > 0) {
    const lights = formatCount(pendingLightCount, 'light');
    return (
      <Banner
        tone="warning"
        icon={ClockAlert}
        title={
          connectionState === 'connected'
            ? `Restarting timers in ${lights}`
            : `Timers aren’t restarted in ${lights}`
        }
        message="The time was lost or wrong. Timers and curves may not run until this is done, so stay in range."
      />
    );
  }
  const names = timers.lostClockDeviceIds.flatMap((id) => data.devices.get(id)?.name ?? []);
  if (names.length === 0) return null;
  const qualifier = context.zoneClock.hasUnreadClocks ? 'At least ' : '';
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      title={`${qualifier}${formatCount(names.length, 'light')} had lost the time`}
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

export const PowerCutNotice = observer(function PowerCutNotice(): ReactElement | null {
  const names = useZoneSession().timers.lightsWithoutSharedTime.map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Banner
      icon={PlugZap}
      title="Visit after any power cut"
      message={`${formatList(names)} can’t get the time from other lights. After losing power, timers and curves there stop until you open this zone on site.`}
    />
  );
});
