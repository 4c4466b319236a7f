// What a node is, from its composition. An NLC profile says what its elements are for; models only suggest it.
import {
  BUTTON_MODEL_IDS,
  type Composition,
  ModelId,
  NlcProfileId,
  VENDOR_MODEL_ID,
} from '../../mesh/models';
import { ENOCEAN_PROXY_MODEL_ID } from '../../mesh/tables/enOcean';
import type { DeviceRecord, DeviceType } from '../records/schemas';
import { omitRockerClients } from './rockerElements';

type SensorList = DeviceRecord['sensors'];

const BUTTON_PROFILE_IDS: number[] = [NlcProfileId.sceneSelector, NlcProfileId.dimmingControl];

export function hasProfile({ profiles = [] }: Composition, profileId: number): boolean {
  return profiles.some((profile) => profile.profileId === profileId);
}

function hasAnyModel({ elements }: Composition, ...modelIds: number[]): boolean {
  return elements.some(({ sigModelIds }) => modelIds.some((id) => sigModelIds.includes(id)));
}

/** A gateway reads other nodes, and its clients send what it is told from outside the mesh. */
function isGateway(composition: Composition): boolean {
  return (
    hasAnyModel(composition, ModelId.sensorClient) &&
    hasAnyModel(composition, ModelId.batteryClient, ModelId.configurationClient)
  );
}

/** The indexes of the elements whose clients a person operates. */
export function listButtonElements(nodeComposition: Composition): number[] {
  const composition = omitRockerClients(nodeComposition);
  const { elements, profiles = [] } = composition;
  // The OnOff Client of a sensor sends its detections, and a controller's clients send its state.
  const isSensor =
    hasAnyModel(composition, ModelId.sensorServer) &&
    !hasAnyModel(composition, ModelId.levelClient, ModelId.sceneClient);
  const canHaveButtons = !isSensor && !isGateway(composition);
  return elements.flatMap(({ sigModelIds }, index) => {
    if (!BUTTON_MODEL_IDS.some((id) => sigModelIds.includes(id))) return [];
    const declared = profiles.filter(({ elementIndexes }) => elementIndexes.includes(index));
    const isButton =
      declared.length > 0
        ? declared.some(({ profileId }) => BUTTON_PROFILE_IDS.includes(profileId))
        : canHaveButtons && !sigModelIds.includes(ModelId.lcServer);
    return isButton ? index : [];
  });
}

/** On a sensor or a switch, an OnOff Server without a Power OnOff Server is an indicator. */
export function hasOutput(composition: Composition): boolean {
  if (hasAnyModel(composition, ModelId.lightnessServer, ModelId.powerOnOffServer)) return true;
  return (
    hasAnyModel(composition, ModelId.onOffServer) &&
    !hasAnyModel(omitRockerClients(composition), ModelId.sensorServer, ...BUTTON_MODEL_IDS)
  );
}

/** The kinds of sensor that a node seems to have before its descriptors have been read. */
function guessSensorKinds(composition: Composition): SensorList[number]['kind'][] {
  if (!hasAnyModel(composition, ModelId.sensorServer) || isGateway(composition)) return [];
  if (!composition.profiles?.length || hasProfile(composition, NlcProfileId.occupancySensor)) {
    return ['motion'];
  }
  return hasProfile(composition, NlcProfileId.ambientLightSensor) ? ['lux'] : [];
}

/** `sensors` is left out until the descriptors have been read. */
export function detectDeviceType(composition: Composition, sensors?: SensorList): DeviceType {
  if (hasOutput(composition)) return 'fixture';
  const sensorKinds = sensors?.map(({ kind }) => kind) ?? guessSensorKinds(composition);
  if (listButtonElements(composition).length > 0) {
    return sensorKinds.includes('motion') ? 'pirWallSwitch' : 'wallSwitch';
  }
  if (sensorKinds.length > 0) {
    return hasAnyModel(composition, ModelId.batteryServer)
      ? 'batteryCeilingSensor'
      : 'ceilingSensor';
  }
  if (isGateway(composition) || hasProfile(composition, NlcProfileId.hvacIntegration))
    return 'bridge';
  return hasUnknownFunction(composition) ? 'unsupported' : 'bridge';
}

/** Whether the node does something through models that the app cannot use. Otherwise it only relays. */
function hasUnknownFunction(composition: Composition): boolean {
  const vendorModelIds = composition.elements.flatMap((element) => element.vendorModelIds);
  return (
    hasAnyModel(composition, ModelId.sensorServer) ||
    vendorModelIds.some(
      (modelId) => modelId !== VENDOR_MODEL_ID && modelId !== ENOCEAN_PROXY_MODEL_ID,
    )
  );
}
