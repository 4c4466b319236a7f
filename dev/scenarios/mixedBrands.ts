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

/** Shipping products, devices that lack optional models, and a group without devices. */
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
    {
      name: 'Canteen',
      roomType: 'other',
      light: { level: 60, cctK: 3000 },
      devices: [
        { kind: 'jung-2gang-dali', name: 'JUNG Pendants' },
        { kind: 'ledvance-a19', name: 'LEDVANCE Bulb' },
        { kind: 'tuya-cct-bulb', name: 'Tuya Bulb' },
        { kind: 'haefele-two-output-box', name: 'Häfele Strip' },
        { kind: 'sunricher-keypad-mains', name: 'Sunricher Keypad' },
      ],
    },
    {
      name: 'Gatehouse',
      roomType: 'other',
      light: { level: 100, cctK: 4000 },
      devices: [
        { kind: 'steinel-l840-sc', name: 'Steinel Wall Light' },
        { kind: 'jung-2gang-two-loads', name: 'JUNG Relay' },
        { kind: 'jung-extension-rocker', name: 'JUNG Rocker' },
      ],
    },
    { name: 'Mezzanine', roomType: 'storage', light: null, devices: [] },
  ],
  ungroupedDevices: [
    { kind: 'bridge', name: 'Standard Bridge', hasVendorModel: false },
    { kind: 'twoOutputActuator', name: 'Yard Lights' },
    { kind: 'jung-gateway', name: 'JUNG Gateway' },
    { kind: 'haefele-not-activated', name: 'Häfele Driver' },
  ],
  configure: configureSite,
  injectFaults: () => undefined,
};
