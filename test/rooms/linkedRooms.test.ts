import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createSchool, type School, type SchoolRoom } from '../support/linkedRooms';
import { MINUTE_MS, UNTIL_VACANT_MS } from '../support/testRoom';

const FADE_MS = 3000;
const TWO_FIXTURES: NodeKind[] = ['fixture', 'fixture'];
const TELINK = { firmware: 'telink' } as const;

/** "Corridor" is linked to "Classroom". */
async function createLinkedSchool(classroomKinds = TWO_FIXTURES, corridorKinds = TWO_FIXTURES) {
  const school = createSchool();
  const classroom = await school.addRoom('Classroom', classroomKinds);
  const corridor = await school.addRoom('Corridor', corridorKinds);
  school.linkRooms(corridor, classroom);
  return { ...school, classroom, corridor };
}

/** Disconnects the phone, and waits until every room is dark. */
async function leaveSite({ site, phone, clock }: School) {
  await site.disconnectPhone(phone);
  await clock.advanceTime(UNTIL_VACANT_MS);
}

async function triggerMotion({ clock }: School, source: { triggerMotion(): void }) {
  source.triggerMotion();
  await clock.advanceTime(FADE_MS);
}

describe('a corridor that is linked to a classroom', () => {
  test('stays on while the classroom is occupied, and goes off after its own timeout', async () => {
    const school = await createLinkedSchool();
    const { classroom, corridor, clock } = school;
    await leaveSite(school);

    classroom.space.setOccupied(true);
    await clock.advanceTime(2 * UNTIL_VACANT_MS);
    expect(corridor.listLitStates()).toEqual([true, true]);

    classroom.space.setOccupied(false);
    await clock.advanceTime(UNTIL_VACANT_MS);
    expect(corridor.listLitStates()).toEqual([false, false]);
  });

  test('does not switch the classroom on', async () => {
    const school = await createLinkedSchool();
    await leaveSite(school);

    await triggerMotion(school, school.corridor.space);

    expect(school.corridor.listLitStates()).toEqual([true, true]);
    expect(school.classroom.listLitStates()).toEqual([false, false]);
  });

  test('follows only the chosen sensor, while the classroom follows both', async () => {
    const school = await createLinkedSchool();
    const { classroom, corridor } = school;
    school.session.links.chooseSensor(classroom.id, school.getDeviceId(classroom.nodes[1]));
    await leaveSite(school);

    await triggerMotion(school, classroom.nodes[0]);
    expect(classroom.listLitStates()).toEqual([true, true]);
    expect(corridor.listLitStates()).toEqual([false, false]);

    await school.clock.advanceTime(UNTIL_VACANT_MS);
    await triggerMotion(school, classroom.nodes[1]);
    expect(classroom.listLitStates()).toEqual([true, true]);
    expect(corridor.listLitStates()).toEqual([true, true]);
  });

  test('is kept on, but not switched on, if it is manual-on', async () => {
    const school = await createLinkedSchool(TWO_FIXTURES, ['fixture', 'wallSwitch']);
    const { classroom, corridor, session, clock } = school;
    session.groups.updateSensorSettings(corridor.id, { turnOnMode: 'manual' });
    await leaveSite(school);

    classroom.space.setOccupied(true);
    await clock.advanceTime(MINUTE_MS);
    expect(corridor.listLitStates()).toEqual([false]);

    corridor.nodes[1].pressButton(1);
    await clock.advanceTime(2 * UNTIL_VACANT_MS);
    expect(corridor.listLitStates()).toEqual([true]);
  });

  test('stops following it once the link is removed', async () => {
    const school = await createLinkedSchool();
    const { classroom, corridor } = school;
    await school.waitForSync();
    school.session.links.change(corridor.id, { addedIds: [], removedIds: [classroom.id] });
    await leaveSite(school);

    await triggerMotion(school, classroom.nodes[0]);

    expect(classroom.listLitStates()).toEqual([true, true]);
    expect(corridor.listLitStates()).toEqual([false, false]);
  });

  test('loses the link when the classroom is deleted', async () => {
    const { session, classroom, corridor } = await createLinkedSchool();

    session.groups.delete(classroom.id);

    expect(session.data.groups.get(corridor.id).linkedRoomIds).toEqual([]);
  });
});

