import { hasModel, isLight } from '../../domain/devices/capabilities';
import { canSwitchOn } from '../../domain/edits/turnOnMode';
import { formatCount, formatList } from '../../domain/labels';
import { hasLostTimeout, listOwnLights } from '../../domain/planning/lightProfiles';
import { listLuxTargets } from '../../domain/planning/luxTargets';
import { countSensorLimitations } from '../../domain/planning/sensorLimitations';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Group } from '../../domain/records/schemas';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { ModelId } from '../../mesh/models';

const NO_SENSOR_NOTICE =
  'No motion sensor drives this group, so its lights won’t switch by themselves.';
const NO_ON_BUTTON_NOTICE = 'This group is manual-on, but no switch turns its lights on.';

/** "2 lights have …", or no sentence when `count` is 0. */
function describeLights(
  count: number,
  [singularVerb, pluralVerb]: [string, string],
  ending: string,
): string[] {
  if (count === 0) return [];
  return [`${formatCount(count, `light ${singularVerb}`, `lights ${pluralVerb}`)} ${ending}`];
}

/** One sentence for each reason why some of the group's lights won't do what the diagram shows. */
export function listSensorNotices(index: ZoneIndex, group: Group): string[] {
  const lights = (index.membersByGroup.get(group.id) ?? []).filter(isLight);
  const ownLights = listOwnLights(index, group.id);
  const otherGroupNames = new Set(
    lights.flatMap((light) => findPrimaryGroup(index.data, light)?.name ?? []),
  );
  otherGroupNames.delete(group.name);
  const followsOtherGroupsOnly = lights.length > 0 && ownLights.length === 0;
  const hasMotionSource = index.sensorsByGroup.get(group.id)?.hasMotionSource === true;

  const limitations = countSensorLimitations(index, group.id);
  const withoutControllerCount = hasMotionSource
    ? ownLights.filter((light) => light.node.composition && !hasModel(light, ModelId.lcServer))
        .length
    : 0;
  const withoutTimeoutCount = ownLights.filter((light) => hasLostTimeout(index, light)).length;
  const withoutSensorCount =
    limitations.withoutMotionControl - withoutControllerCount - withoutTimeoutCount;
  const lacksOnButton = group.turnOnMode === 'manual' && !canSwitchOn(index, group.id);

  return [
    ...describeLights(
      lights.length - ownLights.length,
      ['follows', 'follow'],
      `the sensor settings of ${formatList([...otherGroupNames])}.`,
    ),
    ...(hasMotionSource || followsOtherGroupsOnly ? [] : [NO_SENSOR_NOTICE]),
    ...describeLights(
      withoutControllerCount,
      ['has', 'have'],
      'no automatic control, and won’t react to motion.',
    ),
    ...(hasMotionSource && lacksOnButton ? [NO_ON_BUTTON_NOTICE] : []),
    ...describeLights(
      withoutTimeoutCount,
      ['has', 'have'],
      'no timeout while the motion trigger is disabled. Without a timer, the nightly return acts as an Off timer.',
    ),
    ...describeLights(
      withoutSensorCount,
      ['has', 'have'],
      group.mode === 'independent'
        ? 'no sensor to follow. Choose Unified to share the group’s sensors.'
        : 'no way to follow the sensors, and won’t react to motion.',
    ),
    ...listLuxTargets(index.data, group).flatMap(({ group: { name }, target, problem }) =>
      problem ? `“${name}” can’t hold its target of ${target.lux} lux. ${problem}` : [],
    ),
    ...describeLights(
      limitations.withoutManualOn,
      ['has', 'have'],
      'no manual-on, and will still turn on for motion.',
    ),
    ...describeLights(
      limitations.withHoldTimeLimit,
      ['follows', 'follow'],
      'only daylight, and will slowly fade out from 14 hours after being switched on.',
    ),
  ];
}
