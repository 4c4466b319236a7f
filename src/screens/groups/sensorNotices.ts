import { findLightAutomation, type ZoneIndex } from '../../commissioning/planner/zoneIndex';
import { hasModel, isLight } from '../../domain/capabilities';
import { formatCount, formatList } from '../../domain/labels';
import type { Group } from '../../domain/schemas';
import { findPrimaryGroup } from '../../domain/selectors';
import { ModelId } from '../../mesh/models';

/** One sentence for each reason why some of the group's lights won't do what the diagram shows. */
export function listSensorNotices(index: ZoneIndex, group: Group): string[] {
  const members = index.membersByGroup.get(group.id) ?? [];
  const lights = members.filter(isLight);
  const ownLights = lights.filter((light) => findPrimaryGroup(index.data, light)?.id === group.id);
  const primaryGroupNames = lights.flatMap(
    (light) => findPrimaryGroup(index.data, light)?.name ?? [],
  );
  const otherGroupNames = [...new Set(primaryGroupNames)].filter((name) => name !== group.name);
  const notices: string[] = [];

  if (otherGroupNames.length > 0) {
    const subject = formatCount(lights.length - ownLights.length, 'light follows', 'lights follow');
    notices.push(`${subject} the sensor settings of ${formatList(otherGroupNames)}.`);
  }
  if (lights.length > 0 && ownLights.length === 0) return notices;
  if (!index.sensorsByGroup.get(group.id)?.hasMotionSource) {
    return [
      ...notices,
      'No motion sensor drives this group, so its lights won’t switch by themselves.',
    ];
  }

  const capableLights = ownLights.filter((light) => hasModel(light, ModelId.lcServer));
  if (capableLights.length < ownLights.length) {
    const subject = formatCount(
      ownLights.length - capableLights.length,
      'light has',
      'lights have',
    );
    notices.push(`${subject} no automatic control, and won’t react to motion.`);
  }
  const sensorlessCount = capableLights.filter(
    (light) => !findLightAutomation(index, light)?.hasMotionInput,
  ).length;
  if (sensorlessCount > 0) {
    notices.push(
      `${formatCount(sensorlessCount, 'light has', 'lights have')} no sensor to follow. Choose Unified to share the group’s sensors.`,
    );
  }
  return notices;
}
