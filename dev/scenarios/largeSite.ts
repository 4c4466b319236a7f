import { planDevices, type RoomPlan, type SitePlan } from './sitePlan';

const AISLE_COUNT = 25;
const LIGHTS_PER_AISLE = 19;
const LEVELS = [100, 80, 60, 90];
const TEMPERATURES_K = [4000, 5000, 3500, 6500, 3000];
/** Every 50th device has no power. */
const FAULT_INTERVAL = 50;

function planAisle(index: number): RoomPlan {
  const name = `Aisle ${index + 1}`;
  const level = LEVELS[index % LEVELS.length] ?? 100;
  const cctK = TEMPERATURES_K[index % TEMPERATURES_K.length] ?? 4000;
  return {
    name,
    roomType: 'warehouseAisle',
    light: index % 3 === 2 ? null : { level, cctK },
    devices: [
      ...planDevices('fixtureWithoutSensor', `${name} Light`, LIGHTS_PER_AISLE),
      { kind: 'ceilingSensor', name: `${name} Sensor` },
    ],
  };
}

/** 500 devices. */
export const LARGE_SITE_PLAN: SitePlan = {
  zoneName: 'Warehouse',
  rooms: Array.from({ length: AISLE_COUNT }, (_, index) => planAisle(index)),
  ungroupedDevices: [],
  configure: () => undefined,
  injectFaults: (mesh) => {
    mesh.nodes.forEach((node, index) => {
      if (index % FAULT_INTERVAL === 7) node.cutPower();
    });
  },
};
