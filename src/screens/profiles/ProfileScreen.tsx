import { useLocalSearchParams } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { Row } from '../../ui/rows/Row';
import { RowGroup, RowSurface, type RowPosition } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ListScreen } from '../../ui/screen/ListScreen';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { VStack } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';
import { RecordMenu } from '../common/RecordMenu';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { SensorDiagram } from '../groups/SensorDiagram';
import { NightDiagram } from '../outdoor/NightDiagram';
import {
  describeDifferences,
  getProfileBehaviour,
  summarizeOptionalSettings,
} from './describeProfile';
import { ProfileItems } from './ProfileItems';
import { type ProfileProps, ProfileRoute } from './ProfileRoute';
import { RoomDifferences } from './RoomDifferences';
import { findRemainingStep } from './remainingStep';

const LinkedRoomRow = observer(function LinkedRoomRow({
  room,
  position,
}: {
  room: Group;
  position: RowPosition;
}): ReactElement {
  const session = useZoneSession();
  const openScreen = useOpenScreen();
  const comparison = session.profiles.compareRoom(room);
  const note =
    (comparison && describeDifferences(comparison)) ?? findRemainingStep(session, room)?.title;
  return (
    <Row
      title={room.name}
      subtitle={note ?? 'Follows the profile'}
      subtitleTone={note === undefined ? 'neutral' : 'warning'}
      position={position}
      onPress={() => openScreen('groups', room.id)}
    />
  );
});

const ProfileDetail = observer(function ProfileDetail({ profile }: ProfileProps): ReactElement {
  const { profiles } = useZoneSession();
  // The room from whose screen this one was opened.
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const openScreen = useOpenScreen();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const rooms = profiles.listRooms(profile.id);
  const { duskToDawn } = profile;
  const currentRoom = rooms.find(({ id }) => id === roomId);

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${profile.name}”?`,
      message:
        rooms.length > 0
          ? 'Its rooms keep their settings, rows, scenes and buttons, and no longer change together.'
          : 'No room uses it.',
      confirmLabel: 'Delete profile',
      isDestructive: true,
    });
    const successMessage = `Deleted “${profile.name}”.`;
    if (isConfirmed && (await runAction(() => profiles.delete(profile.id), { successMessage })))
      navigateBack();
  };

  return (
    <ListScreen
      title={profile.name}
      subtitle={
        rooms.length > 0
          ? `Profile of ${formatCount(rooms.length, 'room')}`
          : 'Profile with no rooms yet'
      }
      headerActions={
        <RecordMenu
          kind="Profile"
          name={profile.name}
          actions={[]}
          onRename={(name) => profiles.rename(profile.id, name)}
          onDelete={() => void confirmDeletion()}
        />
      }
      header={
        <>
          {currentRoom && <RoomDifferences profile={profile} room={currentRoom} />}
          <RowGroup>
            <RowSurface>
              <VStack style={{ padding: spacing.lg }}>
                {duskToDawn ? (
                  <NightDiagram
                    settings={profile}
                    duskToDawn={duskToDawn}
                    hasBoost={duskToDawn.hasMotionBoost}
                  />
                ) : (
                  <SensorDiagram settings={getProfileBehaviour(profile)} />
                )}
              </VStack>
            </RowSurface>
            <Row
              icon={SlidersHorizontal}
              title="Sensor settings"
              subtitle={summarizeOptionalSettings(profile)}
              onPress={() => openScreen('profiles', profile.id, 'sensors')}
            />
            <Row
              icon={Sunrise}
              title="Circadian rhythm"
              value={profile.curve ? 'On' : 'Off'}
              onPress={() => openScreen('profiles', profile.id, 'circadian')}
            />
          </RowGroup>
          <ProfileItems profile={profile} />
          {rooms.length > 0 && <SectionHeader title="Rooms" />}
        </>
      }
      items={rooms}
      getKey={(room) => room.id}
      renderItem={(room, position) => <LinkedRoomRow room={room} position={position} />}
      bottomActions={
        <Button
          label="Apply to rooms"
          onPress={() => openScreen('profiles', profile.id, 'rooms')}
        />
      }
    />
  );
});

export function ProfileScreen(): ReactElement {
  return <ProfileRoute content={ProfileDetail} />;
}
