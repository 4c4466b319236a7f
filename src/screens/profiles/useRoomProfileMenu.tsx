import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { ROOM_TYPE_LABELS } from '../../domain/labels';
import { findRoomProfile } from '../../domain/profiles/describeRoom';
import type { Group } from '../../domain/records/schemas';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { summarizeProfile } from './describeProfile';
import { useProfileEdit } from './useProfileEdit';

/** The profile actions of a room's menu, and the sheets that they open. The caller must be an observer. */
export function useRoomProfileMenu(room: Group): { actions: SheetAction[]; sheets: ReactElement } {
  const { profiles, data } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  const { requestEdit, previewSheet } = useProfileEdit();
  const [isChoosing, setIsChoosing] = useState(false);
  const profile = findRoomProfile(data, room);
  const otherProfiles = profiles.list.filter((each) => each !== profile);

  const saveRoom = (): void => {
    const typeLabel = room.roomType && room.roomType !== 'other' && ROOM_TYPE_LABELS[room.roomType];
    const name = profiles.getUniqueName(typeLabel || room.name);
    openScreen('profiles', profiles.saveRoom(room.id, name), 'rooms');
  };
  const actions: SheetAction[] = [
    {
      label: profile ? 'Save as a new profile' : 'Save as a profile',
      description: 'Then apply it to other rooms',
      icon: Copy,
      onPress: () => void runAction(saveRoom),
    },
  ];
  if (otherProfiles.length > 0) {
    const label = profile ? 'Use another profile' : 'Use a profile';
    actions.push({ label, icon: Layers, onPress: () => setIsChoosing(true) });
  }
  if (profile) {
    const successMessage = `“${room.name}” no longer follows “${profile.name}”.`;
    actions.push({
      label: 'Unlink from the profile',
      description: 'The room stays as it is',
      icon: Unlink,
      onPress: () => void runAction(() => profiles.unlink(room.id), { successMessage }),
    });
  }

  const sheets = (
    <>
      {isChoosing && (
        <OptionSheet
          title="Use a profile"
          subtitle={room.name}
          options={otherProfiles.map((each) => ({
            value: each.id,
            label: each.name,
            description: summarizeProfile(each),
          }))}
          onSelect={(profileId) => requestEdit({ type: 'apply', profileId, roomIds: [room.id] })}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {previewSheet}
    </>
  );
  return { actions, sheets };
}
