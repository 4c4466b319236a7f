import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { Gunzip, zipSync } from 'fflate';

import { migrateJson, ZONE_FILE_MIGRATIONS } from '../../src/domain/migrations/migrations';
import { indexSettingStates } from '../../src/domain/settings/settingState';
import { DataPhone } from '../support/DataPhone';
import {
  CDB_SAMPLE,
  CURRENT_ZONE_SAMPLE,
  editSample,
  findProblem,
  parseFile,
  readSample,
  readSampleText,
  TEMPLATE_SAMPLE,
  ZONE_SAMPLE,
} from './sampleFiles';

const SAMPLES = [ZONE_SAMPLE, TEMPLATE_SAMPLE, CDB_SAMPLE];
const SEED = 20270111;

describe.each(SAMPLES)('%s', (name) => {
  const text = readSampleText(name);
  const prettyText = JSON.stringify(JSON.parse(text), null, 2);

  test.each([
    ['unzipped', Buffer.from(text)],
    ['pretty-printed with CRLF', Buffer.from(prettyText.replaceAll('\n', '\r\n'))],
    ['saved with a BOM', Buffer.from(`\ufeff${text}`)],
    ['zipped by another tool', gzipSync(prettyText)],
  ])('gives the same result when %s', (_title, bytes) => {
    expect(parseFile(bytes)).toEqual(parseFile(readSample(name)));
  });

  test('is refused as damaged wherever its gzip is cut short', () => {
    const bytes = gzipSync(text);
    const codes = new Set();
    for (let length = 2; length < bytes.length; length++)
      codes.add(findProblem(bytes.subarray(0, length))?.code);
    expect(codes).toEqual(new Set(['damaged']));
  });

  test('is refused or read unchanged after any bit of its gzip flips', () => {
    const original = gzipSync(text);
    const expected = parseFile(original);
    const property = fc.property(fc.nat(original.length * 8 - 1), (bitIndex) => {
      const bytes = Buffer.from(original);
      bytes[bitIndex >> 3] ^= 1 << (bitIndex % 8);
      if (findProblem(bytes) === null) expect(parseFile(bytes)).toEqual(expected);
    });
    fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});

describe('a mutated value', () => {
  function listPaths(value, path = []) {
    if (typeof value !== 'object' || value === null) return [path];
    return [
      path,
      ...Object.entries(value).flatMap(([key, child]) => listPaths(child, [...path, key])),
    ];
  }

  /** Calls `assertAccepted` with each mutation of the sample that is not refused. */
  function checkMutations(name, assertAccepted) {
    const paths = listPaths(JSON.parse(readSampleText(name))).slice(1);
    const values = [undefined, null, -1, 0, 1.5, 70_000, 1e300, '', 'text', true, [], {}];
    const property = fc.property(
      fc.constantFrom(...paths),
      fc.constantFrom(...values),
      (path, value) => {
        const bytes = editSample(name, (json) => {
          path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)] = value;
        });
        if (findProblem(bytes) === null)
          assertAccepted(parseFile(bytes), JSON.parse(bytes.toString()));
      },
    );
    fc.assert(property, { seed: SEED, numRuns: 1500 });
  }

  test('in a zone file is refused, or every record is read as written', () => {
    checkMutations(CURRENT_ZONE_SAMPLE, ({ content: { state, statuses } }, writtenJson) => {
      const json = migrateJson(writtenJson, writtenJson.format, ZONE_FILE_MIGRATIONS);
      for (const [collection, records] of Object.entries(state.records)) {
        const entries = [...records.values()].map(({ record, stamps }) => ({
          ...record,
          stamps,
          status: collection === 'devices' ? statuses.get(record.id) : undefined,
        }));
        for (const { status } of json[collection] ?? []) {
          if (!status) continue;
          status.settings = indexSettingStates(
            status.settings.map((index) => json.settings[index]),
          );
        }
        expect(entries).toEqual([...(json[collection] ?? []), ...(json.deleted[collection] ?? [])]);
      }
    });
  });

  test('in a template is refused, or the template is read as written', () => {
    checkMutations(TEMPLATE_SAMPLE, ({ template }, json) =>
      expect(template).toEqual(json.template),
    );
  });

  test('in a configuration database is refused, or every node is read or reported', () => {
    checkMutations(CDB_SAMPLE, ({ network }, json) => {
      const skippedNodes = network.skipped.filter(({ reason }) =>
        ['excluded', 'noDeviceKey', 'otherSubnet'].includes(reason),
      );
      expect(network.devices.length + skippedNodes.length).toBe(json.nodes.length);
    });
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', Buffer.alloc(0), 'empty'],
    ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]), 'notRecognized'],
    ['a text file', Buffer.from('name,address\n'), 'notRecognized'],
    ['a zip archive', zipSync({ zone: readSample(ZONE_SAMPLE) }), 'notRecognized'],
    ['foreign JSON', Buffer.from('{"name":"x"}'), 'notRecognized'],
    ['truncated JSON', Buffer.from(readSampleText(ZONE_SAMPLE).slice(0, -20)), 'damaged'],
    ['UTF-16', Buffer.from(`\ufeff${readSampleText(ZONE_SAMPLE)}`, 'utf16le'), 'notRecognized'],
    ['a newer format', Buffer.from('{"format":99}'), 'newerFormat'],
  ])('names the cause for %s', (_title, bytes, code) => {
    expect(findProblem(bytes)).toMatchObject({ code });
  });

  test('names an out-of-range value', () => {
    const bytes = editSample(ZONE_SAMPLE, (json) => (json.groups[1].occupancyTimeoutS = 5));
    expect(() => parseFile(bytes)).toThrow('groups[1].occupancyTimeoutS=5');
  });

  test('names both users of a duplicate address', () => {
    const bytes = editSample(ZONE_SAMPLE, (json) => (json.devices[0].unicastAddress = 3));
    expect(() => parseFile(bytes)).toThrow(/address 3, used by "D\w+ \w+" and "D\w+ \w+"/);
  });

  test('names the device with a dangling group reference', () => {
    const bytes = editSample(ZONE_SAMPLE, (json) => (json.devices[0].groupIds = ['absent']));
    expect(findProblem(bytes)).toEqual({
      code: 'danglingReference',
      target: 'group',
      name: 'Desk light',
    });
  });

  test('refuses 5,001 devices before it validates one', () => {
    const bytes = editSample(ZONE_SAMPLE, (json) => (json.devices = Array(5001).fill({})));
    expect(findProblem(bytes)).toMatchObject({ code: 'tooManyDevices', deviceCount: 5001 });
  });

  test('refuses more than 32 MB without unpacking the rest', () => {
    const bytes = gzipSync(Buffer.alloc(40 * 2 ** 20, ' '));
    const push = jest.spyOn(Gunzip.prototype, 'push');
    expect(findProblem(bytes)).toMatchObject({ code: 'tooLarge' });
    expect(push.mock.calls.reduce((total, [chunk]) => total + chunk.length, 0)).toBeLessThan(
      bytes.length / 4,
    );
    push.mockRestore();
  });

  test('refuses a file that gives a known device another key', () => {
    const phone = new DataPhone(2);
    phone.importZone(readSample(ZONE_SAMPLE));
    const bytes = editSample(ZONE_SAMPLE, (json) => (json.devices[0].deviceKey = 'f'.repeat(32)));
    expect(() => phone.importZone(bytes)).toThrow('"Desk light" has another key');
  });
});
