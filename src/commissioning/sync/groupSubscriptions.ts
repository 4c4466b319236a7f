import { findModelAddress, isLight } from '../../domain/devices/capabilities';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { listLightModels } from '../../domain/planning/lightInputs';
import type { Device } from '../../domain/records/schemas';
import { MeshError } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import type { ModelReference } from '../../mesh/tables/configuration';
import type { DeviceLink } from '../clients/deviceLink';
import { recordObservation } from '../clients/observedProfile';
import { readSubscriptions } from './handlers/configurationHandlers';
import type { SyncEngine } from './SyncEngine';

/** The addresses to which the plan subscribes the light's most capable model, if it has one. */
export function listPlannedAddresses(light: Device, plan: DevicePlan | undefined): number[] {
  const [mainModel] = listLightModels(light);
  if (!mainModel || !plan) return [];
  return plan
    .list('subscription')
    .filter(({ elementAddress }) => elementAddress === mainModel.elementAddress)
    .filter(({ modelId }) => modelId === mainModel.modelId)
    .map(({ address }) => address);
}

async function hasAddresses(
  link: DeviceLink,
  model: ModelReference,
  addresses: number[],
): Promise<boolean> {
  const subscribed = await readSubscriptions(link, model);
  return addresses.every((address) => subscribed.includes(address));
}

/**
 * Reads the group addresses back from the light's least capable model, which also shows whether
 * the models share their list. If they do not, subscribes each one.
 */
export async function verifyGroupSubscriptions(link: DeviceLink, sync: SyncEngine): Promise<void> {
  const { device } = link;
  const addresses = listPlannedAddresses(device, sync.getPlan(device.id));
  const models = isLight(device) ? listLightModels(device) : [];
  const model = models.at(-1);
  if (!model || (await hasAddresses(link, model, addresses))) return;

  const [mainModel = model] = models;
  if (await hasAddresses(link, mainModel, addresses)) {
    recordObservation(link, { sharesSubscriptions: false });
    await sync.configureDevice(device.id);
    if (await hasAddresses(link, model, addresses)) return;
  }
  throw new MeshError('refused', `Subscription to ${addresses.join()} did not read back`);
}

/** Reads the list of each model that extends another, and records whether all have `addresses`. */
export async function observeSubscriptionSharing(
  link: DeviceLink,
  addresses: number[],
): Promise<void> {
  const [mainModel, ...otherModels] = listLightModels(link.device);
  if (!mainModel) return;
  const { elementAddress } = mainModel;
  if (findModelAddress(link.device, ModelId.levelServer) === elementAddress)
    otherModels.push({ elementAddress, modelId: ModelId.levelServer });

  for (const model of otherModels) {
    if (await hasAddresses(link, model, addresses)) continue;
    // If `mainModel` lacks them too, the light has left the group or lost its configuration.
    if (await hasAddresses(link, mainModel, addresses))
      recordObservation(link, { sharesSubscriptions: false });
    return;
  }
  recordObservation(link, { sharesSubscriptions: true });
}
