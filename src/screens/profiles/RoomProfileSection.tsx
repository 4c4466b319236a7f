import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { findRoomProfile } from '../../domain/profiles/describeRoom';
import type { Group } from '../../domain/records/schemas';
import { Row } from '../../ui/rows/Row';
import { Banner } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen, useZonePath } from '../common/useZonePath';
import { describeDifferences } from './describeProfile';
import { findRemainingStep } from './remainingStep';

/** The room's profile, how it differs and what is left to do. Nothing for a room without a profile. */
export const RoomProfileSection = observer(function RoomProfileSection({
  room,
}: {
  room: Group;
}): ReactElement | null {
  const session = useZoneSession();
  const { profiles, data, zoneId } = session;
  const openScreen = useOpenScreen();
  const profile = findRoomProfile(data, room);
  const comparison = profiles.compareRoom(room);
  if (!profile || !comparison) return null;

  const otherCount = profiles.listRooms(profile.id).length - 1;
  const title = `Profile: ${profile.name}`;
  const subtitle =
    otherCount > 0 ? `Shared with ${formatCount(otherCount, 'room')}` : 'Not shared yet';
  const differences = describeDifferences(comparison);
  const step = findRemainingStep(session, room);
  const params = { zoneId, profileId: profile.id, roomId: room.id };
  return (
    <>
      {step && (
        <Banner
          tone="warning"
          icon={ListTodo}
          title={step.title}
          message={step.message}
          action={{
            label: step.actionLabel,
            onPress: () => openScreen('groups', room.id, step.routeName),
          }}
        />
      )}
      <Row
        position="only"
        icon={Link}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={[title, subtitle, differences].filter(Boolean).join(', ')}
        footer={
          differences && (
            <Text variant="label" color="warning">
              {differences}
            </Text>
          )
        }
        onPress={() => router.push({ pathname: '/zones/[zoneId]/profiles/[profileId]', params })}
      />
    </>
  );
});

/** For a room's own sensor settings: says that they do not reach the profile's other rooms. */
export const SharedSettingsNotice = observer(function SharedSettingsNotice({
  room,
}: {
  room: Group;
}): ReactElement | null {
  const { profiles, data } = useZoneSession();
  const getPath = useZonePath();
  const profile = findRoomProfile(data, room);
  const roomCount = profile ? profiles.listRooms(profile.id).length : 0;
  if (!profile || roomCount < 2) return null;
  return (
    <Banner
      icon={Link}
      message={`A change here is for this room only, which then differs from “${profile.name}”.`}
      action={{
        label: `Edit all ${roomCount} rooms`,
        onPress: () => router.replace(getPath('profiles', profile.id, 'sensors')),
      }}
    />
  );
});
