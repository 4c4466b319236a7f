import { ModelId } from '../../mesh/models';
import { isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { getBindingId } from '../edits/bindingEdits';
import { RuleError } from '../errors';
import { hasEntryInGroups } from '../programs/keypadScenes';
import type { Device } from '../records/schemas';
import { findPrimaryGroup, listMotionSources, listNodeDevices } from '../records/selectors';
import {
  type ChangeFilter,
  includesChange,
  type ZoneChange,
  type ZoneData,
} from '../records/zoneData';
import { findLightAddress, followsGroupSensors } from './lightInputs';
import { planDeviceConfig } from './planDeviceConfig';
import { createZoneIndex, findSensorControl, reportsToGroup, type ZoneIndex } from './zoneIndex';

const CAPACITY_INPUTS: ChangeFilter = {
  nodes: ['composition'],
  devices: ['groupIds', 'sensors', 'disableMotion', 'switchMode'],
  groups: ['mode'],
  bindings: 'all',
};

/** Returns a function that counts the sensors and buttons that address a light's node, each a replay entry. */
export function createSourceCounter(index: ZoneIndex): (light: Device) => number {
  const sensorIdsByGroup = new Map<string, Set<string>>();
  for (const group of index.data.groups.values()) {
    const members = index.membersByGroup.get(group.id) ?? [];
    const sources = listMotionSources(index.data, group.id, members);
    const sensors = { hasSeveralMotionSources: sources.length > 1 };
    const ids = sources
      .filter((source) => reportsToGroup(source, group, sensors))
      .map(({ id }) => id);
    sensorIdsByGroup.set(group.id, new Set(ids));
  }

  return ({ nodeId }) => {
    const outputs = listNodeDevices(index.data, nodeId);
    const targetIds = new Set(outputs.flatMap(({ id, groupIds }) => [id, ...groupIds]));
    const bindings = [
      ...[...targetIds].flatMap((targetId) => index.bindingsByTarget.get(targetId) ?? []),
      ...index.keypads.recalls
        .filter(({ scene }) => hasEntryInGroups(scene, targetIds))
        .map(({ binding }) => binding),
    ];
    // The clients of one button share its element's address.
    let count = new Set(bindings.map((each) => getBindingId(each.switchDeviceId, each.button)))
      .size;
    const followers = outputs.filter((output) => followsGroupSensors(index, output));
    for (const group of new Set(followers.map((each) => findPrimaryGroup(index.data, each)))) {
      const sensorIds = sensorIdsByGroup.get(group?.id ?? '') ?? new Set();
      count += sensorIds.size - outputs.filter(({ id }) => sensorIds.has(id)).length;
    }
    const sourceCounts = outputs.map(
      (output) => findSensorControl(index, output)?.sourceAddresses.length ?? 0,
    );
    return count + Math.max(0, ...sourceCounts);
  };
}

/** The length of the light's longest subscription list. */
function countSubscriptions(index: ZoneIndex, light: Device): number {
  const lightAddress = findLightAddress(light);
  const lists = new Map<'light' | 'controller' | 'sensorClient', Set<number>>();
  const subscriptions = planDeviceConfig(index, light).list('subscription');
  for (const { elementAddress, modelId, address } of subscriptions) {
    const isLightModel = elementAddress === lightAddress && modelId !== ModelId.lcServer;
    const sharedList = isLightModel ? 'light' : 'controller';
    const list = modelId === ModelId.sensorClient ? 'sensorClient' : sharedList;
    lists.set(list, (lists.get(list) ?? new Set<number>()).add(address));
  }
  return Math.max(0, ...[...lists.values()].map((addresses) => addresses.size));
}

function listLights(data: ZoneData): Device[] {
  return [...data.devices.values()].filter((device) => isLight(device) && device.node.isManaged);
}

function checkReplayLists(getBefore: () => ZoneIndex, after: ZoneIndex): void {
  const countSources = createSourceCounter(after);
  const phoneCount = Math.max(1, after.data.installations.size);
  let countSourcesBefore: typeof countSources | undefined;
  for (const light of listLights(after.data)) {
    const capacity = light.node.composition?.replayListSize ?? Infinity;
    const sourceCount = countSources(light);
    if (sourceCount + phoneCount <= capacity) continue;

    const previous = getBefore().data.devices.get(light.id);
    countSourcesBefore ??= createSourceCounter(getBefore());
    if (sourceCount <= (previous ? countSourcesBefore(previous) : 0)) continue;
    throw new RuleError({
      code: 'replayListFull',
      deviceName: light.name,
      groupName: findPrimaryGroup(after.data, light)?.name ?? null,
      requiredCount: sourceCount + phoneCount,
      capacity,
    });
  }
}

/** An upper bound that needs no plan: beside `sourceAddresses`, which fit, a list takes two addresses per group. */
export function canExceedSubscriptionList(light: Device): boolean {
  return light.groupIds.length * 2 > getSubscriptionCapacity(light);
}

function getSubscriptionCapacity({ node }: Device): number {
  return getFirmwareProfile(node).subscriptionCapacity ?? Infinity;
}

function checkSubscriptionLists(getBefore: () => ZoneIndex, after: ZoneIndex): void {
  for (const light of listLights(after.data)) {
    if (!canExceedSubscriptionList(light)) continue;
    const capacity = getSubscriptionCapacity(light);
    const requiredCount = countSubscriptions(after, light);
    if (requiredCount <= capacity) continue;

    const previous = getBefore().data.devices.get(light.id);
    if (previous && requiredCount <= countSubscriptions(getBefore(), previous)) continue;
    const deviceName = light.name;
    throw new RuleError({ code: 'subscriptionListFull', deviceName, requiredCount, capacity });
  }
}

/**
 * Throws a `RuleError` for an edit that needs more entries than a light's replay list or
 * subscription list holds. An edit that makes an existing excess no worse passes.
 */
export function checkListCapacities(
  before: ZoneData,
  getAfter: () => ZoneData,
  changes: readonly ZoneChange[],
): void {
  if (!includesChange(changes, CAPACITY_INPUTS)) return;
  const afterIndex = createZoneIndex(getAfter());
  let beforeIndex: ZoneIndex | undefined;
  const getBefore = (): ZoneIndex => (beforeIndex ??= createZoneIndex(before));
  checkReplayLists(getBefore, afterIndex);
  checkSubscriptionLists(getBefore, afterIndex);
}
