import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { DEVICE_TYPE_LABELS, formatCount, formatList, joinDetails } from '../../domain/labels';
import { normalizeNameForMatch } from '../../domain/names';
import type { Device, Group } from '../../domain/records/schemas';
import { findPrimaryGroup, listDeviceGroups } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import { Button } from '../../ui/inputs/Button';
import { EmptyState } from '../../ui/status/EmptyState';
import { IconButton } from '../../ui/inputs/IconButton';
import { CheckboxRow } from '../../ui/rows/Row';
import { getRowPosition, type RowPosition } from '../../ui/rows/RowGroup';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SearchField } from '../../ui/inputs/SearchField';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { DeviceIconTile } from '../devices/DeviceIconTile';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useUnsavedEditsGuard } from '../common/useUnsavedEditsGuard';
import { GroupRoute } from './GroupRoute';

const MAX_DEVICES_WITHOUT_SEARCH = 8;
const SECTION_TITLES = ['In this group', 'Not in a group', 'In other groups'] as const;

type Item =
  | { type: 'header'; id: string; devices: Device[] }
  | { type: 'device'; id: string; device: Device; position: RowPosition };

function getSectionTitle(
  data: ZoneData,
  device: Device,
  groupId: string,
): (typeof SECTION_TITLES)[number] {
  if (device.groupIds.includes(groupId)) return 'In this group';
  return findPrimaryGroup(data, device) ? 'In other groups' : 'Not in a group';
}

/** Sections follow the stored membership, so that a row does not move when it is ticked. */
function listItems(
  data: ZoneData,
  sortedDevices: Device[],
  groupId: string,
  query: string,
): Item[] {
  const searchText = normalizeNameForMatch(query);
  const matches = sortedDevices
    .filter((device) => device.type !== 'bridge' || device.groupIds.includes(groupId))
    .filter(
      (device) => searchText === '' || normalizeNameForMatch(device.name).includes(searchText),
    );
  return SECTION_TITLES.flatMap((title): Item[] => {
    const devices = matches.filter((device) => getSectionTitle(data, device, groupId) === title);
    if (devices.length === 0) return [];
    const rows = devices.map((device, index): Item => ({
      type: 'device',
      id: device.id,
      device,
      position: getRowPosition(index, devices.length),
    }));
    return [{ type: 'header', id: title, devices }, ...rows];
  });
}

const GroupMembers = observer(function GroupMembers({ group }: { group: Group }): ReactElement {
  const { zoneId, data, groups } = useZoneSession();
  const { runAction } = useAction();
  const [query, setQuery] = useState('');
  /** Only the memberships that the user has changed, by device ID. */
  const [edits, setEdits] = useState<ReadonlyMap<string, boolean>>(new Map());
  const leaveScreen = useUnsavedEditsGuard(edits.size > 0);
  const sortedDevices = useMemo(
    () => computed(() => sortByName([...data.devices.values()])),
    [data],
  );
  const items = listItems(data, sortedDevices.get(), group.id, query);

  const isMember = (device: Device): boolean =>
    edits.get(device.id) ?? device.groupIds.includes(group.id);
  const setMembership = (devices: Device[], isChecked: boolean): void => {
    const nextEdits = new Map(edits);
    for (const device of devices) {
      if (device.groupIds.includes(group.id) === isChecked) nextEdits.delete(device.id);
      else nextEdits.set(device.id, isChecked);
    }
    setEdits(nextEdits);
  };
  const addedIds = [...edits.keys()].filter((id) => edits.get(id));
  const removedIds = [...edits.keys()].filter((id) => !edits.get(id));
  const saveMembers = async (): Promise<void> => {
    if (await runAction(() => groups.changeMembers(group.id, { addedIds, removedIds })))
      leaveScreen();
  };

  const renderItem = ({ item }: { item: Item }): ReactElement => {
    if (item.type === 'header') {
      const areAllChecked = item.devices.every(isMember);
      const onPress = (): void => setMembership(item.devices, !areAllChecked);
      return (
        <SectionHeader
          isListItem
          title={item.id}
          action={{ label: areAllChecked ? 'Clear' : 'Select all', onPress }}
        />
      );
    }
    const { device, position } = item;
    const otherGroups = listDeviceGroups(data, device).filter(({ id }) => id !== group.id);
    return (
      <CheckboxRow
        title={device.name}
        subtitle={
          otherGroups.length > 0
            ? `${isMember(device) ? 'Also in' : 'In'} ${formatList(
                otherGroups.map(({ name }) => name),
                2,
              )}`
            : DEVICE_TYPE_LABELS[device.type]
        }
        leading={<DeviceIconTile device={device} />}
        position={position}
        isChecked={isMember(device)}
        onChange={(isChecked) => setMembership([device], isChecked)}
      />
    );
  };

  const openDiscover = (): void =>
    router.push({ pathname: '/zones/[zoneId]/discover', params: { zoneId, groupId: group.id } });
  const memberCount = groups.getMembers(group.id).length + addedIds.length - removedIds.length;
  return (
    <ListScreen
      title="Members"
      subtitle={joinDetails(group.name, `${formatCount(memberCount, 'device')} selected`)}
      headerActions={<IconButton icon={Plus} label="Add new devices" onPress={openDiscover} />}
      header={
        data.devices.size > MAX_DEVICES_WITHOUT_SEARCH && (
          <SearchField label="Search devices" value={query} onChangeText={setQuery} />
        )
      }
      list={{
        data: items,
        keyExtractor: (item) => item.id,
        getItemType: (item) => item.type,
        renderItem,
      }}
      empty={
        query === '' ? (
          <EmptyState
            drawing="devices"
            title="No devices yet"
            message="Add lights to the zone, and they join this group."
            action={{ label: 'Add devices', onPress: openDiscover }}
          />
        ) : (
          <EmptyState drawing="scan" title="No match" message="No device has that in its name." />
        )
      }
      footer={
        items.length > 0 && (
          <Footnote>
            A light can be in several groups. The first one that it joined sets its sensor
            behaviour, and Sensor settings can change that.
          </Footnote>
        )
      }
      bottomActions={
        <Button label="Save" isDisabled={edits.size === 0} onPress={() => void saveMembers()} />
      }
    />
  );
});

export function GroupMembersScreen(): ReactElement {
  return <GroupRoute content={GroupMembers} />;
}
