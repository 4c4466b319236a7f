import { planOfficeFloor } from '../../test/support/floorPlans';
import type { DevicePlan, RoomPlan, SitePlan } from './sitePlan';

const OFFICE_NAMES = ['Studio', 'Workshop', 'Library', 'Canteen'];
/** At the edge of the building's range, which makes it the site's weak link. */
const GATE_POSITION = { x: 108, y: 3 };

const { walls, rooms } = planOfficeFloor('walled', { columnCount: 4, rowCount: 1 });

const OFFICES = OFFICE_NAMES.map((name, roomIndex): RoomPlan => {
  const positions = rooms[roomIndex]?.positions ?? [];
  const lights = positions.map((position, index): DevicePlan => ({
    kind: 'fixture',
    name: `${name} Light ${index + 1}`,
    position,
  }));
  return {
    name,
    roomType: 'openOffice',
    light: roomIndex === 2 ? null : { level: 80, cctK: 4000 },
    devices: [
      ...lights,
      { kind: 'nlcDimmerWithSelector', name: `${name} Switch`, position: positions[0] },
    ],
  };
});

/** Four rooms in a row and an outdoor light, on simulated air. It has enough devices to be tuned. */
export const RADIO_RANGE_PLAN: SitePlan = {
  zoneName: 'East Wing',
  floor: { walls, seed: 1 },
  rooms: [
    {
      name: 'Outdoor',
      roomType: 'other',
      light: { level: 60, cctK: 3000 },
      devices: [{ kind: 'fixtureWithoutSensor', name: 'Gate Light', position: GATE_POSITION }],
    },
    ...OFFICES.reverse(),
  ],
  ungroupedDevices: [
    { kind: 'batteryCeilingSensor', name: 'Spare Sensor', position: { x: 4, y: 3 } },
  ],
  configure: () => undefined,
  injectFaults: () => undefined,
};
