import { ModelId } from '../../../src/mesh/models';
import { SampleRoom, TELINK_MODEL_IDS } from './sampleRoom';

const LONDON = { latitude: 51.5, longitude: -0.1 };

function createClassroom(turnOnLevel: number, occupancyTimeoutS: number) {
  return new SampleRoom('iecc2021', 'classroom', {
    afterHours: { turnOnLevel, occupancyTimeoutS },
  });
}

function createYard(fields = {}) {
  const yard = new SampleRoom('iecc2021', 'outdoor', fields);
  yard.data.zone.location = LONDON;
  return yard;
}

describe('after hours', () => {
  test('a passing room states both sets of settings', () => {
    const { status, findings } = createClassroom(40, 300).checkGroup();

    expect(status).toBe('passing');
    expect(findings[0].reason).toContain(
      'Working hours: 70% for 15 min. After hours: 40% for 5 min.',
    );
  });

  test.each([
    ['level', 71, 300],
    ['timeout', 40, 1800],
  ])('a %s past the limit is to be fixed, and its fix passes', (_, level, timeoutS) => {
    const room = createClassroom(level, timeoutS);

    expect(room.checkGroup().findings[0]).toMatchObject({
      status: 'toFix',
      reason: expect.stringMatching(/^After hours: /),
    });
    expect(room.applyFirstFix().checkGroup()).toMatchObject({
      status: 'passing',
      group: { turnOnLevel: 70, occupancyTimeoutS: 900 },
    });
  });

  test('the level of a manual-on room counts, since closing switches it on', () => {
    const afterHours = { turnOnLevel: 100, occupancyTimeoutS: 300 };
    const room = new SampleRoom('iecc2021', 'classroom', { turnOnMode: 'manual', afterHours });

    expect(room.putButton({ action: 'on' }).checkGroup().status).toBe('toFix');
  });

  test('a light with Telink’s controller is said to keep the working settings', () => {
    const { findings } = createClassroom(40, 300).putDevice({}, TELINK_MODEL_IDS).checkGroup();

    expect(findings.at(-1)?.reason).toContain('will keep the working ones');
  });
});

describe('an outdoor room', () => {
  test('passes on its preset, also without a motion sensor', () => {
    expect(createYard().putDevice({ sensors: [] }).checkGroup().status).toBe('passing');
  });

  test('is to be fixed without dusk to dawn, and its fix passes', () => {
    const yard = createYard({ duskToDawn: undefined });

    expect(yard.checkGroup().status).toBe('toFix');
    expect(yard.applyFirstFix().checkGroup().status).toBe('passing');
  });

  test.each([
    ['location', new SampleRoom('iecc2021', 'outdoor')],
    ['keep time', createYard().putDevice({}, [ModelId.lightnessServer])],
    [
      'light sensor',
      createYard({ duskToDawn: { method: 'lightSensor', nightLevel: 50, hasMotionBoost: false } }),
    ],
  ])('is to be fixed for a reason that names “%s”', (cause, yard) => {
    expect(yard.checkGroup().findings).toMatchObject([
      { status: 'toFix', reason: expect.stringContaining(cause) },
    ]);
  });

  test('is not checked until its lights have confirmed', () => {
    expect(createYard().checkGroup({ isConfirmed: () => false }).status).toBe('notChecked');
  });
});
