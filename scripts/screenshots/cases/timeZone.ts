import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

/** Leaves a zone as an earlier version stored it, with lights that are far from the phone. */
function removeTimeZone({ services: { keyValueStore }, ids, mesh }: Simulator): void {
  const key = `zones/${ids.zone}/zone`;
  keyValueStore.set(key, keyValueStore.get(key)?.replace(/,"timeZone":"[^"]*"/, '') ?? '');
  for (const { state } of mesh.nodes) {
    state.zoneChange = null;
    if (state.time) state.time.utcOffsetMinutes = 765;
  }
}

async function chooseAuckland(app: AppDriver): Promise<void> {
  await app.press(/^Time zone/);
  await app.typeText('Search', 'new zealand');
  await app.press(/^Auckland/, 'Timers');
  await app.advanceTime(60_000);
}

defineCases('time-zone', {
  picker: { path: 'more', act: (app) => app.press(/^Time zone/), expectedText: 'Abidjan' },
  search: {
    path: 'more',
    act: async (app) => {
      await app.press(/^Time zone/);
      await app.typeText('Search', 'pacific time');
    },
    expectedText: 'Los Angeles',
  },
  elsewhere: { path: 'more', act: chooseAuckland, expectedText: /^Auckland \(UTC/ },
  'visit-needed': {
    scenario: 'mixedBrands',
    path: 'more',
    act: chooseAuckland,
    expectedText: 'Visit on or after',
  },
  unknown: { path: 'timers', arrange: removeTimeZone, expectedText: 'Which time zone' },
  'phone-disagrees': {
    path: '',
    arrange: ({ mesh }) => {
      for (const { state } of mesh.nodes) if (state.time) state.time.errorMs = 3 * 3_600_000;
    },
    expectedText: 'the lights say',
  },
  'lost-clock': {
    path: 'check-devices',
    act: async (app) => {
      await app.simulate((simulator) => {
        simulator.getNode('Boardroom Light 2').state.time = null;
      });
      await app.press('Check all devices');
      await app.advanceTime(30_000);
    },
    expectedText: 'Lost the time',
  },
});
