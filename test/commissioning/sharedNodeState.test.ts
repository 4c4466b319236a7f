import { createCommissionedGroup } from '../support/commissionedGroup';

async function createActuator(options = {}) {
  const { site, phone, groupId } = await createCommissionedGroup(['onOffFixture']);
  const { session } = phone;
  const node = site.mesh.addNode('twoOutputActuator', options);
  await site.addDevices(phone, [node], groupId);
  const outputs = [...session.data.devices.values()].slice(1);
  const hallId = session.groups.create('Hall');
  session.devices.move([outputs[1].id], hallId);
  await site.waitForSync(phone);
  return { site, phone, session, node, groupId, hallId, outputs };
}

test('the outputs of a node share its replay list', async () => {
  const { site, phone, session, node, groupId, hallId } = await createActuator({
    replayListSize: 6,
  });
  const switches = site.mesh.addNodes('wallSwitch', 2);
  await site.addDevices(phone, [switches[0]], groupId);
  await site.addDevices(phone, [switches[1]], hallId);
  const bindingCount = session.data.bindings.size;

  // Each bound button is one source, and the phone another.
  expect(session.sync.counts).toMatchObject({ waiting: 0, failed: 0 });
  expect(bindingCount + 1).toBeLessThanOrEqual(node.specification.replayListSize);
});

test('replacing a fixture by one without buttons drops the bindings of its buttons', async () => {
  const { site, session, groupId, outputs } = await createActuator();
  session.switches.bind({
    switchDeviceId: outputs[0].id,
    button: 1,
    action: 'toggle',
    targetType: 'group',
    targetId: groupId,
  });
  const { uuid } = site.mesh.addNode('onOffFixture');

  session.addQueue.add([{ uuid, typeHint: null }], {
    groupId: null,
    replacedDeviceId: outputs[0].id,
  });
  await site.clock.waitUntil(() => !session.addQueue.isRunning);

  expect([...session.data.bindings.values()]).toEqual([]);
});

test('a fault of the node shows for both outputs', async () => {
  const { site, session, node, outputs } = await createActuator();
  node.setHealthFaults([1]);

  await site.clock.resolvePromise(session.deviceCheck.checkZone());

  expect(outputs.map(({ id }) => session.diagnostics.needsAttention(id))).toEqual([true, true]);
});

test('clearing the faults of the second output clears those of the node', async () => {
  const { site, session, node, outputs } = await createActuator();
  node.setHealthFaults([1]);
  await site.clock.resolvePromise(session.deviceCheck.checkZone());
  node.setHealthFaults([]);

  await site.clock.resolvePromise(session.diagnostics.clearFaults(outputs[1].id));

  expect(session.diagnostics.needsAttention(outputs[1].id)).toBe(false);
});
