import { expect, test } from './fixtures';

test('a sales agent demonstrates dimming, then starts a job from a template', async ({ user }) => {
  await user.launchApp('office');

  await test.step('dim a group', async () => {
    await user.tap(/^Second Floor/);
    await user.waitForText('Connected');
    await user.tap(/^Reception, /);
    await user.dragSlider('Brightness', 0.2);
    await user.tap(/^Colour, /);
    await user.dragSlider('Colour temperature', 1);
    await expect.poll(() => user.readLevels('Reception')).toEqual([20, 20, 20, 20]);
    await expect
      .poll(() => user.page.evaluate(() => simulator.getNode('Reception Light 1').getLight().cctK))
      .toBe(6500);
  });

  await test.step('save the zone as a template', async () => {
    await user.tap('Back', 'More', /^Templates/, 'Save this zone as a template', 'Save');
    await expect(user.getControl('Apply Second Floor')).toBeVisible();
    await user.tap('Back', 'Back');
  });

  await test.step('apply it to a new zone', async () => {
    await user.tap('Create zone', 'Create', /^Start from a template/, 'Apply Second Floor');
    await user.tap('Create 6 groups and apply');
    await user.waitForText(/ 0\sskipped$/);
    await user.tap('Show zone');
  });

  await test.step('add devices, which take the template’s scene', async () => {
    await user.tap(/^Boardroom, /, 'Add new devices');
    await user.waitForText('7 devices found');
    await user.tap('Select all', 'Add 7 to Boardroom');
    await user.waitForText('All 7 are ready');
    await user.tap('Open group');
    await user.waitForText('Saved in 7 devices');
    await user.tap('Back', 'Recall Presentation');
    await expect.poll(() => user.readLevels('New devices')).toEqual([20, 20, 20, 20]);
  });
});
