import { formatCount } from '../../domain/labels';
import { followsDimSteps } from '../../domain/planning/lightInputs';
import { listGroupLights } from '../../domain/planning/lightProfiles';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';

/** "4 of the 5 lights in Canteen". Null when a button can dim every light of the group. */
export function describeUndimmedLights(index: ZoneIndex, groupId: string): string | null {
  const group = index.data.groups.get(groupId);
  const lights = listGroupLights(index, [groupId]);
  const undimmedCount = lights.filter((light) => !followsDimSteps(index, light)).length;
  if (!group || undimmedCount === 0) return null;
  if (lights.length === 1) return `the light in ${group.name}`;
  return `${undimmedCount} of the ${formatCount(lights.length, 'light')} in ${group.name}`;
}
