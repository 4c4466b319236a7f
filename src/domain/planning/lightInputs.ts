import { ModelId } from '../../mesh/models';
import type { ModelReference } from '../../mesh/tables/configuration';
import { MAX_LIGHTNESS } from '../../mesh/tables/lighting';
import { findModelAddress, listModelAddresses } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { getGroupMaxLightness, hasFullRange, needsUnicastLevels } from '../devices/lightnessScale';
import { isDimAction, isOnOffAction } from '../edits/bindingEdits';
import type { Device, Group } from '../records/schemas';
import { listDeviceGroups, reportsMotion } from '../records/selectors';
import type { DevicePlan } from './DevicePlan';
import type { RowSensor } from './rowSensors';
import { findSensorControl, type SensorControl } from './sensorControl';
import { hasOnOffButton, reportsToGroup, type ZoneIndex } from './zoneIndex';

/** The most capable first. In most firmware, the models that it extends share its subscription list. */
export function listLightModels(device: Device): ModelReference[] {
  return [ModelId.ctlServer, ModelId.lightnessServer, ModelId.onOffServer].flatMap((modelId) => {
    const elementAddress = findModelAddress(device, modelId);
    return elementAddress === undefined ? [] : { elementAddress, modelId };
  });
}

/** The address of the element that holds the light's lightness, or its on/off state. */
export function findLightAddress(device: Device): number | undefined {
  return (
    findModelAddress(device, ModelId.lightnessServer) ??
    findModelAddress(device, ModelId.onOffServer)
  );
}

/** The element whose Generic Level Server dims the light. Some lights list none beside their lightness. */
function findLevelAddress(device: Device): number | undefined {
  const lightnessAddress = findModelAddress(device, ModelId.lightnessServer);
  return listModelAddresses(device, ModelId.levelServer).find((each) => each === lightnessAddress);
}

/** Whether a dim button reaches the light and stops its timeout, until it returns to automatic control. */
export function isStoppedByDimming(index: ZoneIndex, light: Device): boolean {
  return (
    findSensorControl(index, light)?.hasMotionInput === true && !isStoppedByButtons(index, light)
  );
}

/** Whether a button's command stops the light's timeout, until its next motion report. */
export function isStoppedByButtons(index: ZoneIndex, light: Device): boolean {
  return (
    getFirmwareProfile(light.node).stopsTimeoutOnCommand &&
    findSensorControl(index, light) !== undefined
  );
}

/** The element whose Generic OnOff Server switches the light without ending automatic control. */
export function findSwitchInputAddress(index: ZoneIndex, device: Device): number | undefined {
  return findSensorControl(index, device)?.lcAddress ?? findLightAddress(device);
}

/** A sensor in switch mode alone would only stop the timeout of a light that `isStoppedByButtons`. */
export function followsGroupSwitching(index: ZoneIndex, light: Device, groupId: string): boolean {
  if (!isStoppedByButtons(index, light)) return hasOnOffButton(index, groupId);
  return (index.bindingsByTarget.get(groupId) ?? []).some(({ action }) => isOnOffAction(action));
}

/** Whether a dim button can be bound to the light. */
export function followsDimming(index: ZoneIndex, light: Device): boolean {
  return findLevelAddress(light) !== undefined && !isStoppedByButtons(index, light);
}

/**
 * The model that passes sensor reports to the controller: the Sensor Client where there is one
 * (Telink), else the Light LC Server itself (Nordic).
 */
export function findSensorInput(device: Device): { address: number; modelId: number } | undefined {
  const clientAddress = findModelAddress(device, ModelId.sensorClient);
  if (clientAddress !== undefined) {
    return { address: clientAddress, modelId: ModelId.sensorClient };
  }
  const lcAddress = findModelAddress(device, ModelId.lcServer);
  return lcAddress === undefined ? undefined : { address: lcAddress, modelId: ModelId.lcServer };
}

/** Whether a light under automatic control subscribes to its primary group's sensor address. */
export function followsGroupSensors(index: ZoneIndex, device: Device): boolean {
  const group = findSensorControl(index, device)?.group;
  const sensors = group && index.sensorsByGroup.get(group.id);
  if (!group || !sensors) return false;
  if (sensors.photocellId !== undefined) return true;
  if (getFirmwareProfile(device.node).switchesOffAtZeroMotion) {
    return !reportsMotion(device) || reportsToGroup(device, group, sensors);
  }
  return (
    group.mode === 'unified' || sensors.sharedSourceCount > 0 || sensors.luxSource === 'standalone'
  );
}

/** Its room's link address, for a light that would receive the link sensor without any link. */
function findOwnLinkAddress(index: ZoneIndex, light: Device, room: Group): number | undefined {
  const sensors = index.sensorsByGroup.get(room.id);
  const receivesLinkSensor =
    sensors?.linkSensorId === light.id ||
    (sensors?.isLinkAddressShared && followsGroupSensors(index, light));
  return receivesLinkSensor ? sensors.linkAddress : undefined;
}

