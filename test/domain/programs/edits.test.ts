import { saveCircadianProfile, suggestPoint } from '../../../src/domain/edits/circadianEdits';
import { createScene, findDefaultScene } from '../../../src/domain/edits/sceneEdits';
import { createTimer } from '../../../src/domain/edits/timerEdits';
import { createSampleScene, createSampleTimer, createZoneData } from './sampleZone';

const SCENES = [createSampleScene(1), createSampleScene(2), createSampleScene(3)];

function createDefaultChange(defaultSceneId) {
  return { type: 'updateZone', fields: { defaultSceneId } };
}

function createPoint(time, level = 50, cctK = 4000) {
  return { time, level, cctK };
}

describe('the default scene', () => {
  test('is the first scene that is created', () => {
    expect(createScene(createZoneData(), SCENES[0])).toContainEqual(createDefaultChange('scene1'));
  });

  test('stays when another scene is created', () => {
    const data = createZoneData({ scenes: [SCENES[0]], defaultSceneId: 'scene1' });

    expect(createScene(data, SCENES[1]).map(({ type }) => type)).toEqual(['put']);
  });

  test('is the oldest scene when the chosen one is deleted', () => {
    const data = createZoneData({ scenes: SCENES, defaultSceneId: 'deleted' });

    expect(findDefaultScene(data).id).toBe('scene1');
  });
});

test('a scene whose groups do not exist is refused', () => {
  const scene = createSampleScene(1, { entries: [{ groupId: 'deleted', level: 1, cctK: 3000 }] });

  expect(() => createScene(createZoneData(), scene)).toThrow('sceneWithoutGroups');
});

test.each([
  [{ weekdays: 0 }, 'timerWithoutWeekdays'],
  [{ groupIds: ['deleted'] }, 'recordNotFound'],
  [{ action: 'recall' }, 'timerWithoutTarget'],
  [{ groupIds: [] }, 'timerWithoutTarget'],
  [{ months: 0 }, 'timerWithoutMonths'],
  [{ sun: { event: 'sunset', offsetMinutes: 0 } }, 'sunTimerWithoutLocation'],
])('a timer with %j is refused', (fields, message) => {
  const draft = createSampleTimer('07:00', fields);

  expect(() => createTimer(createZoneData(), 'id', draft)).toThrow(message);
});

test('a curve is stored in order of time, in steps of 50 K', () => {
  const points = [createPoint('18:00', 50, 3333), createPoint('06:00')];

  const [{ record }] = saveCircadianProfile(createZoneData(), 'office', { enabled: true, points });

  expect(record.points).toEqual([createPoint('06:00'), createPoint('18:00', 50, 3350)]);
});

test.each([
  [['06:00'], 'circadianPointCount'],
  [Array.from({ length: 13 }, (_, index) => `${10 + index}:00`), 'circadianPointCount'],
  [['06:00', '09:00', '06:00'], 'duplicateCircadianTime'],
])('a curve with the times %j is refused', (times, code) => {
  const draft = { enabled: true, points: times.map((time) => createPoint(time)) };

  expect(() => saveCircadianProfile(createZoneData(), 'office', draft)).toThrow(code);
});

test('a suggested point lies on the curve, in its longest interval, across midnight too', () => {
  const points = [createPoint('05:00', 20), createPoint('12:00'), createPoint('19:00', 40)];

  expect(suggestPoint(points)).toEqual(createPoint('00:00', 30));
});
