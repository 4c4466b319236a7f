import {
  createOccupiedRoom,
  createTestRoom,
  getTimeMs,
  HOUR_MS,
  recallScene,
} from '../support/testRoom';

const POINTS = [
  { time: '11:00', level: 20, cctK: 3000 },
  { time: '15:00', level: 100, cctK: 5000 },
  { time: '20:00', level: 20, cctK: 3000 },
];

async function preview({ session, groupId, clock }, entry = { level: 5, cctK: 6500 }) {
  session.scenes.previewEntry({ groupId, ...entry });
  await clock.advanceTime(3000);
}

describe.each([
  [
    'a preview',
    async (office) => {
      await preview(office);
      await office.clock.resolvePromise(office.session.scenes.endPreview());
    },
  ],
  [
    'a save',
    async (office) => {
      office.createScene(5, 6500);
      await office.waitForSync();
    },
  ],
])('after %s, a room in mid-fade', (_, runOperation) => {
  /** Runs the operation at 17:00, while the room fades from 100% at 15:00 to 20% at 20:00. */
  async function createFadingRoom() {
    const office = await createTestRoom({ transport: 'ble', kinds: ['fixtureWithoutSensor'] });
    office.session.circadian.save(office.groupId, { enabled: true, points: POINTS });
    await office.disconnectPhone();
    await office.advanceTo(getTimeMs(0, '17:00'));
    const phone = await office.restartPhone();
    const { session } = phone;
    await runOperation({
      ...office,
      session,
      waitForSync: () => office.site.waitForSync(phone),
      createScene: (level, cctK) =>
        session.scenes.create({ name: 'Low', entries: [{ groupId: office.groupId, level, cctK }] }),
    });
    phone.kill();
    return office;
  }

  test('is where its fade was', async () => {
    const office = await createFadingRoom();

    expect(office.getLevels()[0]).toBeCloseTo(68, -0.5);
  });

  test('continues its fade', async () => {
    const office = await createFadingRoom();

    await office.clock.advanceTime(2 * HOUR_MS);

    expect(office.getLevels()[0]).toBeCloseTo(36, -0.5);
    expect(office.getLights()[0].cctK).toBeCloseTo(3400, -2);
  });
});

test("a sensor room continues its default curve's fade from cool to warm after a preview", async () => {
  const office = await createTestRoom({ transport: 'ble', kinds: ['fixture'] });
  const { session, groupId, clock } = office;
  session.circadian.setEnabled(groupId, true);
  await office.disconnectPhone();
  await office.advanceTo(getTimeMs(1, '10:00'));
  const morningCctK = office.getLights()[0].cctK;
  await office.advanceTo(getTimeMs(1, '12:00'));
  const noonCctK = office.getLights()[0].cctK;
  expect(noonCctK).toBeLessThan(morningCctK - 200);
  const phone = await office.restartPhone();

  await preview({ ...office, session: phone.session });
  await clock.resolvePromise(phone.session.scenes.endPreview());
  phone.kill();
  await office.advanceTo(getTimeMs(1, '14:00'));

  expect(office.getLights()[0].cctK).toBeCloseTo(noonCctK - (morningCctK - noonCctK), -2);
});

describe.each(['fixture', 'fixtureWithoutSensor'] as const)('a %s', (kind) => {
  async function createRoomShowingScene() {
    const office = await createOccupiedRoom({ transport: 'ble', kinds: [kind] });
    const shownId = office.createScene(40, 3000, 'Shown');
    const otherId = office.createScene(80, 3500, 'Other');
    await office.waitForSync();
    await recallScene(office, shownId);
    const editScene = async (sceneId: string, name: string) => {
      const entry = { level: 60, cctK: 5000 };
      await preview(office, entry);
      office.session.scenes.edit(sceneId, {
        name,
        entries: [{ groupId: office.groupId, ...entry }],
      });
      await office.clock.advanceTime(30_000);
    };
    return { office, shownId, otherId, editScene };
  }

  test('takes the new value of the scene that it shows', async () => {
    const { office, shownId, editScene } = await createRoomShowingScene();

    await editScene(shownId, 'Shown');

    expect(office.getLights()).toMatchObject([{ level: 60, cctK: 5000 }]);
  });

  test('keeps its scene when another is saved', async () => {
    const { office, otherId, editScene } = await createRoomShowingScene();

    await editScene(otherId, 'Other');

    expect(office.getLights()).toMatchObject([{ level: 40, cctK: 3000 }]);
  });
});
