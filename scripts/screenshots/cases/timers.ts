import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { cutAllPower, cutOneKitchenLight } from '../faults';

const FIRST_TIMER = /^7:00.am, /;

/** Gives the zone a location on the meridian of its time zone. */
async function setLatitude(app: AppDriver, latitude: number): Promise<void> {
  const longitude = await app.page.evaluate(() => -new Date().getTimezoneOffset() / 4);
  await app.press('More', /^Location/);
  await app.typeText('Latitude and longitude', `${latitude}, ${longitude}`);
  await app.press('Save', 'Timers');
}

/** The Kitchen runs from dusk until 22:30 or dawn, and Reception has a sunset timer. */
async function addSunTimers(app: AppDriver): Promise<void> {
  await setLatitude(app, 51.5);
  await app.simulate(({ launcher, ids }) => {
    const session = launcher.launchApp().app?.session;
    const { Kitchen = '', Reception = '' } = ids.groups;
    const duskToDawn = { method: 'sun', nightLevel: 50, hasMotionBoost: false } as const;
    const timer = { time: '22:30', weekdays: 0x7f, enabled: true };
    const sun = { event: 'sunset', offsetMinutes: -15 } as const;
    session?.groups.updateSensorSettings(Kitchen, { duskToDawn });
    session?.timers.create({ ...timer, action: 'off', groupIds: [Kitchen], months: 0xf3f });
    session?.timers.create({ ...timer, action: 'on', groupIds: [Reception], sun });
  });
  await app.advanceTime(300_000);
}

/** Runs in the page. */
function addHundredTimers({ launcher }: Simulator): void {
  const session = launcher.launchApp().app?.session;
  const groups = session?.groups.list ?? [];
  for (let index = 0; index < 100; index++) {
    const time = new Date((300 + index * 11) * 60_000).toISOString().slice(11, 16);
    const groupIds = [groups[index % groups.length]?.id ?? ''];
    session?.timers.create({ time, weekdays: 0x7f, action: 'off', groupIds, enabled: true });
  }
}

defineCases('timers', {
  sun: { path: 'timers', act: addSunTimers, expectedText: /^Sunrise/, isMainScreen: true },
  'midnight-sun': {
    path: 'timers',
    act: (app) => setLatitude(app, -78),
    expectedText: 'The sun doesn’t set',
  },
  'long-day': { path: 'timers', act: (app) => setLatitude(app, -55), expectedText: /^Sunrise/ },
  hundred: {
    scenario: 'large',
    path: 'timers',
    act: (app) => app.simulate(addHundredTimers),
    expectedText: /^Now /,
  },
  empty: { scenario: 'large', path: 'timers', expectedText: 'No timers yet' },
  content: { path: 'timers', expectedText: 'Recall Welcome', isMainScreen: true },
  'long-names': { scenario: 'longNames', path: 'timers', expectedText: LONG_NAMES.scene },
  disconnected: {
    path: 'timers',
    arrange: cutAllPower,
    act: (app) => app.press(/^Recall Cleaning at/),
    expectedText: 'waiting',
  },
  'partly-failed': {
    path: 'timers',
    arrange: cutOneKitchenLight,
    act: async (app) => {
      await app.press(/^Recall Cleaning at/);
      await app.advanceTime(120_000);
    },
    expectedText: /failed|waiting/,
  },
  'lost-clock': {
    path: 'timers',
    arrange: ({ mesh }) => {
      for (const node of mesh.nodes) node.cutPower();
      for (const node of mesh.nodes) node.restorePower();
    },
    expectedText: 'lost the time',
  },
  'nightly-return': {
    path: 'timers',
    act: (app) => app.press(/, Nightly return in /),
    expectedText: 'Ends what a scene',
  },
  'nightly-return-off': {
    path: 'timers',
    act: (app) => app.press(/^Nightly return in /),
    expectedText: 'stays until someone changes it',
  },
  'working-hours': {
    path: 'timers',
    act: (app) => app.press(/^Working hours/),
    expectedText: 'Always open',
  },
  'always-open': {
    path: 'timers',
    act: (app) => app.press(/^Working hours/, 'Always open'),
    expectedText: 'no nightly return',
  },
  unsupported: { scenario: 'mixedBrands', path: 'timers', expectedText: 'can’t keep time' },
});

defineCases('timer', {
  new: { path: 'timers/new', expectedText: 'New timer' },
  content: {
    path: 'timers',
    act: (app) => app.press(FIRST_TIMER),
    expectedText: 'Edit timer',
    isMainScreen: true,
  },
  sun: {
    path: 'timers',
    act: async (app) => {
      await addSunTimers(app);
      await app.press(/^15 min before sunset, /);
    },
    expectedText: 'min early or late',
    isMainScreen: true,
  },
  'sun-without-location': {
    path: 'timers/new',
    act: (app) => app.press('Sunset'),
    expectedText: 'No location yet',
  },
  months: {
    path: 'timers/new',
    act: (app) => app.press(/^Months/, 'July', 'August'),
    expectedText: 'Sep to Jun',
  },
  groups: {
    path: 'timers/new',
    act: (app) => app.press('Turn off', 'Choose groups', /^Kitchen/, /^Reception/),
    expectedText: '2 groups chosen',
  },
  'many-groups': {
    scenario: 'large',
    path: 'timers/new',
    act: (app) => app.press('Turn off', 'Choose groups', /^Select all/),
    expectedText: 'groups chosen',
  },
  warnings: {
    path: 'timers',
    act: (app) => app.press(/^9:00.am, /),
    expectedText: 'even when nobody is in',
  },
  'delete-confirmation': {
    path: 'timers',
    act: (app) => app.press(FIRST_TIMER, 'Delete timer'),
    expectedText: 'stops running it',
  },
  deleted: { path: 'timers/deleted', expectedText: 'deleted' },
});

defineCases('location', {
  city: {
    path: 'more',
    act: async (app) => {
      await app.simulate(({ launcher }) =>
        launcher.launchApp().app?.session?.timers.setTimeZone('Europe/London'),
      );
      await app.press(/^Location/, /^Near London/);
    },
    expectedText: 'Today at',
  },
  'far-from-time-zone': {
    path: 'more',
    act: async (app) => {
      await app.press(/^Location/);
      await app.typeText('Latitude and longitude', '-0.12, 151.5');
    },
    expectedText: 'far from the time zone',
  },
  unreadable: {
    path: 'more',
    act: async (app) => {
      await app.press(/^Location/);
      await app.typeText('Latitude and longitude', 'London');
      await app.press('Save');
    },
    expectedText: 'Enter the latitude',
  },
});
