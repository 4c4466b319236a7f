// What the room's screen and the handover report say of its links.
import { formatCount } from '../labels';
import type { Group } from '../records/schemas';
import { listMotionSources } from '../records/selectors';
import { getStageLevels } from '../sensorBehaviour';
import { listOwnLights } from './lightProfiles';
import { isBlockedByLux, type RoomLink } from './roomLinks';
import { findSensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

/** Whose view counts, or why nobody's does. */
export function describeLinkSensor(index: ZoneIndex, link: RoomLink): string {
  const { room, sensor } = link;
  if (sensor) return `Sensor that counts: ${sensor.name}`;
  if (isBlockedByLux(link))
    return 'No effect: its daylight readings would dim this room. Add a motion sensor there';
  const sources = listMotionSources(index.data, room.id, index.membersByGroup.get(room.id) ?? []);
  if (sources.length === 0) return 'No effect until it has a motion sensor';
  return room.duskToDawn && sources.some(({ node }) => node.isManaged)
    ? 'No effect: its motion sensors are used for daylight. Add another'
    : 'No effect until its sensors are taken over';
}

function describeLightsWithoutSensor(group: Group, lightCount: number): string {
  const { vacant } = getStageLevels(group);
  const [drop, go] = lightCount === 1 ? ['drops', 'goes'] : ['drop', 'go'];
  const effect = vacant > 0 ? `${drop} to ${vacant}%` : `${go} off`;
  return `No sensor in this room switches ${formatCount(lightCount, 'light')}, which ${effect} once the linked rooms are empty, even with someone here.`;
}

/** One sentence for each way in which the group's lights do not simply follow its links. */
export function listLinkLimitations(index: ZoneIndex, group: Group): string[] {
  const controls = listOwnLights(index, group.id)
    .filter(({ node }) => node.composition !== null)
    .map((light) => findSensorControl(index, light));
  const hasLinkedSource = index.sensorsByGroup.get(group.id)?.hasLinkedSource;
  const unlinkedCount = controls.filter((control) => !control?.linkedAddresses.length).length;
  const onlyLinkedCount = controls.filter((control) => control?.followsOnlyLinks).length;
  return [
    hasLinkedSource &&
      unlinkedCount > 0 &&
      `${formatCount(unlinkedCount, 'light')} here can’t follow other rooms.`,
    onlyLinkedCount > 0 && describeLightsWithoutSensor(group, onlyLinkedCount),
    group.turnOnMode === 'manual' &&
      'This room is manual-on, so the links keep its lights on but don’t switch them on.',
  ].filter((sentence) => typeof sentence === 'string');
}
