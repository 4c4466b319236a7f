import { formatCount } from '../labels';
import type { Group } from '../records/schemas';
import { formatDuration } from '../sensorBehaviour';
import { followsGroupSensors } from './lightInputs';
import { listGroupLights } from './lightProfiles';
import { findSensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

/**
 * What the group's lights with `HoldLevels` do in place of its sensor settings; null without such a
 * light. The group's screen, the energy code check and the handover report all show this text.
 */
export function describeBasicControllers(index: ZoneIndex, group: Group): string | null {
  const lights = listGroupLights(index, [group.id]).filter((light) => {
    const sensorControl = findSensorControl(index, light);
    return light.node.isManaged && sensorControl?.holdLevels && sensorControl.group.id === group.id;
  });
  if (lights.length === 0) return null;
  const actsAlone =
    group.mode === 'unified' && lights.some((light) => !followsGroupSensors(index, light));
  const subject = lights.length === 1 ? 'It' : 'Each';
  const ending = group.vacancyLevel === 0 ? 'turns off' : 'drops to its empty-room level';
  return [
    `${formatCount(lights.length, 'light has', 'lights have')} basic motion control.`,
    `${subject} ${actsAlone ? 'follows only its own sensor, and ' : ''}${ending} as soon as its sensor reports no motion, or else after ${formatDuration(group.occupancyTimeoutS)}, without dimming first.`,
    ...((group.fadeOnS ?? group.fadeOffS) === undefined ? [] : ['It has fixed fade times.']),
    'To use dim buttons, scenes, On timers or the circadian rhythm, disable its motion trigger.',
  ].join(' ');
}
