import { EVERY_DAY } from '../../src/domain/programs/localTime';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import { addKineticSwitch, planKineticSwitches } from './kineticSwitches';
import { findIdByName, planDevices, type SitePlan } from './sitePlan';

function bindSelectorScenes({ data, scenes, switches }: ZoneSession): void {
  const switchDeviceId = findIdByName(data.devices, 'Scene Dimmer');
  const groupId = findIdByName(data.groups, 'Canteen');
  Object.entries({ Lunch: 100, Evening: 30 }).forEach(([name, level], index) => {
    const sceneId = scenes.create({ name, entries: [{ groupId, level, cctK: 3000 }] });
    switches.bindScene({ switchDeviceId, button: 1, sceneNumber: index + 1, sceneId });
  });
}

function configureSite(session: ZoneSession): void {
  const { data, scenes, timers } = session;
  addKineticSwitch(session, 'Dispatch', 'Door Switch');
  const entries = ['Workshop', 'Loading Bay'].map((name) => ({
    groupId: findIdByName(data.groups, name),
    level: 80,
    cctK: 5000,
  }));
  const sceneId = scenes.create({ name: 'Day Shift', entries });
  const schedule = { time: '06:00', weekdays: EVERY_DAY, enabled: true };
  timers.create({ ...schedule, action: 'recall', sceneId, groupIds: [] });
  const groupIds = [findIdByName(data.groups, 'Workshop')];
  timers.create({ ...schedule, groupIds, time: '22:00', action: 'off' });
  bindSelectorScenes(session);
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
        { kind: 'nlcDimmerWithSelector', name: 'Scene Dimmer' },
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
    {
      name: 'Dispatch',
      roomType: 'other',
      light: { level: 80, cctK: 4000 },
      devices: [
        { kind: 'fixtureWithoutSensor', name: 'Dispatch Light 1', proxyRockerCount: 2 },
        { kind: 'fixtureWithoutSensor', name: 'Dispatch Light 2', proxyRockerCount: 2 },
        { kind: 'fixtureWithoutSensor', name: 'Dispatch Light 3', proxyRockerCount: 1 },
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
  kineticSwitches: planKineticSwitches('Dispatch'),
  configure: configureSite,
  injectFaults: () => undefined,
};
