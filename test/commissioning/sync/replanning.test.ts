import { ModelId } from '../../../src/mesh/models';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { createTestRoom } from '../../support/testRoom';

test('a changed zone field discards the plans', async () => {
  const { phone, deviceIds } = await createCommissionedGroup(['fixture']);
  const { sync, compliance } = phone.session;
  const plan = sync.getPlan(deviceIds[0]);

  compliance.setCode('title24');

  expect(sync.getPlan(deviceIds[0])).not.toBe(plan);
});

test('a change to another group keeps the plan', async () => {
  const { phone, deviceIds } = await createCommissionedGroup(['fixture']);
  const { sync, groups } = phone.session;
  const plan = sync.getPlan(deviceIds[0]);

  groups.updateSensorSettings(groups.create('Hall'), { occupancyTimeoutS: 60 });

  expect(sync.getPlan(deviceIds[0])).toBe(plan);
});

test('another light publishes the time when a publisher leaves the group', async () => {
  const office = await createTestRoom({ kinds: Array(3).fill('oneElementFixture') });
  office.createTimer('07:00');
  await office.waitForSync();

  office.session.devices.move([office.getDeviceId(office.lights[0])], null);
  await office.waitForSync();

  const isPublishing = (light) =>
    (light.getPublication(ModelId.timeServer)?.publishAddress ?? 0) > 0;
  expect(office.lights.map(isPublishing)).toEqual([false, true, true]);
});