/** The lux of the light's own row, or for a light without daylight control, the motion of all rows. */
function listRowSensorAddresses(
  index: ZoneIndex,
  light: Device,
  { group, daylightGroup, targetLux }: SensorControl,
): number[] {
  const isNeeded = ({ rowId, carriesMotion }: RowSensor): boolean =>
    targetLux === null
      ? carriesMotion && followsGroupSensors(index, light)
      : rowId === daylightGroup.id;
  const rowSensors = index.sensorsByGroup.get(group.id)?.rowSensors ?? [];
  return rowSensors.filter(isNeeded).flatMap(({ address }) => address ?? []);
}

/** The models that the app's and the dim buttons' messages to the group's address must reach. */
function listGroupReceivers(index: ZoneIndex, light: Device, group: Group): ModelReference[] {
  const members = index.membersByGroup.get(group.id) ?? [];
  if (!hasFullRange(light.node) && needsUnicastLevels(light, getGroupMaxLightness(members)))
    return [];

  const { sharesSubscriptions, ignoresCtlSet } = getFirmwareProfile(light.node);
  const models = listLightModels(light).slice(0, sharesSubscriptions ? 1 : undefined);
  const addModel = (modelId: number): void => {
    const elementAddress = findModelAddress(light, modelId);
    if (elementAddress !== undefined) models.push({ elementAddress, modelId });
  };
  const hasDimButton = index.bindingsByTarget
    .get(group.id)
    ?.some(({ action }) => isDimAction(action));
  if (!sharesSubscriptions && hasDimButton) addModel(ModelId.levelServer);
  if (ignoresCtlSet) addModel(ModelId.ctlTemperatureServer);
  return models;
}

/** Whether a dim button dims the light gradually. Its steps are sized for the full Lightness range. */
export function followsDimSteps(index: ZoneIndex, light: Device): boolean {
  return followsDimming(index, light) && !needsUnicastLevels(light, MAX_LIGHTNESS);
}

/** Plans the bindings and subscriptions through which the app, buttons and sensors reach a light. */
export function planLightInputs(plan: DevicePlan, index: ZoneIndex, device: Device): void {
  const sensorControl = findSensorControl(index, device);
  const groups = listDeviceGroups(index.data, device);
  const switchInputAddress = findSwitchInputAddress(index, device);

  for (const { elementAddress, modelId } of listLightModels(device))
    plan.bind(elementAddress, modelId);
  if (getFirmwareProfile(device.node).ignoresCtlSet) {
    plan.bind(findModelAddress(device, ModelId.ctlTemperatureServer), ModelId.ctlTemperatureServer);
  }

  for (const group of groups) {
    for (const { elementAddress, modelId } of listGroupReceivers(index, device, group))
      plan.subscribe(elementAddress, modelId, group.groupAddress);
    plan.subscribe(sensorControl?.lcAddress, ModelId.lcServer, group.controlAddress);
    if (followsGroupSwitching(index, device, group.id)) {
      plan.subscribe(switchInputAddress, ModelId.onOffServer, group.controlAddress);
    }
  }

  const levelAddress = findLevelAddress(device);
  for (const { id } of [device, ...groups]) {
    for (const { action } of index.bindingsByTarget.get(id) ?? []) {
      if (isOnOffAction(action)) plan.bind(switchInputAddress, ModelId.onOffServer);
      if (isDimAction(action)) plan.bind(levelAddress, ModelId.levelServer);
    }
  }
  // The Level Server shares the light's subscription, so only its binding can keep a dim button out.
  if (isStoppedByButtons(index, device)) plan.unbind(levelAddress, ModelId.levelServer);

  const sensorInput = findSensorInput(device);
  if (!sensorControl || !sensorInput) return;
  plan.bind(sensorInput.address, sensorInput.modelId);
  if (followsGroupSensors(index, device)) {
    plan.subscribe(sensorInput.address, sensorInput.modelId, sensorControl.group.sensorAddress);
  } else {
    const ownAddress = index.ownSensorAddresses.get(device.id);
    if (ownAddress) plan.subscribe(sensorInput.address, sensorInput.modelId, ownAddress);
  }
  const ownLinkAddress = findOwnLinkAddress(index, device, sensorControl.group);
  if (ownLinkAddress) plan.subscribe(sensorInput.address, sensorInput.modelId, ownLinkAddress);
  const { sourceAddresses, linkedAddresses } = sensorControl;
  const rowAddresses = listRowSensorAddresses(index, device, sensorControl);
  for (const address of [...sourceAddresses, ...linkedAddresses, ...rowAddresses])
    plan.subscribe(sensorInput.address, sensorInput.modelId, address);
}
