import { observer } from 'mobx-react-lite';
import { useRef, type ReactElement } from 'react';
import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { FIXTURE_CAPACITY } from '../../domain/programs/capacity';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { Banner } from '../../ui/status/Banner';
import { getLightSupport } from '../common/lightSupport';
import { useZoneSession } from '../common/storeHooks';
import { LightValueFields } from '../programs/LightValueFields';
import { LimitationsBanner } from '../programs/LimitationsBanner';
import { CurrentLightButton } from './CurrentLightButton';
import { describeLevelLimit } from './describeScene';
import type { SceneEntriesDraft } from './useSceneEntries';

interface SceneEntrySheetProps {
  entry: SceneEntry;
  draft: SceneEntriesDraft;
  onClose: () => void;
}

/** Edits the scene's draft directly, so closing it loses nothing. */
export const SceneEntrySheet = observer(function SceneEntrySheet({
  entry,
  draft,
  onClose,
}: SceneEntrySheetProps): ReactElement {
  const session = useZoneSession();
  const { scenes, data } = session;
  const sheetRef = useRef<SheetHandle>(null);
  const { groupId } = entry;
  const group = data.groups.get(groupId);
  const hasRoomEntry = draft.entries.some((each) => each.groupId === group?.roomId);
  const limitations = scenes.getLimitations([groupId]);
  const { usedCount } = scenes.getGroupCapacity(groupId).scenes;
  const limitText = describeLevelLimit(entry, draft.listLevels(entry));
  const removeGroup = (): void => sheetRef.current?.close(() => draft.removeGroup(groupId));
  return (
    <Sheet
      ref={sheetRef}
      title={group?.name ?? ''}
      subtitle={`Its lights use ${usedCount} of their ${FIXTURE_CAPACITY} stored settings.`}
      onClose={onClose}
      primaryAction={{ label: 'Done', onPress: () => sheetRef.current?.close() }}
      secondaryAction={
        groupId === draft.roomId
          ? undefined
          : {
              label: hasRoomEntry ? 'Use the room’s level' : 'Remove from scene',
              variant: hasRoomEntry ? 'plain' : 'plainDestructive',
              size: 'small',
              onPress: removeGroup,
            }
      }
    >
      <LightValueFields
        value={entry}
        {...getLightSupport(session, { type: 'group', id: groupId })}
        onChange={(fields) => draft.changeEntry({ ...entry, ...fields })}
      />
      {limitText !== null && <Banner message={limitText} />}
      <CurrentLightButton draft={draft} groupIds={[groupId]} />
      <LimitationsBanner limitations={limitations} feature="scene" />
    </Sheet>
  );
});
