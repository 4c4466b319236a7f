import { isDimAction, omitDimming, reduceBindings } from '../edits/bindingEdits';
import { isStoppedByDimming } from '../planning/lightInputs';
import { createFix, type Room, type Violation } from './findings';

/** After a dim button, the lights miss any limit on how long an empty room stays lit. */
export function checkDimButtons({ index, lights, bindings }: Room): Violation[] {
  const targetIds = lights
    .filter((light) => isStoppedByDimming(index, light))
    .flatMap(({ id, groupIds }) => [id, ...groupIds]);
  const dimBindings = bindings.filter(
    ({ action, targetId }) => isDimAction(action) && targetIds.includes(targetId),
  );
  if (dimBindings.length === 0) return [];
  const reason = 'A dim button stops the timeout, so the room can stay lit after it empties.';
  const fix = createFix('Clear the dim buttons', ...reduceBindings(dimBindings, omitDimming));
  return [{ reason, fix }];
}
