import { groupBy } from '../../runtime/groupBy';
import { GROUP_SPACE } from '../addresses/allocation';
import { assignLinkAddresses, assignOwnSensorAddresses } from '../addresses/ownSensorAddresses';
import { isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { isOnOffAction } from '../edits/bindingEdits';
import { listKineticSwitches } from '../kinetic/receivers';
import { indexKeypadScenes, type KeypadScenes } from '../programs/keypadScenes';
import { indexScenesByGroup, type SceneIndex } from '../programs/sceneProgram';
import type { Device, Group, KineticSwitch, SwitchBinding } from '../records/schemas';
import { indexMembersByGroup, isRow, listMotionSources } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { findPhotocell } from './duskToDawn';
import { indexLinkSensors, isBlockedByLux, listRoomLinks } from './roomLinks';
import { canReportLux, indexRowSensors, type RowSensor } from './rowSensors';
import { countTimePublishers } from './timeSharing';
import { createNetworkIndex, type NetworkIndex } from './networkSettings';

/** What a subscription list of 32 has left beside one group's control and sensor addresses. */
const MAX_SOURCE_ADDRESSES = 30;

/** What a device's plan needs to know about the other members of its primary group. */
export interface GroupSensors {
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
export interface ZoneIndex extends SceneIndex {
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
    scenesByGroup: indexScenesByGroup(data),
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
