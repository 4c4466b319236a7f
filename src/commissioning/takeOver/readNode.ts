import {
  hasModel,
  isLight,
  isProgrammable,
  listButtons,
  listModelAddresses,
} from '../../domain/devices/capabilities';
import { detectDeviceType } from '../../domain/devices/deviceType';
import { assignOutputs } from '../../domain/edits/nodeEdits';
import { DevicePlan } from '../../domain/planning/DevicePlan';
import type { Device } from '../../domain/records/schemas';
import { getRecord, listNodeDevices } from '../../domain/records/selectors';
import type { Setting, SettingSubject } from '../../domain/settings/setting';
import { SettingSet } from '../../domain/settings/SettingSet';
import type { DeviceReading, HeldEntry } from '../../domain/takeOver/reading';
import { isClientModel } from '../../domain/takeOver/SiteLinks';
import { getNodeSettings } from '../../domain/takeOver/takeOverSite';
import {
  type Composition,
  formatFirmwareVersion,
  ModelId,
  VENDOR_MODEL_ID,
} from '../../mesh/models';
import type { ModelReference } from '../../mesh/tables/configuration';
import { CHOSEN_FADES } from '../../domain/takeOver/adoptOutputSettings';
import type { LcProperty } from '../../mesh/tables/lighting';
import { capabilityClient, catchIgnored } from '../clients/capabilityClient';
import { createDeviceLink, narrowToElement, type PlannedLink } from '../clients/deviceLink';
import { sceneClient } from '../clients/sceneClient';
import { schedulerClient } from '../clients/schedulerClient';
import { CONFIGURATION_HANDLERS, readSubscriptions } from '../sync/handlers/configurationHandlers';
import { getHandler } from '../sync/handlers/getHandler';
import type { ZoneContext } from '../zoneContext';

/** With the clients, the models whose links change what lights do. */
const LINKED_SERVER_IDS: number[] = [
  ModelId.onOffServer,
  ModelId.levelServer,
  ModelId.lightnessServer,
  ModelId.ctlServer,
  ModelId.ctlTemperatureServer,
  ModelId.lcServer,
  ModelId.sceneServer,
  ModelId.sensorServer,
  ModelId.timeServer,
];
/** The models that are read, or from which something may be removed, with the application key. */
const BOUND_MODEL_IDS: number[] = [
  ModelId.lightnessServer,
  ModelId.lightnessSetupServer,
  ModelId.lcServer,
  ModelId.lcSetupServer,
  ModelId.sceneServer,
  ModelId.sceneSetupServer,
  ModelId.schedulerServer,
  ModelId.schedulerSetupServer,
  VENDOR_MODEL_ID,
];
const LC_PROPERTIES: LcProperty[] = [
  'runTimeMs',
  'runLevel',
  'runLux',
  'prolongTimeMs',
  'prolongLevel',
  'prolongLux',
  'standbyLevel',
  'standbyLux',
  'fadeStandbyAutoMs',
  ...CHOSEN_FADES,
];

/**
 * Reads what each device of a node holds. It writes only the application key and bindings, without
 * which the models do not answer, and stores nothing. Rejects with a `MeshError`.
 */
export async function readNode(
  context: ZoneContext,
  nodeId: string,
  signal: AbortSignal,
): Promise<DeviceReading[]> {
  const { data } = context.document;
  const createLink = (device: Device): PlannedLink => ({
    ...createDeviceLink(context, device, { signal }),
    plan: new DevicePlan(),
  });
  const primary = getRecord(data, 'devices', nodeId);
  const devices = listNodeDevices(data, nodeId);
  const stored = getNodeSettings(data, nodeId, (id) => context.statuses.get(id));
  const composition = await capabilityClient.getComposition(createLink(primary));
  const firmware = formatFirmwareVersion(composition);
  const node = { ...primary.node, composition, firmware };
  await CONFIGURATION_HANDLERS.appKey.write(createLink(primary));

  const readings: DeviceReading[] = [];
  for (const record of assignOutputs(composition, [primary, ...devices.slice(1)])) {
    const link = createLink({ ...record, node });
    await bindModels(link, stored);
    const read = (): Promise<DeviceReading> => readDevice(link, composition, stored);
    // The database may list a binding that the model has lost.
    const reading = await catchIgnored(link, read());
    if (!reading) await bindModels(link, new SettingSet());
    readings.push(reading ?? (await read()));
  }
  return readings;
}

