import { listKeypadRecalls } from '../../../src/domain/programs/keypadScenes';
import { ModelId } from '../../../src/mesh/models';
import { createSceneButton } from '../../fakes/mesh/buttonFirmware';
import { findDevice, TRANSPORT_KINDS } from '../../support/testSite';
import { createKeypadSite, createOffice, listSceneNumbers } from './keypadSite';

const SELECTOR = 2;
const DAY_MS = 24 * 60 * 60_000;

describe.each(TRANSPORT_KINDS)(
  'over the %s transport, with the phone disconnected',
  (transport) => {
    it('a keypad recalls the scenes bound to it, not those that had its numbers', async () => {
      const { site, phone, addRoom, createScene, learnScene, pressButton } =
        createKeypadSite(transport);
      const { light, keypad, groupId } = await addRoom('Office', 'sceneKeypad');
      const [first, second] = [createScene(30, groupId), createScene(60, groupId)];
      await learnScene(keypad, 1, second);
      await learnScene(keypad, 2, first);
      await site.disconnectPhone(phone);

      const levels = [await pressButton(keypad, 1, light), await pressButton(keypad, 2, light)];

      expect(levels.flat()).toEqual([60, 30]);
    });

    it('a selector steps through its bound scenes, and its other numbers recall nothing', async () => {
      const { site, phone, addRoom, createScene, learnScene, pressButton } =
        createKeypadSite(transport);
      const { light, keypad, groupId } = await addRoom('Office', 'nlcDimmerWithSelector');
      const sceneIds = [20, 40, 60, 80].map((level) => createScene(level, groupId));
      await learnScene(keypad, SELECTOR, sceneIds[3]);
      await learnScene(keypad, SELECTOR, sceneIds[0]);
      await site.disconnectPhone(phone);
      await pressButton(keypad, 1);

      const levels = [];
      for (let count = 0; count < 4; count++)
        levels.push(await pressButton(keypad, SELECTOR, light));

      expect(levels.flat()).toEqual([100, 100, 80, 20]);
    });

    it('keypads with one number recall their own scenes, which each span two groups', async () => {
      const { site, phone, addRoom, createScene, learnScene, pressButton } =
        createKeypadSite(transport);
      const rooms = [];
      for (const name of ['A', 'B', 'C', 'D']) rooms.push(await addRoom(name, 'nlcSceneSelector'));
      await learnScene(rooms[0].keypad, 1, createScene(30, rooms[0].groupId, rooms[1].groupId));
      await learnScene(rooms[2].keypad, 1, createScene(60, rooms[2].groupId, rooms[3].groupId));
      await site.disconnectPhone(phone);

      await pressButton(rooms[0].keypad, 1);
      const lights = rooms.map(({ light }) => light);
      const afterFirst = lights.map((light) => light.getLight().level === 60);

      expect(afterFirst).not.toContain(true);
      expect(await pressButton(rooms[2].keypad, 1, ...lights)).toEqual([30, 30, 60, 60]);
    });
  },
);

describe('the scenes that had a keypad’s numbers', () => {
  async function createMovedScene() {
    const office = await createOffice('sceneKeypad');
    const { createScene, learnScene, groupId, keypad } = office;
    const movedSceneId = createScene(30, groupId);
    const boundSceneId = createScene(60, groupId);
    await learnScene(keypad, 1, boundSceneId);
    return { ...office, movedSceneId, boundSceneId };
  }

  it.each([
    ['movedSceneId', 30],
    ['boundSceneId', 60],
  ] as const)('the app recalls %s', async (key, expected) => {
    const { site, phone, light, ...ids } = await createMovedScene();

    await site.clock.resolvePromise(phone.session.scenes.recall(ids[key]));
    await site.clock.advanceTime(5000);

    expect(light.getLight().level).toBe(expected);
  });

  it('count as saved', async () => {
    const { scenes } = (await createMovedScene()).phone.session;

    const counts = scenes.list.map((scene) => scenes.getSavedCounts(scene));

    expect(counts).toMatchObject([
      { saved: 1, total: 1 },
      { saved: 1, total: 1 },
    ]);
  });

  it('are recalled by their timer, with the phone disconnected', async () => {
    const { site, phone, light, movedSceneId } = await createMovedScene();
    const target = { action: 'recall', sceneId: movedSceneId } as const;
    phone.session.timers.create({ time: '12:00', weekdays: 0x7f, enabled: true, ...target });
    await site.disconnectPhone(phone);

    await site.clock.waitUntil(() => light.output.state.hasRecalledScene, DAY_MS);
    await site.clock.advanceTime(5000);

    expect(light.getLight().level).toBe(30);
  });

  it('are recalled by a programmable button', async () => {
    const { site, phone, light, groupId, movedSceneId, pressButton } = await createMovedScene();
    const wallSwitch = site.mesh.addNode('wallSwitch');
    const [{ id }] = await site.addDevices(phone, [wallSwitch], groupId);
    const target = { targetType: 'scene', targetId: movedSceneId, action: 'recall' } as const;
    phone.session.switches.bind({ switchDeviceId: id, button: 1, ...target });
    await site.disconnectPhone(phone);

    expect(await pressButton(wallSwitch, 1, light)).toEqual([30]);
  });

  it('keep their numbers in a room that the keypad does not reach', async () => {
    const { addRoom, createScene, learnScene, groupId, keypad } = await createOffice('sceneKeypad');
    const hall = await addRoom('Hall', 'nlcDimmer');
    createScene(30, hall.groupId);

    await learnScene(keypad, 1, createScene(60, groupId));

    expect(listSceneNumbers(hall.light).filter((number) => number < 256)).toEqual([1]);
  });
});

