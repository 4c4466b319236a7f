import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

const SETTINGS = 'groups/{Boardroom}/sensors';

async function openMoreSettings(app: AppDriver): Promise<void> {
  await app.press('More settings');
  await app.findText('not measured watts').scrollIntoViewIfNeeded();
}

defineCases('more-settings', {
  content: {
    path: SETTINGS,
    act: async (app) => {
      await openMoreSettings(app);
      await app.press(/^Set fade times/);
      await app.typeText(/^Power for Low-end trim/, '5');
      await app.findText('not measured watts').scrollIntoViewIfNeeded();
    },
    expectedText: 'Fade off',
    isMainScreen: true,
  },
  'power-up': {
    path: SETTINGS,
    act: (app) => app.press('More settings', /^When power returns/),
    expectedText: 'would end sensor control',
  },
  unsupported: {
    scenario: 'mixedBrands',
    path: 'groups/{Loading Bay}/sensors',
    act: openMoreSettings,
    expectedText: 'Fade times',
  },
});
