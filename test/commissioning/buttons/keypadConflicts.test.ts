import { putBinding } from '../../../src/domain/edits/bindingEdits';
import { listKeypadRecalls } from '../../../src/domain/programs/keypadScenes';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { findDevice } from '../../support/testSite';
import { createOffice } from './keypadSite';

describe('two keypads that send one number to one light', () => {
  async function createTwoKeypads() {
    const office = await createOffice('sceneKeypad');
    const sceneId = office.createScene(30, office.groupId);
    await office.learnScene(office.keypad, 1, sceneId);
    return { ...office, sceneId, otherKeypad: await office.addKeypad(office.groupId) };
  }
  const refusal = { violation: { code: 'keypadNumberShared', sceneNumber: 1 } };

  it('can recall the same scene', async () => {
    const { light, otherKeypad, sceneId, learnScene, pressButton } = await createTwoKeypads();

    await learnScene(otherKeypad, 1, sceneId);

    expect(await pressButton(otherKeypad, 1, light)).toEqual([30]);
  });

  it('cannot be bound to different scenes', async () => {
    const { otherKeypad, groupId, createScene, learnScene } = await createTwoKeypads();

    await expect(learnScene(otherKeypad, 1, createScene(60, groupId))).rejects.toMatchObject(
      refusal,
    );
  });

  it('cannot result from moving a light into both of their groups', async () => {
    const { phone, light, addRoom, createScene, learnScene } = await createTwoKeypads();
    const hall = await addRoom('Hall', 'sceneKeypad');
    await learnScene(hall.keypad, 1, createScene(60, hall.groupId));
    const members = { addedIds: [findDevice(phone, light).id], removedIds: [] };

    const addMember = () => phone.session.groups.changeMembers(hall.groupId, members);

    expect(addMember).toThrow('keypadNumberShared');
  });

  it('keep one binding when two phones have bound them to different scenes', async () => {
    const { site, phone, light, keypad, groupId, addKeypad, createScene, learnScene, pressButton } =
      await createOffice('sceneKeypad');
    const otherKeypad = await addKeypad(groupId);
    const [first, second] = [createScene(30, groupId), createScene(60, groupId)];
    const otherPhone = site.createPhone();
    await importAndOpenZone(site, otherPhone, await exportZoneFile(site, phone));
    const switchDeviceId = findDevice(phone, otherKeypad).id;
    otherPhone.session.switches.bindScene({
      switchDeviceId,
      button: 1,
      sceneNumber: 1,
      sceneId: second,
    });
    const file = await exportZoneFile(site, otherPhone);
    otherPhone.app.closeZone();
    await learnScene(keypad, 1, first);

    await importAndOpenZone(site, phone, file);
    await site.waitForSync(phone);

    const recalls = listKeypadRecalls(phone.session.data);
    const keptKeypad = recalls[0].binding.switchDeviceId === switchDeviceId ? otherKeypad : keypad;
    expect(recalls).toHaveLength(1);
    expect(await pressButton(keptKeypad, 1, light)).toEqual([recalls[0].scene.entries[0].level]);
  });
});

test('a merge gives a keypad a new address when its own belongs to a group', async () => {
  const { site, phone, light, keypad, groupId, addRoom, createScene, pressButton } =
    await createOffice('sceneKeypad');
  const hall = await addRoom('Hall', 'nlcDimmer');
  createScene(60, hall.groupId);
  const target = {
    targetType: 'scene',
    targetId: createScene(30, groupId),
    action: 'recall',
  } as const;
  const otherPhone = site.createPhone();
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, phone));
  const address = phone.session.data.groups.get(hall.groupId)?.groupAddress ?? 0;
  const source = { switchDeviceId: findDevice(phone, keypad).id, button: 1 };
  otherPhone.session.context.document.commit([
    putBinding({ ...source, ...target, fixedRecall: { sceneNumber: 1, address } }),
  ]);
  const file = await exportZoneFile(site, otherPhone);
  otherPhone.app.closeZone();

  await importAndOpenZone(site, phone, file);
  await site.disconnectPhone(phone);
  await site.clock.advanceTime(10_000);

  const hallLevel = hall.light.getLight().level;
  expect(await pressButton(keypad, 1, light, hall.light)).toEqual([30, hallLevel]);
});

test('a scene button is refused when the light’s replay list has no entry for it', async () => {
  const { site, phone, keypad, createScene, learnScene } = await createOffice('sceneKeypad');
  const light = site.mesh.addNode('fixtureWithoutSensor', { replayListSize: 3 });
  const sceneId = createScene(30, await site.commissionGroup(phone, 'Hall', [light]));
  await learnScene(keypad, 1, sceneId);

  await expect(learnScene(keypad, 2, sceneId)).rejects.toMatchObject({
    violation: { code: 'replayListFull' },
  });
});
