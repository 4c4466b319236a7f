import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Globe from 'lucide-react-native/icons/globe';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { getMinuteOfDay } from '../../domain/programs/localTime';
import { toLocalTime } from '../../domain/programs/timeZone';
import { Banner } from '../../ui/status/Banner';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { TimeZoneSheet } from './TimeZoneSheet';

function TimeZoneQuestion(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        tone="warning"
        icon={Globe}
        title="Which time zone are the lights in?"
        message="It may not be this phone’s. The app leaves their clocks alone until you choose."
        action={{ label: 'Choose time zone', onPress: () => setIsOpen(true) }}
      />
      {isOpen && <TimeZoneSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const PhoneTimeQuestion = observer(function PhoneTimeQuestion({
  phoneMs,
  differenceMs,
}: {
  phoneMs: number;
  differenceMs: number;
}): ReactElement {
  const { timers } = useZoneSession();
  const { formatValue } = useClockTimeFormat();
  const lightsMs = phoneMs + differenceMs;
  const formatDate = (timeMs: number): string =>
    toLocalTime(timers.timeZone, timeMs).format('D MMM YYYY');
  const formatTime = (timeMs: number): string => {
    const time = formatValue(getMinuteOfDay(timers.timeZone, timeMs));
    return formatDate(phoneMs) === formatDate(lightsMs) ? time : `${time} on ${formatDate(timeMs)}`;
  };
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      title={`Is it ${formatTime(phoneMs)} here?`}
      message={`This phone says so, but the lights say ${formatTime(lightsMs)} and keep to that. If they’re right, correct the time in your phone’s settings.`}
      action={{ label: 'Yes, set the lights’ clocks', onPress: () => timers.confirmPhoneTime() }}
    />
  );
});

/** What the user must answer before the app sets the lights' clocks. */
export const ClockQuestion = observer(function ClockQuestion(): ReactElement | null {
  const { needsTimeZone, clockDifferenceMs } = useZoneSession().timers;
  const phoneMs = useNowMs();
  if (needsTimeZone) return <TimeZoneQuestion />;
  if (clockDifferenceMs === null) return null;
  return <PhoneTimeQuestion phoneMs={phoneMs} differenceMs={clockDifferenceMs} />;
});