test('the hidden scene of a timer gives way to a keypad that sends its number', async () => {
  const { site, phone, light, groupId, createScene, learnScene, pressButton } =
    await createOffice('sceneKeypad');
  const target = { action: 'off', groupIds: [groupId] } as const;
  phone.session.timers.create({ time: '22:00', weekdays: 0x7f, enabled: true, ...target });
  await site.waitForSync(phone);
  const [hiddenNumber] = listSceneNumbers(light);
  const sigModelIds = [ModelId.configurationServer, ModelId.healthServer, ModelId.sceneClient];
  const elements = [
    { sigModelIds, vendorModelIds: [], buttons: [createSceneButton(hiddenNumber)] },
  ];
  const keypad = site.mesh.addNode('sceneKeypad', { elements });
  await site.addDevices(phone, [keypad], groupId);

  await learnScene(keypad, 1, createScene(60, groupId));

  const plan = phone.session.sync.getPlan(findDevice(phone, light).id);
  const [{ sceneNumber }] = plan?.list('schedule') ?? [];
  expect(light.output.state.scenes[sceneNumber]).toMatchObject({ isLcLightOn: false });
  expect(await pressButton(keypad, 1, light)).toEqual([60]);
});

describe('while a battery keypad sleeps', () => {
  async function createSleepingKeypad() {
    const office = await createOffice('sceneKeypad', { isBatteryPowered: true });
    office.createScene(80, office.groupId);
    const sceneId = office.createScene(30, office.groupId);
    await office.learnScene(office.keypad, 1, sceneId);
    const hallLight = office.site.mesh.addNode('fixture', { room: 'Hall' });
    const hallId = await office.site.commissionGroup(office.phone, 'Hall', [hallLight]);
    await office.site.clock.advanceTime(120_000);
    return { ...office, sceneId, hallLight, hallId };
  }

  it('an edit of its scene takes effect, also in a further group', async () => {
    const { site, phone, light, keypad, groupId, sceneId, hallLight, hallId, pressButton } =
      await createSleepingKeypad();
    const entries = [groupId, hallId].map((id) => ({ groupId: id, level: 45, cctK: 3000 }));

    phone.session.scenes.edit(sceneId, { name: 'Edited', entries });
    await site.disconnectPhone(phone);

    expect(await pressButton(keypad, 1, light, hallLight)).toEqual([45, 45]);
  });

  it('deleting its scene stops the button, although another scene gets the number back', async () => {
    const { site, phone, light, keypad, sceneId, pressButton } = await createSleepingKeypad();

    phone.session.scenes.delete(sceneId);
    await site.disconnectPhone(phone);
    await site.clock.advanceTime(10_000);
    const { level } = light.getLight();

    expect(light.output.state.scenes[1]).toMatchObject({ level: 80 });
    expect(await pressButton(keypad, 1, light)).toEqual([level]);
  });
});

test('a light whose timeout a recall would stop stays off at a keypad’s press', async () => {
  const { site, phone, keypad, createScene, learnScene, pressButton } =
    await createOffice('sceneKeypad');
  const lights = [
    site.mesh.addNode('fixture'),
    site.mesh.addNode('twoElementFixture', { firmware: 'telink' }),
  ];
  await learnScene(keypad, 1, createScene(30, await site.commissionGroup(phone, 'Hall', lights)));
  await site.disconnectPhone(phone);
  await site.clock.advanceTime(2 * 60 * 60_000);

  expect(await pressButton(keypad, 1, ...lights)).toEqual([30, 0]);
});

