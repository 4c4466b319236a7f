import { ModelId } from '../../src/mesh/models';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { createTestSite, findDevice } from '../support/testSite';
import type { DissectedMessage } from './dissect';
import { startWireRecording } from './recording';

/** A whole commissioning job, through the actions that the screens call. */
async function recordCommissioning() {
  const site = createTestSite({ transport: 'ble' });
  const phone = site.createPhoneWithZone();
  const dissect = startWireRecording(site.mesh);
  const { session } = phone;
  const [fixture, spareFixture] = site.mesh.addNodes('fixture', 2) as [
    SimulatedNode,
    SimulatedNode,
  ];
  const wallSwitch = site.mesh.addNode('pirWallSwitch');
  const others = (['twoElementFixture', 'ceilingSensor', 'batteryCeilingSensor'] as const).map(
    (kind) => site.mesh.addNode(kind),
  );

  const groupId = await site.commissionGroup(phone, 'Office', [
    fixture,
    spareFixture,
    wallSwitch,
    ...others,
  ]);
  await site.addDevices(phone, [site.mesh.addNode('bridge')]);
  session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 600, vacancyLevel: 20 });
  const sceneId = session.scenes.create({
    name: 'Meeting',
    entries: [{ groupId, level: 40, cctK: 3500 }],
  });
  session.timers.create({
    time: '07:30',
    weekdays: 0x1f,
    sceneId,
    action: 'recall',
    enabled: true,
  });
  const switchDeviceId = findDevice(phone, wallSwitch).id;
  session.switches.bind({
    switchDeviceId,
    button: 2,
    targetType: 'scene',
    targetId: sceneId,
    action: 'recall',
  });
  await site.waitForSync(phone);

  session.lights.setCct({ type: 'group', id: groupId }, 3000);
  await site.clock.advanceTime(3000);
  session.lights.setLevel({ type: 'group', id: groupId }, 60);
  await site.clock.advanceTime(3000);
  await site.clock.resolvePromise(session.scenes.recall(sceneId));
  fixture.room.triggerMotion();
  wallSwitch.pressButton(1);
  await site.clock.resolvePromise(session.deviceCheck.checkZone('full'));
  const spareAddress = spareFixture.address;
  await site.clock.resolvePromise(session.removal.remove(findDevice(phone, spareFixture).id));
  await site.clock.advanceTime(5000);

  return {
    dissection: dissect(),
    log: phone.central.radio.log,
    nodeCount: site.mesh.nodes.length,
    fixtureAddress: fixture.address,
    spareAddress,
    groupAddress: session.data.groups.get(groupId)?.groupAddress,
    sceneNumber: session.data.scenes.get(sceneId)?.sceneNumber,
  };
}

let recording: Awaited<ReturnType<typeof recordCommissioning>>;

beforeAll(async () => {
  recording = await recordCommissioning();
});

function listSent(name: string): DissectedMessage[] {
  return recording.dissection.messages.filter(
    (message) => message.direction === 'toNode' && message.name === name,
  );
}

function listFields(name: string, dst: number | undefined): DissectedMessage['fields'][] {
  return listSent(name)
    .filter((message) => message.dst === dst)
    .map(({ fields }) => fields);
}

it('has nothing that Wireshark finds malformed or cannot decrypt', () => {
  expect(recording.dissection.problems).toEqual([]);
});

it('has nothing that a node drops as malformed', () => {
  expect(recording.log.rejections).toEqual([]);
});

it('uses no sequence number twice', () => {
  expect(recording.log.reusedSequences).toEqual([]);
});

it('provisions each device with the PDUs of the specification, in their order', () => {
  const names = recording.dissection.messages
    .filter(({ kind }) => kind === 'provisioning')
    .sort((first, second) => first.connectionIndex - second.connectionIndex)
    .map(({ name }) => name.replace(/^Provisioning | PDU$/g, ''));
  const expectedNames = [
    'Invite',
    'Capabilities',
    'Start',
    'Public Key',
    'Public Key',
    'Confirmation',
    'Confirmation',
    'Random',
    'Random',
    'Data',
    'Complete',
  ];

  expect(names).toEqual(Array(recording.nodeCount).fill(expectedNames).flat());
});

it('encrypts configuration messages with a device key, and all others with the application key', () => {
  const wronglyEncrypted = recording.dissection.messages.filter(
    ({ kind, name, keyType }) =>
      kind === 'access' && name.startsWith('Config ') !== (keyType === 'device'),
  );

  expect(wronglyEncrypted).toEqual([]);
});

it('subscribes the fixture to its group', () => {
  expect(listFields('Config Model Subscription Add', recording.fixtureAddress)).toContainEqual({
    elementaddress: recording.fixtureAddress,
    address: recording.groupAddress,
    modelidentifier: ModelId.ctlServer,
  });
});

it('sends the occupancy timeout of a room with a scene as Time Prolong', () => {
  expect(listFields('Light LC Property Set', recording.fixtureAddress + 2)).toContainEqual(
    expect.objectContaining({ light_lc_property_id: 0x3b, time_millisecond_24: 600_000 }),
  );
});

it('schedules the timer as a weekday recall of its scene', () => {
  expect(listFields('Scheduler Action Set', recording.fixtureAddress)).toContainEqual(
    expect.objectContaining({
      hour: 7,
      minute: 30,
      day_of_week: 0x1f,
      action: 2,
      scene_number: recording.sceneNumber,
    }),
  );
});

it('sends the slider’s colour temperature to the group', () => {
  expect(listFields('Light CTL Set Unacknowledged', recording.groupAddress)).toContainEqual(
    expect.objectContaining({ ctl_temperature: 3000 }),
  );
});

it('resets the removed fixture and no other', () => {
  expect(listSent('Config Node Reset').map(({ dst }) => dst)).toEqual([recording.spareAddress]);
});
