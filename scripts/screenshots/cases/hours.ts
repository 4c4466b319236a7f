import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

const OFFICE = 'groups/{Open Office}';
const KITCHEN = 'groups/{Kitchen}';

/** The Open Office gets after-hours settings, in a zone that has closed for the day. */
async function addAfterHours(app: AppDriver): Promise<void> {
  await app.simulate(({ launcher, ids }) => {
    const session = launcher.launchApp().app?.session;
    const afterHours = { turnOnLevel: 40, occupancyTimeoutS: 300 };
    session?.workingHours.setHours({ weekdays: 0x7f, start: '05:00', end: '06:00' });
    session?.groups.updateSensorSettings(ids.groups['Open Office'] ?? '', { afterHours });
  });
  await app.advanceTime(300_000);
}

/** The Kitchen becomes an outdoor room that follows the sun. */
async function makeOutdoor(app: AppDriver): Promise<void> {
  await app.simulate(({ launcher, ids }) => {
    const session = launcher.launchApp().app?.session;
    const duskToDawn = { method: 'sun', nightLevel: 50, hasMotionBoost: true } as const;
    const fields = {
      roomType: 'outdoor',
      duskToDawn,
      turnOnLevel: 100,
      occupancyTimeoutS: 300,
    } as const;
    session?.timers.setLocation({ latitude: 51.5, longitude: -new Date().getTimezoneOffset() / 4 });
    session?.groups.saveSensorForm(ids.groups.Kitchen ?? '', fields);
  });
  await app.advanceTime(300_000);
}

async function scrollTo(app: AppDriver, text: string): Promise<void> {
  await app.page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

defineCases('hours', {
  form: {
    path: `${OFFICE}/sensors`,
    act: async (app) => {
      await app.press(/^After hours/);
      await scrollTo(app, 'After-hours timeout');
    },
    expectedText: 'After-hours level',
  },
  room: {
    path: OFFICE,
    act: async (app) => {
      await addAfterHours(app);
      await scrollTo(app, 'After hours now');
    },
    expectedText: 'After hours now',
  },
  timers: {
    path: 'timers',
    act: async (app) => {
      await addAfterHours(app);
      await makeOutdoor(app);
      await scrollTo(app, 'After hours in');
    },
    expectedText: 'After hours in',
  },
  'outdoor-room': {
    path: KITCHEN,
    act: async (app) => {
      await makeOutdoor(app);
      await scrollTo(app, 'from sunset to sunrise');
    },
    expectedText: 'From dusk to dawn',
  },
  'outdoor-form': { path: `${KITCHEN}/sensors`, act: makeOutdoor, expectedText: 'Night level' },
  'outdoor-light-sensor': {
    path: `${KITCHEN}/sensors`,
    act: async (app) => {
      await makeOutdoor(app);
      await app.press('By light sensor');
      await scrollTo(app, 'Night level');
    },
    expectedText: 'The sensor must not see the lamps',
  },
});
