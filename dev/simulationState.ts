import type { BluetoothState } from '../src/mesh/transport';
import type { KeyValueStore } from '../src/runtime/keyValueStore';
import type { Floor, Position } from '../test/fakes/air/floor';
import type { MeshSnapshot } from '../test/fakes/mesh/SimulatedMesh';

export const SCENARIO_NAMES = [
  'office',
  'fresh',
  'large',
  'emptyZone',
  'longNames',
  'mixedBrands',
  'radioRange',
  'school',
  'schoolOnAir',
  'classrooms',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export const INSTALLATION_MARKER = 'simulator';

/** The IDs of a scenario's records by name, for links into the app. */
export interface ScenarioIds {
  zone: string | null;
  groups: Record<string, string>;
  devices: Record<string, string>;
  scenes: Record<string, string>;
}

/** The app's storage and the simulated devices. They are saved as one value, so they always agree. */
export interface SimulationState {
  scenario: ScenarioName;
  ids: ScenarioIds;
  storage: [string, string][];
  mesh: MeshSnapshot;
  /** Both are set for a site with simulated air. */
  floor?: Floor;
  phonePosition?: Position;
  clockOffsetMs: number;
  bluetoothState: BluetoothState;
}

export function listStorageEntries(store: KeyValueStore): [string, string][] {
  return store.listKeys().map((key) => [key, store.get(key) ?? '']);
}
