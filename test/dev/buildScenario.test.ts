import { buildScenario } from '../../dev/scenarios/buildScenario';
import { SimulatedMesh } from '../fakes/mesh/SimulatedMesh';
import { SeededRandom } from '../fakes/SeededRandom';
import { VirtualClock } from '../fakes/VirtualClock';

const ignoreProgress = () => undefined;

let office;

beforeAll(async () => {
  office = await buildScenario('office', ignoreProgress);
});

test("the office's devices hold their configuration without the app", async () => {
  const mesh = new SimulatedMesh(new VirtualClock(Date.now()), new SeededRandom(1));
  mesh.loadSnapshot(JSON.parse(JSON.stringify(office.mesh)));
  const [light] = mesh.getRoom('Corridor').nodes;
  expect(light.getLight().level).toBe(0);

  light.triggerMotion();
  await mesh.clock.advanceTime(5000);

  expect(light.getLight().level).toBeGreaterThan(0);
});

test('a scenario has the same IDs each time', async () => {
  const second = await buildScenario('office', ignoreProgress);

  expect(second.ids).toEqual(office.ids);
});

test('a fresh install has empty storage and only unprovisioned devices', async () => {
  const { storage, mesh } = await buildScenario('fresh', ignoreProgress);

  expect(storage).toEqual([]);
  expect(mesh.nodes.map(({ state }) => state.credentials)).toEqual(Array(7).fill(null));
});
