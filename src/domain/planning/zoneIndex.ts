import { ModelId } from '../../mesh/models';
import { groupBy } from '../../runtime/groupBy';
import { GROUP_SPACE } from '../addresses/allocation';
import { assignLinkAddresses, assignOwnSensorAddresses } from '../addresses/ownSensorAddresses';
import { findModelAddress, hasSensor, isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { isOnOffAction } from '../edits/bindingEdits';
import { listKineticSwitches } from '../kinetic/receivers';
import { applyLuxTarget } from '../luxTarget';
import { indexKeypadScenes, type KeypadScenes } from '../programs/keypadScenes';
import type { Device, Group, KineticSwitch, SwitchBinding } from '../records/schemas';
import {
  findPrimaryGroup,
  indexMembersByGroup,
  isRow,
  listMotionSources,
} from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { findPhotocell, getNightSettings, usesOutdoorController } from './duskToDawn';
import { getHoldLevels, type HoldLevels } from './holdLevels';
import { indexLinkSensors, isBlockedByLux, listRoomLinks } from './roomLinks';
import { canReportLux, indexRowSensors, type RowSensor } from './rowSensors';
import { countTimePublishers } from './timeSharing';
import { createNetworkIndex, type NetworkIndex } from './networkSettings';

/** What a subscription list of 32 has left beside one group's control and sensor addresses. */
const MAX_SOURCE_ADDRESSES = 30;
/** Assumed for a light whose `subscriptionCapacity` is unknown. */
const FALLBACK_SUBSCRIPTION_CAPACITY = 8;

/** What a device's plan needs to know about the other members of its primary group. */
interface GroupSensors {
  /** Whether a member or a linked room reports motion. */
  hasMotionSource: boolean;
  hasSeveralMotionSources: boolean;
  /** How many motion sources report to the group's sensor address. 2 stands for any more. */
  sharedSourceCount: number;
  /** Whether one of those `sendsFormatB`. */
  hasSharedFormatB: boolean;
  /** In a unified group, the `ownSensorAddresses` of the other motion sources, up to `MAX_SOURCE_ADDRESSES`. */
  ownSourceAddresses: number[];
  /** The group's own link address; undefined if no room has ever linked to it. */
  linkAddress: number | undefined;
  /** The member that reports to `linkAddress`, while a room links to the group. */
  linkSensorId: string | undefined;
  /** Whether `linkAddress` is for all lights that follow the sensor address, not only that member's own. */
  isLinkAddressShared: boolean;
  /** The link addresses of the rooms that the group links to. */
  linkedAddresses: number[];
  /** Whether a sensor reports to one of `linkedAddresses`. */
  hasLinkedSource: boolean;
  /** Whether such a sensor reports lux too. */
  hasLinkedLux: boolean;
  /** Whether a battery sensor acts as the group's switch. */
  hasSwitchSensor: boolean;
  /** The kind of device whose lux reports hold the calibrated target; null without calibration. */
  luxSource: 'fixture' | 'standalone' | null;
  /** Of a room: the sensors of its rows that follow daylight. */
  rowSensors: RowSensor[];
  /** See `findPhotocell`. */
  photocellId: string | undefined;
}

/** The zone with the lookups that keep the planning of one device independent of the zone's size. */
export interface ZoneIndex {
  data: ZoneData;
  membersByGroup: ReadonlyMap<string, Device[]>;
  sensorsByGroup: ReadonlyMap<string, GroupSensors>;
  /** By device ID. See `assignOwnSensorAddresses`. */
  ownSensorAddresses: ReadonlyMap<string, number>;
  /** By room ID. See `indexLinkSensors`. */
  linkSensors: ReadonlyMap<string, Device>;
  bindingsBySwitch: ReadonlyMap<string, SwitchBinding[]>;
  bindingsByTarget: ReadonlyMap<string, SwitchBinding[]>;
  keypads: KeypadScenes;
  timePublisherCount: number;
  kineticSwitchesByNode: ReadonlyMap<string, KineticSwitch[]>;
  network: NetworkIndex;
}

/** How a light under automatic control is driven. */
export interface SensorControl {
  /** Outdoors, with the settings of `getNightSettings`. */
  group: Group;
  lcAddress: number;
  /** False for a light that only follows daylight. */
  hasMotionInput: boolean;
  /** The addresses of the group's sensors that do not report to its sensor address, as many as fit. */
  sourceAddresses: number[];
  /** The link addresses of the linked rooms. Empty for a light that `switchesOffAtZeroMotion`. */
  linkedAddresses: number[];
  /** Whether all its motion input comes from linked rooms. */
  followsOnlyLinks: boolean;
  /**
   * Whether Standby has the turn-on level, so that no timeout darkens the light. True without motion
   * input, unless a button needs a dark Standby to switch the light off. Also true outdoors.
   */
  isLitInStandby: boolean;
  /** The illuminance held at level 100; null when the light does not follow daylight. */
  targetLux: number | null;
  /** The group whose calibration applies: the light's row if that follows daylight, else `group`. */
  daylightGroup: Group;
  /** Whether lux reports reach the controller, for itself or with the motion of another row or a linked room. */
  receivesLux: boolean;
  /** Null for a controller that follows the standard's state machine. */
  holdLevels: HoldLevels | null;
}

/**
 * Whether the device's motion drives the whole group, and not only its own light. A light that
 * `switchesOffAtZeroMotion` must not receive other sensors, so it shares its own only if there is no
 * other, or if the same publication carries the group's lux reports.
 */
export function reportsToGroup(
  device: Device,
  group: Group,
  { hasSeveralMotionSources }: Pick<GroupSensors, 'hasSeveralMotionSources'>,
): boolean {
  if (!isLight(device)) return true;
  if (group.mode !== 'unified') return false;
  return (
    !hasSeveralMotionSources ||
    group.calibration?.sensorDeviceId === device.id ||
    !getFirmwareProfile(device.node).switchesOffAtZeroMotion
  );
}

function findLuxSource(
  data: ZoneData,
  group: Group,
  rowSensors: RowSensor[],
): GroupSensors['luxSource'] {
  const device = group.calibration && data.devices.get(group.calibration.sensorDeviceId);
  if (!device) return null;
  const isInUse = isRow(group)
    ? rowSensors.some(({ rowId }) => rowId === group.id)
    : rowSensors.length === 0 && canReportLux(data, device, group);
  if (!isInUse) return null;
  return isLight(device) ? 'fixture' : 'standalone';
}

/** Takes time proportional to the zone. The index is valid until the next change of `data`. */
export function createZoneIndex(data: ZoneData): ZoneIndex {
  const membersByGroup = indexMembersByGroup(data);
  const ownSensorAddresses = assignOwnSensorAddresses(data, GROUP_SPACE);
  const linkAddresses = assignLinkAddresses(data, GROUP_SPACE);
  const linkSensors = indexLinkSensors(data, membersByGroup);
  const rowSensors = indexRowSensors(data, membersByGroup);
  const sensorsByGroup = new Map<string, GroupSensors>();
  for (const group of data.groups.values()) {
    const members = membersByGroup.get(group.id) ?? [];
    const sources = listMotionSources(data, group.id, members);
    const hasSeveralMotionSources = sources.length > 1;
    const sharedSources = sources.filter((source) =>
      reportsToGroup(source, group, { hasSeveralMotionSources }),
    );
    const links = listRoomLinks({ data, linkSensors }, group).filter(
      (link) => !isBlockedByLux(link),
    );
    const hasLinkedSource = links.some(({ sensor }) => sensor);
    const linkAddress = linkAddresses.get(group.id);
    const linkSensor = linkSensors.get(group.id);
    const ownSourceAddresses = (group.mode === 'unified' ? sources : [])
      .filter((source) => !reportsToGroup(source, group, { hasSeveralMotionSources }))
      .flatMap(({ id }) => (id === linkSensor?.id ? linkAddress : ownSensorAddresses.get(id)) ?? [])
      .sort((first, second) => second - first);
    sensorsByGroup.set(group.id, {
      hasMotionSource: sources.length > 0 || hasLinkedSource,
      hasSeveralMotionSources,
      sharedSourceCount: Math.min(sharedSources.length, 2),
      hasSharedFormatB: sharedSources.some(({ node }) => getFirmwareProfile(node).sendsFormatB),
      ownSourceAddresses: ownSourceAddresses.slice(0, MAX_SOURCE_ADDRESSES),
      linkAddress,
      linkSensorId: linkSensor?.id,
      isLinkAddressShared: linkSensor === undefined || sharedSources.includes(linkSensor),
      linkedAddresses: links.flatMap(({ room }) => linkAddresses.get(room.id) ?? []),
      hasLinkedSource,
      hasLinkedLux: links.some(({ carriesLux }) => carriesLux),
      hasSwitchSensor: members.some((member) => member.switchMode && !member.disableMotion),
      luxSource: group.duskToDawn
        ? null
        : findLuxSource(data, group, rowSensors.get(group.roomId ?? group.id) ?? []),
      rowSensors: rowSensors.get(group.id) ?? [],
      photocellId: findPhotocell(group, members)?.id,
    });
  }
  return {
    data,
    membersByGroup,
    sensorsByGroup,
    ownSensorAddresses,
    linkSensors,
    bindingsBySwitch: groupBy(data.bindings.values(), ({ switchDeviceId }) => switchDeviceId),
    bindingsByTarget: groupBy(data.bindings.values(), ({ targetId }) => targetId),
    keypads: indexKeypadScenes(data),
    timePublisherCount: countTimePublishers(data, membersByGroup),
    kineticSwitchesByNode: groupBy(listKineticSwitches(data), ({ nodeId }) => nodeId),
    network: createNetworkIndex(data, membersByGroup),
  };
}

/** Whether a button, or a sensor in switch mode, switches the group or fixture on or off. */
export function hasOnOffButton(index: ZoneIndex, targetId: string): boolean {
  const bindings = index.bindingsByTarget.get(targetId) ?? [];
  return (
    index.sensorsByGroup.get(targetId)?.hasSwitchSensor === true ||
    bindings.some(({ action }) => isOnOffAction(action))
  );
}

/** Each of the light's groups can take two entries of the same subscription list. */
function listSourceAddresses(
  light: Device,
  { ownSourceAddresses, rowSensors }: GroupSensors,
): number[] {
  const { switchesOffAtZeroMotion, subscriptionCapacity } = getFirmwareProfile(light.node);
  if (switchesOffAtZeroMotion) return [];
  const capacity = subscriptionCapacity ?? FALLBACK_SUBSCRIPTION_CAPACITY;
  const freeCount = capacity - 2 * light.groupIds.length - rowSensors.length;
  return ownSourceAddresses.slice(0, Math.max(0, freeCount));
}

/** The row that the device follows daylight in, or reports lux for. Without one, its `room`. */
export function getDaylightGroup(index: ZoneIndex, device: Device, room: Group): Group {
  const rowSensor = index.sensorsByGroup
    .get(room.id)
    ?.rowSensors.find(
      ({ rowId, deviceId }) => deviceId === device.id || device.groupIds.includes(rowId),
    );
  return (rowSensor && index.data.groups.get(rowSensor.rowId)) ?? room;
}

/** Whether motion reports reach the light's controller from the group's sensor address, its own, or both. */
function receivesMotion(device: Device, group: Group, sensors: GroupSensors): boolean {
  const hasOwnSensor = sensors.hasMotionSource && hasSensor(device, 'motion');
  const { switchesOffAtZeroMotion, readsOnlyFormatB } = getFirmwareProfile(device.node);
  if (!switchesOffAtZeroMotion) return sensors.sharedSourceCount > 0 || hasOwnSensor;
  const hasOwnInput = hasOwnSensor && !reportsToGroup(device, group, sensors);
  const canReadShared = !readsOnlyFormatB || sensors.hasSharedFormatB;
  return hasOwnInput || (sensors.sharedSourceCount === 1 && canReadShared);
}

/**
 * Returns undefined for a device that is not under automatic control. That includes a light that no
 * sensor can report to, since its timeout would darken an occupied room: one of an independent group
 * without a sensor, or one with `disableMotion` whose firmware `ignoresOccupancyMode`. So would
 * several sensors for a light that `switchesOffAtZeroMotion`.
 */
export function findSensorControl(index: ZoneIndex, device: Device): SensorControl | undefined {
  const group = findPrimaryGroup(index.data, device);
  const sensors = group && index.sensorsByGroup.get(group.id);
  const lcAddress = findModelAddress(device, ModelId.lcServer);
  if (!group || !sensors || lcAddress === undefined) return undefined;
  const firmware = getFirmwareProfile(device.node);
  if (device.disableMotion && firmware.ignoresOccupancyMode) return undefined;

  const isUnified = group.mode === 'unified';
  const sourceAddresses = listSourceAddresses(device, sensors);
  const linkedAddresses = firmware.switchesOffAtZeroMotion ? [] : sensors.linkedAddresses;
  const followsRoom = sourceAddresses.length > 0 || receivesMotion(device, group, sensors);
  const hasMotionInput = followsRoom || (linkedAddresses.length > 0 && sensors.hasLinkedSource);
  const { duskToDawn } = group;
  if (duskToDawn) {
    const inputs = { hasMotionInput, hasPhotocell: sensors.photocellId !== undefined };
    if (!usesOutdoorController(index.data.zone, device, duskToDawn, inputs)) return undefined;
    return {
      group: getNightSettings(group, duskToDawn),
      lcAddress,
      hasMotionInput: duskToDawn.method === 'sun',
      sourceAddresses,
      linkedAddresses,
      followsOnlyLinks: false,
      isLitInStandby: true,
      targetLux: null,
      daylightGroup: group,
      receivesLux: false,
      holdLevels: null,
    };
  }

  const holdLevels = firmware.stallsWithoutLevelChange ? getHoldLevels(group, device.node) : null;
  const daylightGroup = getDaylightGroup(index, device, group);
  const luxSource = index.sensorsByGroup.get(daylightGroup.id)?.luxSource ?? null;
  // A regulator would move the light off its `holdLevels`.
  const hasLuxInput =
    holdLevels === null &&
    firmware.hasRegulator &&
    luxSource !== null &&
    (isUnified || luxSource === 'standalone' || hasSensor(device, 'lux'));
  if (!hasMotionInput && !hasLuxInput) return undefined;

  const targetLux = hasLuxInput ? (daylightGroup.calibration?.targetLux ?? null) : null;
  const isLitInStandby =
    !hasMotionInput && ![device.id, ...device.groupIds].some((id) => hasOnOffButton(index, id));
  return {
    group: applyLuxTarget(group, daylightGroup.luxTarget ?? group.luxTarget, targetLux),
    lcAddress,
    hasMotionInput,
    sourceAddresses,
    linkedAddresses,
    followsOnlyLinks: hasMotionInput && !followsRoom,
    isLitInStandby,
    targetLux,
    daylightGroup,
    receivesLux:
      hasLuxInput ||
      sensors.hasLinkedLux ||
      sensors.rowSensors.some(({ carriesMotion }) => carriesMotion),
    holdLevels,
  };
}
