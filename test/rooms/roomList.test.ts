import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { MINUTE_MS } from '../support/testRoom';
import { createTestSite, type TestSiteOptions } from '../support/testSite';

const HEADER = 'Room,Type or profile,Lights,Timeout,Turn-on level';
const LIST = `${HEADER}\nRoom 101,Classroom,3,10 min,60%\nStore,Storage,1,,`;

function createPlanningSite(transport: TestSiteOptions['transport'] = 'fake') {
  const site = createTestSite({ transport });
  const phone = site.createPhoneWithZone();

  async function previewList(text: string, onPhone = phone) {
    onPhone.files.queuePickedFile('Rooms.csv', new TextEncoder().encode(text));
    await site.clock.resolvePromise(onPhone.session.roomList.pickFile());
  }

  async function importList(text = LIST, onPhone = phone) {
    await previewList(text, onPhone);
    onPhone.session.roomList.apply();
  }

  const findRoom = (name: string) =>
    [...phone.session.data.groups.values()].find((room) => room.name === name);
  return {
    site,
    phone,
    previewList,
    importList,
    findRoom,
    listNames: () => [...phone.session.data.groups.values()].map(({ name }) => name).sort(),
    setTimeoutS: (name: string, occupancyTimeoutS: number) =>
      phone.session.groups.updateSensorSettings(findRoom(name).id, { occupancyTimeoutS }),
    async addLights(name: string, count: number) {
      const nodes = Array.from({ length: count }, () =>
        site.mesh.addNode('fixture', { room: name }),
      );
      await site.addDevices(phone, nodes, findRoom(name).id);
      return nodes;
    },
  };
}

test('lights that join a listed room run its listed level and timeout', async () => {
  const { site, phone, importList, addLights } = createPlanningSite('ble');
  await importList();
  const [light] = await addLights('Room 101', 1);
  await site.disconnectPhone(phone);

  light.triggerMotion();
  await site.clock.advanceTime(9 * MINUTE_MS);
  expect(light.getLight().level).toBe(60);

  await site.clock.advanceTime(4 * MINUTE_MS);
  expect(light.getLight().level).toBe(0);
});

test('a room takes its listed profile, and its own cells win', async () => {
  const { phone, importList, findRoom } = createPlanningSite();
  const profileId = phone.session.profiles.create('Lab', 'storage');

  await importList(`${HEADER}\nLab 1,Lab,6,,90%`);

  expect(findRoom('Lab 1')).toMatchObject({ profileId, occupancyTimeoutS: 300, turnOnLevel: 90 });
});

test('a listed dimmed level gives the room a dimmed stage', async () => {
  const { importList, findRoom } = createPlanningSite();

  await importList('Room,Dimmed level\nHall,30%');

  expect(findRoom('Hall')).toMatchObject({ dimmedLevel: 30, dimmedDurationS: 120 });
});

test('a preview changes nothing', async () => {
  const { phone, previewList, listNames } = createPlanningSite();

  await previewList(LIST);

  expect([phone.session.roomList.state.status, listNames()]).toEqual(['preview', []]);
});

test('a preview holds the new rooms and the changes of existing ones', async () => {
  const { phone, previewList } = createPlanningSite();
  phone.session.groups.create('Room 101');

  await previewList(LIST);

  const { after, roomIds } = phone.session.roomList.state.preview;
  expect(roomIds.map((id) => after.groups.get(id).occupancyTimeoutS)).toEqual([600, 300]);
});

test('a room that is created after the preview is not created again', async () => {
  const { phone, previewList, listNames } = createPlanningSite();
  await previewList(LIST);
  phone.session.groups.create('Store');

  phone.session.roomList.apply();

  expect(listNames()).toEqual(['Room 101', 'Store']);
});

test('one bad cell keeps the whole list out', async () => {
  const { phone, importList, listNames } = createPlanningSite();

  await importList(`${LIST}\nGym,Other,4,soon,`);

  expect([phone.session.roomList.state.status, listNames()]).toEqual(['failed', []]);
});

