import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

const CORRIDOR = 'groups/{Corridor}';

async function linkRooms(app: AppDriver): Promise<void> {
  await app.press('Group options', 'Link rooms', /^Open Office, /, /^Boardroom, /, 'Save');
  await app.advanceTime(30_000);
}

defineCases('links', {
  choose: {
    path: `${CORRIDOR}/links`,
    act: (app) => app.press(/^Open Office, /, /^Boardroom, /),
    expectedText: /2 rooms selected/,
    isMainScreen: true,
  },
  linked: { path: CORRIDOR, act: linkRooms, expectedText: /Motion there switches/ },
  'sleeping-sensor': {
    path: CORRIDOR,
    act: (app) => app.press('Group options', 'Link rooms', /^Kitchen, /, /^Reception, /, 'Save'),
    expectedText: 'Wake this sensor to save the link',
  },
  sensor: {
    path: CORRIDOR,
    act: async (app) => {
      await linkRooms(app);
      await app.press(/^Open Office, Sensor/);
    },
    expectedText: 'Which sensor counts?',
  },
  'walk-test': {
    path: CORRIDOR,
    act: async (app) => {
      await linkRooms(app);
      await app.simulate(({ mesh }) => {
        for (const name of ['Open Office', 'Boardroom']) mesh.getRoom(name).setOccupied(false);
      });
      await app.press(/^Walk test/, 'Start walk test');
      await app.advanceTime(60_000);
      await app.simulate(({ mesh }) => mesh.getRoom('Corridor').triggerMotion());
      await app.simulate(({ mesh }) => mesh.getRoom('Open Office').setOccupied(true));
      await app.freezeAfter(60_000);
    },
    expectedText: 'Kept the lights on',
    isMainScreen: true,
  },
});
