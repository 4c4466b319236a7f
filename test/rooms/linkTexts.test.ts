import { createSchool, type School } from '../support/linkedRooms';

async function readReport({ session, phone, clock }: School) {
  await clock.resolvePromise(session.compliance.shareReport());
  return phone.files.sharedPdfs[0].html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

test('the report names the sensor whose view counts', async () => {
  const school = createSchool('fake');
  const classroom = await school.addRoom('Classroom', ['ceilingSensor']);
  school.session.devices.rename(school.getDeviceId(classroom.nodes[0]), 'Centre');
  school.linkRooms(await school.addRoom('Corridor', ['fixture']), classroom);

  expect(await readReport(school)).toContain('Also on with Classroom · Sensor that counts: Centre');
});

test('the report says that a daylight sensor has no effect on a room with daylight control', async () => {
  const school = createSchool('fake');
  const classroom = await school.addRoom('Classroom', ['fixture']);
  const corridor = await school.addRoom('Corridor', ['fixture']);
  school.linkRooms(corridor, classroom);
  await school.calibrateRoom(classroom);
  await school.calibrateRoom(corridor);

  expect(await readReport(school)).toContain('No effect: its daylight readings would');
});

test('the report counts the lights that cannot follow a link, and those that follow nothing else', async () => {
  const school = createSchool('fake');
  const corridor = await school.addRoom('Corridor', ['fixtureWithoutSensor', 'onOffFixture']);
  school.linkRooms(corridor, await school.addRoom('Classroom', ['fixture']));

  expect(await readReport(school)).toContain(
    '1 light here can’t follow other rooms. No sensor in this room switches 1 light, which drops to 30%',
  );
});
