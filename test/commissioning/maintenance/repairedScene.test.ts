import { createTestRoom } from '../../support/testRoom';

test('a scene that is edited after Repair, with the app restarted, is stored again', async () => {
  const office = await createTestRoom({ kinds: ['oneElementFixture'] });
  const { session, clock, phone, groupId, lights } = office;
  const sceneId = office.createScene(40);
  await office.waitForSync();
  lights[0].clearBindings();
  await clock.resolvePromise(session.deviceCheck.checkZone());
  const sceneBefore = JSON.stringify(lights[0].output.state.scenes[1]);
  phone.fakeTransport.setBluetoothState('off');
  session.diagnostics.repair([office.getDeviceId(lights[0])]);
  session.scenes.edit(sceneId, { name: 'Scene', entries: [{ groupId, level: 90, cctK: 5000 }] });

  const restarted = await office.restartPhone();

  expect(restarted.session.sync.counts).toMatchObject({ total: 1, saved: 1 });
  expect(JSON.stringify(lights[0].output.state.scenes[1])).not.toEqual(sceneBefore);
});
