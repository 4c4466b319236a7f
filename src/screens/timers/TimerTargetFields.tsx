import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getFullSceneName } from '../../domain/edits/sceneEdits';
import type { TimerDraft } from '../../domain/edits/timerEdits';
import { joinDetails } from '../../domain/labels';
import type { ZoneSession } from '../../stores/ZoneSession';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import type { SheetOption } from '../../ui/overlays/OptionSheet';
import { PickerRow } from '../../ui/rows/PickerRow';
import { useZoneSession } from '../common/storeHooks';
import { describeRoomScene, describeSceneEntries } from '../scenes/describeScene';
import { TimerGroupsRow } from './TimerGroupsRow';

type TimerTarget = Pick<TimerDraft, 'action' | 'sceneId' | 'groupIds'>;

const ACTION_OPTIONS = [
  { value: 'recall', label: 'Scene' },
  { value: 'on', label: 'Turn on' },
  { value: 'off', label: 'Turn off' },
] as const;

/** The default scene or the only group. It has neither when the user has to choose. */
export function suggestTarget(session: ZoneSession, action: TimerDraft['action']): TimerTarget {
  if (action === 'recall') {
    return { action, sceneId: session.scenes.defaultSceneId ?? undefined, groupIds: [] };
  }
  const [first, second] = session.groups.list;
  return { action, groupIds: first && !second ? [first.id] : [] };
}

function listSceneOptions({ scenes, data }: ZoneSession): SheetOption<string>[] {
  return scenes.recallableScenes.map((scene) => {
    const { id, roomId, entries } = scene;
    const isDefault = id === scenes.defaultSceneId;
    const description = roomId
      ? describeRoomScene(data, scene)
      : joinDetails(isDefault && 'Default', describeSceneEntries(data, entries));
    const label = getFullSceneName(data, scene);
    return { value: id, label, description, icon: isDefault ? Star : Sparkles };
  });
}

interface TimerTargetFieldsProps {
  target: TimerTarget;
  onChange: (target: TimerTarget) => void;
}

export const TimerTargetFields = observer(function TimerTargetFields({
  target: { action, sceneId, groupIds },
  onChange,
}: TimerTargetFieldsProps): ReactElement {
  const session = useZoneSession();
  const options = listSceneOptions(session);
  const selected = options.find(({ value }) => value === sceneId);

  // The groups stay, so that the user can try "Scene" and come back.
  const changeAction = (next: TimerDraft['action']): void => {
    const suggested = suggestTarget(session, next);
    onChange({
      action: next,
      sceneId: suggested.sceneId,
      groupIds: groupIds.length > 0 ? groupIds : suggested.groupIds,
    });
  };

  return (
    <>
      <SegmentedControl
        label="Action"
        options={ACTION_OPTIONS}
        value={action}
        onChange={changeAction}
      />
      {action === 'recall' ? (
        <PickerRow
          position="only"
          icon={selected?.icon ?? Sparkles}
          title={selected?.label ?? 'Choose a scene'}
          subtitle={selected?.description}
          picker={{
            title: 'Choose a scene',
            options,
            selectedValue: sceneId,
            emptyMessage: 'This zone has no scenes yet. Create one in its tab first.',
            onSelect: (id) => onChange({ action, sceneId: id, groupIds }),
          }}
        />
      ) : (
        <TimerGroupsRow
          groupIds={groupIds}
          onChange={(ids) => onChange({ action, groupIds: ids })}
        />
      )}
    </>
  );
});
