import { ModelId, OUTPUT_MODEL_IDS } from '../../mesh/models';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { isLight, listModelAddresses } from '../devices/capabilities';
import { updateDevice } from '../edits/deviceEdits';
import type { Device } from '../records/schemas';
import { getRecord, listNodeDevices, omitInvalidRows } from '../records/selectors';
import type { SettingSet } from '../settings/SettingSet';
import { groupAutomaticLights } from './groupAutomaticLights';
import { createNote, type TakeOverNote } from './notes';
import type { Endpoint } from './SiteLinks';
import {
  findMostFrequent,
  getHeldSettings,
  getNodeSettings,
  listTakenDevices,
  type TakeOverSite,
} from './takeOverSite';

/** Puts each output in the groups that it subscribes to, and each sensor in that of its lights. */
export function* adoptGroups(site: TakeOverSite): Steps<TakeOverNote[]> {
  const changes = yield* mapInSteps(listTakenDevices(site).filter(isLight), (light) =>
    updateDevice(light.id, { groupIds: listLightGroupIds(site, light) }),
  );
  site.draft.apply(changes);
  yield* groupAutomaticLights(site);
  for (const device of site.draft.data.devices.values()) {
    const isUnread = !device.node.isManaged;
    if (isUnread || site.readings.has(device.id)) adoptSensorGroup(site, device);
    yield;
  }
  const notes = yield* mapInSteps(listTakenDevices(site).filter(isLight), (light) => {
    const heldIds = listSubscribedGroupIds(site, light, getHeldSettings(site, light));
    return light.groupIds.map((groupId) =>
      createNote({ kind: heldIds.includes(groupId) ? 'group' : 'newGroup', groupId }, light),
    );
  });
  return notes.flat();
}

function listSubscribedGroupIds(site: TakeOverSite, light: Device, settings: SettingSet): string[] {
  const models = OUTPUT_MODEL_IDS.flatMap((modelId) =>
    listModelAddresses(light, modelId).map((elementAddress) => ({ elementAddress, modelId })),
  );
  return [...site.draft.data.groups.values()]
    .filter(({ groupAddress: address }) =>
      models.some((model) => settings.has({ kind: 'subscription', ...model, address })),
    )
    .map(({ id }) => id);
}

/** What the light holds overrides the database, and the user's edits since the import override both. */
function listLightGroupIds(site: TakeOverSite, light: Device): string[] {
  const stored = getNodeSettings(site.original, light.nodeId, site.getStatus);
  const listImportedIds = (output: Device): string[] =>
    listSubscribedGroupIds(site, output, stored);
  const nodeGroupIds = listNodeDevices(site.draft.data, light.nodeId).flatMap(listImportedIds);
  const leftIds = listImportedIds(light).filter((id) => !light.groupIds.includes(id));
  const heldIds = listSubscribedGroupIds(site, light, getHeldSettings(site, light));
  // Earlier imports gave an output the groups of the whole node, so those are no edits.
  const keptIds = light.groupIds.filter((id) => heldIds.includes(id) || !nodeGroupIds.includes(id));
  const groupIds = new Set([...keptIds, ...heldIds.filter((id) => !leftIds.includes(id))]);
  return omitInvalidRows(site.draft.data, [...groupIds]);
}

/**
 * Makes the group of the lights that a sensor drives the first of the sensor and of these lights.
 * An unread sensor counts as a motion sensor, so that its lights stay under sensor control.
 */
function adoptSensorGroup(site: TakeOverSite, device: Device): void {
  const { draft, links, readings } = site;
  const isTaken = readings.has(device.id);
  const senders = links
    .listEndpoints(device, 'publication')
    .filter(({ modelId }) => modelId === ModelId.sensorServer);
  const drivingSenders = (isTaken ? links.listSensorSenders(device, 'motion') : senders).filter(
    (sender) => links.listDrivenLights(sender).some(({ id }) => isTaken || readings.has(id)),
  );
  const [sender] = drivingSenders;
  const groupId = sender && findDrivenGroupId(site, sender);
  if (!sender || groupId === undefined) return;

  if (!isTaken && device.sensors.length === 0) {
    const elementIndex = sender.elementAddress - device.node.unicastAddress;
    draft.apply([updateDevice(device.id, { sensors: [{ elementIndex, kind: 'motion' }] })]);
  }
  const drivenLights = links.listDrivenLights(sender).filter(({ id }) => readings.has(id));
  for (const { id } of [device, ...drivenLights]) {
    const member = getRecord(draft.data, 'devices', id);
    const canLead = !isLight(member) || member.groupIds.includes(groupId);
    if (!canLead || member.groupIds[0] === groupId) continue;
    const otherIds = isLight(member) ? member.groupIds.filter((each) => each !== groupId) : [];
    const groupIds = omitInvalidRows(draft.data, [groupId, ...otherIds]);
    draft.apply([updateDevice(id, { groupIds })]);
  }
}

/** The group that the sensor addresses, else the one that most of its lights are in. A row stands for its room. */
function findDrivenGroupId({ draft, links }: TakeOverSite, sender: Endpoint): string | undefined {
  const groupIds = links
    .listDrivenLights(sender)
    .flatMap(({ id }) => getRecord(draft.data, 'devices', id).groupIds);
  const addressedId = groupIds.find((id) => {
    const group = draft.data.groups.get(id);
    return group?.groupAddress === sender.address || group?.sensorAddress === sender.address;
  });
  const groupId = addressedId ?? findMostFrequent(groupIds);
  return draft.data.groups.get(groupId ?? '')?.roomId ?? groupId;
}
