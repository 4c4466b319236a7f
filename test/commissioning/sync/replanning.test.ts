import { createCommissionedGroup } from '../../support/commissionedGroup';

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
