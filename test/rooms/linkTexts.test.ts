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

test('the report says that a room whose only sensor measures daylight has no effect', async () => {
  const school = createSchool('fake');
  const classroom = await school.addRoom('Classroom', ['fixture']);
  school.linkRooms(await school.addRoom('Corridor', ['fixture']), classroom);
  await school.waitForSync();
  await school.clock.resolvePromise(school.session.calibration.start(classroom.id));
  school.session.calibration.accept();

  expect(await readReport(school)).toContain('No effect: its motion sensors are used for daylight');
});

test('the report counts the lights that cannot follow a link, and those that follow nothing else', async () => {
  const school = createSchool('fake');
  const corridor = await school.addRoom('Corridor', ['fixtureWithoutSensor', 'onOffFixture']);
  school.linkRooms(corridor, await school.addRoom('Classroom', ['fixture']));

  expect(await readReport(school)).toContain(
    '1 light here can’t follow other rooms. 1 light has no sensor in this room',
  );
});
