// A format 1 zone that is large enough to be tuned: the sample site, with copies of its first luminaire.
import { getRadio } from '../../fakes/ble/SimulatedRadio';
import { ModelId } from '../../../src/mesh/models';
import { createModelKey } from '../../fakes/mesh/nodeState';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { editSample } from '../../files/sampleFiles';
import { importAndOpenZone } from '../../support/fileTransfer';
import {
  createReleasedSite,
  isWriteOpcode,
  recordOpcodes,
  SITE_FILE,
} from '../../support/releasedSite';
import { listRelays, listSilentNodes, waitForTuning } from '../../support/tunedFloor';

const COPY_COUNT = 40;
const FIRST_COPY_ADDRESS = 0x100;
const ELEMENT_COUNT = 3;

function copyNode(original: SimulatedNode, address: number): SimulatedNode {
  const node = original.mesh.addNode('fixture');
  node.state = JSON.parse(JSON.stringify(original.state));
  node.state.credentials.address = address;
  for (const publication of Object.values(node.state.config.publications))
    publication.elementAddress += address - original.address;
  original.mesh.updateRoutes(node);
  return node;
}

/** Format 1 has an element's address in the key of each setting. */
function copyDevice(original, { uuid, address }: SimulatedNode) {
  const offset = address - original.unicastAddress;
  const entries = Object.entries(original.status.confirmed).map(([key, value]) => [
    key.replace(
      /^(binding|publication|subscription):(\d+)/,
      (_, kind, element) => `${kind}:${Number(element) + offset}`,
    ),
    value,
  ]);
  const status = { ...original.status, confirmed: Object.fromEntries(entries) };
  return {
    ...original,
    id: uuid,
    macOrUuid: uuid,
    name: `Light ${address}`,
    unicastAddress: address,
    status,
  };
}

async function tuneReleasedZone() {
  const { site } = await createReleasedSite('ble');
  const copies = Array.from({ length: COPY_COUNT }, (_, index) =>
    copyNode(site.mesh.nodes[0], FIRST_COPY_ADDRESS + index * ELEMENT_COUNT),
  );
  site.mesh.nodes.forEach(({ hardware }, index) => {
    hardware.position = { x: 2 * (index % 10), y: 2 * Math.floor(index / 10) };
  });
  getRadio(site.mesh).simulateAir({ walls: [], seed: 1 });
  const file = editSample(SITE_FILE, ({ devices }) => {
    devices.push(...copies.map((node) => copyDevice(devices[0], node)));
  });
  const phone = site.createPhone();
  await importAndOpenZone(site, phone, file);
  await site.waitForSync(phone);
  const outdatedDeviceIds = [...phone.session.sync.outdatedDeviceIds];
  const listOpcodes = recordOpcodes(phone);
  await waitForTuning({ site, phone });
  return { site, phone, copies, outdatedDeviceIds, listOpcodes };
}

let zone: Awaited<ReturnType<typeof tuneReleasedZone>>;

beforeAll(async () => {
  zone = await tuneReleasedZone();
});

test('it gets few relays and short publications', () => {
  const { publications } = zone.copies[0].state.config;

  expect(listRelays(zone).length).toBeLessThan(15);
  expect(publications[createModelKey(0, ModelId.sensorServer)].ttl).toBeLessThan(5);
});

test('only the Configuration Servers are written', () => {
  const writes = zone.listOpcodes().filter(isWriteOpcode);

  expect(writes).toContain('CONFIG_RELAY_SET');
  expect(writes.filter((opcode) => !opcode.startsWith('CONFIG_'))).toEqual([]);
});

test('its update stays on offer for the same devices', () => {
  expect(zone.outdatedDeviceIds.length).toBeGreaterThan(0);
  expect(new Set(zone.phone.session.sync.outdatedDeviceIds)).toEqual(
    new Set(zone.outdatedDeviceIds),
  );
});

test('every device still answers', async () => {
  expect(await listSilentNodes(zone)).toEqual([]);
});
