import { createRoom } from '../../support/foreignRoom';
import { readPreview } from '../../support/takeOver';

const MINUTE_MS = 60_000;

describe('reading', () => {
  test('can be stopped, and continues with the devices that are left', async () => {
    const { foreign, site, lights } = createRoom();
    const phone = await foreign.importZone();
    const { takeOver } = phone.session;
    void takeOver.readDevices();
    await site.clock.waitUntil(() => takeOver.state.readCount === 1);

    takeOver.stop();
    await site.clock.advanceTime(MINUTE_MS);
    expect(takeOver.state).toEqual({ status: 'stopped', readCount: 1, totalCount: 4 });
    void takeOver.readDevices();

    expect(takeOver.state).toMatchObject({ status: 'reading', readCount: 1 });
    await site.clock.waitUntil(() => takeOver.state.status === 'preview');
    expect(takeOver.state.proposal.states.size).toBe(lights.length + 1);
  });

  test('leaves every device unmanaged after a kill', async () => {
    const { foreign, site } = createRoom();
    const phone = await foreign.importZone();
    const { zoneId } = phone.session;
    await readPreview(site, phone);

    const { data } = phone.restart().app.openZone(zoneId);

    expect([...data.nodes.values()].filter(({ isManaged }) => isManaged)).toEqual([]);
  });

  test('binds a model that has lost the binding which the database lists', async () => {
    const { foreign, site, lights } = createRoom();
    const phone = await foreign.importZone();
    lights[0].state.config.bindings = {};

    const preview = await readPreview(site, phone);

    expect(preview).toMatchObject({ skipped: [], changed: [] });
  });

  test('leaves out a device that holds another application key', async () => {
    const { foreign, site, sensor } = createRoom();
    const phone = await foreign.importZone();
    sensor.state.config.appKeys[0] = '44'.repeat(16);

    const preview = await readPreview(site, phone);

    expect(preview.skipped).toEqual([expect.stringMatching(/^Refused this app: Sensor\./)]);
  });
});
