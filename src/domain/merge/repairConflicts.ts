import type { RandomSource } from '../../runtime/random';
import {
  allocateGroupAddresses,
  allocateSceneNumber,
  isSourceShared,
} from '../addresses/allocation';
import {
  findGroupAddressCollisions,
  findGroupNameCollisions,
  findProfileNameCollisions,
  findSceneNumberCollisions,
  findUnicastCollisions,
  findUuidCollisions,
} from '../addresses/collisions';
import { isLight } from '../devices/capabilities';
import { attachButtons } from '../edits/deviceEdits';
import { updateGroup } from '../edits/groupEdits';
import { deleteReplacedNode, retargetNode, updateNode } from '../edits/nodeEdits';
import { updateRoomDefaults } from '../edits/roomDefaults';
import { repairRows } from '../edits/rowEdits';
import type { RuleViolation } from '../errors';
import { createUniqueName } from '../names';
import { renameProfile, type RoomRefusal } from '../profiles/profileEdits';
import { findPrimaryGroup, listSiblingGroups } from '../records/selectors';
import {
  applyPatch,
  type Author,
  createPatch,
  toZoneData,
  type StampedZone,
} from '../records/stampedZone';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { repairKeypadAddress, repairKeypadNumber } from './keypadRepairs';

/** Something that two phones both used, and how the merge repairs it. */
export type MergeConflict =
  /** The device `name` must be reset and added again; until then it receives no settings. */
  | { kind: 'unicastAddress'; name: string; otherName: string; otherDeviceId: string }
  /** One physical device was added by two phones. The later record replaces `otherName`. */
  | { kind: 'sameDevice'; name: string; otherName: string }
  /** The group `name` gets new addresses. */
  | { kind: 'groupAddress'; address: number; name: string; otherName: string }
  /** The newer of two groups or profiles called `name` becomes `newName`. */
  | { kind: 'groupName' | 'profileName'; name: string; newName: string }
  /** The scene `name` gets a new number. */
  | { kind: 'sceneNumber'; sceneNumber: number; name: string; otherName: string }
  /** The keypad `name` gets a new address for its scenes. */
  | { kind: 'keypadAddress'; name: string }
  /** The keypad `name` loses its binding to `sceneName`, whose number `otherName` uses in the same lights. */
  | { kind: 'keypadNumber'; name: string; sceneName: string; otherName: string }
  /** No merge repairs it: the user must change something in the group or device `name`. */
  | { kind: 'rule'; name: string; violation: RuleViolation }
  /** The room `name` cannot hold a change of its profile, and then differs from it. */
  | { kind: 'profileRoom'; name: string; error: RoomRefusal['error'] }
  /** This phone takes a new source address before it next sends. */
  | { kind: 'sourceAddress'; address: number };

export interface RepairContext extends Author {
  random: RandomSource;
}

interface Repair {
  conflicts: MergeConflict[];
  changes: ZoneChange[];
}

/** Returns null when the zone has no conflict of its kind left. */
export type FindRepair = (data: ZoneData, context: RepairContext) => Repair | null;

/** Repairs `state` in place, as edits of this installation. */
export function repairConflicts(state: StampedZone, context: RepairContext): MergeConflict[] {
  const conflicts: MergeConflict[] = [];
  let data = toZoneData(state);
  const finders = [
    repairSameDevices,
    repairUnicastAddresses,
    repairRowMembership,
    repairGroupAddress,
    repairGroupName,
    repairProfileName,
    repairSceneNumber,
    repairKeypadAddress,
    repairKeypadNumber,
    repairDetachedButtons,
    repairRoomDefaults,
  ];
  for (const findRepair of finders) {
    for (;;) {
      const repair = findRepair(data, context);
      const patch = repair && createPatch(state, repair.changes, context);
      if (!repair || !patch) break;
      conflicts.push(...repair.conflicts);
      applyPatch(state, patch);
      data = toZoneData(state);
    }
  }
  return [...conflicts, ...findSourceConflict(data, context.installationId)];
}

