import { buildScenario } from '../../dev/scenarios/buildScenario';
import { LONG_NAMES } from '../../dev/scenarios/longNames';
import { SimulatedMesh } from '../fakes/mesh/SimulatedMesh';
import { SeededRandom } from '../fakes/SeededRandom';
import { VirtualClock } from '../fakes/VirtualClock';

const ignoreProgress = () => undefined;

function loadMesh(scenario): SimulatedMesh {
  const mesh = new SimulatedMesh(new VirtualClock(Date.now()), new SeededRandom(1));
  mesh.loadSnapshot(JSON.parse(JSON.stringify(scenario.mesh)));
  return mesh;
}

let office;

beforeAll(async () => {
  office = await buildScenario('office', ignoreProgress);
});

test("the office's devices hold their configuration without the app", async () => {
  const mesh = loadMesh(office);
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

describe('the Mixed brands site, without the app', () => {
  let mixedBrands;

  beforeAll(async () => {
    mixedBrands = await buildScenario('mixedBrands', ignoreProgress);
  });

  test('has an EnOcean switch that turns its room off', async () => {
    const mesh = loadMesh(mixedBrands);

    mesh.kineticSwitches[0].pressRocker('B', 'I');
    await mesh.clock.advanceTime(5000);

    expect(mesh.getRoom('Dispatch').nodes.map((node) => node.getLight().level)).toEqual([0, 0, 0]);
  });

  test('has a selector that recalls its first scene', async () => {
    const mesh = loadMesh(mixedBrands);
    const findNode = (name: string) => mesh.nodes.find((node) => node.name === name);

    findNode('Scene Dimmer').pressButton(2);
    await mesh.clock.advanceTime(5000);

    expect(findNode('JUNG Pendants').getLight().level).toBe(100);
  });
});

test('the Long names site has its EnOcean switch', async () => {
  const { ids } = await buildScenario('longNames', ignoreProgress);

  expect(Object.keys(ids.devices)).toContain(LONG_NAMES.kineticSwitch);
});
