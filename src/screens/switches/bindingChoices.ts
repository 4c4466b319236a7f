import { isLight } from '../../domain/devices/capabilities';
import { isDimAction, type ButtonAction } from '../../domain/edits/bindingEdits';
import { getFullSceneName } from '../../domain/edits/sceneEdits';
import { describeDevices } from '../../domain/labels';
import { followsDimming, isStoppedByDimming } from '../../domain/planning/lightInputs';
import { listGroupLights } from '../../domain/planning/lightProfiles';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device, SwitchBinding } from '../../domain/records/schemas';
import { findPrimaryGroup, getFullGroupName } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import type { SwitchButton } from '../../stores/SwitchStore';
import type { ZoneSession } from '../../stores/ZoneSession';
import type { SheetOption } from '../../ui/overlays/OptionSheet';
import { sortByName } from '../common/sortByName';

type TargetType = SwitchBinding['targetType'];

interface ButtonDraft {
  targetType: TargetType;
  /** Null until one is chosen. */
  targetId: string | null;
  action: ButtonAction | undefined;
}

export function listTargetTypes({ actions }: SwitchButton): TargetType[] {
  const targetTypes: TargetType[] = [];
  if (actions.some((action) => action !== 'recall')) targetTypes.push('group', 'fixture');
  if (actions.includes('recall')) targetTypes.push('scene');
  return targetTypes;
}

export function listTargets(
  { data, groups, rows, scenes }: ZoneSession,
  targetType: TargetType,
): SheetOption<string>[] {
  switch (targetType) {
    case 'group':
      return groups.list
        .flatMap((room) => [room, ...rows.list(room.id)])
        .map((group) => ({
          value: group.id,
          label: getFullGroupName(data, group),
          description: describeDevices(groups.getMembers(group.id)),
        }));
    case 'fixture':
      return sortByName([...data.devices.values()].filter(isLight)).map((fixture) => ({
        value: fixture.id,
        label: fixture.name,
        description: findPrimaryGroup(data, fixture)?.name,
      }));
    case 'scene':
      return scenes.recallableScenes.map((scene) => ({
        value: scene.id,
        label: getFullSceneName(data, scene),
      }));
  }
}

function listTargetLights(index: ZoneIndex, targetId: string | null): Device[] {
  if (targetId === null) return [];
  const fixture = index.data.devices.get(targetId);
  return fixture ? [fixture] : listGroupLights(index, [targetId]);
}

/** The button's actions that the draft's target can carry out. */
export function listActions(
  index: ZoneIndex,
  { actions }: SwitchButton,
  { targetType, targetId }: ButtonDraft,
): ButtonAction[] {
  if (targetType === 'scene') return actions.filter((action) => action === 'recall');
  const lights = listTargetLights(index, targetId);
  const canDim = lights.length === 0 || lights.some((light) => followsDimming(index, light));
  return actions.filter((action) => action !== 'recall' && (canDim || !isDimAction(action)));
}

export function isTargetStoppedByDimming(index: ZoneIndex, { targetId }: ButtonDraft): boolean {
  return listTargetLights(index, targetId).some((light) => isStoppedByDimming(index, light));
}

/** The present binding, or the switch's own group for a button that has none. */
export function createDraft(data: ZoneData, device: Device, button: SwitchButton): ButtonDraft {
  const { binding, targetName } = button;
  if (binding) {
    const { targetType, targetId, action } = binding;
    return { targetType, targetId: targetName === null ? null : targetId, action };
  }
  const [targetType = 'group'] = listTargetTypes(button);
  const group = targetType === 'group' ? findPrimaryGroup(data, device) : undefined;
  return { targetType, targetId: group?.id ?? null, action: undefined };
}
