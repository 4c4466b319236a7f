// Format 4 has the TTLs of all groups in the zone's tuning.
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import { DataPhone } from '../support/DataPhone';
import { editSample, parseFile, readSampleText } from './sampleFiles';

const GROUP_TTLS = { listenerAddresses: [1], ttls: { 1: 3 } };
const EXPECTED_RECORD = { id: 'office', ...GROUP_TTLS, batteryTtls: {} };

test("a format 4 file keeps each group's TTLs", () => {
  const bytes = editSample('format4.zone.json.gz', ({ tunings: [tuning] }) => {
    tuning.groups = { office: GROUP_TTLS };
  });

  const { content } = parseFile(bytes);

  expect(content.state.records.groupTtls.get('office').record).toEqual(EXPECTED_RECORD);
});

test("a zone stored as version 4 keeps each group's TTLs", () => {
  const entries = Object.entries<string>(
    JSON.parse(readSampleText('version4.storage.json.gz')),
  ).map(([key, text]): [string, string] => [
    key,
    text.replace('"groups":{}', `"groups":${JSON.stringify({ office: GROUP_TTLS })}`),
  ]);

  const { document } = new DataPhone(1, new MemoryKeyValueStore(entries));

  expect(document.data.groupTtls.get('office')).toEqual(EXPECTED_RECORD);
});
