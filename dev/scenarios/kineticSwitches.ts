import { listFreeReceivers } from '../../src/domain/kinetic/receivers';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import type { KineticSwitchSpecification } from '../../test/fakes/mesh/SimulatedKineticSwitch';
import { findIdByName } from './sitePlan';

const ADDED_SWITCH = { address: 'e21501500100', key: '0123456789abcdef0123456789abcdef' };
const NEW_SWITCH = { address: 'e2150150a7c4', key: 'fedcba9876543210fedcba9876543210' };

/** The switch that `addKineticSwitch` adds, and one that is left for the user. */
export function planKineticSwitches(room: string): KineticSwitchSpecification[] {
  return [ADDED_SWITCH, NEW_SWITCH].map((credentials) => ({ ...credentials, room }));
}

export function addKineticSwitch(
  { data, kineticSwitches }: ZoneSession,
  groupName: string,
  name: string,
): void {
  const groupId = findIdByName(data.groups, groupName);
  const [receiver] = listFreeReceivers(data, groupId);
  if (!receiver) throw new Error(`Group "${groupName}" has no free receiver`);
  kineticSwitches.add({ credentials: ADDED_SWITCH, name, groupId, receiver });
}
