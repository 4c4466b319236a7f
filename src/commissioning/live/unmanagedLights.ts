// An unmanaged light has no plan. Its imported bindings decide which models the app can reach, and
// its LC Mode whether the controller is in use.
import { findModelAddress, hasModel, isLight } from '../../domain/devices/capabilities';
import { getFirmwareProfile } from '../../domain/devices/firmwareProfile';
import { findSensorControl } from '../../domain/planning/sensorControl';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device } from '../../domain/records/schemas';
import { getSettingKey } from '../../domain/settings/setting';
import { listConfirmedSettings } from '../../domain/settings/settingState';
import type { StoredStatus } from '../../domain/settings/storedStatus';
import { ModelId, OUTPUT_MODEL_IDS } from '../../mesh/models';

/** The address of the controller to read and to switch through. An unmanaged light's may be unused. */
export function findControllerAddress(index: ZoneIndex, device: Device): number | undefined {
  return device.node.isManaged
    ? findSensorControl(index, device)?.lcAddress
    : findModelAddress(device, ModelId.lcServer);
}

/** The controller's levels are unknown, so one that `stallsWithoutLevelChange` restarts from below any. */
export function findUnmanagedRestartLevels(
  device: Device,
): { restartLevel: number; standbyLevel: number } | undefined {
  const canStall = getFirmwareProfile(device.node).stallsWithoutLevelChange;
  return canStall && hasModel(device, ModelId.lightnessServer)
    ? { restartLevel: 1, standbyLevel: 0 }
    : undefined;
}

/**
 * Whether sensors drive a controller that is not bound to the zone's key. A direct command would stop
 * it, and the app could not start it again.
 */
export function hasUnreachableController(device: Device, status: StoredStatus): boolean {
  const lcAddress = findModelAddress(device, ModelId.lcServer);
  if (lcAddress === undefined || isReachable(device, status, lcAddress, ModelId.lcServer)) {
    return false;
  }
  return (status.foreignSettings ?? []).some((setting) =>
    setting.kind === 'subscription'
      ? setting.modelId === ModelId.lcServer || setting.modelId === ModelId.sensorClient
      : setting.kind === 'publication' && setting.modelId === ModelId.sensorServer,
  );
}

/**
 * Returns `device` without the light models that the app must not address: those not bound to the
 * zone's key and, with an unreachable controller, all but the OnOff Server of the controller's element.
 */
export function omitUnreachableModels(device: Device, status: StoredStatus): Device {
  const { node } = device;
  if (node.isManaged || node.composition === null || !isLight(device)) return device;
  const onlyAddress = hasUnreachableController(device, status)
    ? findModelAddress(device, ModelId.lcServer)
    : undefined;
  const elements = node.composition.elements.map((element, index) => {
    const address = node.unicastAddress + index;
    const isUsable = (modelId: number): boolean =>
      address === (onlyAddress ?? address) && isReachable(device, status, address, modelId);
    const sigModelIds = element.sigModelIds.filter(
      (modelId) => !OUTPUT_MODEL_IDS.includes(modelId) || isUsable(modelId),
    );
    return { ...element, sigModelIds };
  });
  return { ...device, node: { ...node, composition: { ...node.composition, elements } } };
}

/** Whether the light dims or switches, but not with the models of `reachableDevice`. */
export function isControlLimited(device: Device, reachableDevice: Device): boolean {
  const modelId = hasModel(device, ModelId.lightnessServer)
    ? ModelId.lightnessServer
    : ModelId.onOffServer;
  return hasModel(device, modelId) && !hasModel(reachableDevice, modelId);
}

/** A database that lists no binding of the device says nothing about them. */
function isReachable(
  device: Device,
  { settings }: StoredStatus,
  elementAddress: number,
  modelId: number,
): boolean {
  return (
    device.node.isManaged ||
    settings.has(getSettingKey({ kind: 'binding', elementAddress, modelId })) ||
    !listConfirmedSettings(settings).some(({ kind }) => kind === 'binding')
  );
}
