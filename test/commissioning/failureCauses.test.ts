import { createTestRoom } from '../support/testRoom';

function failRequests({ phone }) {
  jest.spyOn(phone.services.transport, 'request').mockRejectedValue(new RangeError('level=101'));
}

test('sync does not blame the storage for a RangeError', async () => {
  const office = await createTestRoom();
  failRequests(office);

  office.session.groups.updateSensorSettings(office.groupId, { occupancyTimeoutS: 60 });
  await office.waitForSync();

  expect(office.session.sync.getProgress(office.getDeviceId(office.lights[0])).cause).toBe(
    'unexpected',
  );
});

test('calibration does not blame the storage for a RangeError', async () => {
  const office = await createTestRoom();
  failRequests(office);

  await office.clock.resolvePromise(office.session.calibration.start(office.groupId));

  expect(office.session.calibration.run.cause).toBe('unexpected');
});

test('calibration names the storage when the disk is full', async () => {
  const office = await createTestRoom();
  office.phone.keyValueStore.beforeWrite = () => {
    throw new Error('No space left on device');
  };

  await office.clock.resolvePromise(office.session.calibration.start(office.groupId));

  expect(office.session.calibration.run.cause).toBe('storage');
});
