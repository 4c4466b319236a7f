import fc from 'fast-check';

import {
  type EnergyCode,
  energyCodeSchema,
  type Group,
  type RoomType,
  roomTypeSchema,
} from '../../../src/domain/records/schemas';
import { ModelId } from '../../../src/mesh/models';
import { SampleRoom } from './sampleRoom';

type Settings = Partial<Group>;
type RuleCase = [EnergyCode, section: string, RoomType, atLimit: Settings, pastLimit: Settings];

const ON_TIMER = { id: 'on', time: '06:00', action: 'on' } as const;
const AT_20_MIN = { occupancyTimeoutS: 1200, dimmedDurationS: 0 };
const PAST_20_MIN = { occupancyTimeoutS: 1201, dimmedDurationS: 0 };

const INDOOR_ROOM_TYPES = roomTypeSchema.exclude(['outdoor']).options;

const RULE_CASES: RuleCase[] = [
  ['iecc2021', 'C405.2.1.1', 'restroom', AT_20_MIN, PAST_20_MIN],
  ['iecc2021', 'C405.2.1.1', 'classroom', { vacancyLevel: 0 }, { vacancyLevel: 1 }],
  ['iecc2021', 'C405.2.1.1', 'privateOffice', { turnOnLevel: 70 }, { turnOnLevel: 71 }],
  ['iecc2021', 'C405.2.1.2', 'warehouseAisle', { vacancyLevel: 70 }, { vacancyLevel: 71 }],
  ['iecc2021', 'C405.2.1.3', 'openOffice', { vacancyLevel: 44 }, { vacancyLevel: 45 }],
  ['iecc2021', 'C405.2.1.4', 'corridor', { vacancyLevel: 70 }, { vacancyLevel: 71 }],
  ['iecc2021', 'C405.2.1.4', 'corridor', AT_20_MIN, PAST_20_MIN],
  ['ashrae901', '9.4.1.1(b), (c)', 'privateOffice', { turnOnLevel: 70 }, { turnOnLevel: 71 }],
  ['ashrae901', '9.4.1.1(g)', 'corridor', { vacancyLevel: 70 }, { vacancyLevel: 71 }],
  ['ashrae901', '9.4.1.1(h)', 'storage', AT_20_MIN, PAST_20_MIN],
  ['title24', '130.1(c)', 'conferenceRoom', AT_20_MIN, PAST_20_MIN],
  ['title24', '130.1(c)', 'stairwell', { vacancyLevel: 70 }, { vacancyLevel: 71 }],
  ['title24', '130.1(c)5', 'classroom', { turnOnLevel: 80 }, { turnOnLevel: 100 }],
  ['title24', '130.1(c)6A', 'warehouseAisle', { vacancyLevel: 70 }, { vacancyLevel: 71 }],
];

describe.each(RULE_CASES)('%s %s in a %s', (code, section, roomType, atLimit, pastLimit) => {
  const createRoom = (settings: Settings) => {
    const room = new SampleRoom(code, roomType, settings);
    const mayStayDimmed = (atLimit.vacancyLevel ?? 0) > 0;
    return mayStayDimmed ? room.putTimer({ action: 'off' }).putTimer(ON_TIMER) : room;
  };

  test(`passes with ${JSON.stringify(atLimit)}`, () => {
    expect(createRoom(atLimit).checkGroup().findings).toEqual([]);
  });

  test(`is to be fixed with ${JSON.stringify(pastLimit)}`, () => {
    expect(createRoom(pastLimit).checkGroup().findings).toMatchObject([
      { status: 'toFix', section },
    ]);
  });
});

