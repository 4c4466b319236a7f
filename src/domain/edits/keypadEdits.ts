import type { RandomSource } from '../../runtime/random';
import { allocateGroupAddresses } from '../addresses/allocation';
import { listButtons } from '../devices/capabilities';
import { type KeypadRecallNames, RuleError } from '../errors';
import {
  hasEntryInGroups,
  type KeypadRecall,
  listKeypadConflicts,
  listKeypadRecalls,
} from '../programs/keypadScenes';
import { getRecord } from '../records/selectors';
import {
  type ChangeFilter,
  includesChange,
  type ZoneChange,
  type ZoneData,
} from '../records/zoneData';
import { hasFixedScenes, putBinding } from './bindingEdits';
import { getFullSceneName } from './sceneEdits';

const CONFLICT_INPUTS: ChangeFilter = { devices: ['groupIds'], scenes: 'all', bindings: 'all' };

export interface KeypadSceneDraft {
  switchDeviceId: string;
  button: number;
  /** The number that the button was heard to recall. */
  sceneNumber: number;
  sceneId: string;
}

/**
 * A keypad publishes to a group address of its own, to which the lights of its scenes subscribe. So
 * keypads in different rooms can send the same numbers, and no scene edit needs the keypad awake.
 */
export function bindKeypadScene(
  data: ZoneData,
  { switchDeviceId, button, sceneNumber, sceneId }: KeypadSceneDraft,
  installationId: string,
  random: RandomSource,
): ZoneChange[] {
  const device = getRecord(data, 'devices', switchDeviceId);
  const { entries } = getRecord(data, 'scenes', sceneId);
  const deviceButton = listButtons(device)[button - 1];
  if (!deviceButton || !hasFixedScenes(device, deviceButton)) {
    throw new RuleError({ code: 'unsupportedButtonAction', button, action: 'recall' });
  }
  const putRecall = (address: number): ZoneChange =>
    putBinding({
      switchDeviceId,
      button,
      targetType: 'scene',
      targetId: sceneId,
      action: 'recall',
      fixedRecall: { sceneNumber, address },
    });

  const groupIds = new Set(entries.map(({ groupId }) => groupId));
  const recalls = listKeypadRecalls(data).filter(
    ({ binding }) => binding.switchDeviceId === device.id,
  );
  // Buttons for the same lights share an address, since each takes an entry in their subscription lists.
  const related =
    recalls.find(({ binding }) => binding.button === button) ??
    recalls.find(({ scene }) => hasEntryInGroups(scene, groupIds));
  if (related) return [putRecall(related.address)];
  const { addresses, changes } = allocateGroupAddresses(data, installationId, random);
  return [...changes, putRecall(addresses.groupAddress)];
}

/** Throws a `RuleError` for an edit after which a light needs one keypad number for two scenes. */
export function checkKeypadNumbers(
  before: ZoneData,
  getAfter: () => ZoneData,
  changes: readonly ZoneChange[],
): void {
  if (!includesChange(changes, CONFLICT_INPUTS)) return;
  const after = getAfter();
  const conflicts = listKeypadConflicts(after);
  const [conflict] = conflicts;
  if (!conflict || conflicts.length <= listKeypadConflicts(before).length) return;
  const { recall, other } = conflict;
  const describeRecall = ({ binding, scene }: KeypadRecall): KeypadRecallNames => ({
    switchName: getRecord(after, 'devices', binding.switchDeviceId).name,
    sceneName: getFullSceneName(after, scene),
  });
  throw new RuleError({
    code: 'keypadNumberShared',
    sceneNumber: recall.sceneNumber,
    recalls: [describeRecall(recall), describeRecall(other)],
  });
}
