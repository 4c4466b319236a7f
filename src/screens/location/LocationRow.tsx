import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { joinDetails } from '../../domain/labels';
import { formatLocation } from '../../domain/location';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { fitsTimeZone } from './describeLocation';
import { LocationSheet } from './LocationSheet';

interface LocationRowProps {
  position?: RowPosition;
  /** Shows a missing location as a warning. */
  isRequired?: boolean;
}

/** Shows the zone's location, and opens the sheet that sets it. */
export const LocationRow = observer(function LocationRow({
  position,
  isRequired,
}: LocationRowProps): ReactElement {
  const { data, timers } = useZoneSession();
  const { location } = data.zone;
  const nowMs = useNowMs();
  const [isOpen, setIsOpen] = useState(false);
  const isMismatched = location !== undefined && !fitsTimeZone(location, timers.timeZone, nowMs);
  const missingText = isRequired ? 'Set it for sunrise and sunset' : 'For sunrise and sunset';
  return (
    <>
      <Row
        icon={MapPin}
        title="Location"
        subtitle={
          location
            ? joinDetails(formatLocation(location), isMismatched && 'far from the time zone')
            : missingText
        }
        subtitleTone={isMismatched || (isRequired && !location) ? 'warning' : 'neutral'}
        position={position}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LocationSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});
