import { createTestRoom } from '../../support/testRoom';

it('shows a dark light as off as soon as its scene has been stored', async () => {
  const { session, clock, lights, getDeviceId, createScene, waitForSync } = await createTestRoom();

  createScene(30, 2700);
  await clock.waitUntil(() => lights[0].getLight().level === 30);
  await waitForSync();

  expect(lights.map((light) => session.live.getDevice(getDeviceId(light)))).toMatchObject([
    { level: 0, cctK: 4000 },
    { level: 0, cctK: 4000 },
  ]);
});
