import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { TimerDraft } from '../../domain/edits/timerEdits';
import { describeDevices, joinDetails } from '../../domain/labels';
import type { ZoneSession } from '../../stores/ZoneSession';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import type { SheetOption } from '../../ui/overlays/OptionSheet';
import { PickerRow } from '../../ui/rows/PickerRow';
import { useZoneSession } from '../common/storeHooks';
import { describeSceneEntries } from '../scenes/describeScene';

type TimerTarget = Pick<TimerDraft, 'action' | 'sceneId' | 'groupIds'>;

const ACTION_OPTIONS = [
  { value: 'recall', label: 'Scene' },
  { value: 'on', label: 'Turn on' },
  { value: 'off', label: 'Turn off' },
] as const;

/** The default scene or the only group. `targetId` is empty when the user has to choose. */
export function suggestTarget(session: ZoneSession, action: TimerDraft['action']): TimerTarget {
  if (action === 'recall') {
    return { action, sceneId: session.scenes.defaultSceneId ?? undefined, groupIds: [] };
  }
  const [first, second] = session.groups.list;
  return { action, groupIds: first && !second ? [first.id] : [] };
}

function listTargetOptions(
  { scenes, groups, data }: ZoneSession,
  targetType: 'group' | 'scene',
): SheetOption<string>[] {
  if (targetType === 'group') {
    return groups.list.map(({ id, name }) => {
      const description = describeDevices(groups.getMembers(id));
      return { value: id, label: name, description, icon: LayoutGrid };
    });
  }
  return scenes.list.map(({ id, name, entries }) => {
    const isDefault = id === scenes.defaultSceneId;
    const description = joinDetails(isDefault && 'Default', describeSceneEntries(data, entries));
    return { value: id, label: name, description, icon: isDefault ? Star : Sparkles };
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
  const targetType = action === 'recall' ? 'scene' : 'group';
  const targetId = (action === 'recall' ? sceneId : groupIds[0]) ?? '';
  const options = listTargetOptions(session, targetType);
  const selected = options.find(({ value }) => value === targetId);
  const prompt = `Choose a ${targetType}`;

  const changeAction = (next: TimerDraft['action']): void => {
    const keepsGroup = targetType === 'group' && next !== 'recall';
    onChange(keepsGroup ? { action: next, groupIds } : suggestTarget(session, next));
  };

  return (
    <>
      <SegmentedControl
        label="Action"
        options={ACTION_OPTIONS}
        value={action}
        onChange={changeAction}
      />
      <PickerRow
        position="only"
        icon={selected?.icon ?? (targetType === 'scene' ? Sparkles : LayoutGrid)}
        title={selected?.label ?? prompt}
        subtitle={selected?.description}
        picker={{
          title: prompt,
          options,
          selectedValue: targetId,
          emptyMessage: `This zone has no ${targetType}s yet. Create one in its tab first.`,
          onSelect: (id) =>
            onChange(
              action === 'recall' ? { action, sceneId: id, groupIds } : { action, groupIds: [id] },
            ),
        }}
      />
    </>
  );
});
