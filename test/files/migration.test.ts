import { getFirmwareProfile } from '../../src/domain/devices/firmwareProfile';
import { updateDevice } from '../../src/domain/edits/deviceEdits';
import { convertStatus } from '../../src/domain/migrations/format1Settings';
import { migrateJson } from '../../src/domain/migrations/migrations';
import { DataPhone } from '../support/DataPhone';
import { importAndOpenZone } from '../support/fileTransfer';
import {
  createReleasedSite,
  createReleasedStore,
  isWriteOpcode,
  recordOpcodes,
  SITE_FILE,
} from '../support/releasedSite';
import { TRANSPORT_KINDS } from '../support/testSite';
import { editSample, readSample, ZONE_SAMPLE } from './sampleFiles';

describe.each(TRANSPORT_KINDS)('a format 1 zone over the %s transport', (transport) => {
  test.each([
    ['storage', (_site, phone, zoneId) => phone.app.openZone(zoneId), createReleasedStore],
    [
      'its file',
      (site, phone) => importAndOpenZone(site, phone, readSample(SITE_FILE)),
      () => undefined,
    ],
  ])('opens from %s, connects and sends no write', async (_source, openZone, createStorage) => {
    const { site, zoneId } = await createReleasedSite(transport);
    const phone = site.createPhone({ keyValueStore: createStorage() });
    const listOpcodes = recordOpcodes(phone);

    await openZone(site, phone, zoneId);
    await site.waitForSync(phone);
    await site.clock.advanceTime(60_000);

    expect(listOpcodes()).toContain('LIGHT_CTL_GET');
    expect(listOpcodes().filter(isWriteOpcode)).toEqual([]);
    expect(phone.session.sync.counts).toMatchObject({ total: 10, waiting: 0, failed: 0 });
  });
});

test('a migrated zone and its format 1 file have no difference to merge', () => {
  const phone = new DataPhone(1, createReleasedStore());

  expect(phone.importZone(readSample(SITE_FILE))).toMatchObject({
    hasChanges: false,
    conflicts: [],
  });
});

test('a later start finds the migration stored, and writes nothing', () => {
  const migrated = new DataPhone(1, createReleasedStore());
  const content = migrated.createFileContent();
  const restarted = migrated.restart();

  expect(restarted.createFileContent()).toEqual(content);
  expect(restarted.keyValueStore.writtenCharacterCount).toBe(0);
});

describe.each([0, 1, 2, 20])(
  'a migration whose write %i and all later ones fail',
  (failingIndex) => {
    function openInterrupted() {
      const store = createReleasedStore();
      let writeCount = 0;
      store.beforeWrite = () => {
        if (writeCount++ >= failingIndex) throw new Error('No space left on device');
      };
      const phone = new DataPhone(1, store);
      return { phone, content: phone.createFileContent() };
    }
    const expected = new DataPhone(1, createReleasedStore()).createFileContent();

    test('opens the whole zone', () => {
      expect(openInterrupted().content).toEqual(expected);
    });

    test('is finished by the next start', () => {
      expect(openInterrupted().phone.restart().createFileContent()).toEqual(expected);
    });

    test('is finished by the next edit', () => {
      const { phone } = openInterrupted();
      phone.keyValueStore.beforeWrite = () => undefined;
      const [id] = phone.data.devices.keys();

      phone.commit(updateDevice(id, { name: 'Desk' }));

      expect(phone.restart().createFileContent()).toEqual(phone.createFileContent());
    });
  },
);

test('a format 1 journal that was not copied yet is migrated', () => {
  const store = createReleasedStore((entries) => {
    const prefix = entries.find(([key]) => key.endsWith('/zone'))[0].replace(/zone$/, '');
    const isDevice = ([key]) => key.startsWith(`${prefix}devices/`);
    const value = entries.filter(isDevice).map(([key, text]) => [key.slice(prefix.length), text]);
    return [
      ...entries.filter((entry) => !isDevice(entry)),
      [`${prefix}journal`, JSON.stringify({ version: 1, value })],
    ];
  });

  expect(new DataPhone(1, store).data.devices.size).toBe(10);
});

test('a damaged format 1 record is kept and reported, and the others open', () => {
  const store = createReleasedStore();
  const key = store.listKeys().find((each) => each.includes('/devices/'));
  store.set(key, '{"version":1,"val');

  const phone = new DataPhone(1, store);

  expect([phone.data.devices.size, store.get(key)]).toEqual([9, '{"version":1,"val']);
  expect(phone.repository.listZones()[0].unreadableRecordCount).toBe(1);
});

describe('a format 1 status', () => {
  function importStatus(fields) {
    const phone = new DataPhone();
    phone.importZone(
      editSample(ZONE_SAMPLE, (json) =>
        Object.assign(json.devices[0].status, { confirmed: {} }, fields),
      ),
    );
    const [device] = phone.data.devices.values();
    return { device, states: phone.listSettingStates(device.id) };
  }
  const setting = { kind: 'defaultTtl', value: 12 };

  test.each([
    [{ confirmed: { defaultTtl: null } }, { state: 'unknown', setting: { kind: 'defaultTtl' } }],
    [{ disputed: { defaultTtl: 12 } }, { state: 'disputed', setting }],
    [
      {
        confirmed: { defaultTtl: null },
        mergedValues: { defaultTtl: { ownValue: 5, fileValue: 12 } },
      },
      { state: 'merged', setting, ownValue: 5 },
    ],
  ])('keeps the state of %j', (fields, expected) => {
    expect(importStatus(fields).states).toEqual([expected]);
  });

  test('gives the node its learned subscription capacity', () => {
    expect(
      getFirmwareProfile(importStatus({ subscriptionCapacity: 3 }).device.node)
        .subscriptionCapacity,
    ).toBe(3);
  });

  test('keeps the restore record of a light that was left changed', () => {
    const status = convertStatus({ confirmed: { 'lightRestore:5000:1:0:40:3000': null } }, {});

    expect(status.pendingRestore).toEqual({
      savedAt: 5000,
      state: { isAutomatic: true, isOn: false, level: 40, cctK: 3000 },
    });
  });
});

test('names the properties in the scene of a daylight-only light with a button', () => {
  const value =
    'on/12/80/0/1,10.5,13.1,0,0,16777000,30,500,16777000,30,500,0,0,16777000,16777000,1';

  const [{ setting }] = convertStatus({ confirmed: { 'scene:1': value } }, {}).settings;

  expect(setting.value.controller.properties).toMatchObject({
    regulatorKiu: 10.5,
    prolongLux: 500,
    standbyLux: 0,
    fadeProlongMs: 16_777_000,
  });
});

test('migration steps run in order, from the version of the data', () => {
  const createStep = (name) => (json) => ({ steps: [...json.steps, name] });
  const migrations = { 10: createStep('ten'), 1: createStep('one'), 2: createStep('two') };

  expect(migrateJson({ steps: [] }, 2, migrations)).toEqual({ steps: ['two', 'ten'] });
});
