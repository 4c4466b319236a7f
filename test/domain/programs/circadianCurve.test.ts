import {
  getCurveValue,
  listCurveSteps,
  listCurveVertices,
} from '../../../src/domain/programs/circadianCurve';

const POINTS = [
  { time: '06:00', level: 20, cctK: 3000 },
  { time: '14:00', level: 100, cctK: 5000 },
];

test('without automatic control, the lights fade from point to point', () => {
  expect(getCurveValue(listCurveSteps(POINTS, false), 10 * 60)).toEqual({ level: 60, cctK: 4000 });
});

test('under automatic control, the lights hold a point until the next', () => {
  expect(getCurveValue(listCurveSteps(POINTS, true), 13 * 60)).toEqual({ level: 20, cctK: 3000 });
});

test('an interval longer than the longest fade starts with a hold', () => {
  const [overnight] = listCurveSteps(POINTS, false);

  expect(overnight).toMatchObject({ startMinute: 19 * 60 + 40, fadeS: 620 * 60 });
});

test.each([
  ['06:07', 7],
  ['06:19', 10],
  ['07:25', 80],
])('the fade from 06:00 to a point at %s takes an encodable %i min', (time, expectedMinutes) => {
  const [, step] = listCurveSteps([POINTS[0], { ...POINTS[1], time }], false);

  expect(step.fadeS).toBe(expectedMinutes * 60);
});

test.each([true, false])('the drawn curve wraps midnight (isAutomatic: %p)', (isAutomatic) => {
  const vertices = listCurveVertices(listCurveSteps(POINTS, isAutomatic));

  expect(vertices.at(-1)).toEqual({ ...vertices[0], minuteOfDay: 1440 });
});

test('under automatic control, a step is drawn with a vertex on each side', () => {
  const levels = listCurveVertices(listCurveSteps(POINTS, true)).map(({ level }) => level);

  expect(levels).toEqual([100, 100, 20, 20, 100, 100]);
});
