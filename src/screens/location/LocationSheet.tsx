import Building from 'lucide-react-native/icons/building-2';
import Sun from 'lucide-react-native/icons/sun';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { findCityLocation, formatLocation, parseLocation } from '../../domain/location';
import { getSunDay } from '../../domain/programs/sunTimes';
import { toLocalTime } from '../../domain/programs/timeZone';
import { TextField } from '../../ui/inputs/TextField';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { RadioRow, Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { useProgramEdit } from '../programs/useProgramEdit';
import { getTimeZoneName } from '../timeZone/describeTimeZone';
import { TimeZoneRow } from '../timeZone/TimeZoneRow';
import { describeSunDay, fitsTimeZone } from './describeLocation';

const UNREADABLE_MESSAGE =
  'Enter the latitude and then the longitude, such as 51.5, -0.12 or 51°30′ N 0°7′ W.';

export const LocationSheet = observer(function LocationSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { data, timers } = useZoneSession();
  const { timeZone, hasTimeZone } = timers;
  const nowMs = useNowMs();
  const { formatValue } = useClockTimeFormat();
  const sheetRef = useRef<SheetHandle>(null);
  const { runEdit, capacitySheet } = useProgramEdit();
  const savedText = data.zone.location ? formatLocation(data.zone.location) : '';
  const [text, setText] = useState(savedText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const location = parseLocation(text);
  const city = hasTimeZone ? findCityLocation(timeZone) : undefined;
  const isMismatched = location !== null && !fitsTimeZone(location, timeZone, nowMs);
  const todayMs = toLocalTime(timeZone, nowMs).startOf('day').valueOf();
  const changeText = (nextText: string): void => {
    setText(nextText);
    setIsErrorVisible(false);
  };
  const saveLocation = (): void => {
    if (!location) setIsErrorVisible(true);
    else if (runEdit(() => timers.setLocation(location))) sheetRef.current?.close();
  };
  return (
    <Sheet
      ref={sheetRef}
      title="Location"
      subtitle="This phone works out sunrise and sunset from it, with no network."
      onClose={onClose}
      hasUnsavedEdits={text !== savedText}
      primaryAction={{
        label: 'Save',
        isDisabled: text === savedText || !hasTimeZone,
        onPress: saveLocation,
      }}
    >
      <TextField
        label="Latitude and longitude"
        value={text}
        placeholder="Type or paste them from a map"
        error={isErrorVisible ? UNREADABLE_MESSAGE : null}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={changeText}
        onSubmitEditing={() => setIsErrorVisible(!location)}
      />
      <RowGroup>
        {city && (
          <RadioRow
            icon={Building}
            title={`Near ${getTimeZoneName(timeZone.id)}`}
            subtitle="The city of this time zone"
            isChecked={text === formatLocation(city)}
            onPress={() => changeText(formatLocation(city))}
          />
        )}
        {location && hasTimeZone && (
          <Row
            icon={Sun}
            title={`Today at ${formatLocation(location)}`}
            subtitle={describeSunDay(getSunDay(location, timeZone, todayMs), formatValue)}
          />
        )}
        {(isMismatched || !city) && <TimeZoneRow />}
      </RowGroup>
      {!hasTimeZone && <Banner tone="warning" message="Choose the zone’s time zone first." />}
      {hasTimeZone && isMismatched ? (
        <Banner
          tone="warning"
          message={`This is far from the time zone, ${getTimeZoneName(timeZone.id)}. The latitude comes first, and south and west take a minus sign.`}
        />
      ) : (
        <Footnote>Each 100 km (60 miles) moves sunrise and sunset by about 5 min.</Footnote>
      )}
      {capacitySheet}
    </Sheet>
  );
});
