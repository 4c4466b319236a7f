import { createTestRoom, HOUR_MS, MINUTE_MS } from '../../support/testRoom';

async function createBatteryRoom() {
  const office = await createTestRoom({ kinds: ['fixture', 'batteryCeilingSensor'] });
  await office.clock.advanceTime(HOUR_MS);
  return { ...office, sensor: office.nodes[1] };
}

it('reads the battery level of a sensor that wakes and reports', async () => {
  const { session, clock, sensor, getDeviceId } = await createBatteryRoom();
  sensor.setBatteryPct(9);

  sensor.wake();
  sensor.triggerMotion();
  await clock.advanceTime(5000);

  expect(session.devices.getStatus(getDeviceId(sensor)).batteryPct).toBe(9);
});

it('reads the battery once while a sensor keeps reporting', async () => {
  const { phone, clock, sensor, room } = await createBatteryRoom();
  const { sentMessages } = phone.fakeTransport;
  sentMessages.length = 0;

  sensor.wake();
  room.setOccupied(true);
  await clock.advanceTime(10 * MINUTE_MS);

  expect(sentMessages.filter(({ opcode }) => opcode === 'BATTERY_GET')).toHaveLength(1);
});
