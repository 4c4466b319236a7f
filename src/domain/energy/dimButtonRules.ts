import { isDimAction, omitDimming, reduceBindings } from '../edits/bindingEdits';
import { isStoppedByDimming } from '../planning/lightInputs';
import { createLightProfile, planStoredProgram } from '../planning/lightProfiles';
import type { Device, SwitchBinding } from '../records/schemas';
import { createFix, type Fix, type Room, type Violation } from './findings';

/** For any code: a dimmed light that no scheduler entry returns to automatic control. */
export function findPermanentDimming(room: Room): Violation | null {
  const { index } = room;
  const hasNoReturn = (light: Device): boolean =>
    listDimBindings(room, light).length > 0 &&
    planStoredProgram(index, createLightProfile(index, light)).entries.length === 0;
  if (!room.lights.some(hasNoReturn)) return null;
  const reason =
    'A dim button stops the timeout, and these lights never return to Auto by themselves.';
  return { reason, fix: createClearFix(room) };
}

/** For a code that limits how long an empty room stays lit. Leaves out `findPermanentDimming`. */
export function checkDimButtons(room: Room): Violation[] {
  const hasDimButton = room.lights.some((light) => listDimBindings(room, light).length > 0);
  if (!hasDimButton || findPermanentDimming(room)) return [];
  const reason = 'A dim button stops the timeout, so the empty room can stay lit until the night.';
  return [{ reason, fix: createClearFix(room) }];
}

function listDimBindings({ index, bindings }: Room, light: Device): SwitchBinding[] {
  if (!isStoppedByDimming(index, light)) return [];
  const targetIds = [light.id, ...light.groupIds];
  return bindings.filter(
    ({ action, targetId }) => isDimAction(action) && targetIds.includes(targetId),
  );
}

function createClearFix(room: Room): Fix {
  const bindings = new Set(room.lights.flatMap((light) => listDimBindings(room, light)));
  return createFix('Clear the dim buttons', ...reduceBindings([...bindings], omitDimming));
}
