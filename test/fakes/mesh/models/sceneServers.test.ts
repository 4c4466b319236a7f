import { ModelId } from '../../../../src/mesh/models';
import { SceneStatus } from '../../../../src/mesh/tables/sceneAndTime';
import { TestBench } from '../testBench';

const STORE = { opcode: 'SCENE_STORE', params: { sceneNumber: 1 } };
const RECALL = { opcode: 'SCENE_RECALL', params: { sceneNumber: 1 } };

function createRoom(options = {}, kind = 'fixture') {
  const bench = new TestBench();
  const node = bench.addAutomaticFixture(kind, options);
  const sendToController = (opcode, params) =>
    bench.sendToModel(node, ModelId.lcServer, { opcode, params });
  return {
    clock: bench.clock,
    node,
    send: (message) => bench.send(node.address, message),
    switchOn: (isOn) => sendToController('LIGHT_LC_ON_OFF_SET', { isOn, transitionMs: 0 }),
    setProperty: (property, value) =>
      sendToController('LIGHT_LC_PROPERTY_SET', { property, value }),
    sendToController,
  };
}

test.each([
  ['nordic', 'target', 100],
  ['telink', 'present', 30],
])('%s firmware stores the %s level of a fade', async (firmware, _, expectedLevel) => {
  const { clock, node, send } = createRoom({ firmware });
  send({ opcode: 'LIGHT_LIGHTNESS_SET', params: { level: 0, transitionMs: 0 } });
  send({ opcode: 'LIGHT_LIGHTNESS_SET', params: { level: 100, transitionMs: 1000 } });
  await clock.advanceTime(300);

  send(STORE);

  expect(node.output.state.scenes[1].level).toBe(expectedLevel);
});

test('a scene stored with LC off ends automatic control', () => {
  const { node, send, sendToController } = createRoom();
  send({ opcode: 'LIGHT_CTL_SET', params: { level: 60, cctK: 3000 } });
  send(STORE);
  sendToController('LIGHT_LC_MODE_SET', { isEnabled: true });

  send(RECALL);

  expect(node.getLight()).toMatchObject({ level: 60, cctK: 3000, isAutomatic: false });
});

test('a scene stored lit with LC on lights an empty room for one timeout', async () => {
  const { clock, node, send } = createRoom();
  node.triggerMotion();
  send(STORE);
  await clock.advanceTime(120_000);

  send(RECALL);

  expect(node.getLight().level).toBe(100);
  await clock.advanceTime(60_000);
  expect(node.getLight().level).toBe(0);
});

test('a scene stored in standby darkens an occupied room', () => {
  const { node, send, switchOn } = createRoom();
  send(STORE);
  switchOn(true);

  send(RECALL);

  expect(node.getLight().level).toBe(0);
});

test('a recall undoes later changes of the properties and the Occupancy Mode', () => {
  const { node, send, setProperty, sendToController } = createRoom();
  send(STORE);
  setProperty('runTimeMs', 900_000);
  sendToController('LIGHT_LC_OCCUPANCY_MODE_SET', { isEnabled: false });

  send(RECALL);

  expect(node.output.state.lc).toMatchObject({
    isOccupancyModeOn: true,
    properties: { runTimeMs: 60_000 },
  });
});

test('a recall of the current scene does nothing, also after motion', () => {
  const { node, send } = createRoom();
  send(STORE);
  node.triggerMotion();

  send(RECALL);

  expect(node.getLight().level).toBe(100);
});

test.each([
  ['fixture', 100],
  ['dimmableFixture', 40],
])('a lit recall of 40%% in Run leaves a %s at %i%%', (kind, expectedLevel) => {
  const { node, send, switchOn, setProperty } = createRoom({}, kind);
  switchOn(true);
  setProperty('runLevel', 40);
  send(STORE);
  setProperty('runLevel', 100);

  send(RECALL);

  expect(node.getLight().level).toBe(expectedLevel);
});

test('a Standby recall does not move an idle tunable-white light to its vacancy level', () => {
  const { node, send, setProperty } = createRoom();
  send(STORE);
  setProperty('standbyLevel', 20);

  send(RECALL);

  expect(node.getLight().level).toBe(20);
});

test('a scene that is stored after a Standby recall is lit', () => {
  const { node, send, switchOn } = createRoom();
  send(STORE);
  switchOn(true);
  send(RECALL);
  switchOn(false);

  send({ opcode: 'SCENE_STORE', params: { sceneNumber: 2 } });

  expect(node.output.state.scenes[2].isLcLightOn).toBe(true);
});

test('a full register refuses a new scene', () => {
  const { send } = createRoom({ sceneCapacity: 1 });
  send(STORE);

  const reply = send({ opcode: 'SCENE_STORE', params: { sceneNumber: 2 } });

  expect(reply.params).toMatchObject({ status: SceneStatus.registerFull, sceneNumbers: [1] });
});
