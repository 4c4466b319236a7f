import { createCommissionedGroup } from '../../support/commissionedGroup';
import { findDevice, TRANSPORT_KINDS } from '../../support/testSite';

async function createRoom(transport, kinds) {
  const { site, phone, nodes, groupId } = await createCommissionedGroup(kinds, { transport });
  await site.clock.advanceTime(5000);
  const target = { type: 'group', id: groupId } as const;
  const runCommand = async (action) => {
    action(phone.session.lights);
    await site.clock.advanceTime(5000);
  };
  const listLevels = () => nodes.map((node) => node.getLight().level);
  return { site, phone, nodes, target, runCommand, listLevels };
}

describe.each(TRANSPORT_KINDS)('LightControl over the %s transport', (transport) => {
  it('sets the level of every light of a group', async () => {
    const room = await createRoom(transport, ['fixture', 'dimmableFixture']);
    await room.runCommand((lights) => lights.setLevel(room.target, 37));
    expect(room.listLevels()).toEqual([37, 37]);
  });

  it('switches an on/off fixture off when its group is dimmed to 0', async () => {
    const room = await createRoom(transport, ['oneElementFixture', 'onOffFixture']);
    await room.runCommand((lights) => lights.setOn(room.target, true));
    expect(room.listLevels()).toEqual([100, 100]);
    await room.runCommand((lights) => lights.setLevel(room.target, 0));
    expect(room.listLevels()).toEqual([0, 0]);
  });

  it('keeps the level when the colour temperature changes', async () => {
    const room = await createRoom(transport, ['fixture']);
    await room.runCommand((lights) => lights.setLevel(room.target, 40));
    await room.runCommand((lights) => lights.setCct(room.target, 3000));
    expect(room.nodes[0].getLight()).toMatchObject({ level: 40, cctK: 3000 });
  });

  it('dims only the addressed fixture', async () => {
    const room = await createRoom(transport, ['fixture', 'fixture']);
    const { id } = findDevice(room.phone, room.nodes[1]);
    await room.runCommand((lights) => lights.setLevel({ type: 'device', id }, 20));
    expect(room.listLevels()).toEqual([0, 20]);
  });

  it('keeps automatic control when a group is switched on', async () => {
    const room = await createRoom(transport, ['fixture']);
    await room.runCommand((lights) => lights.setOn(room.target, true));
    expect(room.nodes[0].getLight()).toMatchObject({ level: 100, isAutomatic: true });
  });

  it('switches off a group whose vacancy level is above 0', async () => {
    const room = await createRoom(transport, ['fixture']);
    room.phone.session.groups.updateSensorSettings(room.target.id, { vacancyLevel: 20 });
    await room.site.waitForSync(room.phone);
    await room.runCommand((lights) => lights.setOn(room.target, false));
    expect(room.listLevels()).toEqual([0]);
  });

  it('reports a dimmed group as manual', async () => {
    const room = await createRoom(transport, ['fixture']);
    await room.runCommand((lights) => lights.setLevel(room.target, 50));
    expect(room.phone.session.live.getGroup(room.target.id).control).toBe('manual');
  });

  it('keeps a lit room lit when it returns to automatic control', async () => {
    const room = await createRoom(transport, ['fixture']);
    await room.runCommand((lights) => lights.setLevel(room.target, 50));
    await room.runCommand((lights) => lights.returnToAuto(room.target));
    expect(room.nodes[0].getLight()).toMatchObject({ level: 100, isAutomatic: true });
  });

  it('switches off grouped and ungrouped lights at once', async () => {
    const room = await createRoom(transport, ['fixture']);
    const ungrouped = room.site.mesh.addNode('oneElementFixture');
    const [{ id }] = await room.site.addDevices(room.phone, [ungrouped]);
    await room.runCommand((lights) => lights.setLevel({ type: 'device', id }, 60));
    await room.runCommand((lights) => lights.setOn(room.target, true));
    expect([...room.listLevels(), ungrouped.getLight().level]).toEqual([100, 60]);
    await room.runCommand((lights) => lights.turnAllOff());
    expect([...room.listLevels(), ungrouped.getLight().level]).toEqual([0, 0]);
  });

  it('does not undo a wall switch press that follows a command', async () => {
    const room = await createRoom(transport, ['oneElementFixture', 'wallSwitch']);
    room.phone.session.lights.setLevel(room.target, 80);
    await room.site.clock.advanceTime(250);
    expect(room.nodes[0].getLight().level).toBeGreaterThan(0);
    room.nodes[1].pressButton(2);
    await room.site.clock.advanceTime(10_000);
    expect(room.nodes[0].getLight().level).toBe(0);
  });

  it('does not send a command later that was given while disconnected', async () => {
    const room = await createRoom(transport, ['fixture']);
    await room.runCommand((lights) => lights.setLevel(room.target, 20));
    room.phone.system.setForeground(false);
    await room.runCommand((lights) => lights.setLevel(room.target, 50));
    room.phone.system.setForeground(true);
    await room.site.waitForSync(room.phone);
    expect(room.listLevels()).toEqual([20]);
  });
});
