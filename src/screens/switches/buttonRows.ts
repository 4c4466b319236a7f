import type { ButtonPress } from '../../commissioning/buttons/buttonPress';
import { isLight } from '../../domain/devices/capabilities';
import { getFullSceneName } from '../../domain/edits/sceneEdits';
import type { Device } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import type { SwitchButton } from '../../stores/SwitchStore';
import { getActionLabel } from './buttonTexts';

/** One thing that a button does: its binding, or one of its scene numbers. */
interface ButtonRow extends ButtonPress {
  title: string;
  subtitle: string;
  isTargetRemoved?: boolean;
}

/** Also has a row for a `selection` whose scene number has been heard but not bound. */
export function listButtonRows(
  data: ZoneData,
  device: Device,
  switchButton: SwitchButton,
  selection: ButtonPress,
): ButtonRow[] {
  const { number: button, actions, binding, targetName, recalls } = switchButton;
  const sceneRows: ButtonRow[] = recalls.map(({ sceneNumber, scene }) => ({
    button,
    sceneNumber,
    title: `Recall scene ${sceneNumber}`,
    subtitle: getFullSceneName(data, scene),
  }));
  const { sceneNumber } = selection;
  const isNumberUnbound = recalls.every((recall) => recall.sceneNumber !== sceneNumber);
  if (selection.button === button && sceneNumber !== null && isNumberUnbound) {
    sceneRows.push({
      button,
      sceneNumber,
      title: `Recall scene ${sceneNumber}`,
      subtitle: 'Not assigned',
    });
  }
  if (actions.length === 0 && sceneRows.length > 0) return sceneRows;

  const texts = binding
    ? {
        title: getActionLabel(device, binding.action),
        subtitle: targetName ?? 'Removed',
        isTargetRemoved: targetName === null,
      }
    : {
        title: 'Not assigned',
        subtitle: isLight(device) ? 'Controls no other lights' : 'Does nothing',
      };
  return [{ button, sceneNumber: null, ...texts }, ...sceneRows];
}
