import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount, formatList } from '../../domain/labels';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';

/** Offers the zone's update. With `groupId`, only while that group needs it. */
export const UpdateCard = observer(function UpdateCard({
  groupId,
}: {
  groupId?: string;
}): ReactElement | null {
  const { update } = useZoneSession();
  const openScreen = useOpenScreen();
  const { outdatedCount } = update;
  const isOutdated = groupId
    ? update.listOutdatedRoomNames([groupId]).length > 0
    : outdatedCount > 0;
  if (!isOutdated) return null;
  return (
    <Banner
      icon={CircleArrowUp}
      title={
        groupId
          ? 'Update available'
          : `Update available for ${formatCount(outdatedCount, 'device')}`
      }
      message={
        groupId
          ? 'Until you start it, these lights work as before, which can differ from what is shown here.'
          : 'This version of the app sets rooms up better. Nothing changes until you start it.'
      }
      action={{ label: 'See what changes', onPress: () => openScreen('update') }}
    />
  );
});

/** Says that an action on the screen starts the update of the groups' rooms. */
export const UpdateWarning = observer(function UpdateWarning({
  groupIds,
  action = 'Saving a change',
}: {
  groupIds: readonly string[];
  /** The subject of the sentence. */
  action?: string;
}): ReactElement | null {
  const roomNames = useZoneSession().update.listOutdatedRoomNames(groupIds);
  const openScreen = useOpenScreen();
  if (roomNames.length === 0) return null;
  return (
    <Banner
      icon={CircleArrowUp}
      message={`${action} also updates ${formatList(roomNames.map((name) => `“${name}”`))}, where the lights change for a while.`}
      action={{ label: 'See what changes', onPress: () => openScreen('update') }}
    />
  );
});
