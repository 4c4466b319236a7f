import Globe from 'lucide-react-native/icons/globe';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { joinDetails } from '../../domain/labels';
import { getMinuteOfDay } from '../../domain/programs/localTime';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { describeTimeZone } from './describeTimeZone';
import { TimeZoneSheet } from './TimeZoneSheet';

/** Shows the zone's time zone and the time there, and opens the picker. */
export const TimeZoneRow = observer(function TimeZoneRow({
  position,
}: {
  position?: RowPosition;
}): ReactElement {
  const { hasTimeZone, timeZone } = useZoneSession().timers;
  const nowMs = useNowMs();
  const time = useClockTimeFormat().formatValue(getMinuteOfDay(timeZone, nowMs));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={Globe}
        title="Time zone"
        subtitle={
          hasTimeZone
            ? joinDetails(describeTimeZone(timeZone, nowMs), `${time} now`)
            : 'Not set yet'
        }
        position={position}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimeZoneSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});

/** The row, for a screen that shows times. Nothing while they are the phone's times too. */
export const OtherTimeZoneRow = observer(function OtherTimeZoneRow(): ReactElement | null {
  const { timeZone, phoneTimeZone } = useZoneSession().timers;
  const nowMs = useNowMs();
  const isPhoneOffset =
    timeZone.getUtcOffsetMinutes(nowMs) === phoneTimeZone?.getUtcOffsetMinutes(nowMs);
  return isPhoneOffset ? null : <TimeZoneRow position="only" />;
});