/** As when one phone has moved a switch, and another has later taken it out of its old group. */
const repairDetachedButtons: FindRepair = (data) => ({
  conflicts: [],
  changes: [...data.devices.values()].flatMap((device) => {
    const group = device.detachedButtons && !isLight(device) && findPrimaryGroup(data, device);
    return group ? attachButtons(data, device, group) : [];
  }),
});

/** As when one phone has added a room's switch, and another its sensor. */
const repairRoomDefaults: FindRepair = (data) => ({
  conflicts: [],
  changes: updateRoomDefaults(data, data),
});

const repairRowMembership: FindRepair = (data) => ({ conflicts: [], changes: repairRows(data) });

/** A device must be reset before it is provisioned again, so only its newest record is real. */
const repairSameDevices: FindRepair = (data) => {
  const collisions = findUuidCollisions(data);
  // Of three records of one device, the oldest goes in this pass and the next in another.
  const pairs = [...new Map(collisions.map((collision) => [collision.value, collision])).values()];
  if (pairs.length === 0) return null;
  return {
    conflicts: pairs.map(({ older, newer }) => ({
      kind: 'sameDevice',
      name: newer.name,
      otherName: older.name,
    })),
    changes: [
      ...pairs.flatMap(({ older, newer }) => retargetNode(data, older.nodeId, newer.nodeId)),
      ...pairs.flatMap(({ older }) => deleteReplacedNode(data, older.nodeId)),
    ],
  };
};

const repairUnicastAddresses: FindRepair = (data) => {
  const collisions = findUnicastCollisions(data);
  if (collisions.length === 0) return null;
  return {
    conflicts: collisions.map(({ older, newer }) => ({
      kind: 'unicastAddress',
      name: newer.name,
      otherDeviceId: older.id,
      otherName: older.name,
    })),
    changes: collisions.map(({ newer }) =>
      updateNode(newer.nodeId, { hasAddressConflict: true, isManaged: false, state: 'failed' }),
    ),
  };
};

const repairGroupAddress: FindRepair = (data, { installationId, random }) => {
  const [collision] = findGroupAddressCollisions(data);
  if (collision === undefined) return null;
  const { value, older, newer } = collision;
  const { addresses, changes } = allocateGroupAddresses(data, installationId, random);
  return {
    conflicts: [{ kind: 'groupAddress', address: value, name: newer.name, otherName: older.name }],
    changes: [...changes, updateGroup(newer.id, addresses)],
  };
};

const repairGroupName: FindRepair = (data) => {
  const group = findGroupNameCollisions(data)[0]?.newer;
  if (group === undefined) return null;
  const newName = createUniqueName(
    group.name,
    listSiblingGroups(data, group).map(({ name }) => name),
  );
  return {
    conflicts: [{ kind: 'groupName', name: group.name, newName }],
    changes: [updateGroup(group.id, { name: newName })],
  };
};

const repairProfileName: FindRepair = (data) => {
  const profile = findProfileNameCollisions(data)[0]?.newer;
  if (profile === undefined) return null;
  const names = [...data.profiles.values()].map(({ name }) => name);
  const newName = createUniqueName(profile.name, names);
  return {
    conflicts: [{ kind: 'profileName', name: profile.name, newName }],
    changes: renameProfile(data, profile.id, newName),
  };
};

const repairSceneNumber: FindRepair = (data, { installationId, random }) => {
  const [collision] = findSceneNumberCollisions(data);
  if (collision === undefined) return null;
  const { value, older, newer } = collision;
  const { sceneNumber, changes } = allocateSceneNumber(data, installationId, random, newer);
  return {
    conflicts: [
      { kind: 'sceneNumber', sceneNumber: value, name: newer.name, otherName: older.name },
    ],
    changes: [
      ...changes,
      { type: 'update', collection: 'scenes', id: newer.id, fields: { sceneNumber } },
    ],
  };
};

function findSourceConflict(data: ZoneData, installationId: string): MergeConflict[] {
  const address = data.installations.get(installationId)?.sourceAddresses.at(-1);
  if (address === undefined || !isSourceShared(data, installationId, address)) return [];
  return [{ kind: 'sourceAddress', address }];
}
