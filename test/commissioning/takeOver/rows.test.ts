import { createRoom } from '../../support/foreignRoom';
import { takeOverDevices } from '../../support/takeOver';
import { findDevice } from '../../support/testSite';

/** The first light is put in a row between the import and the take-over. */
async function importRoomWithRow() {
  const room = createRoom();
  const phone = await room.foreign.importZone();
  const { groups, rows } = phone.session;
  const roomId = groups.list[0].id;
  const rowId = rows.create(roomId, 'Window row');
  rows.moveLights([findDevice(phone, room.lights[0]).id], rowId);
  return { ...room, phone, roomId, rowId };
}

test('a light keeps its row, and follows its room’s sensor', async () => {
  const { site, phone, lights, roomId, rowId, walkIn } = await importRoomWithRow();

  await takeOverDevices(site, phone);

  expect(findDevice(phone, lights[0]).groupIds).toEqual([roomId, rowId]);
  await site.disconnectPhone(phone);
  expect(await walkIn()).toEqual([80, 80, 80]);
});

test('a light that has left its room since the database was written leaves its row', async () => {
  const { site, phone, lights, rowId } = await importRoomWithRow();
  lights[0].state.config.subscriptions = {};

  await takeOverDevices(site, phone);

  expect(findDevice(phone, lights[0]).groupIds).not.toContain(rowId);
});
