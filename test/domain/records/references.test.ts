import { updateNode } from '../../../src/domain/edits/nodeEdits';
import { deleteRecord } from '../../../src/domain/records/references';
import { createPopulatedPhone } from '../../support/DataPhone';

function deleteByName(collection, name) {
  const phone = createPopulatedPhone();
  const { id } = [...phone.data[collection === 'nodes' ? 'devices' : collection].values()].find(
    (each) => each.name === name,
  );
  phone.commit(...deleteRecord(phone.data, collection, id));
  return phone.data;
}

test('deleting a group deletes the records that require it', () => {
  const { timers, bindings, walkTests } = deleteByName('groups', 'Open office');

  expect([timers.size, bindings.size, walkTests.size]).toEqual([1, 0, 0]);
});

test('deleting a group removes it from the lists that name it', () => {
  const { devices, scenes } = deleteByName('groups', 'Open office');

  expect([
    [...devices.values()][0].groupIds.length,
    [...scenes.values()][0].entries.length,
  ]).toEqual([0, 1]);
});

test('deleting a node deletes its device, and then the bindings of that device', () => {
  const { devices, bindings } = deleteByName('nodes', 'Door switch');

  expect([devices.size, bindings.size]).toEqual([1, 0]);
});

test('a zone whose node record is unreadable exports without the records that require it', () => {
  const phone = createPopulatedPhone();
  const { switchDeviceId } = [...phone.data.bindings.values()][0];
  phone.keyValueStore.set(`zones/${phone.data.zone.id}/nodes/${switchDeviceId}`, 'damaged');

  const { data } = phone.restart().createPeer(2);

  expect([data.devices.size, data.bindings.size]).toEqual([1, 0]);
});

test('a merge that changes only a node is listed under the name of its device', () => {
  const phone = createPopulatedPhone();
  const peer = phone.createPeer(2);
  peer.commit(updateNode([...peer.data.nodes.keys()][0], { isManaged: false }));

  expect(phone.importZone(peer.exportZone()).changed).toMatchObject([
    { name: 'Desk light', fields: ['isManaged'] },
  ]);
});
