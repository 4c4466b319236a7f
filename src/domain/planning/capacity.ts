import { ModelId } from '../../mesh/models';
import { isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { type LinkNames, RuleError, type RuleViolation } from '../errors';
import type { Device } from '../records/schemas';
import { findPrimaryGroup } from '../records/selectors';
import {
  type ChangeFilter,
  includesChange,
  type ZoneChange,
  type ZoneData,
} from '../records/zoneData';
import { createUsageCounter, listReceivingLights } from '../replay/usage';
import { findLightAddress } from './lightInputs';
import { planDeviceConfig } from './planDeviceConfig';
import { listRoomLinks } from './roomLinks';
import { findSensorControl } from './sensorControl';
import { createZoneIndex, type ZoneIndex } from './zoneIndex';

const MAX_RESERVE_COUNT = 3;
const CAPACITY_PER_RESERVED_ENTRY = 10;

const CAPACITY_INPUTS: ChangeFilter = {
  nodes: ['composition'],
  devices: ['groupIds', 'sensors', 'disableMotion', 'switchMode'],
  groups: ['mode', 'calibration', 'afterHours', 'duskToDawn', 'linkedRoomIds'],
  bindings: 'all',
  // A schedule makes lights publish the time.
  timers: 'all',
  circadian: 'all',
};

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

/** The entries that stay free for further phones and reinstalled apps. */
function getReserveCount(capacity: number): number {
  return Math.min(MAX_RESERVE_COUNT, Math.ceil(capacity / CAPACITY_PER_RESERVED_ENTRY));
}

/** Undefined for a light that follows no linked room. */
function findLinkNames(index: ZoneIndex, light: Device): LinkNames | undefined {
  const sensorControl = findSensorControl(index, light);
  if (!sensorControl?.linkedAddresses.length) return undefined;
  const linkedRoomNames = listRoomLinks(index, sensorControl.group).map(({ room }) => room.name);
  return { roomName: sensorControl.group.name, linkedRoomNames };
}

/** Former sources do not count here, since a renewal frees their entries. */
function listReplayViolations(getBefore: () => ZoneIndex, after: ZoneIndex): RuleViolation[] {
  const violations: RuleViolation[] = [];
  const countUsage = createUsageCounter(after);
  let countUsageBefore: typeof countUsage | undefined;
  for (const light of listReceivingLights(after.data)) {
    const { capacity, requiredCount, hasZoneRecall } = countUsage(light);
    const reserveCount = getReserveCount(capacity);
    if (requiredCount + reserveCount <= capacity) continue;
    if (getFirmwareProfile(light.node).acceptsEverySource) continue;

    const previous = getBefore().data.devices.get(light.id);
    countUsageBefore ??= createUsageCounter(getBefore());
    if (previous && requiredCount <= countUsageBefore(previous).requiredCount) continue;
    violations.push({
      code: 'replayListFull',
      deviceName: light.name,
      groupName: findPrimaryGroup(after.data, light)?.name ?? null,
      requiredCount,
      reserveCount,
      capacity,
      hasZoneRecall,
      links: findLinkNames(after, light),
    });
  }
  return violations;
}

/** A successor's sensors and buttons return one edit after its predecessor's have gone. */
function completesSuccessor({ devices }: ZoneData, changes: readonly ZoneChange[]): boolean {
  return changes.some((change) => {
    const node = change.type === 'update' ? devices.get(change.id)?.node : undefined;
    return node?.isSuccessor === true && node.state === 'verifying';
  });
}

/** An upper bound that needs no plan: beside `sourceAddresses`, which fit, links and rows' sensors, a list takes two addresses per group. */
export function canExceedSubscriptionList(light: Device): boolean {
  return light.groupIds.length * 2 > getSubscriptionCapacity(light);
}

function getSubscriptionCapacity({ node }: Device): number {
  return getFirmwareProfile(node).subscriptionCapacity ?? Infinity;
}

function listSubscriptionViolations(getBefore: () => ZoneIndex, after: ZoneIndex): RuleViolation[] {
  const violations: RuleViolation[] = [];
  for (const light of listLights(after.data)) {
    const room = findPrimaryGroup(after.data, light);
    const hasLinkSubscriptions = room?.hasLinkAddress || room?.linkedRoomIds?.length;
    const hasRowSensors = room && after.sensorsByGroup.get(room.id)?.rowSensors.length;
    if (!hasLinkSubscriptions && !hasRowSensors && !canExceedSubscriptionList(light)) continue;
    const capacity = getSubscriptionCapacity(light);
    const requiredCount = countSubscriptions(after, light);
    if (requiredCount <= capacity) continue;

    const previous = getBefore().data.devices.get(light.id);
    if (previous && requiredCount <= countSubscriptions(getBefore(), previous)) continue;
    violations.push({
      code: 'subscriptionListFull',
      deviceName: light.name,
      requiredCount,
      capacity,
      links: findLinkNames(after, light),
    });
  }
  return violations;
}

/** Where a light needs more entries than its replay list or subscription list holds, and more than in `before`. */
export function listEntryViolations(before: ZoneData, after: ZoneData): RuleViolation[] {
  const afterIndex = createZoneIndex(after);
  let beforeIndex: ZoneIndex | undefined;
  const getBefore = (): ZoneIndex => (beforeIndex ??= createZoneIndex(before));
  return [
    ...listReplayViolations(getBefore, afterIndex),
    ...listSubscriptionViolations(getBefore, afterIndex),
  ];
}

/** Throws a `RuleError` for the first of the edit's `listEntryViolations`. */
export function checkListCapacities(
  before: ZoneData,
  getAfter: () => ZoneData,
  changes: readonly ZoneChange[],
): void {
  if (!includesChange(changes, CAPACITY_INPUTS)) return;
  const violation = listEntryViolations(before, getAfter()).find(
    ({ code }) => code !== 'replayListFull' || !completesSuccessor(before, changes),
  );
  if (violation) throw new RuleError(violation);
}
