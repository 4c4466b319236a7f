import { planLightProgram } from '../../../src/domain/programs/lightProgram';
import { indexScenesByGroup } from '../../../src/domain/programs/sceneProgram';
import {
  createSampleLight,
  createSampleScene,
  createSampleTimer,
  createZoneData,
} from './sampleZone';

const CURVE = {
  id: 'office',
  enabled: true,
  points: [
    { time: '08:00', level: 90, cctK: 5000 },
    { time: '18:00', level: 30, cctK: 2700 },
  ],
};
const EMPTY_PROGRAM = { scenes: [], entries: [] };

function planProgram(records, lightFields = {}) {
  const data = createZoneData(records);
  return planLightProgram(
    { data, scenesByGroup: indexScenesByGroup(data) },
    createSampleLight(lightFields),
  );
}

test("without automatic control, a timer uses the scheduler's own action", () => {
  const program = planProgram({ timers: [createSampleTimer('07:00')] }, { isAutomatic: false });

  expect(program).toMatchObject({ scenes: [], entries: [{ action: 'on' }] });
});

test('under automatic control, on timers share one hidden scene', () => {
  const program = planProgram({ timers: [createSampleTimer('07:00'), createSampleTimer('13:00')] });

  expect(program.entries).toMatchObject([{ action: 'recall' }, { action: 'recall' }]);
  expect(program.scenes).toMatchObject([{ isOn: true, level: null }]);
});

test('opposite timers of a merge give one program, in whichever order a phone holds them', () => {
  const timers = ['on', 'off'].map((action) => createSampleTimer('07:00', { id: action, action }));
  const records = { circadian: [CURVE], timers };
  const light = { hasMotionInput: false };

  const reversed = planProgram({ ...records, timers: [...timers].reverse() }, light);

  expect(reversed).toEqual(planProgram(records, light));
});

test('hidden scenes have distinct 16-bit numbers above those of the user', () => {
  const numbers = [];
  for (let level = 0; level <= 100; level++) {
    const points = Array.from({ length: 77 }, (_, index) => ({
      time: `${10 + Math.floor(index / 40)}:${10 + (index % 40)}`,
      level,
      cctK: 2700 + index * 50,
    }));
    const { scenes } = planProgram({ circadian: [{ ...CURVE, points }] }, { isAutomatic: false });
    numbers.push(...scenes.map(({ sceneNumber }) => sceneNumber));
  }

  expect(new Set(numbers).size).toBe(101 * 77);
  expect(numbers.every((number) => number > 255 && number <= 0xffff)).toBe(true);
});

test("an off timer keeps the curve's turn-on level and colour temperature", () => {
  const timers = [createSampleTimer('20:00', { action: 'off' })];

  const { scenes } = planProgram({ timers, circadian: [CURVE] });

  expect(scenes.at(-1)).toMatchObject({ isOn: false, level: 30, cctK: 2700 });
});

test('a timer runs after a circadian point of the same minute', () => {
  const timers = [createSampleTimer('18:00', { action: 'off' })];

  const [, point, timer] = planProgram({ timers, circadian: [CURVE] }).entries;

  expect(timer.secondOfDay).toBeGreaterThan(point.secondOfDay);
});

test('a light in two groups of a scene takes the entry of its first group', () => {
  const entries = [
    { groupId: 'office', level: 40, cctK: 3000 },
    { groupId: 'hall', level: 70, cctK: 3000 },
  ];

  const { scenes } = planProgram(
    { scenes: [createSampleScene(1, { entries })] },
    { groupIds: ['hall', 'office'] },
  );

  expect(scenes[0]).toMatchObject({ source: 'scenes', level: 70 });
});

test('a timer whose scene a merge deleted plans nothing', () => {
  const timers = [createSampleTimer('07:00', { action: 'recall', sceneId: 'deleted' })];

  expect(planProgram({ timers })).toEqual(EMPTY_PROGRAM);
});

test.each(['canSchedule', 'canStoreScenes'])(
  'a light under automatic control runs no timer or curve without %s',
  (capability) => {
    const records = { timers: [createSampleTimer('07:00')], circadian: [CURVE] };

    expect(planProgram(records, { [capability]: false })).toEqual(EMPTY_PROGRAM);
  },
);

test.each([
  ['a dim button', true, {}, { hasDimButton: true }],
  ['a calibration', true, {}, { isCalibrated: true }],
  ['a scene', true, { scenes: [createSampleScene(1)] }, {}],
  ['a light that nothing can override', false, {}, {}],
  [
    'a scene without motion input',
    false,
    { scenes: [createSampleScene(1)] },
    { isAutomatic: false },
  ],
  [
    'a daily timer of its minute',
    false,
    { timers: [createSampleTimer('04:00')] },
    { hasDimButton: true },
  ],
])('for %s, the nightly return is planned: %s', (_, expected, records, lightFields) => {
  const { entries } = planProgram(records, lightFields);

  expect(entries.some(({ source }) => source === 'nightlyReturn')).toBe(expected);
});