async function readDevice(
  deviceLink: PlannedLink,
  composition: Composition,
  stored: SettingSet,
): Promise<DeviceReading> {
  const isBridge = deviceLink.device.type === 'bridge';
  const sensors = isBridge ? [] : await capabilityClient.getSensors(deviceLink);
  const device = { ...deviceLink.device, sensors, type: detectDeviceType(composition, sensors) };
  const link = { ...deviceLink, device };
  const modelSettings = await readSettings(link, listModelSubjects(device));
  return {
    device,
    sceneNumbers: canDeleteScenes(device) ? await sceneClient.getRegister(link) : [],
    entries: await readEntries(link),
    settings: new SettingSet([...(await readLinks(link, stored)), ...modelSettings]),
  };
}

function canDeleteScenes(device: Device): boolean {
  return hasModel(device, ModelId.sceneServer) && hasModel(device, ModelId.sceneSetupServer);
}

function listModels({ node, elementIndexes }: Device): ModelReference[] {
  return elementIndexes.flatMap((index) => {
    const { sigModelIds = [], vendorModelIds = [] } = node.composition?.elements[index] ?? {};
    const elementAddress = node.unicastAddress + index;
    return [...sigModelIds, ...vendorModelIds].map((modelId) => ({ elementAddress, modelId }));
  });
}

/** Always binds a Sensor Server, because one that does not answer counts as having no sensor. */
async function bindModels(link: PlannedLink, existing: SettingSet): Promise<void> {
  for (const model of listModels(link.device)) {
    const binding = { kind: 'binding', ...model, value: true } as const;
    const isMissing = BOUND_MODEL_IDS.includes(model.modelId) && !existing.has(binding);
    if (isMissing || model.modelId === ModelId.sensorServer)
      await CONFIGURATION_HANDLERS.binding.write(link, binding);
  }
}

/** The links of the other models, such as vendor models and setup servers, are taken from `stored`. */
async function readLinks(link: PlannedLink, stored: SettingSet): Promise<Setting[]> {
  const storedLinks = [...stored.list('subscription'), ...stored.list('publication')];
  const settings: Setting[] = [];
  for (const model of listModels(link.device)) {
    const { elementAddress, modelId } = model;
    if (!LINKED_SERVER_IDS.includes(modelId) && !isClientModel(modelId)) {
      const isOfModel = (each: ModelReference): boolean =>
        each.elementAddress === elementAddress && each.modelId === modelId;
      settings.push(...storedLinks.filter(isOfModel));
      continue;
    }
    for (const address of await readSubscriptions(link, model))
      settings.push({ kind: 'subscription', ...model, address, value: true });
    const subject = { kind: 'publication', ...model } as const;
    const value = await CONFIGURATION_HANDLERS.publication.read(link, subject);
    if (value) settings.push({ ...subject, value });
  }
  return settings;
}

function listModelSubjects(device: Device): SettingSubject[] {
  const subjects: SettingSubject[] = [];
  if (isLight(device) && hasModel(device, ModelId.lightnessSetupServer)) {
    subjects.push({ kind: 'trim' }, { kind: 'lowTrim' });
  }
  if (isLight(device) && hasModel(device, ModelId.powerOnOffSetupServer)) {
    subjects.push({ kind: 'powerUp' });
  }
  if (isLight(device) && hasModel(device, ModelId.lcServer)) {
    subjects.push({ kind: 'lcMode' }, { kind: 'occupancyMode' });
    for (const property of LC_PROPERTIES) subjects.push({ kind: 'lcProperty', property });
  }
  for (const { number } of isProgrammable(device) ? listButtons(device) : []) {
    subjects.push({ kind: 'buttonAction', button: number });
  }
  return subjects;
}

/** A light that ignores these has no trim, power-up state, fades or daylight control to adopt. */
function isOptional(subject: SettingSubject): boolean {
  if (subject.kind !== 'lcProperty') return ['trim', 'lowTrim', 'powerUp'].includes(subject.kind);
  return subject.property.endsWith('Lux') || CHOSEN_FADES.includes(subject.property);
}

async function readSettings(link: PlannedLink, subjects: SettingSubject[]): Promise<Setting[]> {
  const settings: Setting[] = [];
  for (const subject of subjects) {
    const read = getHandler(subject).read(link, subject);
    const value = await (isOptional(subject) ? catchIgnored(link, read) : read);
    if (value !== undefined) settings.push({ ...subject, value } as Setting);
  }
  return settings;
}

/** Some luminaires have a second Scheduler Server, on the controller's element. */
async function readEntries(link: PlannedLink): Promise<HeldEntry[]> {
  const entries: HeldEntry[] = [];
  for (const elementAddress of listModelAddresses(link.device, ModelId.schedulerSetupServer)) {
    for (const entry of await schedulerClient.getEntries(narrowToElement(link, elementAddress))) {
      if (entry.action !== 'none') entries.push({ ...entry, action: entry.action, elementAddress });
    }
  }
  return entries;
}
