import { moveDevices, setPrimaryGroup } from '../../src/domain/edits/deviceEdits';
import { changeGroupMembers } from '../../src/domain/edits/groupEdits';
import { allocateGroupAddresses } from '../../src/domain/addresses/allocation';
import { assignRows, createRow } from '../../src/domain/edits/rowEdits';
import { deleteRecord } from '../../src/domain/records/references';
import { listRows } from '../../src/domain/records/selectors';
import { encodeCdb } from '../../src/files/cdb/encodeCdb';
import { createUuid } from '../../src/runtime/random';
import { runStepsSync } from '../../src/runtime/steps';
import { DataPhone } from '../support/DataPhone';

const CALIBRATION = { targetLux: 500, daylightLux: 0, readings: [], measuredAt: 0 };

function addRow(phone: DataPhone, roomId: string, name: string) {
  const { data, document, random, clock } = phone;
  const { addresses, changes } = allocateGroupAddresses(data, document.installationId, random);
  const row = { id: createUuid(random), name, createdAt: clock.getTimeMs(), ...addresses };
  phone.commit(...changes, ...createRow(data, roomId, row));
  return row.id;
}

function assignRow(phone: DataPhone, lightId: string, rowId: string) {
  phone.commit(...assignRows(phone.data, new Map([[lightId, rowId]])));
}

/** A room with two rows, a light in the first of them, and a second room. */
function createZone() {
  const phone = DataPhone.createWithZone();
  const [roomId, hallId] = ['Room', 'Hall'].map((name) => phone.addGroup(name).id);
  const [windowId, innerId] = ['Window row', 'Inner row'].map((name) =>
    addRow(phone, roomId, name),
  );
  const lightId = phone.addDevice({ groupIds: [roomId] }).id;
  assignRow(phone, lightId, windowId);
  const getGroupIds = (each = phone) => each.data.devices.get(lightId).groupIds;
  return { phone, roomId, hallId, windowId, innerId, lightId, getGroupIds };
}

function exchangeFiles(first: DataPhone, second: DataPhone) {
  const files = [first.exportZone(), second.exportZone()];
  first.importZone(files[1]);
  second.importZone(files[0]);
}

describe('a light in a row', () => {
  it('leaves it for another row', () => {
    const { phone, roomId, innerId, lightId, getGroupIds } = createZone();
    assignRow(phone, lightId, innerId);
    expect(getGroupIds()).toEqual([roomId, innerId]);
  });

  it('leaves it with the room', () => {
    const { phone, roomId, lightId, getGroupIds } = createZone();
    phone.commit(
      ...changeGroupMembers(phone.data, roomId, { addedIds: [], removedIds: [lightId] }),
    );
    expect(getGroupIds()).toEqual([]);
  });

  it('leaves it when another group sets its sensor behaviour', () => {
    const { phone, roomId, hallId, lightId, getGroupIds } = createZone();
    phone.commit(...setPrimaryGroup(phone.data, lightId, hallId));
    expect(getGroupIds()).toEqual([hallId, roomId]);
  });

  it('keeps it when it is moved to the room that it is in', () => {
    const { phone, roomId, windowId, lightId, getGroupIds } = createZone();
    phone.commit(...moveDevices(phone.data, [lightId], roomId));
    expect(getGroupIds()).toEqual([roomId, windowId]);
  });
});

describe('a row', () => {
  it('is deleted with its room', () => {
    const { phone, roomId, hallId, getGroupIds } = createZone();
    phone.commit(...deleteRecord(phone.data, 'groups', roomId));
    expect([...phone.data.groups.keys()]).toEqual([hallId]);
    expect(getGroupIds()).toEqual([]);
  });

  it('may have the name of a row of another room, but not of its own', () => {
    const { phone, roomId, hallId } = createZone();
    addRow(phone, hallId, 'Window row');
    expect(() => addRow(phone, roomId, 'WINDOW ROW')).toThrow('duplicateGroupName');
  });

  it('is a child of its room in an exported database', () => {
    const { phone } = createZone();

    const bytes = runStepsSync(encodeCdb(phone.createFileContent()));

    const { groups } = JSON.parse(Buffer.from(bytes).toString());
    const findGroup = (name: string) => groups.find((group) => group.name === name);
    expect(findGroup('Room · Window row').parentAddress).toBe(findGroup('Room').address);
  });

  it('is refused in a file if its room is a row', () => {
    const { phone, windowId } = createZone();
    addRow(phone, windowId, 'Nested row');
    expect(() => phone.createPeer(2)).toThrow('Nested row');
  });
});

describe('a merge', () => {
  it('leaves a light that two phones put in different rows in one, the same on both', () => {
    const { phone, roomId, innerId, lightId, getGroupIds } = createZone();
    const middleId = addRow(phone, roomId, 'Middle');
    const peer = phone.createPeer(2);
    assignRow(phone, lightId, innerId);
    assignRow(peer, lightId, middleId);

    exchangeFiles(phone, peer);

    expect(getGroupIds()).toHaveLength(2);
    expect(getGroupIds(peer)).toEqual(getGroupIds());
  });

  it('takes a light out of its row when another phone has moved it to another room', () => {
    const { phone, hallId, innerId, lightId, getGroupIds } = createZone();
    const peer = phone.createPeer(2);
    phone.commit(...moveDevices(phone.data, [lightId], hallId));
    peer.setTime(phone.clock.getTimeMs() + 1000);
    assignRow(peer, lightId, innerId);

    exchangeFiles(phone, peer);

    expect([getGroupIds(), getGroupIds(peer)]).toEqual([[hallId], [hallId]]);
  });

  it('deletes a new row of a room that another phone has deleted later', () => {
    const { phone, roomId } = createZone();
    const peer = phone.createPeer(2);
    addRow(peer, roomId, 'Middle');
    phone.setTime(phone.clock.getTimeMs() + 1000);
    phone.commit(...deleteRecord(phone.data, 'groups', roomId));

    exchangeFiles(phone, peer);

    expect([phone, peer].map(({ data }) => listRows(data, roomId))).toEqual([[], []]);
  });

  it('lets one phone’s calibration of a row replace another’s of the room', () => {
    const { phone, roomId, windowId, lightId } = createZone();
    const peer = phone.createPeer(2);
    const fields = { calibration: { ...CALIBRATION, sensorDeviceId: lightId } };
    phone.commit({ type: 'update', collection: 'groups', id: roomId, fields });
    peer.commit({ type: 'update', collection: 'groups', id: windowId, fields });

    exchangeFiles(phone, peer);

    expect([phone, peer].map(({ data }) => data.groups.get(roomId).calibration)).toEqual([
      null,
      null,
    ]);
  });

  it('names a row with its room in the preview', () => {
    const { phone, roomId } = createZone();
    const peer = phone.createPeer(2);
    addRow(peer, roomId, 'Middle');

    const { added } = phone.importZone(peer.exportZone());

    expect(added.map(({ name }) => name)).toEqual(['Room · Middle']);
  });
});