describe('importing again', () => {
  test('changes nothing', async () => {
    const { phone, importList } = createPlanningSite();
    await importList();
    const { revision } = phone.session.data.zone;

    await importList();

    expect(phone.session.data.zone.revision).toBe(revision);
  });

  test('finds a room that was renamed', async () => {
    const { phone, importList, findRoom, listNames } = createPlanningSite();
    await importList();
    phone.session.groups.rename(findRoom('Store').id, 'Cleaner');

    await importList();

    expect(listNames()).toEqual(['Cleaner', 'Room 101']);
  });

  test('brings a deleted room back with the listed values', async () => {
    const { phone, importList, findRoom, setTimeoutS } = createPlanningSite();
    await importList();
    setTimeoutS('Room 101', 1200);
    phone.session.groups.delete(findRoom('Room 101').id);

    await importList();

    expect(findRoom('Room 101').occupancyTimeoutS).toBe(600);
  });

  test('gives a deleted room the scenes of its profile once', async () => {
    const { phone, importList, findRoom } = createPlanningSite();
    const { groups, scenes, profiles } = phone.session;
    const roomId = groups.create('Model');
    scenes.create({ name: 'Film', roomId, entries: [{ groupId: roomId, level: 30, cctK: 3000 }] });
    profiles.saveRoom(roomId, 'Lab');
    await importList('Room,Type\nLab 1,Lab');
    groups.delete(findRoom('Lab 1').id);

    await importList('Room,Type\nLab 1,Lab');

    const allScenes = [...phone.session.data.scenes.values()];
    expect(allScenes.filter((scene) => scene.roomId === findRoom('Lab 1').id)).toHaveLength(1);
  });

  test('leaves out the lights that a deleted room had', async () => {
    const { phone, importList, findRoom, addLights } = createPlanningSite();
    await importList();
    await addLights('Room 101', 1);
    phone.session.groups.delete(findRoom('Room 101').id);

    await importList();

    expect(phone.session.groups.getMembers(findRoom('Room 101').id)).toEqual([]);
  });

  test('takes what the list has changed, and keeps what was adjusted on site', async () => {
    const { importList, findRoom, setTimeoutS } = createPlanningSite();
    await importList();
    setTimeoutS('Room 101', 1200);

    await importList(LIST.replace('60%', '80%'));

    expect(findRoom('Room 101')).toMatchObject({ occupancyTimeoutS: 1200, turnOnLevel: 80 });
  });
});

test('two phones that import one list merge to one set of rooms, with the edits of either', async () => {
  const { site, phone, importList, listNames, findRoom, setTimeoutS } = createPlanningSite();
  const otherPhone = site.createPhone();
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, phone));
  await importList();
  setTimeoutS('Room 101', 1200);
  await site.clock.advanceTime(MINUTE_MS);
  await importList(LIST, otherPhone);

  await importAndOpenZone(site, phone, await exportZoneFile(site, otherPhone));

  expect(listNames()).toEqual(['Room 101', 'Store']);
  expect(findRoom('Room 101').occupancyTimeoutS).toBe(1200);
});

test('the report lists the light counts and settings that differ from the list', async () => {
  const { site, phone, importList, addLights, setTimeoutS } = createPlanningSite();
  await importList();
  await addLights('Room 101', 2);
  await addLights('Store', 1);
  setTimeoutS('Room 101', 1200);

  await site.clock.resolvePromise(phone.session.compliance.shareReport());

  const text = phone.files.sharedPdfs[0].html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
  expect(text).toContain(
    '1 of 2 rooms as planned. Room Item Planned Installed Room 101 Lights 3 2 Room 101 Timeout 10 min 20 min',
  );
});

test.each([
  ['<b>Hall</b>', '&#60;b&#62;Hall&#60;/b&#62;'],
  ['=1+1', '=1+1'],
])('the listed name %j stays text in the report', async (name, expectedHtml) => {
  const { site, phone, importList, findRoom } = createPlanningSite();
  await importList(`Room,Lights\n${name},2`);
  phone.session.groups.rename(findRoom(name).id, 'Hall');

  await site.clock.resolvePromise(phone.session.compliance.shareReport());

  expect(phone.files.sharedPdfs[0].html).toContain(expectedHtml);
});
