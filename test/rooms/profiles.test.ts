import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { MINUTE_MS } from '../support/testRoom';
import { createTestSite, findDevice, type TestSiteOptions } from '../support/testSite';

const FADE_MS = 5000;
const TIMEOUT_S = 300;

/** "101" is finished and saved as a profile: its keypad recalls "Film" and switches off the row "Wall". */
async function createSchool(
  keypadKind: NodeKind = 'wallSwitch',
  transport: TestSiteOptions['transport'] = 'ble',
) {
  const site = createTestSite({ transport });
  const phone = site.createPhoneWithZone();
  const { session } = phone;

  function createRoom(name: string) {
    const id = session.groups.create(name);
    const lights = [0, 1].map(() => site.mesh.addNode('fixture', { room: name }));
    const keypad = site.mesh.addNode(keypadKind, { room: name });
    return {
      id,
      lights,
      keypad,
      space: site.mesh.getRoom(name),
      addLights: () => site.addDevices(phone, lights, id),
      addKeypad: () => site.addDevices(phone, [keypad], id),
      fillRow: () =>
        session.rows.moveLights([findDevice(phone, lights[1]).id], session.rows.list(id)[0].id),
      getLevels: () => lights.map((light) => light.getLight().level),
      listDifferences: () => session.profiles.compareRoom(session.data.groups.get(id)).differences,
    };
  }

  const first = createRoom('101');
  const settings = {
    turnOnLevel: 70,
    occupancyTimeoutS: TIMEOUT_S,
    turnOnMode: 'automatic',
  } as const;
  session.groups.updateSensorSettings(first.id, settings);
  const rowId = session.rows.create(first.id, 'Wall');
  const entries = [
    { groupId: first.id, level: 28, cctK: 3000 },
    { groupId: rowId, level: 3, cctK: 3000 },
  ];
  const sceneId = session.scenes.create({ name: 'Film', roomId: first.id, entries });
  await first.addLights();
  first.fillRow();
  const [{ id: switchDeviceId }] = await first.addKeypad();
  if (keypadKind === 'wallSwitch') {
    session.switches.bind({
      switchDeviceId,
      button: 3,
      action: 'recall',
      targetType: 'scene',
      targetId: sceneId,
    });
    session.switches.bind({
      switchDeviceId,
      button: 4,
      action: 'off',
      targetType: 'group',
      targetId: rowId,
    });
  } else {
    session.switches.bindScene({ switchDeviceId, button: 1, sceneNumber: 1, sceneId });
  }
  const profileId = session.profiles.saveRoom(first.id, 'Classroom');
  const second = createRoom('102');

  return {
    site,
    phone,
    session,
    first,
    second,
    applyProfile: () => session.profiles.apply(profileId, [second.id]),
    editProfile(fields) {
      const draft = { ...session.data.profiles.get(profileId), ...fields };
      session.profiles.commit({ type: 'edit', profileId, draft });
    },
    /** Leaves both rooms occupied, with the phone away. */
    async occupyRooms() {
      await site.disconnectPhone(phone);
      for (const { space } of [first, second]) space.setOccupied(true);
      await site.clock.advanceTime(FADE_MS);
    },
    async pressButton(keypad, button: number) {
      keypad.pressButton(button);
      await site.clock.advanceTime(FADE_MS);
    },
  };
}

describe.each(['before', 'after'])('a room that gets the profile %s its devices', (order) => {
  async function createRooms(keypadKind?: NodeKind) {
    const school = await createSchool(keypadKind);
    if (order === 'before') school.applyProfile();
    await school.second.addLights();
    await school.second.addKeypad();
    if (order === 'after') school.applyProfile();
    school.second.fillRow();
    expect(school.second.listDifferences()).toEqual([]);
    await school.occupyRooms();
    return school;
  }

  test('has its scene on its keypad, which leaves the other room', async () => {
    const { first, second, pressButton } = await createRooms();

    await pressButton(second.keypad, 3);

    expect([first.getLevels(), second.getLevels()]).toEqual([
      [70, 70],
      [28, 3],
    ]);
  });

  test('has its row on its keypad', async () => {
    const { second, site } = await createRooms();
    second.space.setOccupied(false);

    second.keypad.pressButton(4);
    await site.clock.advanceTime(FADE_MS);

    expect(second.getLevels()).toEqual([70, 0]);
  });

  test('has its scene on a keypad whose firmware fixes the numbers', async () => {
    const { first, second, pressButton } = await createRooms('sceneKeypad');

    await pressButton(second.keypad, 1);

    expect([first.getLevels(), second.getLevels()]).toEqual([
      [70, 70],
      [28, 3],
    ]);
  });
});

