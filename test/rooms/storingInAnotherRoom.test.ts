import { waitFor } from '../../src/runtime/clock';
import { createTestRoom } from '../support/testRoom';

const SCENE_COUNT = 12;
const MAX_WAIT_MS = 10_000;

/** Returns the office, once the lights of a hall have begun to store their scenes. */
async function createOfficeBesideStoringHall(hallLightCount = 20) {
  const office = await createTestRoom();
  const { site, phone, session, clock } = office;
  const hallLights = Array.from({ length: hallLightCount }, () =>
    site.mesh.addNode('fixture', { room: 'Hall' }),
  );
  const hallId = await site.commissionGroup(phone, 'Hall', hallLights);
  for (let index = 1; index <= SCENE_COUNT; index++) {
    const entries = [{ groupId: hallId, level: index * 5, cctK: 3000 }];
    session.scenes.create({ name: `Hall ${index}`, entries });
  }
  await clock.waitUntil(() => session.context.storingSlots.lightCount >= 20);
  return { ...office, hallId };
}

/** Gives the office's lights a scene to store too. */
function requestStoring({ clock, createScene }) {
  createScene(40);
  return waitFor(clock, 1000);
}

test.each([
  [
    'a walk test',
    async (office) => {
      await requestStoring(office);
      await office.session.walkTest.start(office.groupId);
    },
  ],
  ['a new scene and its recall', (office) => office.session.scenes.recall(office.createScene(40))],
  [
    'adding a light with a scene',
    ({ site, session, groupId, clock, createScene }) => {
      createScene(40);
      const { uuid } = site.mesh.addNode('fixture', { room: 'Office' });
      session.addQueue.add([{ uuid, typeHint: null }], { groupId });
      return pollUntil(clock, () => session.addQueue.getItem(uuid)?.state === 'active');
    },
  ],
  [
    'a preview',
    async (office) => {
      const { session, groupId, clock, getLevels } = office;
      await requestStoring(office);
      session.scenes.previewEntry({ groupId, level: 25, cctK: 3000 });
      return pollUntil(clock, () => getLevels()[0] === 25);
    },
  ],
  [
    'the start of a calibration',
    async (office) => {
      const { session, groupId, clock } = office;
      await requestStoring(office);
      void session.calibration.start(groupId);
      return pollUntil(clock, () => session.calibration.run.readings.length > 0);
    },
  ],
  ['a walk test of the hall itself', ({ session, hallId }) => session.walkTest.start(hallId)],
])('%s does not wait for the lights that wait to store', async (_, runAction) => {
  const office = await createOfficeBesideStoringHall();
  const { clock, session } = office;
  const startMs = clock.getTimeMs();

  await clock.resolvePromise(runAction(office));

  expect(clock.getTimeMs() - startMs).toBeLessThan(MAX_WAIT_MS);
  expect(session.sync.counts.waiting).toBeGreaterThan(10);
});

test('a plain edit does not wait for more lights than the sync engine has passes', async () => {
  const { session, groupId, clock, lights, getDeviceId } = await createOfficeBesideStoringHall(45);
  const startMs = clock.getTimeMs();

  session.groups.updateSensorSettings(groupId, { highEndTrim: 80 });
  await clock.resolvePromise(session.sync.waitForDevices(lights.map(getDeviceId)));

  expect(clock.getTimeMs() - startMs).toBeLessThan(MAX_WAIT_MS);
});

/** Unlike `clock.waitUntil`, leaves advancing the clock to the caller. */
function pollUntil(clock, condition: () => boolean) {
  return new Promise<void>((resolve) => {
    const check = () => (condition() ? resolve() : clock.startTimer(100, check));
    check();
  });
}
