import { ModelId } from '../../mesh/models';
import { findModelAddress, hasSensor } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { applyLuxTarget } from '../luxTarget';
import type { Device, Group } from '../records/schemas';
import { findPrimaryGroup } from '../records/selectors';
import { getNightSettings, usesOutdoorController } from './duskToDawn';
import { getHoldLevels, type HoldLevels } from './holdLevels';
import { type GroupSensors, hasOnOffButton, reportsToGroup, type ZoneIndex } from './zoneIndex';

/** Assumed for a light whose `subscriptionCapacity` is unknown. */
const FALLBACK_SUBSCRIPTION_CAPACITY = 8;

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