describe('a linked corridor without a sensor', () => {
  const createSchoolWithoutCorridorSensor = () =>
    createLinkedSchool(TWO_FIXTURES, ['fixtureWithoutSensor']);
  const getLevel = ({ corridor }) => corridor.nodes[0].getLight().level;

  test('follows the classroom', async () => {
    const school = await createSchoolWithoutCorridorSensor();
    await leaveSite(school);

    await triggerMotion(school, school.classroom.space);

    expect(getLevel(school)).toBe(100);
  });

  test('stays lit at a low level while the classroom is empty', async () => {
    const school = await createSchoolWithoutCorridorSensor();

    await leaveSite(school);

    expect(getLevel(school)).toBe(30);
  });

  test('goes off if the installer then sets it to', async () => {
    const school = await createSchoolWithoutCorridorSensor();
    school.session.groups.updateSensorSettings(school.corridor.id, { vacancyLevel: 0 });
    await school.corridor.addDevices(['fixtureWithoutSensor']);

    await leaveSite(school);

    expect(getLevel(school)).toBe(0);
  });

  test.each(['ceilingSensor', 'wallSwitch'] as const)('goes off once it has a %s', async (kind) => {
    const school = await createSchoolWithoutCorridorSensor();
    await school.corridor.addDevices([kind]);

    await leaveSite(school);

    expect(getLevel(school)).toBe(0);
  });

  test('keeps a vacancy level that the installer chose, once it has a sensor', async () => {
    const school = await createSchoolWithoutCorridorSensor();
    school.session.groups.updateSensorSettings(school.corridor.id, { vacancyLevel: 10 });
    await school.corridor.addDevices(['ceilingSensor']);

    await leaveSite(school);

    expect(getLevel(school)).toBe(10);
  });
});

describe.each([
  ['its only sensor', ['fixture', 'fixtureWithoutSensor'], 'unified'],
  ['each of its independent lights', TWO_FIXTURES, 'independent'],
] as const)('a classroom that measures daylight with %s', (_description, kinds, mode) => {
  async function createDaylitSchool() {
    const school = await createLinkedSchool([...kinds]);
    school.session.groups.updateSensorSettings(school.classroom.id, { mode });
    await school.calibrateRoom(school.classroom);
    return school;
  }

  async function occupyInDaylight(school: School, ...rooms: SchoolRoom[]) {
    await leaveSite(school);
    for (const { space } of rooms) space.setOccupied(true);
    rooms[0].space.setDaylight(250);
    await school.clock.advanceTime(2 * UNTIL_VACANT_MS);
  }

  test('keeps the corridor at its own level', async () => {
    const school = await createDaylitSchool();

    await occupyInDaylight(school, school.classroom);

    expect(school.corridor.listLevels()).toEqual([100, 100]);
  });

  test('still dims with its daylight', async () => {
    const school = await createDaylitSchool();

    await occupyInDaylight(school, school.classroom);

    expect(school.classroom.listLevels()[0]).toBeGreaterThan(0);
    expect(school.classroom.listLevels()[0]).toBeLessThan(90);
  });

  test('lets the corridor go off after its timeout', async () => {
    const school = await createDaylitSchool();
    await leaveSite(school);

    await triggerMotion(school, school.classroom.space);
    expect(school.corridor.listLitStates()).toEqual([true, true]);

    await school.clock.advanceTime(UNTIL_VACANT_MS);
    expect(school.corridor.listLitStates()).toEqual([false, false]);
  });

  test('does not dim a corridor that follows its own daylight', async () => {
    const school = await createDaylitSchool();
    await school.calibrateRoom(school.corridor);

    await occupyInDaylight(school, school.classroom, school.corridor);

    expect(Math.min(...school.corridor.listLevels())).toBeGreaterThan(95);
  });
});

describe('the linked classroom', () => {
  test('keeps each light to its own sensor if it is independent', async () => {
    const school = await createLinkedSchool();
    const { classroom, corridor } = school;
    school.session.groups.updateSensorSettings(classroom.id, { mode: 'independent' });
    await leaveSite(school);

    await triggerMotion(school, classroom.nodes[0]);

    expect(classroom.listLitStates()).toEqual([true, false]);
    expect(corridor.listLitStates()).toEqual([true, true]);
  });

  test('still follows a sensor that has missed the removal of the link', async () => {
    const school = await createLinkedSchool(['fixtureWithoutSensor', 'ceilingSensor']);
    const { classroom, corridor } = school;
    await school.waitForSync();
    classroom.nodes[1].cutPower();
    school.session.links.change(corridor.id, { addedIds: [], removedIds: [classroom.id] });
    await leaveSite(school);
    classroom.nodes[1].restorePower();

    await triggerMotion(school, classroom.space);

    expect(classroom.listLitStates()).toEqual([true]);
  });
});

