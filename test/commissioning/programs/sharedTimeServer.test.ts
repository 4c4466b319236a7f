import { ModelId } from '../../../src/mesh/models';
import { createTestRoom, getTimeMs, MINUTE_MS } from '../../support/testRoom';

const OUTPUT = [
  ModelId.onOffServer,
  ModelId.powerOnOffServer,
  ModelId.schedulerServer,
  ModelId.schedulerSetupServer,
];
const NODE = [
  ModelId.configurationServer,
  ModelId.healthServer,
  ModelId.timeServer,
  ModelId.timeSetupServer,
];

/** The second output is alone in a group that has an on timer at 07:00. */
async function createActuator() {
  const elements = [[...NODE, ...OUTPUT], OUTPUT].map((sigModelIds) => ({
    sigModelIds,
    vendorModelIds: [],
  }));
  const office = await createTestRoom({
    transport: 'ble',
    kinds: ['twoOutputActuator'],
    nodeOptions: { elements },
  });
  const [node] = office.nodes;
  const hallId = office.session.groups.create('Hall');
  office.session.devices.move([`${office.getDeviceId(node)}:1`], hallId);
  office.createTimer('07:00', { groupIds: [hallId] });
  await office.waitForSync();
  const getOutputStates = () => node.outputs.map((output) => output.getLight().level > 0);
  return { ...office, node, getOutputStates };
}

describe('a second output with a Scheduler of its own', () => {
  test('runs the timer of its group', async () => {
    const actuator = await createActuator();
    await actuator.disconnectPhone();

    await actuator.advanceTo(getTimeMs(1, '07:01'));

    expect(actuator.getOutputStates()).toEqual([false, true]);
  });

  test('keeps its settings when the first output loses its last timer', async () => {
    const { session, clock, createTimer, waitForSync } = await createActuator();
    const timerId = createTimer('08:00');
    await waitForSync();

    session.timers.delete(timerId);
    await waitForSync();
    await clock.resolvePromise(session.deviceCheck.checkZone());

    expect(session.sync.counts).toMatchObject({ saved: 2, total: 2 });
  });

  test('gets the time again after a power cut', async () => {
    const actuator = await createActuator();
    await actuator.disconnectPhone();
    actuator.node.cutPower();
    actuator.node.restorePower();

    actuator.phone.app.openZone(actuator.zoneId);
    await actuator.clock.advanceTime(MINUTE_MS);

    expect(actuator.node.state.time).not.toBeNull();
  });
});
