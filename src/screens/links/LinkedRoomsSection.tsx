import Link from 'lucide-react-native/icons/link';
import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isBatteryPowered } from '../../domain/devices/capabilities';
import { DEVICE_TYPE_LABELS, formatList } from '../../domain/labels';
import { describeLinkSensor, listLinkLimitations } from '../../domain/planning/describeLinks';
import { listLinkingRooms, type RoomLink } from '../../domain/planning/roomLinks';
import type { Group } from '../../domain/records/schemas';
import type { IconSource } from '../../ui/Icon';
import { PickerRow } from '../../ui/rows/PickerRow';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { StatusLine } from '../../ui/status/StatusLine';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { IdentifyButton } from '../deviceDetail/IdentifyButton';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';

interface LinkRowProps {
  link: RoomLink;
  title: string;
  icon: IconSource;
}

/** Opens the choice of the sensor that counts, or the members of a room that has none. */
const LinkRow = observer(function LinkRow({ link, title, icon }: LinkRowProps): ReactElement {
  const { links, live, sync } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  const { room, sensor } = link;
  const row = { title, icon, subtitle: describeLinkSensor(live.getIndex(), link) };
  if (!sensor) {
    const openMembers = (): void => openScreen('groups', room.id, 'members');
    return <Row {...row} subtitleTone="warning" onPress={openMembers} />;
  }
  // The link works only once its sensor publishes to the link address.
  const counts = sync.countDevices([sensor.id], ({ setting }) => setting?.kind === 'publication');
  return (
    <PickerRow
      {...row}
      footer={
        counts.saved + counts.comparing < counts.total && (
          <StatusLine
            tone="warning"
            text={
              isBatteryPowered(sensor)
                ? 'Wake this sensor to save the link'
                : 'Not yet saved in this sensor'
            }
          />
        )
      }
      picker={{
        title: 'Which sensor counts?',
        subtitle: `Only its view of ${room.name} counts. A daylight sensor is listed only if there is no other.`,
        options: sortByName(links.listSensorChoices(room)).map((choice) => ({
          value: choice.id,
          label: choice.name,
          description: DEVICE_TYPE_LABELS[choice.type],
          icon: DEVICE_TYPE_ICONS[choice.type],
          action: <IdentifyButton device={choice} variant="raised" />,
        })),
        selectedValue: sensor.id,
        onSelect: (sensorId) => void runAction(() => links.chooseSensor(room.id, sensorId)),
      }}
    />
  );
});

/** The rooms that keep this one on, and those that it keeps on. Nothing for a room without links. */
export const LinkedRoomsSection = observer(function LinkedRoomsSection({
  group,
}: {
  group: Group;
}): ReactElement {
  const { links, live, data } = useZoneSession();
  const openScreen = useOpenScreen();
  const index = live.getIndex();
  const ownLinks = sortByName(links.list(group).map((link) => ({ ...link, name: link.room.name })));
  const linkingNames = sortByName(listLinkingRooms(data, group.id)).map(({ name }) => name);
  const limitations = ownLinks.length > 0 ? listLinkLimitations(index, group) : [];
  return (
    <>
      {ownLinks.length > 0 && (
        <>
          <SectionHeader
            title="Also on while these rooms are occupied"
            action={{ label: 'Edit links', onPress: () => openScreen('groups', group.id, 'links') }}
          />
          <RowGroup>
            {ownLinks.map((link) => (
              <LinkRow key={link.room.id} link={link} title={link.name} icon={Link} />
            ))}
          </RowGroup>
          {limitations.length > 0 && <Banner tone="warning" message={limitations.join(' ')} />}
          {limitations.length === 0 && (
            <Footnote>Motion there switches this room on too, and restarts its timeout.</Footnote>
          )}
        </>
      )}
      {linkingNames.length > 0 && (
        <RowGroup>
          <LinkRow
            link={{ room: group, sensor: index.linkSensors.get(group.id) }}
            title={`Keeps ${formatList(linkingNames)} on`}
            icon={Radar}
          />
        </RowGroup>
      )}
    </>
  );
});
