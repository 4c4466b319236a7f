import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { DEVICE_TYPE_LABELS, joinDetails } from '../../domain/labels';
import { OptionSheet, type SheetOption } from '../../ui/overlays/OptionSheet';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';
import { useZoneSession } from '../common/storeHooks';

interface SensorPickerProps {
  groupId: string;
  /** Null lets the calibration take the first sensor that is online. */
  sensorId: string | null;
  onChange: (sensorId: string | null) => void;
}

export const SensorPicker = observer(function SensorPicker({
  groupId,
  sensorId,
  onChange,
}: SensorPickerProps): ReactElement {
  const { calibration, live } = useZoneSession();
  const [isOpen, setIsOpen] = useState(false);
  const sensors = calibration.listSensors(groupId);
  const hasChoice = sensors.length > 1;
  const selected = hasChoice ? sensors.find(({ id }) => id === sensorId) : sensors[0];

  const listOptions = (): SheetOption<string | null>[] => [
    { value: null, label: 'Any sensor', description: 'The first that answers', icon: Radar },
    ...sensors.map(({ id, name, type }) => ({
      value: id,
      label: name,
      description: joinDetails(
        DEVICE_TYPE_LABELS[type],
        live.getDevice(id).isOnline === false && 'Not responding',
      ),
      icon: DEVICE_TYPE_ICONS[type],
    })),
  ];
  return (
    <RowGroup>
      <Row
        icon={Radar}
        title="Measure with"
        subtitle={selected?.name ?? 'Any sensor'}
        onPress={hasChoice ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <OptionSheet
          title="Measure with"
          subtitle="Choose a sensor away from the windows."
          options={listOptions()}
          selectedValue={sensorId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </RowGroup>
  );
});
