import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { turnBluetoothOff } from '../faults';

const CALIBRATION = 'groups/{Open Office}/calibration';

async function measureRoom(app: AppDriver): Promise<void> {
  await app.press('Start');
  await app.advanceTime(90_000);
}

function removeRegulators({ mesh }: Simulator): void {
  for (const node of mesh.nodes) node.specification.hasRegulator = false;
}

function disableCalibrationSensors({ launcher }: Simulator): void {
  const session = launcher.launchApp().app?.session;
  for (const { calibration } of session?.data.groups.values() ?? []) {
    if (calibration) session?.devices.setDisableMotion(calibration.sensorDeviceId, true);
  }
}

defineCases('calibration', {
  groups: { path: 'calibration', expectedText: 'Choose a group' },
  'no-groups': { scenario: 'emptyZone', path: 'calibration', expectedText: 'Create a group first' },
  start: { path: CALIBRATION, expectedText: 'Dim as daylight rises' },
  'in-progress': {
    path: CALIBRATION,
    act: async (app) => {
      await app.press('Start');
      await app.freezeAfter(14_000);
    },
    expectedText: 'Measuring',
  },
  finished: { path: CALIBRATION, act: measureRoom, expectedText: 'Accept', isMainScreen: true },
  accepted: {
    path: CALIBRATION,
    act: async (app) => {
      await measureRoom(app);
      await app.press('Accept');
      await app.advanceTime(60_000);
    },
    expectedText: 'Calibrate again',
  },
  'lux-target': {
    path: CALIBRATION,
    act: async (app) => {
      await measureRoom(app);
      await app.press('Accept', /^Lux target/, 'On the desk');
      await app.typeText(/^Target$/, '300');
    },
    expectedText: 'The sensor then reads',
  },
  'lux-target-refused': {
    path: CALIBRATION,
    act: async (app) => {
      await measureRoom(app);
      await app.press('Accept', /^Lux target/);
      await app.typeText(/^Target$/, '900');
    },
    expectedText: 'Out of reach',
  },
  stopped: {
    path: CALIBRATION,
    act: async (app) => {
      await measureRoom(app);
      await app.press('Accept');
      await app.simulate(disableCalibrationSensors);
      await app.advanceTime(60_000);
    },
    expectedText: 'Daylight dimming has stopped',
  },
  failed: {
    path: CALIBRATION,
    arrange: ({ mesh }) => mesh.getRoom('Open Office').setDaylight(3000),
    act: measureRoom,
    expectedText: 'Too much daylight',
  },
  'checking-lights': {
    path: CALIBRATION,
    arrange: removeRegulators,
    act: async (app) => {
      await app.press('Start');
      await app.freezeAfter(38_000);
    },
    expectedText: 'Checking that the lights respond',
  },
  'light-left-out': {
    path: CALIBRATION,
    arrange: ({ mesh }) => {
      const light = mesh.nodes.find((node) => node.isLight && node.room.name === 'Open Office');
      if (light) light.specification.hasRegulator = false;
    },
    act: measureRoom,
    expectedText: /can’t follow daylight/,
  },
  'no-regulator': {
    path: CALIBRATION,
    arrange: removeRegulators,
    act: measureRoom,
    expectedText: 'These lights can’t follow daylight',
  },
  'unknown-reading': {
    scenario: 'mixedBrands',
    path: 'groups/{Gatehouse}/calibration',
    act: measureRoom,
    expectedText: 'The sensor has no reading',
  },
  'bluetooth-off': { path: CALIBRATION, arrange: turnBluetoothOff, expectedText: 'Open settings' },
  unsupported: { path: 'groups/{Reception}/calibration', expectedText: 'No light sensor' },
});
