import { BleMeshTransport } from '../src/bluetooth/BleMeshTransport';
import type { MeshTransport } from '../src/mesh/transport';
import type { Logger } from '../src/runtime/logger';
import type { RandomSource } from '../src/runtime/random';
import type { Floor } from '../test/fakes/air/floor';
import type { SimulatedAir } from '../test/fakes/air/SimulatedAir';
import { FakeBleCentral } from '../test/fakes/ble/FakeBleCentral';
import type { FakeMeshTransport } from '../test/fakes/mesh/FakeMeshTransport';
import type { SimulatedMesh } from '../test/fakes/mesh/SimulatedMesh';

/** The real stack, on the simulated air of a floor. */
export interface AirRadio {
  kind: 'air';
  transport: MeshTransport;
  central: FakeBleCentral;
  air: SimulatedAir;
}

export type PhoneRadio = { kind: 'fake'; transport: FakeMeshTransport } | AirRadio;

export function createAirRadio(
  mesh: SimulatedMesh,
  floor: Floor,
  services: { random: RandomSource; logger: Logger },
): AirRadio {
  const central = new FakeBleCentral(mesh);
  const transport = new BleMeshTransport({ central, clock: mesh.clock, ...services });
  return { kind: 'air', transport, central, air: central.radio.simulateAir(floor) };
}
