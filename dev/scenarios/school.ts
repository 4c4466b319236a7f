import { when } from 'mobx';

import { EVERY_DAY } from '../../src/domain/programs/localTime';
import { EVERY_MONTH } from '../../src/domain/programs/months';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import { calibrateWindowRow, designClassroom, fillRows, KEYPAD_BUTTONS } from './classroom';
import { planSchoolFloor, type SchoolLayout, type SchoolRoom } from './schoolFloor';
import { findIdByName, type RoomPlan, type SitePlan } from './sitePlan';

const WEEKDAYS = 0b001_1111;
const JULY_AND_AUGUST = 0b0000_1100_0000;
const MINUTES_PER_DEGREE = 4;
const LESSON = { level: 70, cctK: 4000 };

function listClassroomIds({ groups }: ZoneSession): string[] {
  return groups.list.filter(({ roomType }) => roomType === 'classroom').map(({ id }) => id);
}

/** Finishes the first classroom, and gives the others its profile. The last keeps its own timeout. */
function shareClassroom(session: ZoneSession): void {
  const { profiles, groups } = session;
  const [firstId = '', ...otherIds] = listClassroomIds(session);
  designClassroom(session, firstId);
  const [refusal] = profiles.apply(profiles.saveRoom(firstId, 'Classroom'), otherIds);
  if (refusal) throw refusal.error;
  groups.updateSensorSettings(otherIds.at(-1) ?? firstId, { occupancyTimeoutS: 10 * 60 });
}

async function configureSchool(session: ZoneSession): Promise<void> {
  const { context, data, groups, links, timers } = session;
  const classroomIds = listClassroomIds(session);
  const corridorId = findIdByName(data.groups, 'Corridor');

  shareClassroom(session);
  for (const id of classroomIds) fillRows(session, id);
  groups.updateSensorSettings(corridorId, {
    afterHours: { turnOnLevel: 40, occupancyTimeoutS: 2 * 60 },
  });
  links.change(corridorId, { addedIds: classroomIds, removedIds: [] });

  // A time zone such as UTC has no city from which the location could start.
  const utcOffsetMinutes = timers.timeZone.getUtcOffsetMinutes(context.clock.getTimeMs());
  if (!session.data.zone.location)
    timers.setLocation({ latitude: 51.5, longitude: utcOffsetMinutes / MINUTES_PER_DEGREE });
  timers.create({
    time: '21:00',
    weekdays: WEEKDAYS,
    months: EVERY_MONTH & ~JULY_AND_AUGUST,
    action: 'off',
    groupIds: classroomIds,
    enabled: true,
  });
  timers.create({
    time: '22:30',
    weekdays: EVERY_DAY,
    action: 'off',
    groupIds: [findIdByName(data.groups, 'Outdoor')],
    enabled: true,
  });

  for (const id of classroomIds) await calibrateWindowRow(session, id);
  await when(() => session.tuner.isIdle);
}

/** The engineer has specified one luminaire more for the corridor than it has. */
function createRoomList(rooms: RoomPlan[]): string {
  const lines = rooms.map(({ name, devices }) => {
    const lightCount = devices.filter(({ kind }) => kind === 'fixture').length;
    return `${name},${name === 'Corridor' ? lightCount + 1 : lightCount}`;
  });
  return ['Room,Lights', ...lines].join('\n');
}

/** A finished school on `layout`, which needs at least two classrooms. */
export function planSchool(layout: SchoolLayout): SitePlan {
  const { floor, rooms } = planSchoolFloor(layout);
  return {
    zoneName: 'East Wing',
    floor,
    rooms,
    roomList: createRoomList(rooms),
    ungroupedDevices: [],
    configure: configureSchool,
    injectFaults: () => undefined,
  };
}

export function planClassroom(number: number, fields: Partial<SchoolRoom> = {}): SchoolRoom {
  return { name: `Room ${number}`, roomType: 'classroom', columnCount: 4, light: null, ...fields };
}

/** 120 identical luminaires and 6 keypads. */
export const SCHOOL_ON_AIR_PLAN: SitePlan = {
  ...planSchool({
    sides: [
      [
        planClassroom(101, { light: LESSON, pressedButton: KEYPAD_BUTTONS.on }),
        planClassroom(103, { light: LESSON, pressedButton: KEYPAD_BUTTONS.Film }),
        planClassroom(105),
        {
          name: 'Meeting A',
          roomType: 'conferenceRoom',
          columnCount: 2,
          light: { level: 60, cctK: 2700 },
        },
        { name: 'Meeting B', roomType: 'conferenceRoom', columnCount: 2, light: null },
        { name: 'Toilets 1', roomType: 'restroom', columnCount: 1, light: null },
      ],
      [
        planClassroom(102),
        planClassroom(104, { light: LESSON, pressedButton: KEYPAD_BUTTONS.Lesson }),
        planClassroom(106, { light: LESSON, pressedButton: KEYPAD_BUTTONS.Exam }),
        {
          name: 'Office',
          roomType: 'openOffice',
          columnCount: 4,
          light: { level: 75, cctK: 6000 },
        },
        { name: 'Toilets 2', roomType: 'restroom', columnCount: 1, light: null },
      ],
    ],
    corridorLightCount: 12,
    outdoorLightCount: 6,
  }),
  injectFaults: (mesh) => mesh.getRoom('Office').nodes[7]?.cutPower(),
};

/** Without the air, it is built three times as fast, and its clock can skip hours. */
export const SCHOOL_PLAN: SitePlan = { ...SCHOOL_ON_AIR_PLAN, floor: undefined };

const SMALL_CLASSROOMS = [101, 102, 103, 104, 105, 106].map((number) =>
  planClassroom(number, { columnCount: 1 }),
);

/** Only the first of its six classrooms is finished, and there is no profile yet. */
export const CLASSROOMS_PLAN: SitePlan = {
  zoneName: 'West Wing',
  rooms: planSchoolFloor({
    sides: [SMALL_CLASSROOMS, []],
    corridorLightCount: 3,
    outdoorLightCount: 1,
  }).rooms,
  ungroupedDevices: [],
  async configure(session) {
    const roomId = findIdByName(session.data.groups, 'Room 101');
    designClassroom(session, roomId);
    fillRows(session, roomId);
    await calibrateWindowRow(session, roomId);
  },
  injectFaults: () => undefined,
};
