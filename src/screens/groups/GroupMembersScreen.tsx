import Plus from 'lucide-react-native/icons/plus';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { isGroupable } from '../../domain/devices/capabilities';
import { DEVICE_TYPE_LABELS, formatCount, formatList, joinDetails } from '../../domain/labels';
import { normalizeNameForMatch } from '../../domain/names';
import type { Device, Group } from '../../domain/records/schemas';
import { findPrimaryGroup, listDeviceRooms } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { SearchField } from '../../ui/inputs/SearchField';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { CheckboxRow } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import {
  createSection,
  SectionListScreen,
  type ListSection,
} from '../../ui/screen/SectionListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { DeviceIconTile } from '../devices/DeviceIconTile';
import { useOpenDiscover } from '../devices/useDeviceNavigation';
import { UpdateWarning } from '../update/UpdateNotices';
import { GroupRoute } from './GroupRoute';
import { describeMoves, isMovedByJoining } from './memberMoves';

const MAX_DEVICES_WITHOUT_SEARCH = 8;
const MOVED_SECTION_TITLE = 'Sensors and switches in other groups';
const SECTION_TITLES = [
  'In this group',
  'Not in a group',
  'Lights in other groups',
  MOVED_SECTION_TITLE,
] as const;

/** Sections follow the stored membership, so that a row does not move when it is ticked. */
function getSectionTitle(
  data: ZoneData,
  device: Device,
  groupId: string,
): (typeof SECTION_TITLES)[number] {
  if (device.groupIds.includes(groupId)) return 'In this group';
  if (isMovedByJoining(data, device, groupId)) return MOVED_SECTION_TITLE;
  return findPrimaryGroup(data, device) ? 'Lights in other groups' : 'Not in a group';
}

/** A bridge is listed only while it is a member. */
function listCandidates(devices: Device[], groupId: string, query: string): Device[] {
  const searchText = normalizeNameForMatch(query);
  return devices
    .filter((device) => isGroupable(device) || device.groupIds.includes(groupId))
    .filter(
      (device) => searchText === '' || normalizeNameForMatch(device.name).includes(searchText),
    );
}

const GroupMembers = observer(function GroupMembers({ group }: { group: Group }): ReactElement {
  const { data, groups } = useZoneSession();
  const openDiscover = useOpenDiscover(group.id);
  const { runAction } = useAction();
  const requestConfirmation = useConfirmation();
  const [query, setQuery] = useState('');
  /** Only the memberships that the user has changed, by device ID. */
  const [edits, setEdits] = useState<ReadonlyMap<string, boolean>>(new Map());
  const leaveScreen = useLeaveConfirmation(edits.size > 0);
  const sortedDevices = useMemo(
    () => computed(() => sortByName([...data.devices.values()])),
    [data],
  );
  const candidates = listCandidates(sortedDevices.get(), group.id, query);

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
  const confirmMoves = async (): Promise<boolean> => {
    const moved = addedIds
      .flatMap((id) => data.devices.get(id) ?? [])
      .filter((device) => isMovedByJoining(data, device, group.id));
    if (moved.length === 0) return true;
    const after = groups.previewMembers(group.id, { addedIds, removedIds });
    return requestConfirmation(describeMoves(data, after, moved, group));
  };
  const saveMembers = async (): Promise<void> => {
    if (!(await confirmMoves())) return;
    groups.changeMembers(group.id, { addedIds, removedIds });
    leaveScreen();
  };

  const renderRow = (device: Device, position: RowPosition): ReactElement => {
    const otherGroupNames = listDeviceRooms(data, device)
      .filter(({ id }) => id !== group.id)
      .map(({ name }) => name);
    const checkedPrefix = isMovedByJoining(data, device, group.id) ? 'Moves here from' : 'Also in';
    return (
      <CheckboxRow
        title={device.name}
        subtitle={
          otherGroupNames.length > 0
            ? `${isMember(device) ? checkedPrefix : 'In'} ${formatList(otherGroupNames, 2)}`
            : DEVICE_TYPE_LABELS[device.type]
        }
        leading={<DeviceIconTile device={device} />}
        position={position}
        isChecked={isMember(device)}
        onChange={(isChecked) => setMembership([device], isChecked)}
      />
    );
  };

  const sections = SECTION_TITLES.map((title): ListSection => {
    const items = candidates.filter((device) => getSectionTitle(data, device, group.id) === title);
    const areAllChecked = items.every(isMember);
    const action = {
      label: areAllChecked ? 'Clear' : 'Select all',
      onPress: (): void => setMembership(items, !areAllChecked),
    };
    // "Select all" for a whole floor must not take every room's sensors and switches.
    return createSection({
      title,
      action: title === MOVED_SECTION_TITLE ? undefined : action,
      items,
      getKey: (device) => device.id,
      renderRow,
    });
  });

  const memberCount = groups.getMembers(group.id).length + addedIds.length - removedIds.length;
  return (
    <SectionListScreen
      title="Members"
      subtitle={joinDetails(group.name, `${formatCount(memberCount, 'device')} selected`)}
      headerActions={<IconButton icon={Plus} label="Add new devices" onPress={openDiscover} />}
      header={
        <>
          <UpdateWarning groupIds={[group.id]} />
          {data.devices.size > MAX_DEVICES_WITHOUT_SEARCH && (
            <SearchField label="Search devices" value={query} onChangeText={setQuery} />
          )}
        </>
      }
      sections={sections}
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
        candidates.length > 0 && (
          <Footnote>
            A light can be in several groups. The first one that it joined sets its sensor
            behaviour, and Sensor settings can change that. A sensor or switch is in one group, and
            its buttons follow it.
          </Footnote>
        )
      }
      bottomActions={
        <Button
          label="Save"
          isDisabled={edits.size === 0}
          onPress={() => void runAction(saveMembers)}
        />
      }
    />
  );
});

export function GroupMembersScreen(): ReactElement {
  return <GroupRoute content={GroupMembers} />;
}
