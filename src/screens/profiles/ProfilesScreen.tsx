import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatCount, ROOM_TYPE_LABELS } from '../../domain/labels';
import type { RoomType } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { Row } from '../../ui/rows/Row';
import { ListScreen } from '../../ui/screen/ListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { ROOM_TYPE_OPTIONS } from '../groups/SensorSettingsForm';
import { summarizeProfile } from './describeProfile';

export const ProfilesScreen = observer(function ProfilesScreen(): ReactElement {
  const { profiles } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  const [isCreating, setIsCreating] = useState(false);
  const items = profiles.list.map((profile) => ({
    profile,
    roomCount: profiles.listRooms(profile.id).length,
  }));

  const createProfile = (roomType: RoomType): void =>
    void runAction(() => {
      const name = profiles.getUniqueName(ROOM_TYPE_LABELS[roomType]);
      openScreen('profiles', profiles.create(name, roomType));
    });

  return (
    <>
      <ListScreen
        title="Profiles"
        subtitle={items.length > 0 ? 'One edit changes all of a profile’s rooms.' : undefined}
        items={items}
        getKey={({ profile }) => profile.id}
        renderItem={({ profile, roomCount }, position) => (
          <Row
            icon={Link}
            title={profile.name}
            subtitle={summarizeProfile(profile)}
            value={roomCount > 0 ? formatCount(roomCount, 'room') : 'No rooms'}
            position={position}
            onPress={() => openScreen('profiles', profile.id)}
          />
        )}
        empty={
          <EmptyState
            drawing="templates"
            title="No profiles yet"
            message="Give many rooms the same settings, rows, scenes and buttons. Start here, or from a finished room’s menu."
          />
        }
        bottomActions={
          <Button label="New profile" icon={Plus} onPress={() => setIsCreating(true)} />
        }
      />
      {isCreating && (
        <OptionSheet
          title="New profile"
          subtitle="Its room type fills in settings for the zone’s energy code."
          options={ROOM_TYPE_OPTIONS}
          onSelect={createProfile}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
});
