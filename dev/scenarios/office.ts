import { EVERY_DAY } from '../../src/domain/programs/localTime';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import { findIdByName, planDevices, type SitePlan } from './sitePlan';

const WEEKDAYS = 0b001_1111;
const SATURDAY = 0b010_0000;

/** Each group's level and colour temperature. The first scene becomes the default. */
const SCENES: Record<string, Record<string, [level: number, cctK: number]>> = {
  Workday: { 'Open Office': [80, 4000], Reception: [60, 3000] },
  Presentation: { Boardroom: [20, 2700] },
  Cleaning: { 'Open Office': [100, 5000], Kitchen: [100, 5000], Reception: [100, 5000] },
  Evening: { Reception: [25, 2700] },
  Welcome: { Reception: [60, 3000] },
};

function configureOffice({ data, scenes, timers, circadian, switches }: ZoneSession): void {
  const getGroupId = (name: string): string => findIdByName(data.groups, name);
  const getSceneId = (name: string): string => findIdByName(data.scenes, name);

  for (const [name, lights] of Object.entries(SCENES)) {
    const entries = Object.entries(lights).map(([groupName, [level, cctK]]) => ({
      groupId: getGroupId(groupName),
      level,
      cctK,
    }));
    scenes.create({ name, entries });
  }

  // Only Reception has no motion sensor. In another room, a timer would light it while it is empty.
  timers.create({
    time: '07:00',
    weekdays: WEEKDAYS,
    enabled: true,
    action: 'recall',
    sceneId: getSceneId('Welcome'),
    groupIds: [],
  });
  timers.create({
    time: '09:00',
    weekdays: SATURDAY,
    enabled: false,
    action: 'recall',
    sceneId: getSceneId('Cleaning'),
    groupIds: [],
  });
  timers.create({
    time: '18:30',
    weekdays: WEEKDAYS,
    enabled: true,
    action: 'recall',
    sceneId: getSceneId('Evening'),
    groupIds: [],
  });
  timers.create({
    time: '22:00',
    weekdays: EVERY_DAY,
    enabled: true,
    groupIds: [getGroupId('Reception')],
    action: 'off',
  });
  circadian.setEnabled(getGroupId('Open Office'), true);

  const switchDeviceId = findIdByName(data.devices, 'Boardroom Switch');
  switches.bind({
    switchDeviceId,
    button: 5,
    targetType: 'scene',
    targetId: getSceneId('Presentation'),
    action: 'recall',
  });
  switches.bind({
    switchDeviceId,
    button: 6,
    targetType: 'fixture',
    targetId: findIdByName(data.devices, 'Boardroom Light 1'),
    action: 'toggle',
  });
}

export const OFFICE_PLAN: SitePlan = {
  zoneName: 'Second Floor',
  rooms: [
    {
      name: 'Open Office',
      roomType: 'openOffice',
      light: { level: 80, cctK: 4000 },
      daylightLux: 120,
      devices: [
        ...planDevices('fixture', 'Open Office Light', 8),
        { kind: 'wallSwitch', name: 'Open Office Switch' },
      ],
    },
    {
      name: 'Boardroom',
      roomType: 'conferenceRoom',
      light: { level: 45, cctK: 2700 },
      daylightLux: 60,
      devices: [
        ...planDevices('fixtureWithoutSensor', 'Boardroom Light', 4),
        { kind: 'ceilingSensor', name: 'Boardroom Sensor' },
        { kind: 'wallSwitch', name: 'Boardroom Switch', buttonCount: 6 },
      ],
    },
    {
      name: 'Print Room',
      roomType: 'storage',
      light: { level: 100, cctK: 6500 },
      devices: [
        ...planDevices('fixtureWithoutSensor', 'Print Room Light', 2),
        { kind: 'pirWallSwitch', name: 'Print Room PIR Switch' },
      ],
    },
    {
      name: 'Corridor',
      roomType: 'corridor',
      light: null,
      devices: planDevices('fixture', 'Corridor Light', 5),
    },
    {
      name: 'Kitchen',
      roomType: 'other',
      light: { level: 70, cctK: 3500 },
      devices: [
        ...planDevices('fixtureWithoutSensor', 'Kitchen Light', 3),
        { kind: 'batteryCeilingSensor', name: 'Kitchen Battery Sensor', batteryPct: 8 },
      ],
    },
    {
      name: 'Reception',
      roomType: 'other',
      light: { level: 60, cctK: 3000 },
      daylightLux: 200,
      devices: planDevices('fixtureWithoutSensor', 'Reception Light', 4),
    },
  ],
  ungroupedDevices: [
    { kind: 'bridge', name: 'Comms Room Bridge' },
    { kind: 'ceilingSensor', name: 'Spare Sensor' },
  ],
  configure: configureOffice,
  injectFaults: (mesh) => mesh.getRoom('Corridor').nodes[3]?.cutPower(),
};
