// The site samples are one zone that format 1 had synced, with sensors, a calibration, a Telink
// light, a switch, scenes, timers and curves.
import { ZonePlans } from '../../src/commissioning/sync/ZonePlans';
import { DevicePlan } from '../../src/domain/planning/DevicePlan';
import { listConfirmedSettings } from '../../src/domain/settings/settingState';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import { editSample, readSampleText } from '../files/sampleFiles';
import { DataPhone } from './DataPhone';
import { importAndOpenZone } from './fileTransfer';
import type { TestPhone } from './TestPhone';
import { createTestSite, type TestSite, type TestSiteOptions } from './testSite';

export const SITE_FILE = 'format1.site.zone.json.gz';
const SITE_STORAGE = 'version1.site.storage.json.gz';
const NODE_KINDS = [
  'fixture',
  'dimmableFixture',
  'wallSwitch',
  'fixtureWithoutSensor',
  'ceilingSensor',
  'twoElementFixture',
  'oneElementFixture',
  'fixtureWithoutSensor',
  'onOffFixture',
  'bridge',
] as const;
const CLOCK_OPCODES = ['TIME_SET', 'TIME_ZONE_SET'];

type StorageEntries = [key: string, text: string][];

export function createReleasedStore(
  editEntries = (entries: StorageEntries): StorageEntries => entries,
): MemoryKeyValueStore {
  const entries = Object.entries<string>(JSON.parse(readSampleText(SITE_STORAGE)));
  return new MemoryKeyValueStore(editEntries(entries));
}

/** Nodes that hold the sample's keys, and the settings that they confirmed to format 1. */
export async function createReleasedSite(
  transport: TestSiteOptions['transport'],
): Promise<{ site: TestSite; zoneId: string }> {
  const site = createTestSite({ transport });
  const { zone, devices } = JSON.parse(readSampleText(SITE_FILE));
  NODE_KINDS.forEach((kind, index) => {
    const { macOrUuid: uuid, unicastAddress: address, deviceKey } = devices[index];
    const firmware = kind === 'twoElementFixture' ? 'telink' : 'nordic';
    const node = site.mesh.addNode(kind, { uuid, firmware });
    node.provision({ netKey: zone.meshNetworkKey, netKeyIndex: 0, ivIndex: 0, address, deviceKey });
  });

  // This phone stands in for the earlier release, whose plans the sample has recorded.
  const { statuses } = new DataPhone(1, createReleasedStore()).document;
  const getPlan = jest
    .spyOn(ZonePlans.prototype, 'getPlan')
    .mockImplementation(
      ({ id }) => new DevicePlan(listConfirmedSettings(statuses.get(id).settings)),
    );
  const installer = site.createPhone();
  const file = editSample(SITE_FILE, (json) => {
    for (const { status } of json.devices) status.confirmed = {};
  });
  await importAndOpenZone(site, installer, file);
  await site.disconnectPhone(installer);
  getPlan.mockRestore();
  return { site, zoneId: zone.id };
}

/** Returns the function that lists the opcodes that the phone has sent since. */
export function recordOpcodes(phone: TestPhone): () => string[] {
  const { transport } = phone.services;
  const spies = [jest.spyOn(transport, 'request'), jest.spyOn(transport, 'send')];
  return () => spies.flatMap(({ mock }) => mock.calls.map(([{ opcode }]) => opcode));
}

/** Every connection sets the clocks, which no one sees. */
export function isWriteOpcode(opcode: string): boolean {
  return !opcode.endsWith('_GET') && !CLOCK_OPCODES.includes(opcode);
}
