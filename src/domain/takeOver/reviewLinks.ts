import { isUnicastAddress } from '../../mesh/addresses';
import { isVendorModelId, ModelId } from '../../mesh/models';
import { groupBy } from '../../runtime/groupBy';
import type { Steps } from '../../runtime/steps';
import { isBatteryPowered, isLight, listButtons } from '../devices/capabilities';
import { listRockerElements, ROCKER_MODEL_IDS } from '../devices/rockerElements';
import type { Device } from '../records/schemas';
import { getRecord } from '../records/selectors';
import { getSettingKey, type Setting } from '../settings/setting';
import type { SettingSet } from '../settings/SettingSet';
import { createNote, type TakeOverNote } from './notes';
import {
  canReceive,
  type Endpoint,
  findButtonNumber,
  isClientModel,
  toEndpoint,
} from './SiteLinks';
import { getHeldSettings, listReviewedDevices, type TakeOverSite } from './takeOverSite';

/** An address below this is a virtual address, which only its label can delete. */
const FIRST_GROUP_ADDRESS = 0xc000;

type Link = Setting<'subscription' | 'publication'>;
type GetPlan = (device: Device) => SettingSet;

/** What becomes of a device's settings that its plan does not have. */
export interface LinkReview {
  kept: Setting[];
  removed: Link[];
}

/**
 * Keeps an unplanned publication that something still needs, and the subscriptions that receive it or
 * an unmanaged device's. The results are by device ID.
 */
export function* reviewLinks(
  site: TakeOverSite,
  getPlan: GetPlan,
): Steps<{ reviews: Map<string, LinkReview>; notes: TakeOverNote[] }> {
  const devices = listReviewedDevices(site);
  const listUnplanned = <Kind extends Link['kind'] | 'buttonAction'>(
    device: Device,
    kind: Kind,
  ): Setting<Kind>[] => {
    const ownSettings = site.readings.has(device.id)
      ? undefined
      : site.getStatus(device.id).settings;
    const held = getHeldSettings(site, device).list(kind);
    return held.filter(
      (each) => !getPlan(device).has(each) && !ownSettings?.has(getSettingKey(each)),
    );
  };
  const isKeptPublication = (device: Device, link: Link): boolean =>
    isSenderNeeded(site, toEndpoint(device, link));

  const keptSenders = devices.flatMap((device) =>
    listUnplanned(device, 'publication')
      .filter((link) => isKeptPublication(device, link))
      .map((link) => toEndpoint(device, link)),
  );
  const unmanagedSenders = [...site.draft.data.devices.values()]
    .filter(({ node }) => !node.isManaged)
    .flatMap((device) => site.links.listEndpoints(device, 'publication'));
  const movedSenders = devices.flatMap((device) => listMovedSenders(site, device, getPlan));
  const movedAddresses = new Set(movedSenders.map(({ address }) => address));
  // A battery device gets its new publication only when it next wakes.
  const sleepingSenders = movedSenders.filter(({ device }) => isBatteryPowered(device));
  const sendersByAddress = groupBy(
    [...keptSenders, ...unmanagedSenders, ...sleepingSenders].filter(
      (each) => !isSceneButton(each),
    ),
    ({ address }) => address,
  );

  const notes = [
    ...keptSenders.flatMap((sender) => describeSender(site, sender)),
    ...unmanagedSenders.flatMap((sender) => describeUnmanagedSender(site, sender)),
    ...sleepingSenders.map(({ device }) => createNote({ kind: 'mustWake' }, device)),
  ];
  const reviews = new Map<string, LinkReview>();
  for (const device of devices) {
    yield;
    const subscribers = site.links.listEndpoints(device, 'subscription');
    const isKept = (link: Link): boolean =>
      link.kind === 'publication'
        ? isKeptPublication(device, link)
        : isSubscriptionNeeded(link, subscribers, sendersByAddress.get(link.address) ?? []);
    const links = [
      ...listUnplanned(device, 'subscription'),
      ...listUnplanned(device, 'publication'),
    ];
    const kept = links.filter(isKept);
    const removed = links.filter((link) => !isKept(link));
    const keptActions = listUnplanned(device, 'buttonAction').filter(({ button }) =>
      kept.some((link) => link.elementAddress === listButtons(device)[button - 1]?.elementAddress),
    );
    reviews.set(device.id, { kept: [...kept, ...keptActions], removed });
    if (kept.some(({ modelId }) => isVendorModelId(modelId))) {
      notes.push(createNote({ kind: 'vendorLinks' }, device));
    }
    const ended = removed.filter(
      (link) => link.kind === 'publication' || !movedAddresses.has(link.address),
    );
    notes.push(...ended.flatMap((link) => describeRemoval(site, device, link, getPlan(device))));
  }
  return { reviews, notes };
}