test.each([
  ['every room', undefined, 0],
  ['no room that has its own', 600, 70],
])('the profile’s new timeout switches off %s', async (_name, ownTimeoutS, expectedLevel) => {
  const { site, session, first, second, applyProfile, editProfile, occupyRooms } =
    await createSchool();
  applyProfile();
  await second.addLights();
  if (ownTimeoutS)
    session.groups.updateSensorSettings(second.id, { occupancyTimeoutS: ownTimeoutS });
  editProfile({ occupancyTimeoutS: 60 });
  await occupyRooms();

  for (const { space } of [first, second]) space.setOccupied(false);
  await site.clock.advanceTime(2 * MINUTE_MS);

  expect([first.getLevels(), second.getLevels()]).toEqual([
    [0, 0],
    [expectedLevel, expectedLevel],
  ]);
});

test('manual-on starts in a linked room when its keypad joins', async () => {
  const { session, second, applyProfile, editProfile, occupyRooms } = await createSchool();
  editProfile({ turnOnMode: 'manual' });
  applyProfile();
  await second.addLights();
  expect(session.data.groups.get(second.id).turnOnMode).toBe('automatic');

  await second.addKeypad();
  await occupyRooms();

  expect(second.getLevels()).toEqual([0, 0]);
});

describe('a keypad', () => {
  async function createLinkedRooms() {
    const school = await createSchool('wallSwitch', 'fake');
    school.applyProfile();
    await school.second.addLights();
    school.second.fillRow();
    return school;
  }

  test('that moves to another linked room recalls that room’s scene', async () => {
    const { phone, session, first, second, occupyRooms, pressButton } = await createLinkedRooms();
    session.groups.changeMembers(second.id, {
      addedIds: [findDevice(phone, first.keypad).id],
      removedIds: [],
    });
    await occupyRooms();

    await pressButton(first.keypad, 3);

    expect([first.getLevels(), second.getLevels()]).toEqual([
      [70, 70],
      [28, 3],
    ]);
  });

  test('that replaces another keeps the room’s own layout', async () => {
    const { site, session, second, occupyRooms, pressButton } = await createLinkedRooms();
    const [{ id: switchDeviceId }] = await second.addKeypad();
    session.switches.bind({
      switchDeviceId,
      button: 3,
      action: 'off',
      targetType: 'group',
      targetId: second.id,
    });
    second.keypad.cutPower();
    const successor = site.mesh.addNode('wallSwitch', { room: '102' });
    session.addQueue.add([{ uuid: successor.uuid, typeHint: null }], {
      groupId: null,
      replacedDeviceId: switchDeviceId,
    });
    await site.clock.waitUntil(() => !session.addQueue.isRunning);
    await occupyRooms();
    second.space.setOccupied(false);

    await pressButton(successor, 3);

    expect(second.getLevels()).toEqual([0, 0]);
  });
});

test('a keypad whose layout the lights cannot hold joins without it, and its room differs', async () => {
  const { site, phone, session, first, editProfile } = await createSchool('sceneKeypad', 'fake');
  const [{ scenes, keypads }] = session.profiles.list;
  const id = keypads[0].id.replace(/0$/, '1');
  // A light cannot hold two scenes under the number 1.
  const buttons = [{ button: 1, action: 'recall', itemId: 'exam', sceneNumber: 1 }];
  editProfile({
    scenes: [...scenes, { id: 'exam', name: 'Exam', entries: [{ level: 90, cctK: 4000 }] }],
    keypads: [...keypads, { ...keypads[0], id, buttons }],
  });

  const [keypad] = await site.addDevices(phone, [site.mesh.addNode('sceneKeypad')], first.id);

  expect(keypad.groupIds).toEqual([first.id]);
  expect(first.listDifferences()).toEqual([`keypads/${id}`]);
});