describe('when the sensor that counts', () => {
  test('is removed, another takes over', async () => {
    const school = await createLinkedSchool();
    const { classroom, corridor, session, clock } = school;
    const sensorId = school.getDeviceId(classroom.nodes[0]);
    session.links.chooseSensor(classroom.id, sensorId);
    await school.waitForSync();
    await clock.resolvePromise(session.removal.remove(sensorId));
    await leaveSite(school);

    await triggerMotion(school, classroom.nodes[1]);

    expect(corridor.listLitStates()).toEqual([true, true]);
  });

  test('is replaced, its successor takes over', async () => {
    const school = await createLinkedSchool();
    const { classroom, corridor, session, clock, site } = school;
    await school.waitForSync();
    classroom.nodes[0].cutPower();
    const successor = site.mesh.addNode('fixture', { room: 'Classroom' });
    session.addQueue.add([{ uuid: successor.uuid, typeHint: null }], {
      groupId: null,
      replacedDeviceId: school.getDeviceId(classroom.nodes[0]),
    });
    await clock.waitUntil(() => !session.addQueue.isRunning);
    await leaveSite(school);

    await triggerMotion(school, successor);

    expect(corridor.listLitStates()).toEqual([true, true]);
  });

  test('becomes the daylight sensor, another takes over', async () => {
    const school = await createLinkedSchool();
    const { classroom, corridor, session, clock } = school;
    const sensorId = school.getDeviceId(classroom.nodes[0]);
    await school.waitForSync();
    await clock.resolvePromise(session.calibration.start(classroom.id, sensorId));
    session.calibration.accept();
    await leaveSite(school);

    await triggerMotion(school, classroom.nodes[1]);

    expect(corridor.listLitStates()).toEqual([true, true]);
  });
});

describe('Telink lights', () => {
  test('in the classroom keep to their own sensors, and one of them counts', async () => {
    const school = createSchool();
    const kinds: NodeKind[] = ['twoElementFixture', 'twoElementFixture'];
    const classroom = await school.addRoom('Classroom', kinds, TELINK);
    const corridor = await school.addRoom('Corridor', ['fixture']);
    school.linkRooms(corridor, classroom);
    await leaveSite(school);

    await triggerMotion(school, classroom.nodes[0]);

    expect(classroom.listLitStates()).toEqual([true, false]);
    expect(corridor.listLitStates()).toEqual([true]);
  });

  test('in the corridor are not switched off when the classroom empties', async () => {
    const school = await createLinkedSchool(TWO_FIXTURES, ['fixture']);
    const { classroom, corridor, clock } = school;
    await corridor.addDevices(['twoElementFixture'], TELINK);
    await leaveSite(school);
    classroom.space.setOccupied(true);
    corridor.space.setOccupied(true);
    await clock.advanceTime(FADE_MS);

    classroom.space.setOccupied(false);
    await clock.advanceTime(FADE_MS);

    expect(corridor.listLitStates()).toEqual([true, true]);
  });
});

test('two rooms that are linked to each other both go off once both are empty', async () => {
  const school = await createLinkedSchool();
  const { classroom, corridor } = school;
  school.linkRooms(classroom, corridor);
  await leaveSite(school);

  await triggerMotion(school, corridor.space);
  expect(classroom.listLitStates()).toEqual([true, true]);

  await school.clock.advanceTime(UNTIL_VACANT_MS);
  expect([...classroom.listLitStates(), ...corridor.listLitStates()]).not.toContain(true);
});

test('a link that is made before any device is added works once they are', async () => {
  const school = createSchool();
  const [corridor, classroom] = [school.createRoom('Corridor'), school.createRoom('Classroom')];
  school.linkRooms(corridor, classroom);
  await corridor.addDevices(['fixture']);
  await classroom.addDevices(['fixture']);
  await leaveSite(school);

  await triggerMotion(school, classroom.space);

  expect(corridor.listLitStates()).toEqual([true]);
});

test('links that two phones add to one corridor both work after a merge', async () => {
  const school = createSchool();
  const { site, phone } = school;
  const corridor = await school.addRoom('Corridor', ['fixture']);
  const rooms = [await school.addRoom('A', ['fixture']), await school.addRoom('B', ['fixture'])];
  const otherPhone = site.createPhone();
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, phone));
  school.linkRooms(corridor, rooms[0]);
  otherPhone.session.links.change(corridor.id, { addedIds: [rooms[1].id], removedIds: [] });
  await importAndOpenZone(site, phone, await exportZoneFile(site, otherPhone));
  await leaveSite(school);

  for (const room of rooms) {
    await school.clock.advanceTime(UNTIL_VACANT_MS);
    await triggerMotion(school, room.space);
    expect(corridor.listLitStates()).toEqual([true]);
  }
});
