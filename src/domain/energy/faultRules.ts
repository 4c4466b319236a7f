// Right settings do not switch a room whose sensors or lights are out of order.
import { formatList } from '../labels';
import type { Device } from '../records/schemas';
import { listMotionSources } from '../records/selectors';
import { getWalkTestVerdict } from '../results/walkTestVerdict';
import type { DeviceFacts, Finding, Fix, Room } from './findings';

const CHECK_DEVICES: Fix = { type: 'navigate', screen: 'checkDevices', label: 'Check devices' };
const OPEN_WALK_TEST: Fix = { type: 'navigate', screen: 'walkTest', label: 'See the walk test' };

export function checkFaults(room: Room, facts: DeviceFacts): Finding[] {
  const findings = [findDevicesOutOfOrder(room, facts), findFailedWalkTest(room)];
  return findings.flatMap((finding) => (finding ? { ...finding, section: null } : []));
}

type FaultFinding = Omit<Finding, 'section'> | null;

function describeOutOfOrder(devices: Device[]): string {
  const names = formatList(devices.map(({ name }) => `“${name}”`));
  return `${names} ${devices.length === 1 ? 'isn’t' : 'aren’t'} working`;
}

function findDevicesOutOfOrder(room: Room, facts: DeviceFacts): FaultFinding {
  const { index, group, members, lights, bindings } = room;
  const sensors = listMotionSources(index.data, group.id, members);
  const switches = (group.turnOnMode === 'manual' ? bindings : []).flatMap(
    ({ switchDeviceId }) => index.data.devices.get(switchDeviceId) ?? [],
  );
  const devices = [...new Set([...sensors, ...lights, ...switches])].filter(facts.isOutOfOrder);
  if (devices.length === 0) return null;
  if (sensors.length > 0 && sensors.every(facts.isOutOfOrder)) {
    const reason = `${describeOutOfOrder(sensors)}, so no sensor controls this room.`;
    return { status: 'toFix', reason, fix: CHECK_DEVICES };
  }
  return { status: 'notChecked', reason: `${describeOutOfOrder(devices)}.`, fix: CHECK_DEVICES };
}

/** A walk test may be the only sign of a dead battery sensor, or of a light that ignores its timeout. */
function findFailedWalkTest({ index, group }: Room): FaultFinding {
  if (getWalkTestVerdict(index, group).status !== 'failed') return null;
  const reason = 'The room didn’t pass its last walk test.';
  return { status: 'notChecked', reason, fix: OPEN_WALK_TEST };
}
