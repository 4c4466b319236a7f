import { ModelId } from '../../../src/mesh/models';
import { SHIPPING_PRODUCTS } from '../../fakes/mesh/shippingProducts';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { exportZoneFile, importAndOpenZone, importAsCdb } from '../../support/fileTransfer';
import { createEntry, ForeignSite, publishModel, subscribeModel } from '../../support/foreignSite';
import { readPreview, takeOverDevices } from '../../support/takeOver';
import { findDevice } from '../../support/testSite';

const GROUP_ADDRESS = 0xc010;

/** One node, whose lights are in the group "Office". */
function createSite(kind, options = {}) {
  const foreign = new ForeignSite({ [GROUP_ADDRESS]: 'Office' });
  const node = foreign.addNode(kind, 'Device', options);
  for (const elementIndex of node.outputElementIndexes) {
    for (const modelId of [ModelId.onOffServer, ModelId.lightnessServer, ModelId.ctlServer]) {
      if (node.hasModel(modelId, elementIndex))
        subscribeModel(node, elementIndex, modelId, [GROUP_ADDRESS]);
    }
  }
  return { foreign, site: foreign.site, node };
}

test.each(Object.keys(SHIPPING_PRODUCTS))('%s is taken over and saved', async (kind) => {
  const { foreign, site, node } = createSite(kind);
  const phone = await foreign.importZone();
  node.wake();

  const preview = await takeOverDevices(site, phone);

  const total = phone.session.data.devices.size;
  expect(preview.skipped).toEqual([]);
  expect(phone.session.sync.counts).toMatchObject({ total, saved: total });
});

test('a light whose models have separate lists still answers its group', async () => {
  const { foreign, site, node } = createSite('oneElementFixture', { sharesSubscriptions: false });

  await takeOverDevices(site, await foreign.importZone());

  for (const modelId of [ModelId.onOffServer, ModelId.lightnessServer, ModelId.ctlServer])
    expect(node.listSubscriptions(modelId)).toEqual([GROUP_ADDRESS]);
});

test('a light that ignores Range Get is taken over without a trim', async () => {
  const ignoredOpcodes = ['LIGHT_LIGHTNESS_RANGE_GET'];
  const { foreign, site } = createSite('oneElementFixture', { ignoredOpcodes });

  const preview = await readPreview(site, await foreign.importZone());

  expect(preview).toMatchObject({ skipped: [], kept: ['Office · 1 light: Device'] });
});

test('a narrow factory range is no trim', async () => {
  const { foreign, site } = createSite('ledvance-a19');

  const preview = await readPreview(site, await foreign.importZone());

  expect(preview).toMatchObject({ changed: [], kept: ['Office · 1 light: Device'] });
});

test('a Telink light keeps following its own sensor', async () => {
  const { foreign, site, node } = createSite('twoElementFixture', { firmware: 'telink' });
  subscribeModel(node, 0, ModelId.sensorClient, [GROUP_ADDRESS]);
  publishModel(node, 0, ModelId.sensorServer, GROUP_ADDRESS);
  const { lc } = node.output.state;
  Object.assign(lc, { isEnabled: true, state: 'standby' });
  Object.assign(lc.properties, { runLevel: 70, runTimeMs: 120_000, standbyLevel: 0 });
  const phone = await foreign.importZone();
  await takeOverDevices(site, phone);
  await site.disconnectPhone(phone);

  node.publish(0, ModelId.sensorServer, { opcode: 'SENSOR_STATUS', params: { motionPct: 100 } });
  await site.clock.advanceTime(60_000);
  expect(node.getLight().level).toBe(70);
  await site.clock.advanceTime(180_000);
  expect(node.getLight().level).toBe(0);
});

test('the timeout of a Telink light that counts it in Prolong is adopted unchanged', async () => {
  const settings = { powerUp: 'restore', occupancyTimeoutS: 420, turnOnLevel: 60 };
  const { site, phone } = await createCommissionedGroup(
    ['twoElementFixture', 'twoElementFixture'],
    {
      nodeOptions: { firmware: 'telink' },
      settings,
    },
  );
  const freshPhone = await importAsCdb(site, phone);

  const preview = await takeOverDevices(site, freshPhone);

  expect(preview).toMatchObject({ changed: [], removed: [] });
  expect(freshPhone.session.groups.list).toMatchObject([{ ...settings, dimmedDurationS: 0 }]);
});

test('a timer survives on a light that lists its entries on two Scheduler Servers', async () => {
  const { foreign, site, node } = createSite('sunricher-exit-sign');
  node.output.state.schedule[0] = createEntry({ hour: 22 });

  await takeOverDevices(site, await foreign.importZone());

  const entries = Object.values(node.output.state.schedule);
  expect(entries.filter(({ action }) => action !== 'none')).toMatchObject([{ hour: 22 }]);
});

test('adding an unmanaged light again does not take it over', async () => {
  const { foreign, site, node } = createSite('oneElementFixture');
  const phone = await foreign.importZone();
  const { addQueue } = phone.session;

  addQueue.resumeDevice(findDevice(phone, node).id);
  await site.clock.waitUntil(() => !addQueue.isRunning, 600_000);

  expect(findDevice(phone, node).node.isManaged).toBe(false);
});

test('two phones that take one site over agree after a merge', async () => {
  const { foreign, site, node } = createSite('oneElementFixture');
  node.output.state.schedule[0] = createEntry({ hour: 22 });
  const first = await foreign.importZone();
  await site.disconnectPhone(first);
  const second = site.createPhone();
  await importAndOpenZone(site, second, await exportZoneFile(site, first));
  await takeOverDevices(site, second);
  await site.disconnectPhone(second);
  first.app.openZone(first.app.library.zones[0].id);
  await takeOverDevices(site, first);

  await importAndOpenZone(site, first, await exportZoneFile(site, second));
  await site.waitForSync(first);

  expect([...first.session.data.timers.values()]).toMatchObject([{ time: '22:00' }]);
  const entries = Object.values(node.output.state.schedule);
  expect(entries.filter(({ action }) => action !== 'none')).toMatchObject([{ hour: 22 }]);
  expect(first.session.sync.unsavedDeviceIds).toEqual([]);
});
