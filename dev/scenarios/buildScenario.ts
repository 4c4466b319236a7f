import type { ZoneData } from '../../src/domain/records/zoneData';
import { PersistentLog } from '../../src/storage/PersistentLog';
import { AppStore } from '../../src/stores/AppStore';
import { FakeCodeScanner } from '../../test/fakes/FakeCodeScanner';
import { FakeFileExchange } from '../../test/fakes/FakeFileExchange';
import { FakePhoneSystem } from '../../test/fakes/FakePhoneSystem';
import { MemoryKeyValueStore } from '../../test/fakes/MemoryKeyValueStore';
import { FakeMeshTransport } from '../../test/fakes/mesh/FakeMeshTransport';
import type { NodeKind } from '../../test/fakes/mesh/nodeKinds';
import { SimulatedMesh } from '../../test/fakes/mesh/SimulatedMesh';
import { SeededRandom } from '../../test/fakes/SeededRandom';
import {
  INSTALLATION_MARKER,
  listStorageEntries,
  type ScenarioIds,
  type ScenarioName,
  type SimulationState,
} from '../simulationState';
import { createAirRadio } from '../phoneRadio';
import { SimulatorClock } from '../SimulatorClock';
import { commissionSite } from './commissionSite';
import { LARGE_SITE_PLAN } from './largeSite';
import { LONG_NAMES_PLAN } from './longNames';
import { MIXED_BRANDS_PLAN } from './mixedBrands';
import { OFFICE_PLAN } from './office';
import { RADIO_RANGE_PLAN } from './radioRange';
import { CLASSROOMS_PLAN, SCHOOL_ON_AIR_PLAN, SCHOOL_PLAN } from './school';
import type { SitePlan } from './sitePlan';

/** The set-up starts this long ago, so that it ends before the present. */
const SETUP_DURATION_MS = 10 * 60_000;

const EMPTY_ZONE_PLAN: SitePlan = {
  zoneName: 'My Lights',
  rooms: [],
  ungroupedDevices: [],
  configure: () => undefined,
  injectFaults: () => undefined,
};

const SITE_PLANS: Record<ScenarioName, SitePlan | null> = {
  fresh: null,
  office: OFFICE_PLAN,
  large: LARGE_SITE_PLAN,
  emptyZone: EMPTY_ZONE_PLAN,
  longNames: LONG_NAMES_PLAN,
  mixedBrands: MIXED_BRANDS_PLAN,
  radioRange: RADIO_RANGE_PLAN,
  school: SCHOOL_PLAN,
  schoolOnAir: SCHOOL_ON_AIR_PLAN,
  classrooms: CLASSROOMS_PLAN,
};

export const NEW_DEVICES_ROOM_NAME = 'New devices';

/** The unprovisioned devices of every scenario, nearest first. */
const NEW_DEVICES: { kind: NodeKind; rssi: number }[] = [
  { kind: 'fixture', rssi: -46 },
  { kind: 'fixture', rssi: -52 },
  { kind: 'fixture', rssi: -57 },
  { kind: 'wallSwitch', rssi: -63 },
  { kind: 'fixtureWithoutSensor', rssi: -69 },
  { kind: 'ceilingSensor', rssi: -76 },
  { kind: 'batteryCeilingSensor', rssi: -85 },
];

function mapNamesToIds(
  records?: ReadonlyMap<string, { id: string; name: string }>,
): Record<string, string> {
  return Object.fromEntries([...(records?.values() ?? [])].map(({ name, id }) => [name, id]));
}

function listIds(data: ZoneData | undefined): ScenarioIds {
  return {
    zone: data?.zone.id ?? null,
    groups: mapNamesToIds(data?.groups),
    devices: mapNamesToIds(data?.devices),
    scenes: mapNamesToIds(data?.scenes),
  };
}

/** Builds a scenario on virtual time. The randomness is seeded, so its IDs are always the same. */
export async function buildScenario(
  scenario: ScenarioName,
  reportProgress: (progress: number) => void,
): Promise<SimulationState> {
  const clock = new SimulatorClock(-SETUP_DURATION_MS);
  const mesh = new SimulatedMesh(clock, new SeededRandom(1));
  const keyValueStore = new MemoryKeyValueStore();
  const plan = SITE_PLANS[scenario];
  const log = new PersistentLog(keyValueStore, clock);
  const radio =
    plan?.floor && createAirRadio(mesh, plan.floor, { random: new SeededRandom(3), logger: log });
  let data: ZoneData | undefined;

  if (plan) {
    const system = new FakePhoneSystem();
    system.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const files = new FakeFileExchange();
    const app = new AppStore({
      transport: radio?.transport ?? new FakeMeshTransport(mesh, { delayMs: 1 }),
      keyValueStore,
      installationMarker: INSTALLATION_MARKER,
      log,
      clock,
      random: new SeededRandom(2),
      files,
      system,
      scanner: new FakeCodeScanner(),
    });
    ({ data } = await clock.runOnVirtualTime(() =>
      commissionSite({ app, files }, { mesh, air: radio?.air }, plan, reportProgress),
    ));
    app.dispose();
  }
  const phonePosition = radio?.air.phone.position;
  for (const { kind, rssi } of NEW_DEVICES)
    mesh.addNode(kind, { room: NEW_DEVICES_ROOM_NAME, rssi, position: phonePosition });
  clock.dispose();

  return {
    scenario,
    ids: listIds(data),
    storage: listStorageEntries(keyValueStore),
    mesh: mesh.createSnapshot(),
    floor: plan?.floor,
    phonePosition,
    clockOffsetMs: Math.max(0, clock.offsetMs),
    bluetoothState: 'ready',
  };
}
