import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { Row } from '../../ui/rows/Row';
import { RowGroup, type RowPosition } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { createSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { SummaryCard } from '../../ui/status/SummaryCard';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { getRoomIcon } from '../groups/roomTypes';
import { describeDifference } from './describeRoomList';
import { FileButtons } from './FileButtons';
import { RoomListFailureScreen } from './RoomListFailureScreen';
import { RoomListPreviewScreen } from './RoomListPreviewScreen';

function Introduction(): ReactElement {
  return (
    <Screen title="Room list" bottomActions={<FileButtons label="Choose a CSV file" />}>
      <EmptyState
        drawing="groups"
        title="Plan before the visit"
        message="Import the engineer’s list, and each room is ready for its devices."
      />
      <SectionHeader title="One line for each room" />
      <RowGroup>
        <Row title="Room" value="Room 101" />
        <Row title="Type or profile" value="Classroom" />
        <Row title="Lights" value="12" />
        <Row title="Timeout" value="15 min" />
        <Row title="Turn-on level" value="70% or 49% power" />
      </RowGroup>
    </Screen>
  );
}

const Comparison = observer(function Comparison(): ReactElement {
  const { plannedRoomCount, differingRooms, unlistedRooms } = useZoneSession().roomList.comparison;
  const openScreen = useOpenScreen();
  const matchCount = plannedRoomCount - differingRooms.length;
  const renderRoom = (room: Group, position: RowPosition, subtitle?: string): ReactElement => (
    <Row
      icon={getRoomIcon(room)}
      title={room.name}
      subtitle={subtitle}
      position={position}
      onPress={() => openScreen('groups', room.id)}
    />
  );
  return (
    <SectionListScreen
      title="Room list"
      header={
        <SummaryCard
          figure={
            <ProgressRing
              label="Rooms as planned"
              progress={matchCount / plannedRoomCount}
              text={String(matchCount)}
              color={differingRooms.length === 0 ? 'success' : 'lightAccent'}
            />
          }
          title={`${matchCount} of ${formatCount(plannedRoomCount, 'room')} as planned`}
          message="The handover report lists whatever differs."
        />
      }
      sections={[
        createSection({
          title: 'Differs from the plan',
          items: differingRooms,
          getKey: ({ room }) => room.id,
          renderRow: ({ room, differences }, position) =>
            renderRoom(room, position, differences.map(describeDifference).join('\n')),
        }),
        createSection({
          title: 'Not on the list',
          items: unlistedRooms,
          getKey: (room) => room.id,
          renderRow: renderRoom,
        }),
      ]}
      bottomActions={<FileButtons label="Choose a CSV file" />}
    />
  );
});

/** Imports the engineer's room list, and then shows how the zone differs from it. */
export const RoomListScreen = observer(function RoomListScreen(): ReactElement {
  const { roomList } = useZoneSession();
  useEffect(() => () => roomList.dismiss(), [roomList]);
  const { state } = roomList;
  if (state.status === 'preview') return <RoomListPreviewScreen {...state} />;
  if (state.status === 'failed') return <RoomListFailureScreen {...state} />;
  return roomList.comparison.plannedRoomCount > 0 ? <Comparison /> : <Introduction />;
});
