import { EVERY_DAY } from '../../src/domain/programs/localTime';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import { findIdByName, planDevices, type SitePlan } from './sitePlan';

function configureSite({ data, scenes, timers }: ZoneSession): void {
  const entries = ['Workshop', 'Loading Bay'].map((name) => ({
    groupId: findIdByName(data.groups, name),
    level: 80,
    cctK: 5000,
  }));
  const targetId = scenes.create({ name: 'Day Shift', entries });
  const schedule = { time: '06:00', weekdays: EVERY_DAY, enabled: true };
  timers.create({ ...schedule, targetType: 'scene', targetId, action: 'recall' });
}

/** Devices that lack optional models, a node with two outputs, and a group without devices. */
export const MIXED_BRANDS_PLAN: SitePlan = {
  zoneName: 'Depot',
  rooms: [
    {
      name: 'Workshop',
      roomType: 'other',
      light: { level: 80, cctK: 4000 },
      devices: [
        { kind: 'dimmableFixture', name: 'Dimmable Light' },
        { kind: 'fixtureWithoutScheduler', name: 'Basic Light' },
        { kind: 'twoElementFixture', name: 'Telink Light', firmware: 'telink' },
        { kind: 'wallSwitch', name: 'Standard Switch', hasVendorModel: false },
      ],
    },
    {
      name: 'Loading Bay',
      roomType: 'warehouseAisle',
      light: null,
      devices: planDevices('onOffFixture', 'Floodlight', 2),
    },
    { name: 'Mezzanine', roomType: 'storage', light: null, devices: [] },
  ],
  ungroupedDevices: [
    { kind: 'bridge', name: 'Standard Bridge', hasVendorModel: false },
    { kind: 'twoOutputActuator', name: 'Yard Lights' },
  ],
  configure: configureSite,
  injectFaults: () => undefined,
};
