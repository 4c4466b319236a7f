import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { describeDevices, formatCount, joinDetails, ROOM_TYPE_LABELS } from '../../domain/labels';
import { normalizeNameForMatch } from '../../domain/names';
import { findRoomProfile } from '../../domain/profiles/describeRoom';
import type { Group } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { SearchField } from '../../ui/inputs/SearchField';
import { CheckboxRow, Row } from '../../ui/rows/Row';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import {
  createSection,
  type ListSection,
  SectionListScreen,
} from '../../ui/screen/SectionListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { NameSheet } from '../common/NameSheet';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { CreateGroupSheet } from '../groups/CreateGroupSheet';
import { summarizeProfile } from './describeProfile';
import { type ProfileProps, ProfileRoute } from './ProfileRoute';
import { useProfileEdit } from './useProfileEdit';

const MAX_ROOMS_WITHOUT_SEARCH = 8;

const RoomChooser = observer(function RoomChooser({ profile }: ProfileProps): ReactElement {
  const { groups, profiles, data } = useZoneSession();
  const { requestEdit, previewSheet } = useProfileEdit(navigateBack);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState<'rename' | 'newRoom' | null>(null);

  const candidates = sortByName(groups.list.filter(({ profileId }) => profileId !== profile.id));
  const matches = candidates.filter(({ name }) =>
    normalizeNameForMatch(name).includes(normalizeNameForMatch(query)),
  );
  const isSelected = ({ id }: Group): boolean => selectedIds.includes(id);
  const roomIds = candidates.filter(isSelected).map(({ id }) => id);
  const selectRooms = (ids: string[], isChecked: boolean): void =>
    setSelectedIds([...selectedIds.filter((id) => !ids.includes(id)), ...(isChecked ? ids : [])]);

  const createRoomSection = (title: string, rooms: Group[]): ListSection => {
    const areAllSelected = rooms.every(isSelected);
    const ids = rooms.map(({ id }) => id);
    return createSection({
      title,
      action: {
        label: areAllSelected ? 'Clear' : 'Select all',
        onPress: () => selectRooms(ids, !areAllSelected),
      },
      items: rooms,
      getKey: ({ id }) => id,
      renderRow: (room, position) => {
        const otherProfile = findRoomProfile(data, room);
        return (
          <CheckboxRow
            title={room.name}
            subtitle={joinDetails(
              otherProfile && `Now follows ${otherProfile.name}`,
              describeDevices(groups.getMembers(room.id)),
            )}
            position={position}
            isChecked={isSelected(room)}
            onChange={(isChecked) => selectRooms([room.id], isChecked)}
          />
        );
      },
    });
  };
  const { roomType } = profile;
  const similarRooms = matches.filter(
    (room) => roomType && room.roomType === roomType && !findRoomProfile(data, room),
  );
  const otherRooms = matches.filter((room) => !similarRooms.includes(room));
  const sections = [
    createRoomSection(`Room type: ${ROOM_TYPE_LABELS[roomType ?? 'other']}`, similarRooms),
    createRoomSection(similarRooms.length > 0 ? 'Other rooms' : 'Rooms', otherRooms),
  ];

  return (
    <>
      <SectionListScreen
        title="Apply to rooms"
        subtitle="They stay linked, so one edit changes all."
        header={
          <>
            <Row
              position="only"
              icon={Link}
              title={profile.name}
              subtitle={summarizeProfile(profile)}
              action={
                <Button
                  label="Rename"
                  variant="secondary"
                  size="small"
                  onPress={() => setOpenSheet('rename')}
                />
              }
            />
            {candidates.length > MAX_ROOMS_WITHOUT_SEARCH && (
              <SearchField label="Search rooms" value={query} onChangeText={setQuery} />
            )}
          </>
        }
        sections={sections}
        empty={
          candidates.length > 0 ? (
            <EmptyState drawing="scan" title="No match" message="No room has that in its name." />
          ) : (
            <EmptyState
              drawing="groups"
              title="No other rooms"
              message="A room can have the profile before it has any devices."
              action={{ label: 'New group', onPress: () => setOpenSheet('newRoom') }}
            />
          )
        }
        bottomActions={
          <Button
            label={
              roomIds.length > 0 ? `Preview ${formatCount(roomIds.length, 'room')}` : 'Choose rooms'
            }
            isDisabled={roomIds.length === 0}
            onPress={() => requestEdit({ type: 'apply', profileId: profile.id, roomIds })}
          />
        }
      />
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename profile"
          label="Profile name"
          initialName={profile.name}
          onSave={(name) => profiles.rename(profile.id, name)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'newRoom' && (
        <CreateGroupSheet
          onCreated={(id) => selectRooms([id], true)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {previewSheet}
    </>
  );
});

export function ProfileRoomsScreen(): ReactElement {
  return <ProfileRoute content={RoomChooser} />;
}
