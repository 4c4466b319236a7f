import { ModelId } from '../../../src/mesh/models';
import { ROOM_ID, SampleRoom, TELINK_MODEL_IDS } from './sampleRoom';

const DIM_BUTTON = { id: 'switch:2', button: 2, action: 'dimUp' } as const;

const createOffice = (fields = {}) => new SampleRoom('iecc2021', 'privateOffice', fields);
const createManualOnOffice = () =>
  createOffice({ turnOnMode: 'manual', turnOnLevel: 100 }).putButton({ action: 'toggle' });
const createManualOnRestroom = () =>
  new SampleRoom('iecc2021', 'restroom', { turnOnMode: 'manual' }).putButton({ action: 'toggle' });

describe('a group is not checked', () => {
  test('without a room type', () => {
    expect(createOffice({ roomType: null }).checkGroup()).toMatchObject({
      status: 'notChecked',
      findings: [{ fix: { type: 'navigate', screen: 'roomType' } }],
    });
  });

  test('while its lights have another app’s settings', () => {
    const room = createOffice().putDevice({ isManaged: false, sensors: [] });
    expect(room.checkGroup().status).toBe('notChecked');
  });

  test('without lights', () => {
    expect(createOffice().putDevice({ groupIds: [] }).checkGroup().status).toBe('notChecked');
  });

  test('while a bound switch has not confirmed its settings', () => {
    const check = createManualOnOffice().checkGroup({ isConfirmed: ({ id }) => id !== 'switch' });
    expect(check).toMatchObject({
      status: 'notChecked',
      findings: [{ reason: 'Waiting for 1 of 2 devices to confirm the settings.' }],
    });
  });
});

describe('a group is to be fixed', () => {
  test('without a motion sensor', () => {
    expect(createOffice().putDevice({ sensors: [] }).checkGroup().status).toBe('toFix');
  });

  test('when its only sensor has the motion trigger disabled', () => {
    expect(createOffice().putDevice({ disableMotion: true }).checkGroup().status).toBe('toFix');
  });

  test('when no sensor controls one of its lights', () => {
    expect(createOffice().checkGroup({ hasMotionControl: () => false }).status).toBe('toFix');
  });

  test('when it was left in Manual', () => {
    expect(createOffice().checkGroup({ getControlMode: () => 'manual' })).toMatchObject({
      status: 'toFix',
      findings: [{ fix: { type: 'returnToAuto' } }],
    });
  });

  test('when it is manual-on and its only button turns it off', () => {
    expect(createManualOnOffice().putButton({ action: 'off' }).checkGroup().status).toBe('toFix');
  });
});

describe('a group passes', () => {
  test('with a note when a timer switches on a manual-on room that may stay lit', () => {
    const room = new SampleRoom('iecc2021', 'corridor', { turnOnMode: 'manual' });
    room.putButton({ action: 'toggle' }).putTimer({ action: 'on' });
    expect(room.checkGroup().findings).toMatchObject([
      { status: 'passing', reason: 'A timer switches on this manual-on room.' },
    ]);
  });

  test('when it is manual-on at full level and has a switch', () => {
    expect(createManualOnOffice().checkGroup().findings).toEqual([]);
  });

  test('when the timer that would switch it on is disabled', () => {
    const room = createManualOnOffice().putTimer({ action: 'on', enabled: false });
    expect(room.checkGroup().findings).toEqual([]);
  });

  test('with a note while a scene has lowered its turn-on level', () => {
    const findSceneLevel = () => ({ level: 28, sceneName: 'Film' });

    expect(createOffice().checkGroup({ findSceneLevel })).toMatchObject({
      status: 'passing',
      findings: [{ reason: 'The scene “Film” has changed the turn-on level to 28%.' }],
    });
  });
});

test('the fix for an on timer with several groups keeps the other groups', () => {
  const room = createManualOnOffice().putTimer({ action: 'on', groupIds: [ROOM_ID, 'hall'] });

  expect(room.checkGroup().findings[0].fix.changes).toMatchObject([
    { fields: { groupIds: ['hall'] } },
  ]);
});

describe.each<[string, () => SampleRoom]>([
  ['an on timer in a manual-on room', () => createManualOnOffice().putTimer({ action: 'on' })],
  ['a timed scene in a manual-on room', () => createManualOnOffice().putTimedScene(30)],
  ['a circadian rhythm in a manual-on room', () => createManualOnOffice().putCircadian(30)],
  [
    'an on timer of another group that holds a manual-on room’s light',
    () =>
      createManualOnOffice()
        .putDevice({ groupIds: [ROOM_ID, 'floor'] })
        .putTimer({ action: 'on', groupIds: ['floor'] }),
  ],
  [
    'a scene button above the turn-on limit',
    () =>
      createOffice()
        .putTimedScene(71)
        .putTimer({ action: 'off' })
        .putButton({ targetType: 'scene', targetId: 'scene', action: 'recall' }),
  ],
  [
    'a circadian point above the turn-on limit',
    () => createOffice().putCircadian(71, ['06:00', '19:00']),
  ],
  ['an on timer in a room with automatic off', () => createOffice().putTimer({ action: 'on' })],
  ['a timed scene in a room with automatic off', () => createOffice().putTimedScene(30)],
  ['a circadian point in working hours', () => createOffice().putCircadian(30)],
  ['a dim button in an office', () => createOffice().putButton(DIM_BUTTON)],
  ['a dim button in a manual-on restroom', () => createManualOnRestroom().putButton(DIM_BUTTON)],
  [
    'a dim button on a light that has no scheduler',
    () =>
      createOffice()
        .putDevice({}, [ModelId.lightnessServer, ModelId.lcServer])
        .putButton({ action: 'dimDown' }),
  ],
])('%s', (_title, createRoom) => {
  test('is to be fixed', () => {
    expect(createRoom().checkGroup().status).toBe('toFix');
  });

  test('passes after its fix', () => {
    expect(createRoom().applyFirstFix().checkGroup().findings).toEqual([]);
  });
});

test('a dim button leaves a room not checked where the code may not ask for automatic off', () => {
  const room = new SampleRoom('iecc2021', 'other').putButton(DIM_BUTTON);

  expect(room.checkGroup().status).toBe('notChecked');
});

test('a manual-on room with a Telink light is to be fixed', () => {
  const { findings } = createManualOnOffice().putDevice({}, TELINK_MODEL_IDS).checkGroup();

  expect(findings[0]).toMatchObject({
    status: 'toFix',
    reason: expect.stringContaining('no manual-on'),
  });
});

test.each([
  ['a dim button', () => createOffice().putButton({ action: 'dimUp' })],
  ['a bright circadian point', () => createOffice().putCircadian(100)],
])('%s is no finding for a Telink light, which ignores it', (_title, createRoom) => {
  const { findings } = createRoom().putDevice({}, TELINK_MODEL_IDS).checkGroup();

  expect(findings).toMatchObject([
    { status: 'passing', reason: expect.stringContaining('basic motion control') },
  ]);
});

test('the fix for a timed scene of one room turns the timer off, and keeps the scene', () => {
  const { data } = createOffice().putTimedScene(30).applyFirstFix();

  expect([...data.timers.values()]).toMatchObject([{ enabled: false }]);
  expect(data.scenes.get('scene')?.entries).toHaveLength(1);
});
