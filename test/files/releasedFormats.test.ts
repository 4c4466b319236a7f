// The samples stand for data that users hold. Add samples for a new format; never regenerate these.
import { createHash } from 'node:crypto';
import { z } from 'zod';

import { COLLECTION_NAMES, getCollection } from '../../src/domain/records/collections';
import { DATA_FORMAT, zoneSchema } from '../../src/domain/records/schemas';
import { getLastKnownSettings } from '../../src/domain/settings/settingState';
import { storedStatusSchema } from '../../src/domain/settings/storedStatus';
import { TEMPLATE_FORMAT, templateSchema } from '../../src/domain/templates/template';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import { DataPhone } from '../support/DataPhone';
import { createTestSite } from '../support/testSite';
import {
  CDB_SAMPLE,
  CURRENT_ZONE_SAMPLE,
  parseFile,
  readSample,
  readSampleText,
  TEMPLATE_SAMPLE,
  ZONE_SAMPLE,
} from './sampleFiles';

function createStoredSample(name = 'version1.storage.json') {
  return new MemoryKeyValueStore(Object.entries(JSON.parse(readSampleText(name))));
}

function expectSampleZone({ data, statuses }) {
  const { devices, removedDevices, groups, scenes, timers, bindings, circadian, walkTests } = data;
  const [light] = devices.values();
  expect(data.zone.name).toBe('Office');
  expect(
    [devices, removedDevices, groups, scenes, timers, bindings, circadian, walkTests].map(
      (map) => map.size,
    ),
  ).toEqual([2, 1, 2, 1, 2, 1, 1, 1]);
  expect(light).toMatchObject({
    name: 'Desk light',
    node: {
      unicastAddress: 1,
      deviceKey: JSON.parse(readSampleText(ZONE_SAMPLE)).devices[0].deviceKey,
    },
  });
  expect(groups.get(light.groupIds[0])).toMatchObject({
    name: 'Open office',
    occupancyTimeoutS: 600,
  });
  expect(
    getLastKnownSettings(statuses.get(light.id).settings).getValue({ kind: 'defaultTtl' }),
  ).toBe(12);
}

test('opens a zone file of format 1', () => {
  const phone = new DataPhone(2);
  phone.importZone(readSample(ZONE_SAMPLE));
  expectSampleZone(phone.document);
});

test.each([
  [1, TEMPLATE_SAMPLE],
  [2, 'format2.template.json.gz'],
])('opens a template file of format %i', (_format, name) => {
  const { template } = JSON.parse(readSampleText(name));
  expect(parseFile(readSample(name))).toMatchObject({
    kind: 'template',
    template,
  });
});

test('opens a configuration database that the app exported', () => {
  expect(parseFile(readSample(CDB_SAMPLE))).toMatchObject({
    kind: 'cdb',
    network: {
      name: 'Office',
      devices: [{ device: { name: 'Desk light' } }, { device: { name: 'Door switch' } }],
    },
  });
});

test.each([
  [1, 'version1.storage.json'],
  [2, 'version2.storage.json.gz'],
  [3, 'version3.storage.json.gz'],
  [4, 'version4.storage.json.gz'],
  [5, 'version5.storage.json.gz'],
])('opens a zone stored as version %i, with its counters', (_version, name) => {
  const { document, repository } = new DataPhone(1, createStoredSample(name));
  expectSampleZone(document);
  expect(document.identity.counters.sequenceLimit).toBe(1024);
  expect(repository.listZones()[0].unreadableRecordCount).toBe(0);
});

test('opens a template stored as version 1', () => {
  const phone = createTestSite({ transport: 'fake' }).createPhone({
    keyValueStore: createStoredSample(),
  });
  expect(phone.app.templates.templates).toMatchObject([
    JSON.parse(readSampleText(TEMPLATE_SAMPLE)).template,
  ]);
});

test.each([
  [2, 'format2.zone.json.gz'],
  [3, 'format3.zone.json.gz'],
  [4, 'format4.zone.json.gz'],
  [5, CURRENT_ZONE_SAMPLE],
])('opens a zone file of format %i', (_format, name) => {
  const phone = new DataPhone(2);
  phone.importZone(readSample(name));
  expectSampleZone(phone.document);
});

/** When a field changes, raise the format and add its hash. Only a zod upgrade may change a hash. */
test.each([
  [
    'zone',
    DATA_FORMAT,
    [
      zoneSchema,
      storedStatusSchema,
      templateSchema,
      ...COLLECTION_NAMES.map((name) => getCollection(name).schema),
    ],
    { 2: 'ee4bac737964', 3: '3873f3ece3ff', 4: '572393a430f2', 5: 'd6f7a7e13c3c' },
  ],
  ['template', TEMPLATE_FORMAT, [templateSchema], { 1: '6eec44bb6353', 2: '55bca9d579a4' }],
])('the %s fields are those of format %i', (_kind, format, schemas, hashes) => {
  const description = JSON.stringify(schemas.map((schema) => z.toJSONSchema(schema)));
  expect(createHash('sha256').update(description).digest('hex').slice(0, 12)).toBe(hashes[format]);
});
