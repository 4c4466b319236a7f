import { putBinding } from '../../src/domain/edits/bindingEdits';
import { updateGroup } from '../../src/domain/edits/groupEdits';
import { applyTemplate } from '../../src/domain/templates/applyTemplate';
import { createTemplate } from '../../src/domain/templates/template';
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createFullRoom, createSwitchRoom, SWITCH_KINDS } from '../support/switchRoom';

type FullRoom = Awaited<ReturnType<typeof createFullRoom>>;

async function removeSwitch({ session, site, phone, wallSwitch }: FullRoom) {
  await site.clock.resolvePromise(session.removal.remove(wallSwitch.deviceId));
  await site.waitForSync(phone);
}

async function getLevelAfterMotion({
  clock,
  room,
  getLevel,
  disconnectPhone,
}: Omit<FullRoom, 'wallSwitch'>) {
  await disconnectPhone();
  room.triggerMotion();
  await clock.advanceTime(5000);
  return getLevel();
}

describe('default dimming', () => {
  test('a dim button that the user has bound stays when a sensor joins', async () => {
    const { session, groupId, listActions, ...steps } = createSwitchRoom('classroom');
    await steps.addLight();
    const { deviceId: switchDeviceId } = await steps.addSwitch('vendor');
    const target = { targetType: 'group', targetId: groupId } as const;
    session.switches.bind({ switchDeviceId, button: 4, action: 'dimDown', ...target });

    await steps.addSensor();

    expect(listActions()).toEqual(['on', 'off', 'dimDown']);
  });

  test('a switch that moves into a room with sensors only switches there', async () => {
    const { site, phone, session, groupId, listActions, ...steps } = createSwitchRoom('corridor');
    await steps.addNode('fixture');
    const rocker = site.mesh.addNode('nlcDimmer');
    const [device] = await site.addDevices(phone, [rocker], session.groups.create('Store'));
    expect(listActions()).toEqual(['switchAndDim']);

    session.devices.move([device?.id ?? ''], groupId);

    expect(listActions()).toEqual(['toggle']);
  });

  test('a merge unbinds it when one phone added the switch and another the sensor', async () => {
    const { site, phone, groupId, ...steps } = createSwitchRoom('classroom');
    await steps.addLight();
    const coworker = site.createPhone();
    await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
    await steps.addSwitch('standard');
    await site.addDevices(coworker, [site.mesh.addNode('ceilingSensor')], groupId);

    await importAndOpenZone(site, phone, await exportZoneFile(site, coworker));

    expect([...phone.session.data.bindings.values()]).toMatchObject([{ action: 'toggle' }]);
  });
});

describe('the turn-on mode', () => {
  test('motion lights a classroom that has no switch', async () => {
    const classroom = createSwitchRoom('classroom');
    await classroom.addNode('fixture');

    expect(await getLevelAfterMotion(classroom)).toBe(70);
  });

  test.each(SWITCH_KINDS)('motion lights a classroom whose %s switch was removed', async (kind) => {
    const classroom = await createFullRoom('classroom', kind);
    expect(classroom.getTurnOnMode()).toBe('manual');

    await removeSwitch(classroom);

    expect(await getLevelAfterMotion(classroom)).toBe(70);
  });

  test('a classroom with only an Off button left is automatic', async () => {
    const { session, wallSwitch, getTurnOnMode } = await createFullRoom('classroom', 'vendor');

    session.switches.unbind(wallSwitch.deviceId, 1);

    expect(getTurnOnMode()).toBe('automatic');
  });

  test('a classroom that the user made automatic stays so when another switch joins', async () => {
    const { session, groupId, addSwitch, getTurnOnMode } = await createFullRoom(
      'classroom',
      'vendor',
    );
    session.groups.updateSensorSettings(groupId, { turnOnMode: 'automatic' });

    await addSwitch('standard');

    expect(getTurnOnMode()).toBe('automatic');
  });

  test('manual-on that the user chose is suspended while the room has no switch', async () => {
    const corridor = await createFullRoom('corridor', 'vendor');
    corridor.session.groups.updateSensorSettings(corridor.groupId, { turnOnMode: 'manual' });

    await removeSwitch(corridor);
    expect(corridor.getTurnOnMode()).toBe('automatic');
    await corridor.addSwitch('standard');

    expect(corridor.getTurnOnMode()).toBe('manual');
  });

  test('manual-on is refused in a room with no switch', async () => {
    const { session, groupId, addNode, getTurnOnMode } = createSwitchRoom('classroom');
    await addNode('fixture');

    expect(() => session.groups.updateSensorSettings(groupId, { turnOnMode: 'manual' })).toThrow(
      'manualOnWithoutSwitch',
    );
    expect(getTurnOnMode()).toBe('automatic');
  });

  test('manual-on from a template waits for a switch', async () => {
    const source = await createFullRoom('classroom', 'vendor');
    const template = createTemplate(source.session.data, {
      id: 'id',
      name: 'School',
      createdAt: 0,
    });
    const { session, site, addNode, addSwitch, getTurnOnMode } = createSwitchRoom(null);
    await addNode('fixture');

    Array.from(
      applyTemplate(template, session.context.document, { random: site.mesh.random, timeMs: 0 }),
    );
    expect(getTurnOnMode()).toBe('automatic');
    await addSwitch('vendor');

    expect(getTurnOnMode()).toBe('manual');
  });

  test('a classroom returns to automatic when a light without manual-on joins', async () => {
    const { addNode, getTurnOnMode } = await createFullRoom('classroom', 'vendor');

    await addNode('twoElementFixture', { firmware: 'telink' });

    expect(getTurnOnMode()).toBe('automatic');
  });
});

test('a room of an earlier version keeps its turn-on mode and dim buttons through an edit', async () => {
  const { session, groupId, listActions, getTurnOnMode, ...steps } = createSwitchRoom('classroom');
  await steps.addLight();
  await steps.addSwitch('vendor');
  const bindings = [...session.data.bindings.values()];
  session.context.document.commit([
    updateGroup(groupId, { turnOnMode: 'automatic', turnOnRule: undefined }),
    ...bindings.map(({ isDefault, ...binding }) => putBinding(binding)),
  ]);

  await steps.addSensor();

  expect(getTurnOnMode()).toBe('automatic');
  expect(listActions()).toEqual(['on', 'off', 'dimUp', 'dimDown']);
});

test('"Disable motion trigger" silences a sensor that acts as a switch', async () => {
  const { site, phone, session, clock, addLight, addNode, getLevel } = createSwitchRoom('storage');
  const light = await addLight();
  const sensor = await addNode('batteryCeilingSensor');
  const getLevelAfterTrigger = async () => {
    sensor.node.wake();
    await site.waitForSync(phone);
    session.lights.setOn({ type: 'device', id: light.deviceId }, false);
    await clock.advanceTime(60_000);
    sensor.node.triggerMotion();
    await clock.advanceTime(5000);
    return getLevel();
  };
  session.devices.setSwitchMode(sensor.deviceId, true);
  expect(await getLevelAfterTrigger()).toBeGreaterThan(0);

  session.devices.setDisableMotion(sensor.deviceId, true);

  expect(await getLevelAfterTrigger()).toBe(0);
});
