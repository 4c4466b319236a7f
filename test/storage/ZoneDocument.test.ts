import { autorun } from 'mobx';
import { z } from 'zod';

import { updateDevice } from '../../src/domain/edits/deviceEdits';
import { updateNode } from '../../src/domain/edits/nodeEdits';
import { deleteRecord } from '../../src/domain/records/references';
import { createPopulatedPhone, DataPhone } from '../support/DataPhone';

describe('commit', () => {
  test('stores every record, stamp and status for the next run', () => {
    const phone = createPopulatedPhone();
    expect(phone.restart().createFileContent()).toEqual(phone.createFileContent());
  });

  test('increments the revision', () => {
    const phone = DataPhone.createWithZone();
    phone.addDevice();
    expect(phone.restart().data.zone.revision).toBe(1);
  });

  test('writes nothing for an edit that changes nothing', () => {
    const phone = DataPhone.createWithZone();
    const device = phone.addDevice();
    const writtenCount = phone.keyValueStore.writtenCharacterCount;
    phone.commit(updateDevice(device.id, { name: device.name, groupIds: [] }));
    expect(phone.keyValueStore.writtenCharacterCount).toBe(writtenCount);
  });

  test('applies no change when one is out of range', () => {
    const phone = DataPhone.createWithZone();
    const { id } = phone.addDevice();
    expect(() =>
      phone.commit(updateDevice(id, { name: 'Desk' }), updateNode(id, { elementCount: 0 })),
    ).toThrow();
    expect(phone.data.devices.get(id)?.name).toBe('Light');
  });

  test('refuses to change a device key', () => {
    const phone = DataPhone.createWithZone();
    const { id } = phone.addDevice();
    expect(() => phone.commit(updateNode(id, { deviceKey: '0'.repeat(32) }))).toThrow('immutable');
  });

  test('refuses a 17th scene in a group while no session is open', () => {
    const phone = DataPhone.createWithZone();
    const group = phone.addGroup('Office');
    for (let count = 0; count < 16; count++) phone.addScene('Scene', [group]);
    expect(() => phone.addScene('Scene', [group])).toThrow('capacityExceeded');
    expect(phone.restart().data.scenes.size).toBe(16);
  });

  test('does not notify an observer of another device', () => {
    const phone = DataPhone.createWithZone();
    const [observed, edited] = [phone.addDevice(), phone.addDevice()];
    const { devices } = phone.data;
    const observe = jest.fn(() => devices.get(observed.id));
    const dispose = autorun(observe);
    phone.commit(updateDevice(edited.id, { name: 'Desk' }));
    phone.commit(updateDevice(observed.id, { name: 'Door' }));
    dispose();
    expect(observe.mock.results.map(({ value }) => value.name)).toEqual(['Light', 'Door']);
  });
});

describe('findDeviceByAddress', () => {
  test('finds a removed device by any of its elements', () => {
    const phone = DataPhone.createWithZone();
    const device = phone.addDevice({ elementCount: 3 });
    phone.commit(...deleteRecord(phone.data, 'nodes', device.id));
    expect(phone.restart().document.findDeviceByAddress(3)).toEqual(device);
  });

  test('finds a conflicting device only while it is being removed', () => {
    const phone = DataPhone.createWithZone();
    const older = phone.addDevice();
    const newer = phone.addDevice({ unicastAddress: 1, hasAddressConflict: true });
    const idBeforeRemoval = phone.document.findDeviceByAddress(1)?.id;
    phone.commit(updateNode(newer.id, { state: 'removing' }));
    expect([idBeforeRemoval, phone.document.findDeviceByAddress(1)?.id]).toEqual([
      older.id,
      newer.id,
    ]);
  });
});

describe('local values and statuses', () => {
  test('keeps a local value without editing the zone', () => {
    const phone = DataPhone.createWithZone();
    phone.document.local.set('lastSyncedAt', 5);
    const { local, data } = phone.restart().document;
    expect([local.get('lastSyncedAt', z.number()), data.zone.revision]).toEqual([5, 0]);
  });

  test('stores the first of many lastSeen times in a minute, and shows the last', () => {
    const phone = DataPhone.createWithZone();
    for (let second = 1; second <= 60; second++)
      phone.document.statuses.markSeen('device', second * 1000);
    const times = [phone, phone.restart()].map(
      ({ document }) => document.statuses.get('device').lastSeen,
    );
    expect(times).toEqual([60_000, 1000]);
  });
});
