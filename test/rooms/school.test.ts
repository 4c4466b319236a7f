import { SimulatedMesh } from '../fakes/mesh/SimulatedMesh';
import { SeededRandom } from '../fakes/SeededRandom';
import { VirtualClock } from '../fakes/VirtualClock';
import {
  commissionSchool,
  MONDAY,
  observeSchool,
  SATURDAY,
  SETTLING_MINUTES,
  TUESDAY,
} from './smallSchool';

const BRIGHT_DAY_LUX = 1500;
const DARK = [0, 0, 0];

describe('the school, with the phone away', () => {
  let saved: { snapshot: string; timeMs: number };

  beforeAll(async () => {
    const { site, phone } = await commissionSchool([101, 102, 103]);
    await site.disconnectPhone(phone);
    saved = {
      snapshot: JSON.stringify(site.mesh.createSnapshot()),
      timeMs: site.clock.getTimeMs(),
    };
  }, 60_000);

  async function loadSchoolAt(dayIndex: number, time: string) {
    const clock = new VirtualClock(saved.timeMs);
    const mesh = new SimulatedMesh(clock, new SeededRandom(1));
    mesh.loadSnapshot(JSON.parse(saved.snapshot));
    const school = observeSchool(mesh, clock);
    await school.advanceTo(dayIndex, time);
    return school;
  }

  async function startLessonAt(dayIndex: number, time: string) {
    const school = await loadSchoolAt(dayIndex, time);
    await school.enterRoom();
    return school;
  }

  describe('by day', () => {
    test('motion in a classroom lights the corridor, and not the classroom', async () => {
      const { room, advanceMinutes, getLevels } = await loadSchoolAt(MONDAY, '11:00');

      room.setOccupied(true);
      await advanceMinutes(1);

      expect([getLevels(), getLevels('Corridor')]).toEqual([DARK, [60]]);
    });

    test('On lights only its own classroom', async () => {
      const { getLevels } = await startLessonAt(MONDAY, '11:00');

      expect([getLevels(), getLevels('Room 101')]).toEqual([[70, 70, 70], DARK]);
    });

    test('daylight dims only the window row', async () => {
      const { room, advanceMinutes, getLevels } = await startLessonAt(MONDAY, '11:00');

      room.setDaylight(BRIGHT_DAY_LUX);
      await advanceMinutes(SETTLING_MINUTES);

      expect(getLevels()).toEqual([21, 70, 70]);
    });

    test.each([
      ['Board', 0, [50, 50, 100]],
      ['Film', 0, [28, 28, 3]],
      ['Film', BRIGHT_DAY_LUX, [8, 28, 3]],
      ['Exam', 0, [100, 100, 100]],
    ] as const)('"%s" with %i lux of daylight gives the rows %j', async (name, lux, expected) => {
      const { room, pressButton, getLevels } = await startLessonAt(MONDAY, '11:00');
      room.setDaylight(lux);

      await pressButton(name);

      expect(getLevels()).toEqual(expected);
    });

    test.each([1, 2, 3])('the sensor of row %i alone keeps every row on', async (rowNumber) => {
      const { room, advanceMinutes, getLevels } = await startLessonAt(MONDAY, '11:00');
      room.setOccupied(false);

      for (let count = 0; count < 4; count++) {
        await advanceMinutes(10);
        room.nodes[rowNumber - 1].triggerMotion();
      }

      expect(getLevels()).toEqual([70, 70, 70]);
    });

    test('Off keeps an occupied classroom dark, and the corridor on', async () => {
      const { pressButton, advanceMinutes, getLevels } = await startLessonAt(MONDAY, '11:00');

      await pressButton('off');
      await advanceMinutes(30);

      expect([getLevels(), getLevels('Corridor')]).toEqual([DARK, [60]]);
    });

    test('the room with its own timeout goes off before the others', async () => {
      const { mesh, enterRoom, advanceMinutes, getLevels } = await startLessonAt(MONDAY, '11:00');
      await enterRoom(mesh.getRoom('Room 103'));

      for (const room of mesh.rooms) room.setOccupied(false);
      await advanceMinutes(13);

      expect([getLevels(), getLevels('Room 103')]).toEqual([[70, 70, 70], DARK]);
    });
  });

  describe('by night', () => {
    test('closing ends a scene, and leaves a late teacher the after-hours level', async () => {
      const { pressButton, advanceTo, getLevels } = await startLessonAt(MONDAY, '17:30');
      await pressButton('Film');

      await advanceTo(MONDAY, '18:03');

      expect([getLevels(), getLevels('Corridor')]).toEqual([[40, 40, 40], [40]]);
    });

    test('a classroom goes off after the after-hours timeout', async () => {
      const { room, advanceMinutes, getLevels } = await startLessonAt(MONDAY, '19:00');
      expect(getLevels()).toEqual([40, 40, 40]);

      room.setOccupied(false);
      await advanceMinutes(8);

      expect([getLevels(), getLevels('Corridor')]).toEqual([DARK, [0]]);
    });

    test('the timer switches every classroom off', async () => {
      const { mesh, enterRoom, advanceTo, getLevels } = await startLessonAt(MONDAY, '20:50');
      await enterRoom(mesh.getRoom('Room 103'));

      await advanceTo(MONDAY, '21:01');

      expect([getLevels(), getLevels('Room 103')]).toEqual([DARK, DARK]);
    });

    test('an evening’s scene is gone at the next opening', async () => {
      const school = await startLessonAt(MONDAY, '21:30');
      await school.pressButton('Film');
      school.room.setOccupied(false);
      await school.advanceTo(TUESDAY, '07:30');

      await school.enterRoom();

      expect(school.getLevels()).toEqual([70, 70, 70]);
    });

    test('a Saturday has the after-hours level', async () => {
      const { getLevels } = await startLessonAt(SATURDAY, '11:00');

      expect(getLevels()).toEqual([40, 40, 40]);
    });

    test.each([
      ['15:00', 0],
      ['17:00', 70],
      ['23:00', 0],
    ])('at %s the outdoor light is at level %i', async (time, expectedLevel) => {
      const { getLevels } = await loadSchoolAt(MONDAY, time);

      expect(getLevels('Outdoor')).toEqual([expectedLevel]);
    });
  });

  describe('after a power cut', () => {
    test('a lesson has its light again, with daylight control', async () => {
      const { room, cutPower, getLevels } = await startLessonAt(MONDAY, '11:00');
      room.setDaylight(BRIGHT_DAY_LUX);

      await cutPower();

      expect([getLevels(), getLevels('Corridor')]).toEqual([[21, 70, 70], [60]]);
    });

    test('an empty classroom stays dark', async () => {
      const { cutPower, getLevels } = await startLessonAt(MONDAY, '11:00');

      await cutPower();

      expect(getLevels('Room 101')).toEqual(DARK);
    });

    test('a classroom that was left meanwhile goes off', async () => {
      const { room, cutPower, advanceMinutes, getLevels } = await startLessonAt(MONDAY, '11:00');
      room.setOccupied(false);

      await cutPower();
      await advanceMinutes(20);

      expect([getLevels(), getLevels('Corridor')]).toEqual([DARK, [0]]);
    });

    test('of one classroom, it takes the time from the others and closes with them', async () => {
      const { room, cutPower, advanceTo, getLevels } = await startLessonAt(MONDAY, '17:00');

      await cutPower(room.nodes);
      await advanceTo(MONDAY, '18:03');

      expect(getLevels()).toEqual([40, 40, 40]);
    });
  });
});
