// The element addresses whose messages reach a light. Each takes an entry in its node's replay list.
import { ModelId } from '../../mesh/models';
import { groupBy } from '../../runtime/groupBy';
import { findModelAddress, hasModel, isLight, listButtons } from '../devices/capabilities';
import { listRoomLinks } from '../planning/roomLinks';
import type { ZoneIndex } from '../planning/zoneIndex';
import { listGroupScenes } from '../programs/sceneProgram';
import type { Device, Group, Scene, SwitchBinding } from '../records/schemas';
import { findPrimaryGroup, listNodeDevices, reportsMotion } from '../records/selectors';

/** Lights with the same groups and bindings share one object, so it can include a light's own elements. */
export interface Sources {
  current: ReadonlySet<number>;
  /** The sensors and buttons of the devices that were in the light's groups when they were removed. */
  removed: ReadonlySet<number>;
  /** Whether a scene button makes the light subscribe to `ZONE_ADDRESS`, which also carries the time. */
  hasZoneRecall: boolean;
}

function listSensorAddresses({ sensors, node }: Device, kind: 'motion' | 'lux'): number[] {
  return sensors
    .filter((sensor) => sensor.kind === kind)
    .map((sensor) => node.unicastAddress + sensor.elementIndex);
}

/** The elements of a member that report to the whole of its primary group. */
function listReportAddresses(device: Device, group: Group): number[] {
  if (device.groupIds[0] !== group.id) return [];
  if (device.switchMode) return [findModelAddress(device, ModelId.onOffClient) ?? []].flat();
  const mayBePhotocell = group.duskToDawn?.method === 'lightSensor';
  if (isLight(device) && group.mode !== 'unified' && !mayBePhotocell) return [];
  const sharesMotion = reportsMotion(device) && !device.node.needsRenewal;
  const sharesLux = mayBePhotocell || group.calibration?.sensorDeviceId === device.id;
  return [
    ...(sharesMotion ? listSensorAddresses(device, 'motion') : []),
    ...(sharesLux ? listSensorAddresses(device, 'lux').slice(0, 1) : []),
  ];
}

/** The lux element of each row's sensor, for the lights of that row. A motion element counts for the room. */
function listRowLuxAddresses(index: ZoneIndex, room: Group, targetIds: string[]): number[] {
  return (index.sensorsByGroup.get(room.id)?.rowSensors ?? [])
    .filter(({ rowId, address }) => address !== undefined && targetIds.includes(rowId))
    .flatMap(({ deviceId }) => index.data.devices.get(deviceId) ?? [])
    .flatMap((sensor) => listSensorAddresses(sensor, 'lux').slice(0, 1));
}

function listLinkedSensorAddresses(index: ZoneIndex, group: Group): number[] {
  return listRoomLinks(index, group).flatMap(({ sensor }) =>
    sensor && !sensor.node.needsRenewal ? listSensorAddresses(sensor, 'motion') : [],
  );
}

function listButtonAddresses({ data }: ZoneIndex, bindings: SwitchBinding[]): number[] {
  return bindings.flatMap(({ switchDeviceId, button }) => {
    const device = data.devices.get(switchDeviceId);
    return (device && listButtons(device)[button - 1]?.elementAddress) ?? [];
  });
}

function findRecalls(
  index: ZoneIndex,
  targetIds: string[],
): { bindings: SwitchBinding[]; hasZoneRecall: boolean } {
  const listBindings = ({ id }: { id: string }): SwitchBinding[] =>
    index.bindingsByTarget.get(id) ?? [];
  const listZoneRecalls = (scene: Scene): SwitchBinding[] =>
    scene.entries.length > 1 ? listBindings(scene).filter(({ fixedRecall }) => !fixedRecall) : [];
  const ownScenes = listGroupScenes(index, targetIds);
  const hasZoneRecall = ownScenes.flatMap(listZoneRecalls).length > 0;
  const zoneRecalls = hasZoneRecall ? [...index.data.scenes.values()].flatMap(listZoneRecalls) : [];
  return { bindings: [...ownScenes.flatMap(listBindings), ...zoneRecalls], hasZoneRecall };
}

/** Returns the function that gives the sources of a light's node. */
export function createSourceFinder(index: ZoneIndex): (light: Device) => Sources {
  const { data } = index;
  const removedByGroup = groupBy(data.removedDevices.values(), ({ groupIds }) => groupIds[0] ?? '');
  const sourcesByKey = new Map<string, Sources>();

  const findSources = (targetIds: string[], sensorGroups: Group[]): Sources => {
    const listReports = (devicesByGroup: ZoneIndex['membersByGroup']): number[] =>
      sensorGroups.flatMap((group) =>
        (devicesByGroup.get(group.id) ?? []).flatMap((each) => listReportAddresses(each, group)),
      );
    const { bindings: recalls, hasZoneRecall } = findRecalls(index, targetIds);
    const bindings = targetIds.flatMap((id) => index.bindingsByTarget.get(id) ?? []);
    const buttonAddresses = listButtonAddresses(index, [...bindings, ...recalls]);
    const removedButtonAddresses = targetIds
      .flatMap((id) => removedByGroup.get(id) ?? [])
      .flatMap(listButtons)
      .map(({ elementAddress }) => elementAddress);
    return {
      current: new Set([
        ...listReports(index.membersByGroup),
        ...sensorGroups.flatMap((group) => listLinkedSensorAddresses(index, group)),
        ...sensorGroups.flatMap((group) => listRowLuxAddresses(index, group, targetIds)),
        ...buttonAddresses,
      ]),
      removed: new Set([...listReports(removedByGroup), ...removedButtonAddresses]),
      hasZoneRecall,
    };
  };

  return ({ nodeId }) => {
    const outputs = listNodeDevices(data, nodeId);
    const targetIds = outputs.flatMap(({ id, groupIds }) =>
      index.bindingsByTarget.has(id) ? [id, ...groupIds] : groupIds,
    );
    const sensorGroups = outputs
      .filter((output) => hasModel(output, ModelId.lcServer))
      .flatMap((output) => findPrimaryGroup(data, output) ?? []);
    const key = `${targetIds.join()} ${sensorGroups.map(({ id }) => id).join()}`;
    const sources = sourcesByKey.get(key) ?? findSources(targetIds, sensorGroups);
    sourcesByKey.set(key, sources);
    return sources;
  };
}
