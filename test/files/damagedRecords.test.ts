import { DATA_FORMAT } from '../../src/domain/records/schemas';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import { DataPhone } from '../support/DataPhone';
import {
  CURRENT_ZONE_SAMPLE,
  editSample,
  findProblem,
  readSampleText,
  ZONE_SAMPLE,
} from './sampleFiles';

function createVersion1Store() {
  return new MemoryKeyValueStore(
    Object.entries(JSON.parse(readSampleText('version1.site.storage.json.gz'))),
  );
}

test('one record with a later version does not keep the rest of a version 1 zone from opening', () => {
  const store = createVersion1Store();
  const key = store.listKeys().find((each) => each.includes('/timers/'));
  store.set(key, store.get(key).replace('"version":1', `"version":${DATA_FORMAT + 1}`));

  expect(new DataPhone(1, store).data.devices.size).toBe(10);
});

test('one invalid version 1 device record is reported once', () => {
  const store = createVersion1Store();
  const key = store.listKeys().find((each) => each.includes('/devices/'));
  store.set(key, JSON.stringify({ version: 1, value: { record: 'damaged' } }));
  const phone = new DataPhone(1, store);

  expect([phone.data.devices.size, phone.repository.listZones()[0].unreadableRecordCount]).toEqual([
    9, 1,
  ]);
});

test.each(['timers', 'bindings', 'walkTests'])('a format 1 file without %s is refused', (name) => {
  const file = editSample(ZONE_SAMPLE, (json) => delete json[name]);

  expect(findProblem(file)).toMatchObject({ code: 'invalidValue' });
});

test('a format 1 file whose bindings are no list is refused', () => {
  const file = editSample(ZONE_SAMPLE, (json) => (json.bindings = 'x'));

  expect(findProblem(file)).toMatchObject({ code: 'invalidValue' });
});

test('a file whose device has the ID of another output is refused', () => {
  const file = editSample(CURRENT_ZONE_SAMPLE, (json) => (json.devices[0].outputIndex = 1));

  expect(findProblem(file)).toMatchObject({ code: 'invalidValue', path: 'devices[0].id' });
});
