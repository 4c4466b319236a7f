import { createMeshNetwork } from '../../src/storage/meshNetwork';
import { createPopulatedPhone, DataPhone } from '../support/DataPhone';

const DAMAGED_TEXT = '{"version":1,"val';

function damageRecord(phone, keyPart, text = DAMAGED_TEXT) {
  const key = phone.keyValueStore.listKeys().find((candidate) => candidate.endsWith(keyPart));
  phone.keyValueStore.set(key, text);
  return phone.restart();
}

function listStoredValues({ keyValueStore }) {
  return keyValueStore.listKeys().map((key) => keyValueStore.get(key));
}

test('lists a zone with its counts, and reads no device', () => {
  const phone = createPopulatedPhone().restart();
  const get = jest.spyOn(phone.keyValueStore, 'get');
  expect(phone.repository.listZones()[0].content.counts).toMatchObject({
    deviceCount: 2,
    groupCount: 2,
    unexportedDeviceCount: 2,
  });
  expect(get.mock.calls.filter(([key]) => key.includes('/devices/'))).toEqual([]);
});

test('lists a zone without listing the stored keys again', () => {
  const phone = createPopulatedPhone().restart();
  const listKeys = jest.spyOn(phone.keyValueStore, 'listKeys');

  expect(phone.repository.listZones()).toHaveLength(1);

  expect(listKeys).not.toHaveBeenCalled();
});

test('returns one document per zone', () => {
  const phone = createPopulatedPhone().restart();
  expect(phone.document).toBe(phone.document);
});

test('leaves no key of a deleted zone', () => {
  const phone = createPopulatedPhone();
  expect(phone.keyValueStore.listKeys()).not.toEqual([]);
  phone.repository.deleteZone(phone.data.zone.id);
  expect(phone.keyValueStore.listKeys()).toEqual([]);
});

test('refuses a late write to a deleted zone', () => {
  const { document, repository } = createPopulatedPhone();
  repository.deleteZone(document.data.zone.id);
  expect(() => document.local.set('lastSyncedAt', 1)).toThrow(
    expect.objectContaining({ code: 'zoneNotFound' }),
  );
});

describe('unreadable data', () => {
  test.each([DAMAGED_TEXT, '{"version":2,"value":{}}', '{"version":1,"value":{"record":{}}}'])(
    'opens the zone without the device stored as %s, and reports it',
    (text) => {
      const original = createPopulatedPhone();
      const phone = damageRecord(original, `devices/${original.addDevice().id}`, text);
      expect(phone.data.devices.size).toBe(2);
      expect(phone.repository.listZones()[0].unreadableRecordCount).toBe(1);
    },
  );

  test('keeps the damaged text when an import restores the device', () => {
    const original = createPopulatedPhone();
    const device = original.addDevice();
    const file = original.exportZone();
    const phone = damageRecord(original, `devices/${device.id}`);
    phone.importZone(file);
    expect(phone.restart().data.devices.get(device.id)).toEqual(device);
    expect(listStoredValues(phone)).toContain(DAMAGED_TEXT);
  });

  test('lists a zone whose keys are unreadable, and refuses to open it', () => {
    const phone = damageRecord(createPopulatedPhone(), '/zone');
    expect(phone.repository.listZones()).toMatchObject([{ content: null }]);
    expect(() => phone.document).toThrow(expect.objectContaining({ code: 'zoneUnreadable' }));
  });

  test('recovers such a zone from an older file, with the devices added since', () => {
    const original = createPopulatedPhone();
    const file = original.exportZone();
    original.addDevice();
    const phone = damageRecord(original, '/zone');
    phone.importZone(file);
    expect(phone.restart().data.devices.size).toBe(3);
  });

  test('exports an importable file when a group is unreadable', () => {
    const original = createPopulatedPhone();
    const [groupId] = original.data.groups.keys();
    const phone = damageRecord(original, `groups/${groupId}`);
    expect(phone.createPeer(2).data.devices.size).toBe(2);
  });
});

describe('identity', () => {
  function createUsedPhone() {
    const phone = DataPhone.createWithZone();
    const network = createMeshNetwork(phone.document, phone.random);
    network.getSourceAddress();
    network.saveCounters({
      ivIndex: 5,
      isIvUpdateActive: false,
      ivChangedAt: 1,
      sequenceLimit: 1024,
    });
    return phone;
  }

  function getNetworkState({ document, random }) {
    const network = createMeshNetwork(document, random);
    const { ivIndex, sequenceLimit } = network.getCounters();
    return { isCreatorAddress: network.getSourceAddress() === 0x7fff, ivIndex, sequenceLimit };
  }

  test('keeps the source address and counters across a restart', () => {
    expect(getNetworkState(createUsedPhone().restart())).toEqual({
      isCreatorAddress: true,
      ivIndex: 5,
      sequenceLimit: 1024,
    });
  });

  test.each([
    ['a restored backup', (phone) => phone.restart('another marker')],
    ['an importing phone', (phone) => phone.createPeer(2)],
    ['a phone whose counters are unreadable', (phone) => damageRecord(phone, '/identity')],
  ])('gives %s a new source address', (_title, createPhone) => {
    expect(getNetworkState(createPhone(createUsedPhone()))).toMatchObject({
      isCreatorAddress: false,
      sequenceLimit: 0,
    });
  });

  test('exports the latest IV index', () => {
    expect(getNetworkState(createUsedPhone().createPeer(2)).ivIndex).toBe(5);
  });
});
