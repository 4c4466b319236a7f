// The planner's side of network tuning: features, the Default TTL and the TTLs of publications.
import { USE_DEFAULT_TTL } from '../../mesh/tables/configuration';
import { isBatteryPowered, isLight } from '../devices/capabilities';
import { listTargetRoomIds } from '../edits/targetUsage';
import { getTuning, isTuned, UNTUNED_DEFAULT_TTL } from '../network/tuning';
import type { Device, GroupTtls, SwitchBinding } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import type { DevicePlan } from './DevicePlan';
import { isLinkSensor } from './roomLinks';
import type { ZoneIndex } from './zoneIndex';

interface GroupNetwork {
  /** Undefined while the group has a light that the measured TTLs may not reach. */
  ttls: GroupTtls['ttls'] | undefined;
  batteryTtls: GroupTtls['batteryTtls'] | undefined;
  /** Whether its mains-powered members keep messages for a battery device. */
  needsFriends: boolean;
}

export interface NetworkIndex {
  nonRelayAddresses: ReadonlySet<number>;
  groups: ReadonlyMap<string, GroupNetwork>;
  /** True in an untuned zone, and when a battery device has no Friend among its groups. The relays cover it, wherever it is. */
  areRelaysFriends: boolean;
}

function canBeFriend(device: Device): boolean {
  return !isBatteryPowered(device) && device.node.composition?.features.friend === true;
}

function needsFriend(device: Device): boolean {
  return !device.kinetic && isBatteryPowered(device);
}

export function createNetworkIndex(
  data: ZoneData,
  membersByGroup: ReadonlyMap<string, Device[]>,
): NetworkIndex {
  const nonRelayAddresses = new Set(getTuning(data).nonRelayAddresses);
  // A merge takes the tuning of one phone, and the chosen relays of both.
  for (const { id, unicastAddress } of data.nodes.values()) {
    if (data.surveys.get(id)?.isRelay) nonRelayAddresses.delete(unicastAddress);
  }
  const groups = new Map<string, GroupNetwork>();
  for (const [groupId, members] of membersByGroup) {
    const measured = data.groupTtls.get(groupId);
    const listenerAddresses = new Set(measured?.listenerAddresses);
    const reachesAll = members.every(
      (member) => listenerAddresses.has(member.node.unicastAddress) || !isLight(member),
    );
    groups.set(groupId, {
      ttls: reachesAll ? measured?.ttls : undefined,
      batteryTtls: measured?.batteryTtls,
      needsFriends: members.some(needsFriend) && members.some(canBeFriend),
    });
  }
  const areRelaysFriends =
    !isTuned(data) ||
    [...data.devices.values()].some(
      (device) =>
        needsFriend(device) && !device.groupIds.some((id) => groups.get(id)?.needsFriends),
    );
  return { nonRelayAddresses, groups, areRelaysFriends };
}

function hasButtonForOtherGroup({ data, bindingsBySwitch }: ZoneIndex, device: Device): boolean {
  return (bindingsBySwitch.get(device.id) ?? []).some((binding) =>
    listTargetRoomIds(data, binding).some((groupId) => !device.groupIds.includes(groupId)),
  );
}

export function planNetworkFeatures(plan: DevicePlan, index: ZoneIndex, device: Device): void {
  const { data, network } = index;
  const { defaultTtl } = getTuning(data);
  if (isBatteryPowered(device)) {
    // A change waits until somebody wakes the device, so only one that must cross the zone gets it.
    const crossesZone = hasButtonForOtherGroup(index, device) || isLinkSensor(index, device);
    const value = crossesZone ? defaultTtl : UNTUNED_DEFAULT_TTL;
    plan.add({ kind: 'defaultTtl', value });
    return;
  }
  plan.add({ kind: 'defaultTtl', value: defaultTtl });
  const isRelay = !network.nonRelayAddresses.has(device.node.unicastAddress);
  const isFriend =
    (isRelay && network.areRelaysFriends) ||
    device.groupIds.some((id) => network.groups.get(id)?.needsFriends);
  const values = { proxy: true, relay: isRelay, friend: isFriend };
  for (const feature of ['proxy', 'relay', 'friend'] as const) {
    if (device.node.composition?.features[feature])
      plan.add({ kind: 'feature', feature, value: values[feature] });
  }
}

/** The TTL with which `publisher` reaches every light of the group. */
export function getGroupTtl({ network }: ZoneIndex, publisher: Device, groupId: string): number {
  const group = network.groups.get(groupId);
  const address = publisher.node.unicastAddress;
  return group?.ttls?.[address] ?? group?.batteryTtls?.[address] ?? USE_DEFAULT_TTL;
}

/** A button for several groups has the default TTL. */
export function getButtonTtl(index: ZoneIndex, device: Device, binding: SwitchBinding): number {
  const [groupId, ...others] = listTargetRoomIds(index.data, binding);
  return groupId && others.length === 0 ? getGroupTtl(index, device, groupId) : USE_DEFAULT_TTL;
}
