import { isDeepStrictEqual } from 'node:util';

import { createShortId } from '../../src/domain/devices/shortId';
import { listGroupAddresses } from '../../src/domain/addresses/allocation';
import { COLLECTION_NAMES } from '../../src/domain/records/collections';
import { findPrimaryGroup, listKnownNodes } from '../../src/domain/records/selectors';
import { listNodeDifferences } from './nodeSettings';
import type { SoakPhone } from './SoakPhone';
import type { SoakSite } from './SoakSite';
import { formatDevice } from './draws';

function listDuplicates(values: number[]): number[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function checkZonesAreEqual({ phones }: SoakSite, reference: SoakPhone): string[] {
  return phones.flatMap(({ name, session }) =>
    COLLECTION_NAMES.filter(
      (collection) =>
        !isDeepStrictEqual(
          Object.fromEntries(session.data[collection]),
          Object.fromEntries(reference.session.data[collection]),
        ),
    ).map((collection) => `The ${collection} of ${name} and ${reference.name} differ`),
  );
}

function checkDevicesHoldPlans({ mesh }: SoakSite, { session }: SoakPhone): string[] {
  return [...session.data.devices.values()].flatMap((device) => {
    const node = mesh.getNodeByUuid(device.node.macOrUuid);
    const plan = session.sync.getPlan(device.id);
    const isUsable =
      device.node.state === 'active' && node.credentials?.deviceKey === device.node.deviceKey;
    // The run is by day, when a light that follows the sun has its controller off.
    const followsSun = findPrimaryGroup(session.data, device)?.duskToDawn?.method === 'sun';
    const isFault = (text: string): boolean =>
      !(followsSun && text.startsWith('holds lcMode = false'));
    const problems =
      plan && isUsable
        ? listNodeDifferences(node, plan).filter(isFault)
        : [`is unusable in state ${device.node.state}, isProvisioned=${node.isProvisioned}`];
    return problems.map((problem) => `${formatDevice(device)} (${node.name}) ${problem}`);
  });
}

function checkPhonesShowSaved({ phones }: SoakSite): string[] {
  return phones.flatMap(({ name, session: { sync } }) =>
    sync.unsavedDeviceIds.map(
      (id) => `${name} shows an unsaved device: ${JSON.stringify(sync.getProgress(id))}`,
    ),
  );
}

/** The key of a device that the user gave up stays in its tombstone. */
function checkNoNodeIsStranded(site: SoakSite, { session: { data } }: SoakPhone): string[] {
  const abandoned = listKnownNodes(data).filter(({ deviceKey }) =>
    site.abandonedDeviceKeys.has(deviceKey),
  );
  const keys = [...data.nodes.values(), ...abandoned].map(({ deviceKey }) => deviceKey);
  return site.mesh.nodes
    .filter(({ credentials }) => credentials && !keys.includes(credentials.deviceKey))
    .map(({ uuid, address }) => `Node ${createShortId(uuid)} @${address} is stranded`);
}

function checkAddressesAreUnique(site: SoakSite, { session: { data } }: SoakPhone): string[] {
  const elementAddresses = site.mesh.nodes
    .filter((node) => node.isProvisioned)
    .flatMap((node) => node.composition.elements.map((_, index) => node.address + index));
  const sourceAddresses = site.phones.flatMap(
    ({ session }) => session.context.document.identity.sourceAddress ?? [],
  );
  const groupAddresses = [...data.groups.values()].flatMap(listGroupAddresses);
  const sceneNumbers = [...data.scenes.values()].map(({ sceneNumber }) => sceneNumber);
  return [
    ...listDuplicates([...elementAddresses, ...sourceAddresses, ...groupAddresses]).map(
      (address) => `Address ${address} is used twice`,
    ),
    ...listDuplicates(sceneNumbers).map((number) => `Scene number ${number} is used twice`),
  ];
}

function checkSequencesAreUnique({ radio }: SoakSite): string[] {
  const [first] = radio.log.reusedSequences;
  return first ? [`A sequence number was reused: ${JSON.stringify(first)}`] : [];
}

/** Describes each invariant that the recovered site violates. */
export function listViolations(site: SoakSite): string[] {
  const [reference] = site.phones;
  if (!reference) throw new Error('The site has not been set up');
  return [
    checkZonesAreEqual,
    checkDevicesHoldPlans,
    checkPhonesShowSaved,
    checkNoNodeIsStranded,
    checkAddressesAreUnique,
    checkSequencesAreUnique,
  ].flatMap((check) => check(site, reference));
}
