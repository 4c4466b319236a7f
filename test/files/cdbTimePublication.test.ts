import { createTestRoom } from '../support/testRoom';

test("the database export has the Time Server's publication", async () => {
  const office = await createTestRoom();
  office.createTimer('07:00');
  await office.waitForSync();

  await office.clock.resolvePromise(office.phone.app.library.exportCdb(office.zoneId));

  const { nodes } = JSON.parse(Buffer.from(office.phone.files.sharedFiles[0].bytes).toString());
  expect(
    nodes[0].elements[0].models.find(({ modelId }) => modelId === '1200').publish,
  ).toMatchObject({
    address: 'FEFF',
    ttl: 0,
    period: { numberOfSteps: 60, resolution: 10_000 },
  });
});
