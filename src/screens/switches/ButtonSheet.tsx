import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { type ButtonAction, isDimAction } from '../../domain/edits/bindingEdits';
import type { Device } from '../../domain/records/schemas';
import type { SwitchButton } from '../../stores/SwitchStore';
import { Chip } from '../../ui/inputs/Chip';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { PickerRow } from '../../ui/rows/PickerRow';
import { Footnote } from '../../ui/rows/SectionHeader';
import { HStack } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';
import {
  createDraft,
  isTargetStoppedByDimming,
  listActions,
  listTargets,
  listTargetTypes,
} from './bindingChoices';
import { BindingWarning } from './BindingWarning';
import { ACTION_ICONS, describePress, getActionLabel } from './buttonTexts';
import { DimWarning } from './DimWarning';

const TARGET_TYPES = {
  group: { label: 'Group', icon: LayoutGrid },
  fixture: { label: 'Fixture', icon: DEVICE_TYPE_ICONS.fixture },
  scene: { label: 'Scene', icon: Sparkles },
};

interface ButtonSheetProps {
  device: Device;
  button: SwitchButton;
  onClose: () => void;
}

/** Edits the target and the action of one button. */
export const ButtonSheet = observer(function ButtonSheet({
  device,
  button,
  onClose,
}: ButtonSheetProps): ReactElement {
  const session = useZoneSession();
  const { data, switches } = session;
  const { runAction } = useAction();
  const sheetRef = useRef<SheetHandle>(null);
  const [initialDraft] = useState(() => createDraft(data, device, button));
  const [draft, setDraft] = useState(initialDraft);

  const { targetType } = draft;
  const targets = listTargets(session, targetType);
  const target = targets.find(({ value }) => value === draft.targetId);
  const targetGroup = target && data.groups.get(target.value);
  const index = session.live.getIndex();
  const actions = listActions(index, button, draft);
  const stopsTimeout = (candidate: ButtonAction): boolean =>
    isDimAction(candidate) && isTargetStoppedByDimming(index, draft);
  const action =
    actions.find((candidate) => candidate === draft.action) ??
    actions.find((candidate) => !stopsTimeout(candidate)) ??
    actions[0];
  const chooseTitle = `Choose a ${targetType}`;

  const selectTargetType = (value: typeof targetType): void => {
    const targetId = value === initialDraft.targetType ? initialDraft.targetId : null;
    setDraft({ ...draft, targetType: value, targetId });
  };
  const commitEdit = (edit: () => void): void =>
    void runAction(() => {
      edit();
      sheetRef.current?.close();
    });
  const saveBinding = (): void => {
    if (!target || !action) return;
    const source = { switchDeviceId: device.id, button: button.number };
    commitEdit(() => switches.bind({ ...source, targetType, targetId: target.value, action }));
  };
  const clearBinding = (): void => commitEdit(() => switches.unbind(device.id, button.number));

  return (
    <Sheet
      ref={sheetRef}
      title={`Button ${button.number}`}
      subtitle={device.name}
      onClose={onClose}
      hasUnsavedEdits={!compareShallow(draft, initialDraft)}
      primaryAction={{ label: 'Save', isDisabled: !target || !action, onPress: saveBinding }}
      secondaryAction={
        button.binding
          ? { label: 'Clear button', variant: 'plainDestructive', onPress: clearBinding }
          : undefined
      }
    >
      <SegmentedControl
        label="What it controls"
        options={listTargetTypes(button).map((value) => ({
          value,
          label: TARGET_TYPES[value].label,
        }))}
        value={targetType}
        onChange={selectTargetType}
      />
      <PickerRow
        position="only"
        icon={TARGET_TYPES[targetType].icon}
        title={target?.label ?? chooseTitle}
        subtitle={target?.description}
        picker={{
          title: chooseTitle,
          options: targets,
          selectedValue: target?.value,
          emptyMessage: `This zone has no ${targetType}s yet. Add one first.`,
          onSelect: (targetId) => setDraft({ ...draft, targetId }),
        }}
      />
      <HStack
        wrap
        gap="none"
        role="radiogroup"
        aria-label="Action"
        style={{ columnGap: spacing.sm }}
      >
        {actions.map((option) => (
          <Chip
            key={option}
            icon={ACTION_ICONS[option]}
            label={getActionLabel(device, option)}
            isSelected={option === action}
            onPress={() => setDraft({ ...draft, action: option })}
          />
        ))}
      </HStack>
      {!action && (
        <Footnote>{`This button only dims, and this ${targetType} can’t be dimmed.`}</Footnote>
      )}
      {target && action && <Footnote>{describePress(device, action, target.label)}</Footnote>}
      {action && stopsTimeout(action) && (
        <DimWarning
          onUseScene={
            button.actions.includes('recall') ? () => selectTargetType('scene') : undefined
          }
        />
      )}
      {targetGroup && action && <BindingWarning group={targetGroup} action={action} />}
    </Sheet>
  );
});
