import { screen } from '@testing-library/react-native';
import { listScenes } from '../../../src/domain/edits/sceneEdits';
import { renderApp } from '../../support/renderApp';
import { createTestSite, findDevice } from '../../support/testSite';

const ROOM_NAMES = ['Room 101', 'Room 102', 'Room 103', 'Room 104', 'Room 105', 'Room 106'];

/** "Room 101" is a finished classroom. "Room 102" has a light, and the other four have no device. */
async function createSchool() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const { session } = phone;
  const roomIds = ROOM_NAMES.map((name, index) =>
    session.groups.create(name, index === 0 ? 'classroom' : null),
  );
  const [roomId] = roomIds;
  const lights = [0, 1].map(() => site.mesh.addNode('fixture'));
  for (const [index, light] of lights.entries())
    await site.addDevices(phone, [light], roomIds[index]);
  session.rows.moveLights(
    [findDevice(phone, lights[0]).id],
    session.rows.create(roomId, 'Teaching wall'),
  );
  session.scenes.create({
    name: 'Film',
    roomId,
    entries: [{ groupId: roomId, level: 28, cctK: 3000 }],
  });

  return {
    session,
    roomIds,
    listTimeouts: () => roomIds.map((id) => session.data.groups.get(id).occupancyTimeoutS),
    linkRooms() {
      const profileId = session.profiles.saveRoom(roomId, 'Classroom');
      session.profiles.apply(profileId, roomIds);
      return profileId;
    },
    async openScreen(path = '') {
      await site.waitForSync(phone);
      const user = await renderApp(site, phone, `/zones/${session.zoneId}${path}`);
      return { user, press: jest.spyOn(user, 'press') };
    },
  };
}

test('a finished classroom is applied to five more in at most 10 taps', async () => {
  const { session, roomIds, openScreen } = await createSchool();
  const { user, press } = await openScreen();

  await user.press(/^Room 101,/);
  await user.press('Group options');
  await user.press('Save as a profile');
  await user.waitForText('Apply to rooms');
  for (const name of ROOM_NAMES.slice(1)) await user.press(new RegExp(`^${name},`));
  await user.press('Preview 5 rooms');
  expect(screen.getByText('Adds scene “Film”')).toBeOnTheScreen();
  await user.press('Apply to 5 rooms');

  expect(roomIds.map((id) => listScenes(session.data, id).length)).toEqual(Array(6).fill(1));
  expect(press.mock.calls.length).toBeLessThanOrEqual(10);
});

test('one timeout changes in all six rooms in at most 6 taps', async () => {
  const { linkRooms, listTimeouts, openScreen } = await createSchool();
  linkRooms();
  const { user, press } = await openScreen();

  await user.press(/^Room 101,/);
  await user.press('Profile: Classroom, Shared with 5 rooms');
  await user.press(/^Sensor settings/);
  await user.press('Decrease Timeout');
  await user.press('Save');
  expect(screen.getByText('15 min → 10 min')).toBeOnTheScreen();
  await user.press('Save to 6 rooms');

  expect(listTimeouts()).toEqual(Array(6).fill(600));
  expect(press.mock.calls.length).toBeLessThanOrEqual(6);
});

test.each([
  ['Return to the profile', 'Return to the profile', 900],
  ['Use in all rooms', 'Save to 5 rooms', 1200],
])('a room shows its own timeout, which “%s” ends', async (action, confirmation, timeoutS) => {
  const { session, roomIds, linkRooms, listTimeouts, openScreen } = await createSchool();
  linkRooms();
  session.groups.updateSensorSettings(roomIds[0], { occupancyTimeoutS: 1200 });
  const { user } = await openScreen(`/groups/${roomIds[0]}`);

  await user.press(/^Profile: Classroom.*Differs in timeout$/);
  await user.press(/^Timeout, This room: 20 min/);
  await user.press(action);
  await user.waitForText(/ min → /);
  await user.press(confirmation);

  expect(listTimeouts()).toEqual(Array(6).fill(timeoutS));
});

test('a room whose lights are in no row says so, and opens its rows', async () => {
  const { roomIds, linkRooms, openScreen } = await createSchool();
  linkRooms();
  const { user } = await openScreen(`/groups/${roomIds[1]}`);

  expect(screen.getByText('1 light is in no row')).toBeOnTheScreen();
  await user.press('Put lights in rows');

  expect(user.getPathname()).toMatch(/\/rows$/);
});

test('the preview names a room that cannot hold the profile, with what to free', async () => {
  const { session, roomIds, openScreen } = await createSchool();
  const roomId = roomIds[2];
  for (let index = 0; index < 16; index++) {
    session.scenes.create({
      name: `Own ${index}`,
      roomId,
      entries: [{ groupId: roomId, level: 50, cctK: 3000 }],
    });
  }
  const { user } = await openScreen(
    `/profiles/${session.profiles.saveRoom(roomIds[0], 'Classroom')}/rooms`,
  );

  await user.press('Select all');
  await user.press('Preview 5 rooms');

  expect(screen.getByText('Room 103 stays as it is')).toBeOnTheScreen();
  expect(screen.getByText(/The lights in “Room 103”.*scene/)).toBeOnTheScreen();
  expect(screen.getByText('Apply to 4 rooms')).toBeOnTheScreen();
});

test('a profile is made, with a row, a scene, a layout and a curve, in a zone with no device', async () => {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const user = await renderApp(site, phone, `/zones/${phone.session.zoneId}/profiles`);
  const pressAll = async (...names) => {
    for (const name of names) await user.press(name);
  };

  await pressAll('New profile', 'Classroom', 'Add row');
  await user.typeText('Name', 'Wall');
  await pressAll('Save', 'Add scene');
  await user.typeText('Name', 'Film');
  await pressAll(/^Wall,/);
  await user.typeText('Wall level', '3 %');
  await pressAll('Save', 'Add layout', /^Button 2/, 'Recall Film', 'Save');
  await pressAll(/^Circadian rhythm/, /^Follow a curve/, 'Save');

  const [profile] = phone.session.profiles.list;
  expect(profile).toMatchObject({
    name: 'Classroom',
    scenes: [{ name: 'Film', entries: [{ level: 70 }, { rowId: profile.rows[0].id, level: 3 }] }],
    keypads: [{ id: 'programmable-4-0', buttons: [{ button: 2, itemId: profile.scenes[0].id }] }],
    curve: [{ level: 70 }, { level: 70 }],
  });
});
