/** SIG model identifiers (Bluetooth Assigned Numbers, section 4.1). */
export const ModelId = {
  configurationServer: 0x0000,
  configurationClient: 0x0001,
  healthServer: 0x0002,
  onOffServer: 0x1000,
  onOffClient: 0x1001,
  levelServer: 0x1002,
  levelClient: 0x1003,
  defaultTransitionTimeServer: 0x1004,
  powerOnOffServer: 0x1006,
  powerOnOffSetupServer: 0x1007,
  batteryServer: 0x100c,
  batteryClient: 0x100d,
  sensorServer: 0x1100,
  sensorSetupServer: 0x1101,
  sensorClient: 0x1102,
  timeServer: 0x1200,
  timeSetupServer: 0x1201,
  sceneServer: 0x1203,
  sceneSetupServer: 0x1204,
  sceneClient: 0x1205,
  schedulerServer: 0x1206,
  schedulerSetupServer: 0x1207,
  lightnessServer: 0x1300,
  lightnessSetupServer: 0x1301,
  ctlServer: 0x1303,
  ctlSetupServer: 0x1304,
  ctlTemperatureServer: 0x1306,
  lcServer: 0x130f,
  lcSetupServer: 0x1310,
} as const;

/** The models through which a group address switches or dims an output. */
export const OUTPUT_MODEL_IDS: number[] = [
  ModelId.onOffServer,
  ModelId.lightnessServer,
  ModelId.ctlServer,
  ModelId.lcServer,
];

/** The clients through which a button controls lights. */
export const BUTTON_MODEL_IDS: number[] = [
  ModelId.onOffClient,
  ModelId.levelClient,
  ModelId.sceneClient,
];

/**
 * The project's own vendor model, under the test company ID 0xFFFF. A vendor model is identified
 * by `companyId * 0x10000 + modelId`.
 */
export const VENDOR_MODEL_ID = 0xffff_0001;

export function isVendorModelId(modelId: number): boolean {
  return modelId > 0xffff;
}

export interface CompositionElement {
  sigModelIds: number[];
  vendorModelIds: number[];
}

/** Networked Lighting Control profiles (Bluetooth Assigned Numbers, Mesh Profile UUIDs). */
export const NlcProfileId = {
  ambientLightSensor: 0x1600,
  lightnessController: 0x1601,
  sceneSelector: 0x1602,
  dimmingControl: 0x1603,
  energyMonitor: 0x1604,
  occupancySensor: 0x1605,
  hvacIntegration: 0x1606,
} as const;

/** A record of Composition Data page 2 (Mesh Protocol 1.1, section 4.2.2.3). */
export interface MeshProfile {
  profileId: number;
  elementIndexes: number[];
}

/** Composition Data page 0 (Mesh Protocol 1.1, section 4.2.2.1). */
export interface Composition {
  companyId: number;
  productId: number;
  versionId: number;
  replayListSize: number;
  features: { relay: boolean; proxy: boolean; friend: boolean; lowPower: boolean };
  elements: CompositionElement[];
  /** From page 2, if the node has it. */
  profiles?: MeshProfile[];
}

/** The version identifier as "major.minor". */
export function formatFirmwareVersion({ versionId }: Composition): string {
  return `${versionId >> 8}.${versionId & 0xff}`;
}
