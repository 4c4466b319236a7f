// A standard keypad's firmware fixes the scene numbers that it recalls, so the lights store the bound
// scenes under those numbers. The zone's own numbers are moved out of the way by planning alone: no
// record changes, so phones that merge arrive at the same numbers.
import { groupBy } from '../../runtime/groupBy';
import { SCENE_SPACE } from '../addresses/allocation';
import { isLight } from '../devices/capabilities';
import type { Scene, SwitchBinding } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import type { LightProgram } from './lightProgram';

/** A selector also recalls numbers that are not bound. Known ones stay within this range. */
const MAX_KEYPAD_SCENE_NUMBER = 16;
/** Above every hidden scene number. */
const MOVED_NUMBER_OFFSET = 0x4000;

/** A binding with a `fixedRecall`. */
export interface KeypadRecall {
  binding: SwitchBinding;
  scene: Scene;
  sceneNumber: number;
  /** A Scene Client has one publication, so all recalls of a button have the same address. */
  address: number;
}

export interface KeypadScenes {
  /** In the order of their bindings' IDs. */
  recalls: KeypadRecall[];
  /** The numbers that the lights store a scene under, by its own number. Absent if that is the only one. */
  storedNumbers: ReadonlyMap<number, [number, ...number[]]>;
}

/** The button of `recall` reaches a light that would hold the scene of `other` under the same number. */
export interface KeypadConflict {
  recall: KeypadRecall;
  other: KeypadRecall;
}

export function listKeypadRecalls(data: ZoneData): KeypadRecall[] {
  const bindings = [...data.bindings.values()].filter(({ fixedRecall }) => fixedRecall);
  const addressesByButton = new Map<string, number>();
  return bindings
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .flatMap((binding) => {
      const { switchDeviceId, button, targetId, fixedRecall } = binding;
      const scene = data.scenes.get(targetId);
      if (!scene || !fixedRecall) return [];
      const buttonKey = `${switchDeviceId}:${button}`;
      const address = addressesByButton.get(buttonKey) ?? fixedRecall.address;
      addressesByButton.set(buttonKey, address);
      return { binding, scene, sceneNumber: fixedRecall.sceneNumber, address };
    });
}

/** The groups whose scenes are held by a light that subscribes to the address of one of `recalls`. */
function listReachedGroupIds(data: ZoneData, recalls: KeypadRecall[]): Set<string> {
  const groupIds = new Set(
    recalls.flatMap(({ scene }) => scene.entries.map((each) => each.groupId)),
  );
  const lights = [...data.devices.values()].filter(
    (device) => isLight(device) && device.groupIds.some((id) => groupIds.has(id)),
  );
  return new Set([...groupIds, ...lights.flatMap((light) => light.groupIds)]);
}

export function hasEntryInGroups(scene: Scene, groupIds: ReadonlySet<string>): boolean {
  return scene.entries.some(({ groupId }) => groupIds.has(groupId));
}

export function listKeypadConflicts(data: ZoneData): KeypadConflict[] {
  const recalls = listKeypadRecalls(data);
  return [...groupBy(recalls, ({ address }) => address).values()].flatMap((addressRecalls) => {
    const groupIds = listReachedGroupIds(data, addressRecalls);
    const reached = recalls.filter(({ scene }) => hasEntryInGroups(scene, groupIds));
    return addressRecalls.flatMap((recall) =>
      reached
        .filter((other) => other.sceneNumber === recall.sceneNumber && other.scene !== recall.scene)
        .map((other) => ({ recall, other })),
    );
  });
}

export function indexKeypadScenes(data: ZoneData): KeypadScenes {
  const recalls = listKeypadRecalls(data);
  const storedNumbers = new Map<number, [number, ...number[]]>();
  if (recalls.length === 0) return { recalls, storedNumbers };

  const fixedNumbers = new Set(recalls.map(({ sceneNumber }) => sceneNumber));
  const moveNumber = (sceneNumber: number): number => {
    const moved = sceneNumber + MOVED_NUMBER_OFFSET;
    return fixedNumbers.has(moved) ? moveNumber(moved) : moved;
  };
  for (const sceneNumber of fixedNumbers) {
    const isHiddenNumber = sceneNumber > SCENE_SPACE.last;
    if (isHiddenNumber) storedNumbers.set(sceneNumber, [moveNumber(sceneNumber)]);
  }

  const reachedGroupIds = listReachedGroupIds(data, recalls);
  const programmedSceneIds = new Set(
    [...data.bindings.values()].filter((each) => !each.fixedRecall).map((each) => each.targetId),
  );
  for (const scene of data.scenes.values()) {
    const { id, sceneNumber, entries } = scene;
    const [first, ...others] = new Set(
      recalls.filter((recall) => recall.scene === scene).map((recall) => recall.sceneNumber),
    );
    const isReached = hasEntryInGroups(scene, reachedGroupIds);
    // A programmable button sends a scene of several groups to the whole zone.
    const isSentToZone = programmedSceneIds.has(id) && entries.length > 1;
    const mustMove = fixedNumbers.has(sceneNumber)
      ? isReached || isSentToZone
      : isReached && sceneNumber <= MAX_KEYPAD_SCENE_NUMBER;
    const ownNumber = mustMove ? moveNumber(sceneNumber) : sceneNumber;
    // A programmable button may reach lights in which the keypad's number is another scene.
    const needsOwnCopy = programmedSceneIds.has(id);
    if (first !== undefined) {
      storedNumbers.set(
        sceneNumber,
        needsOwnCopy ? [ownNumber, first, ...others] : [first, ...others],
      );
    } else if (mustMove) {
      storedNumbers.set(sceneNumber, [ownNumber]);
    }
  }
  return { recalls, storedNumbers };
}

export function listStoredNumbers(
  { storedNumbers }: KeypadScenes,
  sceneNumber: number,
): [number, ...number[]] {
  return storedNumbers.get(sceneNumber) ?? [sceneNumber];
}

/** The number by which the app, a timer or a programmable button recalls the scene. */
export function getRecallNumber(keypads: KeypadScenes, sceneNumber: number): number {
  return listStoredNumbers(keypads, sceneNumber)[0];
}

/** Returns `program` with the scene numbers that the lights hold. */
export function applyStoredNumbers(keypads: KeypadScenes, program: LightProgram): LightProgram {
  return {
    scenes: program.scenes.flatMap((scene) =>
      listStoredNumbers(keypads, scene.sceneNumber).map((sceneNumber) => ({
        ...scene,
        sceneNumber,
      })),
    ),
    entries: program.entries.map((entry) => ({
      ...entry,
      sceneNumber: getRecallNumber(keypads, entry.sceneNumber),
    })),
  };
}