function isManaged({ draft }: TakeOverSite, { id }: Device): boolean {
  return getRecord(draft.data, 'devices', id).node.isManaged;
}

function isSenderNeeded(site: TakeOverSite, sender: Endpoint): boolean {
  const { modelId, elementAddress, address } = sender;
  if (isVendorModelId(modelId)) return true;
  const receivers = site.links.listReceivingDevices(sender);
  const hasUnmanagedReceiver = receivers.some((device) => !isManaged(site, device));
  // The zone replaces the scenes, the shared time and the sensor reports of the lights that it manages.
  if (modelId === ModelId.sceneClient || modelId === ModelId.timeServer)
    return hasUnmanagedReceiver;
  // A button's target may be missing from the database.
  if (isClientModel(modelId)) return true;
  if (modelId === ModelId.sensorServer && receivers.some(isLight)) {
    return hasUnmanagedReceiver || !receivers.every(isLight);
  }
  const listeners = site.links.listReceivers(sender, { includesVendorModels: true });
  return (
    isUnicastAddress(address) || listeners.some((each) => each.elementAddress !== elementAddress)
  );
}

/** The publications that the plan gives another address. */
function listMovedSenders(site: TakeOverSite, device: Device, getPlan: GetPlan): Endpoint[] {
  return site.links.listEndpoints(device, 'publication').filter((sender) => {
    const planned = getPlan(device).getValue({ kind: 'publication', ...sender });
    return planned !== undefined && planned.address !== sender.address;
  });
}

/** The models of an element may share one list, so an address stays for all of them or for none. */
function isSubscriptionNeeded(
  { elementAddress, address }: Setting<'subscription'>,
  subscribers: Endpoint[],
  senders: Endpoint[],
): boolean {
  if (address < FIRST_GROUP_ADDRESS) return true;
  return subscribers
    .filter((each) => each.elementAddress === elementAddress && each.address === address)
    .some(
      ({ modelId }) =>
        isVendorModelId(modelId) || senders.some((sender) => canReceive(sender.modelId, modelId)),
    );
}

function isControl({ modelId }: Endpoint): boolean {
  return isClientModel(modelId) || modelId === ModelId.sensorServer;
}

function isSceneButton({ modelId }: Endpoint): boolean {
  return modelId === ModelId.sceneClient;
}

function isRockerClient({ device: { node }, elementAddress, modelId }: Endpoint): boolean {
  const rockerIndexes = node.composition ? listRockerElements(node.composition).flat() : [];
  return (
    ROCKER_MODEL_IDS.includes(modelId) &&
    rockerIndexes.includes(elementAddress - node.unicastAddress)
  );
}

function describeSender(site: TakeOverSite, sender: Endpoint): TakeOverNote[] {
  const { device } = sender;
  if (isVendorModelId(sender.modelId)) return [createNote({ kind: 'vendorLinks' }, device)];
  if (!isControl(sender)) return [createNote({ kind: 'statusReports' }, device)];
  const fields = { senderId: device.id, button: findButtonNumber(sender) };
  const receivers = site.links.listReceivingDevices(sender);
  if (isRockerClient(sender))
    return [createNote({ kind: 'kineticLink', senderId: device.id }, ...receivers)];
  if (!isSceneButton(sender)) return [createNote({ kind: 'link', ...fields }, ...receivers)];
  const taken = receivers.filter(({ id }) => site.readings.has(id));
  return taken.length > 0 ? [createNote({ kind: 'sceneButton', ...fields }, ...taken)] : [];
}

function describeUnmanagedSender(site: TakeOverSite, sender: Endpoint): TakeOverNote[] {
  const notes = isControl(sender) ? describeSender(site, sender) : [];
  return notes.filter(({ deviceIds }) => deviceIds.some((id) => site.readings.has(id)));
}

/** Removing an address that the element gets again for another model changes nothing. */
function describeRemoval(
  site: TakeOverSite,
  device: Device,
  link: Link,
  plan: SettingSet,
): TakeOverNote[] {
  const endpoint = toEndpoint(device, link);
  if (link.kind === 'publication' && isSceneButton(endpoint)) {
    const button = findButtonNumber(endpoint);
    const receivers = site.links.listReceivingDevices(endpoint);
    return [createNote({ kind: 'sceneButton', senderId: device.id, button }, ...receivers)];
  }
  const isStillUsed =
    link.kind === 'subscription' &&
    plan
      .list('subscription')
      .some((each) => each.elementAddress === link.elementAddress && each.address === link.address);
  return isStillUsed ? [] : [createNote({ kind: 'unusedLinks' }, device)];
}
