import { SceneStatus } from '../../../../src/mesh/tables/sceneAndTime';
import { TestBench } from '../testBench';

const STORE = { opcode: 'SCENE_STORE', params: { sceneNumber: 1 } };
const RECALL = { opcode: 'SCENE_RECALL', params: { sceneNumber: 1 } };

function createRoom(options = {}) {
  const bench = new TestBench();
  const node = bench.addAutomaticFixture('fixture', options);
  return { clock: bench.clock, node, send: (message) => bench.send(node.address, message) };
}

test('a scene captures the present level of a fade', async () => {
  const { clock, node, send } = createRoom();
  send({ opcode: 'LIGHT_LIGHTNESS_SET', params: { level: 100, transitionMs: 1000 } });
  await clock.advanceTime(300);

  send(STORE);

  expect(node.output.state.scenes[1].level).toBe(30);
});

test('a scene stored with LC off ends automatic control', () => {
  const { node, send } = createRoom();
  send({ opcode: 'LIGHT_CTL_SET', params: { level: 60, cctK: 3000 } });
  send(STORE);
  node.output.state.lc.isEnabled = true;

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
  const { node, send } = createRoom();
  send(STORE);
  node.room.setOccupied(true);

  send(RECALL);

  expect(node.getLight().level).toBe(0);
});

test('a recall undoes later changes of the properties and the Occupancy Mode', () => {
  const { node, send } = createRoom();
  send(STORE);
  node.output.state.lc.properties.runTimeMs = 900_000;
  node.output.state.lc.isOccupancyModeOn = false;

  send(RECALL);

  expect(node.output.state.lc).toMatchObject({
    isOccupancyModeOn: true,
    properties: { runTimeMs: 60_000 },
  });
});

test('a full register refuses a new scene', () => {
  const { send } = createRoom({ sceneCapacity: 1 });
  send(STORE);

  const reply = send({ opcode: 'SCENE_STORE', params: { sceneNumber: 2 } });

  expect(reply.params).toMatchObject({ status: SceneStatus.registerFull, sceneNumbers: [1] });
});