describe.each([
  ['iecc2021', 'C405.2.1.3', 'openOffice', 'toFix'],
  ['iecc2021', 'C405.2.2', 'warehouseAisle', 'notChecked'],
  ['ashrae901', '9.4.1.1(i)', 'corridor', 'toFix'],
  ['title24', '130.1(c)', 'warehouseAisle', 'notChecked'],
] as const)('%s %s in a %s that stays dimmed', (code, section, roomType, status) => {
  const createRoomWithoutOnTimer = (weekdays: number) =>
    new SampleRoom(code, roomType, { vacancyLevel: 20 }).putTimer({ action: 'off', weekdays });
  const createRoom = (weekdays: number) => createRoomWithoutOnTimer(weekdays).putTimer(ON_TIMER);

  test('passes with an off timer on every day', () => {
    expect(createRoom(0x7f).checkGroup().status).toBe('passing');
  });

  test('does not pass with an off timer that skips a month', () => {
    const room = createRoom(0x7f).putTimer({ action: 'off', months: 0x7ff });

    expect(room.checkGroup().findings).toMatchObject([{ status, section }]);
  });

  test('does not pass with only an off timer, which leaves the vacancy level', () => {
    expect(createRoomWithoutOnTimer(0x7f).checkGroup().findings).toMatchObject([
      { status, section },
    ]);
  });

  test('does not pass with a light that has no scheduler', () => {
    const room = createRoom(0x7f).putDevice({}, [ModelId.lightnessServer, ModelId.lcServer]);
    expect(room.checkGroup().findings).toMatchObject([{ status, section }]);
  });

  test('does not pass when the off timer skips the weekend', () => {
    expect(createRoom(0x1f).checkGroup().findings).toMatchObject([{ status, section }]);
  });
});

describe.each(energyCodeSchema.options)('under %s', (code) => {
  test.each(INDOOR_ROOM_TYPES)('the preset of %s passes', (roomType) => {
    expect(new SampleRoom(code, roomType).checkGroup().findings).toEqual([]);
  });
});

test('counts the fades towards the time until off', () => {
  const room = new SampleRoom('iecc2021', 'restroom', { ...AT_20_MIN, fadeOnS: 1, fadeOffS: 10 });
  expect(room.checkGroup().findings[0].reason).toContain('20 min 11 s');
  expect(room.applyFirstFix().checkGroup().findings).toEqual([]);
});

test('counts the dimmed stage towards the time until off', () => {
  const settings = { occupancyTimeoutS: 900, dimmedDurationS: 900 };
  expect(new SampleRoom('iecc2021', 'restroom', settings).checkGroup().findings).toMatchObject([
    { reason: 'Lights stay on for 30 min after the room empties. The limit is 20 min.' },
  ]);
});

test('does not count a corridor’s dimmed stage that is already at half power', () => {
  const settings = { occupancyTimeoutS: 1200, dimmedLevel: 70, dimmedDurationS: 3600 };
  expect(new SampleRoom('iecc2021', 'corridor', settings).checkGroup().status).toBe('passing');
});

test('accepts a full turn-on level that the trim holds at half power', () => {
  const settings = { turnOnLevel: 100, highEndTrim: 70 };
  expect(new SampleRoom('iecc2021', 'classroom', settings).checkGroup().status).toBe('passing');
});

test.each([
  [70, 'notChecked'],
  [71, 'passing'],
  [83, 'passing'],
  [84, 'notChecked'],
])('a Title 24 classroom that turns on to level %i is %s', (turnOnLevel, status) => {
  expect(new SampleRoom('title24', 'classroom', { turnOnLevel }).checkGroup().status).toBe(status);
});

test('leaves a lit stairwell not checked, because no confirmed rule covers it', () => {
  const room = new SampleRoom('iecc2021', 'stairwell', { vacancyLevel: 30 });
  expect(room.checkGroup().status).toBe('notChecked');
});

test('any settings pass after their fixes', () => {
  const level = fc.integer({ min: 10, max: 100 });
  const settings = fc.record({
    turnOnLevel: level,
    dimmedLevel: level,
    highEndTrim: level,
    vacancyLevel: fc.integer({ min: 0, max: 100 }),
    occupancyTimeoutS: fc.integer({ min: 30, max: 3600 }),
    dimmedDurationS: fc.integer({ min: 0, max: 3600 }),
  });
  const codes = fc.constantFrom(...energyCodeSchema.options);
  const roomTypes = fc.constantFrom(...INDOOR_ROOM_TYPES);
  const property = fc.property(codes, roomTypes, settings, (code, roomType, fields) => {
    const room = new SampleRoom(code, roomType, fields);
    const findingCount = room.checkGroup().findings.length;
    for (let index = 0; index < findingCount && room.checkGroup().status !== 'passing'; index++) {
      room.applyFirstFix();
    }
    expect(room.checkGroup().findings).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
