// A room's settings reach another room's lights through a profile or a template, with the phone away.
import type { SensorSettings } from '../../src/domain/records/schemas';
import { applyTemplate } from '../../src/domain/templates/applyTemplate';
import { createTemplate } from '../../src/domain/templates/template';
import { encodeTemplateFile } from '../../src/files/templateFile';
import { runStepsSync } from '../../src/runtime/steps';
import { parseFile } from '../files/sampleFiles';
import { DataPhone } from '../support/DataPhone';
import {
  createTestRoom,
  getTimeMs,
  MINUTE_MS,
  TIMEOUT_S,
  UNTIL_VACANT_MS,
} from '../support/testRoom';
import { createTestSite } from '../support/testSite';

type RoomOptions = Parameters<typeof createTestRoom>[0];
type TestRoom = Awaited<ReturnType<typeof createTestRoom>>;

const TELINK: RoomOptions = { kinds: ['twoElementFixture'], nodeOptions: { firmware: 'telink' } };

function copyByProfile({ session, groupId }: TestRoom, settings: Partial<SensorSettings>) {
  const sourceId = session.groups.create('Source');
  session.groups.updateSensorSettings(sourceId, settings);
  session.profiles.apply(session.profiles.saveRoom(sourceId, 'Standard'), [groupId]);
}

function copyByTemplate({ session }: TestRoom, settings: Partial<SensorSettings>) {
  const source = DataPhone.createWithZone();
  source.addGroup('Office', settings);
  const header = { id: 'template', name: 'Standard', createdAt: 0 };
  const bytes = runStepsSync(encodeTemplateFile(createTemplate(source.data, header)));
  const { document, random } = session.context;
  runStepsSync(applyTemplate(parseFile(bytes).template, document, { random, timeMs: 0 }));
}

describe.each([
  ['profile', copyByProfile],
  ['template', copyByTemplate],
])('a %s carries', (_name, copySettings) => {
  async function createRoom(settings: Partial<SensorSettings>, options: RoomOptions = {}) {
    const office = await createTestRoom({ transport: 'ble', kinds: ['fixture'], ...options });
    copySettings(office, { occupancyTimeoutS: TIMEOUT_S, ...settings });
    await office.waitForSync();
    await office.clock.advanceTime(UNTIL_VACANT_MS);
    return {
      ...office,
      async getLevelAfterMotion(durationMs: number) {
        await office.disconnectPhone();
        office.room.triggerMotion();
        await office.clock.advanceTime(durationMs);
        return office.getLevels()[0];
      },
    };
  }

  test('the fade-on time', async () => {
    const office = await createRoom({ fadeOnS: 20 });
    expect(await office.getLevelAfterMotion(10_000)).toBeCloseTo(50, -1);
  });

  test('the fade-off time', async () => {
    const office = await createRoom({ fadeOffS: 30 });
    expect(await office.getLevelAfterMotion((TIMEOUT_S + 16) * 1000)).toBeCloseTo(50, -1);
  });

  test.each([
    ['standard', undefined],
    ['Telink', TELINK],
  ])('the timeout and the low-end trim to a %s light', async (_firmware, options) => {
    const settings = { occupancyTimeoutS: 60, vacancyLevel: 5, lowEndTrim: 20 };
    const office = await createRoom(settings, options);
    expect(await office.getLevelAfterMotion(2 * MINUTE_MS)).toBe(20);
  });

  test('the state when power returns', async () => {
    const office = await createRoom({ powerUp: 'on' }, { kinds: ['fixtureWithoutSensor'] });
    office.session.lights.setLevel({ type: 'group', id: office.groupId }, 0);
    await office.clock.advanceTime(3000);
    await office.disconnectPhone();

    office.lights[0].cutPower();
    office.lights[0].restorePower();
    await office.clock.advanceTime(3000);

    expect(office.getLevels()[0]).toBeGreaterThan(0);
  });

  test('the after-hours level', async () => {
    const office = await createRoom({ afterHours: { turnOnLevel: 40, occupancyTimeoutS: 120 } });
    await office.disconnectPhone();
    await office.advanceTo(getTimeMs(0, '22:00'));

    office.room.triggerMotion();
    await office.clock.advanceTime(5000);

    expect(office.getLevels()).toEqual([40]);
  });

  test('dusk to dawn', async () => {
    const duskToDawn = { method: 'sun', nightLevel: 50, hasMotionBoost: false } as const;
    const yard = await createRoom({ duskToDawn }, { timeZone: 'Europe/London' });
    await yard.disconnectPhone();
    await yard.advanceTo(getTimeMs(0, '22:00'));
    expect(yard.getLevels()).toEqual([50]);
  });

  test('the lux target, which holds once the room is calibrated', async () => {
    const office = await createRoom({ luxTarget: { lux: 300 } });
    await office.clock.resolvePromise(office.session.calibration.start(office.groupId));
    office.session.calibration.accept();
    await office.waitForSync();
    office.room.setDaylight(150);

    await office.getLevelAfterMotion(4 * MINUTE_MS);

    expect(Math.round(office.room.getLux())).toBe(300);
  });
});

test('a profile made from a room type leaves a Telink light dark after a power cut', async () => {
  const site = createTestSite({ transport: 'ble' });
  const phone = site.createPhoneWithZone();
  const { session } = phone;
  const groupId = session.groups.create('Office');
  session.profiles.apply(session.profiles.create('Corridor', 'corridor'), [groupId]);
  const light = site.mesh.addNode('twoElementFixture', { firmware: 'telink', room: 'Office' });
  await site.addDevices(phone, [light], groupId);
  await site.disconnectPhone(phone);

  light.cutPower();
  light.restorePower();
  await site.clock.advanceTime(MINUTE_MS);

  expect(light.getLight().level).toBe(0);
});

test.each([
  ['On button stops no Telink light’s timeout', 1, 'twoElementFixture', { firmware: 'telink' }],
  ['dim button stops no timeout in a room with sensors', 3, 'fixture', {}],
] as const)('a layout’s standard %s', async (_name, button, kind, nodeOptions) => {
  const source = await createTestRoom({
    transport: 'ble',
    kinds: ['fixtureWithoutSensor', 'wallSwitch'],
  });
  const { session, site, phone, groupId, clock } = source;
  const entries = [{ groupId, level: 28, cctK: 3000 }];
  session.switches.bind({
    switchDeviceId: source.getDeviceId(source.nodes[1]),
    button: 4,
    action: 'recall',
    targetType: 'scene',
    targetId: session.scenes.create({ name: 'Film', roomId: groupId, entries }),
  });
  const roomId = session.groups.create('102');
  const light = site.mesh.addNode(kind, { ...nodeOptions, room: '102' });
  const keypad = site.mesh.addNode('wallSwitch', { room: '102' });
  await site.addDevices(phone, [light, keypad], roomId);
  session.profiles.apply(session.profiles.saveRoom(groupId, 'Classroom'), [roomId]);
  expect(session.profiles.compareRoom(session.data.groups.get(roomId)).differences).toEqual([]);
  await source.disconnectPhone();
  site.mesh.getRoom('102').triggerMotion();
  await clock.advanceTime(5000);
  expect(light.getLight().level).toBeGreaterThan(0);

  keypad.pressButton(button);
  await clock.advanceTime(2 * UNTIL_VACANT_MS);

  expect(light.getLight().level).toBe(0);
});
