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
  hasLink = true,
}: {
  /** Defaults to every group, of which the action may change any. */
  groupIds?: readonly string[];
  /** The subject of the sentence. */
  action?: string;
  /** False in a sheet, which would cover the update's screen. */
  hasLink?: boolean;
}): ReactElement | null {
  const { update, data } = useZoneSession();
  const roomNames = update.listOutdatedRoomNames(groupIds ?? [...data.groups.keys()]);
  const openScreen = useOpenScreen();
  if (roomNames.length === 0) return null;
  return (
    <Banner
      icon={CircleArrowUp}
      message={`${action} ${groupIds ? 'also updates' : 'can also update'} ${formatList(roomNames.map((name) => `“${name}”`))}, where the lights change for a while.`}
      action={
        hasLink ? { label: 'See what changes', onPress: () => openScreen('update') } : undefined
      }
    />
  );
});
