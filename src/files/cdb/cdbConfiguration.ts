// Reads a device's bindings, subscriptions and publications, and the groups that follow from them.
import { isLight } from '../../domain/devices/capabilities';
import { listLightModels } from '../../domain/planning/lightInputs';
import type { Device } from '../../domain/records/schemas';
import type { Setting } from '../../domain/settings/setting';
import { indexSettingStates } from '../../domain/settings/settingState';
import { EMPTY_STATUS, type StoredStatus } from '../../domain/settings/storedStatus';
import { ModelId, OUTPUT_MODEL_IDS } from '../../mesh/models';
import type { CdbGroup } from './cdbGroups';
import type { CdbNode } from './cdbSchema';

type Link = Setting<'subscription' | 'publication'>;

/**
 * The subscriptions that this app plans for a group are confirmed, so that leaving the group removes
 * them. All other subscriptions and every publication are `foreignSettings`.
 */
export function readConfiguration(
  node: CdbNode,
  device: Device,
  appKeyIndex: number,
  groupsByAddress: Map<number, CdbGroup>,
): { groups: CdbGroup[]; status: StoredStatus } {
  const { keySettings, links } = readSettings(node, device, appKeyIndex);
  const groups = isLight(device)
    ? listOutputGroups(links, groupsByAddress)
    : listSensorGroups(links, groupsByAddress);
  const lightModels = listLightModels(device);
  const isMembership = (link: Link): boolean =>
    link.kind === 'subscription' &&
    groups.some(({ groupAddress }) => groupAddress === link.address) &&
    lightModels.some(
      (model) => model.elementAddress === link.elementAddress && model.modelId === link.modelId,
    );
  const confirmed = [...keySettings, ...links.filter(isMembership)];
  const settings = indexSettingStates(
    confirmed.map((setting) => ({ state: 'confirmed', setting })),
  );
  const foreignSettings = links.filter((link) => !isMembership(link));
  return { groups, status: { ...EMPTY_STATUS, settings, foreignSettings } };
}

function readSettings(
  node: CdbNode,
  device: Device,
  appKeyIndex: number,
): { keySettings: Setting[]; links: Link[] } {
  const keySettings: Setting[] = node.appKeys.includes(appKeyIndex)
    ? [{ kind: 'appKey', value: true }]
    : [];
  const links: Link[] = [];
  for (const index of device.elementIndexes) {
    for (const { modelId, bind, subscribe, publish } of node.elements[index]?.models ?? []) {
      const model = { elementAddress: node.unicastAddress + index, modelId: parseInt(modelId, 16) };
      if (bind.includes(appKeyIndex)) keySettings.push({ kind: 'binding', ...model, value: true });
      for (const address of subscribe) {
        if (address !== null) links.push({ kind: 'subscription', ...model, address, value: true });
      }
      if (!publish?.address) continue;
      const usesOtherKey = (publish.index ?? bind[0]) !== appKeyIndex;
      const periodS = (publish.period ?? 0) / 1000;
      const value = {
        address: publish.address,
        periodS,
        ttl: publish.ttl,
        ...(usesOtherKey && { usesOtherKey }),
      };
      links.push({ kind: 'publication', ...model, value });
    }
  }
  return { keySettings, links };
}

/** The first group sets a light's sensor behaviour, so one whose sensor address it uses comes first. */
function listOutputGroups(links: Link[], groupsByAddress: Map<number, CdbGroup>): CdbGroup[] {
  const groups = links.flatMap((link) => {
    if (link.kind !== 'subscription' || !OUTPUT_MODEL_IDS.includes(link.modelId)) return [];
    const group = groupsByAddress.get(link.address);
    return group?.groupAddress === link.address ? group : [];
  });
  const addresses = links.map(getLinkAddress);
  const sensorGroups = groups.filter(({ sensorAddress }) => addresses.includes(sensorAddress));
  return [...new Set([...sensorGroups, ...groups])];
}

function listSensorGroups(links: Link[], groupsByAddress: Map<number, CdbGroup>): CdbGroup[] {
  const groups = links
    .filter(({ kind, modelId }) => kind === 'publication' && modelId === ModelId.sensorServer)
    .flatMap((link) => groupsByAddress.get(getLinkAddress(link)) ?? []);
  return [...new Set(groups)];
}

function getLinkAddress(link: Link): number {
  return link.kind === 'subscription' ? link.address : link.value.address;
}
