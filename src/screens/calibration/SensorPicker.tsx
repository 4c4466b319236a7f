import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { DEVICE_TYPE_LABELS, joinDetails } from '../../domain/labels';
import type { SheetOption } from '../../ui/overlays/OptionSheet';
import { PickerRow } from '../../ui/rows/PickerRow';
import { Row } from '../../ui/rows/Row';
import { useZoneSession } from '../common/storeHooks';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';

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
  const sensors = calibration.listSensors(groupId);
  const hasChoice = sensors.length > 1;
  const selected = hasChoice ? sensors.find(({ id }) => id === sensorId) : sensors[0];
  const row = { icon: Radar, title: 'Measure with', subtitle: selected?.name ?? 'Any sensor' };
  if (!hasChoice) return <Row {...row} position="only" />;

  const options: SheetOption<string | null>[] = [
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
    <PickerRow
      {...row}
      position="only"
      picker={{
        title: row.title,
        subtitle: 'Choose a sensor away from the windows.',
        options,
        selectedValue: sensorId,
        onSelect: onChange,
      }}
    />
  );
});
