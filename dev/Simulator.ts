import type { BluetoothState } from '../src/mesh/transport';
import { secureRandom } from '../src/platform/secureRandom';
import { systemClock } from '../src/runtime/clock';
import { createRandomInteger } from '../src/runtime/random';
import type { Services } from '../src/services';
import { PersistentLog } from '../src/storage/PersistentLog';
import { AppLauncher } from '../src/stores/AppLauncher';
import type { Floor, Position } from '../test/fakes/air/floor';
import { FakeCodeScanner } from '../test/fakes/FakeCodeScanner';
import { MemoryKeyValueStore } from '../test/fakes/MemoryKeyValueStore';
import { FakeMeshTransport } from '../test/fakes/mesh/FakeMeshTransport';
import { SimulatedMesh } from '../test/fakes/mesh/SimulatedMesh';
import type { SimulatedNode } from '../test/fakes/mesh/SimulatedNode';
import { SeededRandom } from '../test/fakes/SeededRandom';
import type { Host } from './hosts/host';
import { createAirRadio, type PhoneRadio } from './phoneRadio';
import {
  INSTALLATION_MARKER,
  listStorageEntries,
  type ScenarioIds,
  type ScenarioName,
  type SimulationState,
} from './simulationState';
import { SimulatorClock } from './SimulatorClock';

/**
 * The running simulation, which the panel controls. Browser tests reach it as `globalThis.simulator`:
 *
 * - `ids`: the scenario's zone, group, device and scene IDs, for building URLs
 * - `mesh`: the devices, as in `mesh.getRoom('Boardroom').triggerMotion()`
 * - `getNode(name)`: one device, as in `getNode('Boardroom Light 1').getLight()`
 * - `transport`: the phone's fake radio, as in `transport.dropConnection()`
 * - `radio`: on a site with simulated air, as in `radio.air.phone.moveTo({ x: 0, y: 0 })`
 * - `scanner`: the phone's camera, as in `scanner.showCode(mesh.kineticSwitches[0].label)`
 * - `clock`: `await clock.advanceTime(ms)` moves the app and the devices alike
 * - `launchError`: while it is set, creating the services throws it
 */
export class Simulator {
  readonly scenario: ScenarioName;
  readonly ids: ScenarioIds;
  readonly clock: SimulatorClock;
  readonly mesh: SimulatedMesh;
  readonly radio: PhoneRadio;
  readonly scanner = new FakeCodeScanner();
  readonly services: Services;
  readonly launcher = new AppLauncher(() => {
    if (this.launchError) throw this.launchError;
    return this.services;
  });
  launchError: Error | null = null;
  private readonly floor: Floor | undefined;

  constructor(
    private readonly host: Host,
    state: SimulationState,
  ) {
    this.scenario = state.scenario;
    this.ids = state.ids;
    this.clock = new SimulatorClock(state.clockOffsetMs);
    const seed = createRandomInteger(secureRandom, 0, 2 ** 31);
    this.mesh = new SimulatedMesh(this.clock, new SeededRandom(seed));
    this.mesh.loadSnapshot(state.mesh);

    const keyValueStore = new MemoryKeyValueStore(state.storage);
    const log = new PersistentLog(keyValueStore, this.clock);
    this.floor = state.floor;
    this.radio = state.floor
      ? createAirRadio(this.mesh, state.floor, { random: secureRandom, logger: log })
      : { kind: 'fake', transport: new FakeMeshTransport(this.mesh) };
    if (this.radio.kind === 'air' && state.phonePosition)
      this.radio.air.phone.moveTo(state.phonePosition);
    this.setBluetoothState(state.bluetoothState);

    this.services = {
      transport: this.radio.transport,
      keyValueStore,
      installationMarker: INSTALLATION_MARKER,
      log,
      clock: this.clock,
      random: secureRandom,
      files: host.createFileExchange(systemClock),
      scanner: this.scanner,
      system: {
        ...host.createSystem(log),
        // Stands for the user who corrects the setting and comes back.
        openSettings: async () => this.setBluetoothState('ready'),
      },
    };
  }

  get transport(): FakeMeshTransport {
    if (this.radio.kind !== 'fake')
      throw new Error(`Scenario "${this.scenario}" has no fake transport`);
    return this.radio.transport;
  }

  get phonePosition(): Position | undefined {
    return this.radio.kind === 'air' ? this.radio.air.phone.position : undefined;
  }

  setBluetoothState(state: BluetoothState): void {
    if (this.radio.kind === 'air') this.radio.central.setState(state);
    else this.radio.transport.setBluetoothState(state);
  }

  /** Finds a device by its advertised name, which in the sample sites is also its name in the app. */
  getNode(name: string): SimulatedNode {
    const node = this.mesh.nodes.find((each) => each.name === name);
    if (node === undefined) throw new Error(`No simulated device has name="${name}"`);
    return node;
  }

  /** Discards the app's data and the devices, and reloads. */
  startScenario(scenario: ScenarioName): void {
    this.host.restart(scenario);
  }

  captureState(): SimulationState {
    return {
      scenario: this.scenario,
      ids: this.ids,
      storage: listStorageEntries(this.services.keyValueStore),
      mesh: this.mesh.createSnapshot(),
      floor: this.floor,
      phonePosition: this.phonePosition,
      clockOffsetMs: this.clock.offsetMs,
      bluetoothState: this.radio.transport.getBluetoothState(),
    };
  }
}
