// Rows are parts of their room in lists, the code check and the report.
import { createClassroom } from '../support/classroom';
import { MINUTE_MS, UNTIL_VACANT_MS } from '../support/testRoom';

async function createWindowClassroom() {
  const classroom = await createClassroom({ transport: 'fake', roomType: 'restroom' });
  classroom.session.rows.setDaylightZone(classroom.rowIds[0], true);
  return classroom;
}

async function readReport({ clock, session, phone }) {
  await clock.resolvePromise(session.compliance.shareReport());
  const { html } = phone.files.sharedPdfs.at(-1);
  return html.replace(/<[^>]+>|[\u2068\u2069]/g, ' ').replace(/\s+/g, ' ');
}

test('the list of groups and the code check have the room, and not its rows', async () => {
  const { session, roomId } = await createWindowClassroom();

  expect(session.groups.list.map(({ id }) => id)).toEqual([roomId]);
  expect(session.compliance.checks.map(({ group }) => group.id)).toEqual([roomId]);
});

test('the setup guide asks for the walk test of the room, and not of its rows', async () => {
  const { session, roomId } = await createWindowClassroom();

  expect(session.setupGuide.untestedGroups.map(({ id }) => id)).toEqual([roomId]);
});

test('a row near windows without daylight control is to fix', async () => {
  const { session } = await createWindowClassroom();

  expect(session.compliance.checks[0].findings[0]).toMatchObject({
    status: 'toFix',
    reason: '“Window row” is near windows. It doesn’t dim with daylight.',
    fix: { screen: 'calibration' },
  });
});

test('a calibrated row near windows passes', async () => {
  const { session, calibrateRows } = await createWindowClassroom();

  await calibrateRows([0]);

  expect(session.compliance.checks[0].status).toBe('passing');
});

test('a row near windows is to fix again once its sensor has left the row', async () => {
  const { session, rowIds, calibrateRows } = await createWindowClassroom();
  await calibrateRows([0]);

  session.rows.moveLights([session.calibration.findActive(rowIds[0]).sensorDeviceId], rowIds[1]);

  expect(session.compliance.checks[0].findings[0].reason).toContain('has left the row');
});

test('the report lists each row under its room', async () => {
  const classroom = await createWindowClassroom();
  await classroom.calibrateRows([0]);

  const report = await readReport(classroom);

  expect(report).toContain(
    '1 of 1 groups pass IECC 2021 Daylight control judged only in window rows',
  );
  expect(report).toContain('Rows Window row · 2 lights · near windows · Holds 500 lux');
  expect(report).toContain('Middle · 2 lights · No daylight control');
});

test('a room with calibrated rows passes its walk test', async () => {
  const { session, clock, room, roomId, calibrateRows } = await createWindowClassroom();
  await calibrateRows([0, 1]);
  await clock.advanceTime(UNTIL_VACANT_MS);

  await clock.resolvePromise(session.walkTest.start(roomId));
  room.triggerMotion();
  await clock.advanceTime(2 * MINUTE_MS);
  session.walkTest.finish();

  expect(session.compliance.reportSummary).toMatchObject({
    walkTestedGroupCount: 1,
    walkTestableGroupCount: 1,
  });
});

test('calibrating a row lapses the walk test of its room', async () => {
  const { session, clock, room, roomId, calibrateRows } = await createWindowClassroom();
  await clock.advanceTime(UNTIL_VACANT_MS);
  await clock.resolvePromise(session.walkTest.start(roomId));
  room.triggerMotion();
  await clock.advanceTime(2 * MINUTE_MS);
  session.walkTest.finish();
  expect(session.walkTest.verdicts.get(roomId).status).toBe('passed');

  await calibrateRows([0]);

  expect(session.walkTest.verdicts.get(roomId).status).toBe('lapsed');
});

test('a device check finds nothing wrong in calibrated rows', async () => {
  const { session, clock, calibrateRows } = await createWindowClassroom();
  await calibrateRows([0, 1]);

  await clock.resolvePromise(session.deviceCheck.checkZone());

  expect(session.compliance.reportSummary.verifiedDeviceCount).toBe(6);
});
