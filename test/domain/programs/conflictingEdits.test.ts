import { createScene, editScene } from '../../../src/domain/edits/sceneEdits';
import { createTimer, editTimer } from '../../../src/domain/edits/timerEdits';
import { ModelId } from '../../../src/mesh/models';
import { createSampleScene, createSampleTimer, createZoneData } from './sampleZone';

const [MONDAY, TUESDAY] = [0b01, 0b10];
const OFF_TIMER = createSampleTimer('18:00', { id: 'off', action: 'off', weekdays: MONDAY });
const ON_TIMER = createSampleTimer('18:00', { id: 'on' });
const RECALL = { sceneId: 'scene1', action: 'recall' };

function createEntries(level, groupId = 'office') {
  return [{ groupId, level, cctK: 3000 }];
}

test('opposite timers of one minute are accepted in different months', () => {
  const data = createZoneData({ timers: [{ ...OFF_TIMER, months: 0b01 }] });

  expect(createTimer(data, 'new', { ...ON_TIMER, months: 0b10 })).toHaveLength(1);
});

test('opposite timers of one sun event are refused, whatever their unused times', () => {
  const sun = { event: 'sunset', offsetMinutes: 0 };
  const zone = { location: { latitude: 50, longitude: 0 } };
  const data = { ...createZoneData({ timers: [{ ...OFF_TIMER, sun }] }), zone };

  expect(() => createTimer(data, 'new', { ...ON_TIMER, time: '07:00', sun })).toThrow(
    'conflictingTimers',
  );
});

describe('beside an off timer, a timer of the same minute', () => {
  const data = createZoneData({ scenes: [createSampleScene(1)], timers: [OFF_TIMER] });

  test.each([
    ['switches the group on', {}],
    ['recalls a scene that lights the group', RECALL],
    ['switches several groups on, the group among them', { groupIds: ['hall', 'office'] }],
  ])('that %s is refused', (_effect, fields) => {
    expect(() => createTimer(data, 'new', { ...ON_TIMER, ...fields })).toThrow('conflictingTimers');
  });

  test.each([
    ['runs on other days', { weekdays: TUESDAY }],
    ['is disabled', { enabled: false }],
    ['switches another group on', { groupIds: ['hall'] }],
    ['also switches off', { action: 'off' }],
  ])('that %s is accepted', (_effect, fields) => {
    expect(createTimer(data, 'new', { ...ON_TIMER, ...fields })).toHaveLength(1);
  });

  test('that switches on another group with a light in common is refused', () => {
    const composition = { elements: [{ sigModelIds: [ModelId.onOffServer], vendorModelIds: [] }] };
    const light = {
      type: 'fixture',
      groupIds: ['office', 'hall'],
      elementIndexes: [0],
      node: { unicastAddress: 1, composition },
    };
    const shared = { ...data, devices: new Map([['light', light]]) };

    expect(() => createTimer(shared, 'new', { ...ON_TIMER, groupIds: ['hall'] })).toThrow(
      'conflictingTimers',
    );
  });
});

describe('beside a scene timer, a timer of the same minute for another lit scene', () => {
  function createSecondTimer(entries) {
    const scenes = [
      createSampleScene(1, { entries: createEntries(50) }),
      createSampleScene(2, { entries }),
    ];
    const data = createZoneData({ scenes, timers: [{ ...ON_TIMER, ...RECALL }] });
    return createTimer(data, 'new', { ...ON_TIMER, ...RECALL, sceneId: 'scene2' });
  }

  test('is refused if that gives the group another level', () => {
    expect(() => createSecondTimer(createEntries(80))).toThrow('conflictingTimers');
  });

  test('is accepted if that gives the group the same light', () => {
    expect(createSecondTimer(createEntries(50))).toHaveLength(1);
  });
});

test('enabling an opposite timer is refused', () => {
  const data = createZoneData({ timers: [OFF_TIMER, { ...ON_TIMER, enabled: false }] });

  expect(() => editTimer(data, 'on', { enabled: true })).toThrow('conflictingTimers');
});

test('a scene edit that makes its timer the opposite of another is refused', () => {
  const scene = createSampleScene(1, { entries: createEntries(0) });
  const data = createZoneData({ scenes: [scene], timers: [OFF_TIMER, { ...ON_TIMER, ...RECALL }] });

  expect(() => editScene(data, scene.id, { ...scene, entries: createEntries(50) })).toThrow(
    'conflictingTimers',
  );
});

test('opposite timers that the zone already has can be edited', () => {
  const data = createZoneData({ timers: [OFF_TIMER, ON_TIMER] });

  expect(editTimer(data, 'on', { weekdays: MONDAY | TUESDAY })).toHaveLength(1);
});

describe('with a scene whose groups have been deleted', () => {
  const scenes = [createSampleScene(1, { entries: createEntries(50, 'deleted') })];
  const timer = { ...ON_TIMER, ...RECALL };

  test('a new timer is refused', () => {
    expect(() => createTimer(createZoneData({ scenes }), 'new', timer)).toThrow(
      'timerForEmptyScene',
    );
  });

  test('its timer can be disabled', () => {
    expect(
      editTimer(createZoneData({ scenes, timers: [timer] }), 'on', { enabled: false }),
    ).toHaveLength(1);
  });
});

describe('a scene name', () => {
  const evening = createSampleScene(1, { name: 'Evening' });

  test('that another scene has, in any case, is refused', () => {
    const scene = createSampleScene(2, { name: ' evening' });

    expect(() => createScene(createZoneData({ scenes: [evening] }), scene)).toThrow(
      'duplicateSceneName',
    );
  });

  test('cannot be changed to that of another scene', () => {
    const data = createZoneData({ scenes: [evening, createSampleScene(2)] });

    expect(() => editScene(data, 'scene2', evening)).toThrow('duplicateSceneName');
  });

  test('that two scenes already have does not block their edits', () => {
    const data = createZoneData({ scenes: [evening, createSampleScene(2, { name: 'Evening' })] });

    expect(editScene(data, 'scene2', { name: 'Evening', entries: createEntries(10) })).toHaveLength(
      1,
    );
  });
});
