import Gauge from 'lucide-react-native/icons/gauge';
import Radar from 'lucide-react-native/icons/radar';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isLight, listButtons } from '../../domain/devices/capabilities';
import { listBindingsToTarget } from '../../domain/edits/bindingEdits';
import { listScenes } from '../../domain/edits/sceneEdits';
import { formatList } from '../../domain/labels';
import { findSceneEntry } from '../../domain/programs/sceneProgram';
import type { Group } from '../../domain/records/schemas';
import { Row, ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { formatPercent } from '../../ui/values/formatValues';
import { describeCalibrationStatus } from '../calibration/describeCalibrationStatus';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';

interface RowProps {
  room: Group;
  row: Group;
}

/** The room's switches, and any other with a button for the row. */
const RowButtons = observer(function RowButtons({ room, row }: RowProps): ReactElement | null {
  const { data, groups } = useZoneSession();
  const openScreen = useOpenScreen();
  const bindings = listBindingsToTarget(data, row.id);
  const switches = new Set([
    ...groups.getMembers(room.id).filter((each) => !isLight(each) && listButtons(each).length > 0),
    ...bindings.flatMap(({ switchDeviceId }) => data.devices.get(switchDeviceId) ?? []),
  ]);
  if (switches.size === 0) return null;
  const describeButtons = (switchId: string): string => {
    const numbers = bindings
      .filter((each) => each.switchDeviceId === switchId)
      .map(({ button }) => String(button));
    if (numbers.length === 0) return 'No button for this row';
    return `${numbers.length === 1 ? 'Button' : 'Buttons'} ${formatList(numbers)}`;
  };
  return (
    <>
      <SectionHeader title="Buttons" />
      <RowGroup>
        {[...switches].map(({ id, name, type }) => (
          <Row
            key={id}
            icon={DEVICE_TYPE_ICONS[type]}
            title={name}
            subtitle={describeButtons(id)}
            onPress={() => openScreen('devices', id, 'buttons')}
          />
        ))}
      </RowGroup>
    </>
  );
});

const RowScenes = observer(function RowScenes({ room, row }: RowProps): ReactElement | null {
  const { data } = useZoneSession();
  const openScreen = useOpenScreen();
  const items = [...listScenes(data, room.id), ...listScenes(data)].flatMap((scene) => {
    const entry = findSceneEntry(data, scene, [room.id, row.id]);
    return entry ? { scene, entry } : [];
  });
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title="In scenes" />
      <RowGroup>
        {items.map(({ scene, entry }) => (
          <Row
            key={scene.id}
            icon={Sparkles}
            title={scene.name}
            subtitle={entry.groupId === row.id ? 'Its own level' : 'As the room'}
            value={entry.level === 0 ? 'Off' : formatPercent(entry.level)}
            onPress={() => openScreen('scenes', scene.id)}
          />
        ))}
      </RowGroup>
    </>
  );
});

/** What a row has of its own, and what it takes from its room. */
export const RowSettings = observer(function RowSettings({ room, row }: RowProps): ReactElement {
  const session = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  return (
    <>
      <RowGroup>
        <ToggleRow
          icon={Sun}
          title="Near windows"
          subtitle="The code check then expects daylight control"
          isChecked={row.isDaylightZone === true}
          onChange={(isChecked) =>
            void runAction(() => session.rows.setDaylightZone(row.id, isChecked))
          }
        />
        <Row
          icon={Gauge}
          title="Calibration"
          {...describeCalibrationStatus(session, row)}
          onPress={() => openScreen('groups', row.id, 'calibration')}
        />
        <Row
          icon={Radar}
          title="Motion and timeouts"
          subtitle={`Shared with all of ${room.name}`}
          onPress={() => openScreen('groups', room.id, 'sensors')}
        />
      </RowGroup>
      <RowButtons room={room} row={row} />
      <RowScenes room={room} row={row} />
    </>
  );
});
