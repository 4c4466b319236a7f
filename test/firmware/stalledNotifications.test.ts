import { ModelId } from '../../src/mesh/models';
import { BleBench } from '../bluetooth/BleBench';
import { createTestRoom, listScheduledEntries, sampleOverTime } from '../support/testRoom';

const STALL_MS = 600;

const SCHEDULE_ENTRY = {
  index: 0,
  year: 0x64,
  months: 0xfff,
  day: 0,
  minute: 0,
  second: 0,
  weekdays: 0x7f,
  action: 'on',
  transitionMs: 0,
  sceneNumber: 0,
};

async function createBench() {
  const bench = new BleBench();
  const node = bench.addFixture();
  await bench.connect();
  // The round trips that are measured here shorten the retransmission delay to below the stall.
  for (let count = 0; count < 20; count++) await bench.resolvePromise(bench.requestTtl(node));
  const request = (modelId, opcode, params) => {
    const dst = node.address + node.findElementIndex(modelId);
    return bench.transport.request({ dst, opcode, params });
  };
  return { bench, node, request };
}

describe('row 10: notifications stall, so that a request is answered twice', () => {
  test.each([
    ['CONFIG_DEFAULT_TTL_SET', ModelId.configurationServer, { ttl: 5 }, { ttl: 9 }],
    ['LIGHT_LIGHTNESS_SET', ModelId.lightnessServer, { level: 20 }, { level: 70 }],
    ['LIGHT_LC_MODE_SET', ModelId.lcServer, { isEnabled: false }, { isEnabled: true }],
    [
      'LIGHT_LC_PROPERTY_SET',
      ModelId.lcSetupServer,
      { property: 'runLevel', value: 20 },
      { property: 'runLevel', value: 70 },
    ],
    [
      'SCHEDULER_ACTION_SET',
      ModelId.schedulerSetupServer,
      { ...SCHEDULE_ENTRY, hour: 7 },
      { ...SCHEDULE_ENTRY, hour: 19 },
    ],
  ])('the next %s gets its own status', async (opcode, modelId, firstParams, secondParams) => {
    const { bench, request } = await createBench();
    bench.central.stallNotifications(STALL_MS);

    const reply = await bench.resolvePromise(
      request(modelId, opcode, firstParams).then(() => request(modelId, opcode, secondParams)),
    );

    expect(reply.params).toMatchObject(secondParams);
  });

  test('a Set that is lost is not confirmed by the equal status of another request', async () => {
    const { bench, node, request } = await createBench();
    const modelId = ModelId.ctlServer;
    const params = { elementAddress: node.address, modelId, address: 0xc000 };
    const configure = (opcode) => request(ModelId.configurationServer, opcode, params);
    node.addFault({ effect: 'ignore', opcode: 'CONFIG_SUBSCRIPTION_ADD', count: 1 });
    bench.central.stallNotifications(STALL_MS);

    await bench.resolvePromise(
      configure('CONFIG_SUBSCRIPTION_DELETE').then(() => configure('CONFIG_SUBSCRIPTION_ADD')),
    );

    expect(node.listSubscriptions(modelId)).toEqual([0xc000]);
  });

  test('the removal of a timer is not refused', async () => {
    // The replies of several lights take several connection events, so requests are sent in between.
    const kinds = Array(4).fill('fixtureWithoutSensor');
    const office = await createTestRoom({ transport: 'ble', kinds });
    const { clock, phone, session } = office;
    const timerId = office.createTimer('07:00');
    await office.waitForSync();
    session.context.transport.onMessage(({ opcode }) => {
      if (opcode === 'SCHEDULER_STATUS') phone.central.stallNotifications(STALL_MS);
    });

    session.timers.delete(timerId);
    const statuses = await sampleOverTime(clock, 15_000, 50, () =>
      office.lights.map((light) => session.sync.getProgress(office.getDeviceId(light)).status),
    );

    expect(statuses.flat()).not.toContain('failed');
    expect(office.lights.flatMap(listScheduledEntries)).toEqual([]);
  });
});
