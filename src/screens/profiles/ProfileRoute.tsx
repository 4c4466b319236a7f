import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import type { RoomProfile } from '../../domain/records/schemas';
import { DeletedScreen } from '../common/DeletedScreen';
import { useZoneSession } from '../common/storeHooks';

export interface ProfileProps {
  profile: RoomProfile;
}

/** Renders `content` with the profile that the route names, or says that the profile was deleted. */
export const ProfileRoute = observer(function ProfileRoute({
  content: Content,
}: {
  content: ComponentType<ProfileProps>;
}): ReactElement {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = useZoneSession().data.profiles.get(profileId);
  return profile ? <Content profile={profile} /> : <DeletedScreen itemName="profile" />;
});