test('a binding that needs a seventeenth scene in a light is refused', async () => {
  const { keypad, groupId, createScene, learnScene } = await createOffice('sceneKeypad');
  // The nightly return takes the sixteenth.
  const sceneIds = Array.from({ length: 15 }, (_, index) => createScene(10 + index, groupId));
  await learnScene(keypad, 1, sceneIds[5]);

  await expect(learnScene(keypad, 2, sceneIds[5])).rejects.toMatchObject({
    violation: { code: 'capacityExceeded', resource: 'scenes', requiredCount: 17 },
  });
});

describe('a hold that sends Scene Store, with the phone disconnected', () => {
  async function createSelectorOffice() {
    const office = await createOffice('nlcDimmerWithSelector');
    const sceneId = office.createScene(30, office.groupId);
    await office.learnScene(office.keypad, SELECTOR, sceneId);
    const holdSelector = async (): Promise<void> => {
      await office.site.disconnectPhone(office.phone);
      await office.pressButton(office.keypad, 1);
      office.keypad.pressButton(SELECTOR, { holdMs: 1000 });
      await office.site.clock.advanceTime(2000);
    };
    return { ...office, sceneId, holdSelector };
  }

  it('leaves the scene as it is', async () => {
    const { light, holdSelector } = await createSelectorOffice();

    await holdSelector();

    expect(light.output.state.scenes[1].level).toBe(30);
  });

  it('leaves a scene that has been edited as it is', async () => {
    const { site, phone, light, groupId, sceneId, holdSelector } = await createSelectorOffice();
    const entries = [{ groupId, level: 50, cctK: 3000 }];
    phone.session.scenes.edit(sceneId, { name: 'Level 50', entries });
    await site.waitForSync(phone);

    await holdSelector();

    expect(light.output.state.scenes[1].level).toBe(50);
  });
});

describe('the Scene Setup Server of a keypad’s light', () => {
  async function createBoundOffice() {
    const keypads = createKeypadSite('ble');
    const office = { ...keypads, ...(await keypads.addRoom('Office', 'sceneKeypad')) };
    await office.learnScene(office.keypad, 1, office.createScene(30, office.groupId));
    return { ...office, isBound: () => office.light.isBound(ModelId.sceneSetupServer, 0) };
  }

  it('is unbound at the next start after a kill during storing', async () => {
    const { site, phone, groupId, createScene, isBound } = await createBoundOffice();
    const { zoneId } = phone.session;
    createScene(60, groupId);
    await site.clock.waitUntil(isBound);

    const restarted = phone.restart();
    await site.clock.resolvePromise(restarted.app.bluetooth.requestAccess());
    restarted.app.openZone(zoneId);
    await site.waitForSync(restarted);

    expect(isBound()).toBe(false);
  });

  it('gives Check devices no finding', async () => {
    const { site, phone } = await createBoundOffice();

    await site.clock.resolvePromise(phone.session.deviceCheck.checkZone());

    expect(phone.session.devices.attentionDeviceIds).toEqual([]);
  });
});

test('a light’s last scene is deleted although a keypad recalled it', async () => {
  const { site, phone, light, keypad, groupId, createScene, learnScene } =
    await createOffice('sceneKeypad');
  const sceneId = createScene(30, groupId);
  await learnScene(keypad, 1, sceneId);

  phone.session.scenes.delete(sceneId);
  await site.waitForSync(phone);

  expect(listSceneNumbers(light)).toEqual([]);
});

describe('replacing', () => {
  async function replaceNode(
    replaced: 'light' | 'keypad',
    kind: 'fixture' | 'sceneKeypad' | 'nlcDimmer',
  ) {
    const office = await createOffice('sceneKeypad');
    const { site, phone, keypad, groupId } = office;
    await office.learnScene(keypad, 1, office.createScene(30, groupId));
    const replacedDeviceId = findDevice(phone, office[replaced]).id;
    office[replaced].cutPower();
    const node = site.mesh.addNode(kind);
    phone.session.addQueue.add([{ uuid: node.uuid, typeHint: null }], {
      groupId: null,
      replacedDeviceId,
    });
    await site.clock.waitUntil(() => !phone.session.addQueue.isRunning, 120_000);
    await site.waitForSync(phone);
    return { ...office, [replaced]: node };
  }

  it.each([
    ['light', 'fixture'],
    ['keypad', 'sceneKeypad'],
  ] as const)('the %s keeps the scene on its button', async (replaced, kind) => {
    const { light, keypad, pressButton } = await replaceNode(replaced, kind);

    expect(await pressButton(keypad, 1, light)).toEqual([30]);
  });

  it('the keypad by a dimmer drops its scenes', async () => {
    const { phone } = await replaceNode('keypad', 'nlcDimmer');

    expect(listKeypadRecalls(phone.session.data)).toEqual([]);
  });
});
