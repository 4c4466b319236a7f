import { expect, test } from './fixtures';

test('the simulator panel drives the simulated building', async ({ user }) => {
  await user.page.setViewportSize({ width: 1200, height: 1400 });
  await user.launchApp('office', 'shown');
  await user.tap('Simulator');

  await test.step('motion lights a room', async () => {
    await user.tap('Motion in Corridor');
    await expect.poll(() => user.readLevels('Corridor')).toEqual([100, 100, 100, 100]);
  });

  await test.step('daylight steps up', async () => {
    await user.tap('Daylight in Boardroom: 60 lux');
    expect(await user.page.evaluate(() => simulator.mesh.getRoom('Boardroom').daylightLux)).toBe(
      150,
    );
  });

  await test.step('a button recalls its scene', async () => {
    await user.tap(/^Simulated Boardroom Switch/, 'Press button 5');
    await expect.poll(() => user.readLevels('Boardroom')).toEqual([20, 20, 20, 20]);
  });

  await test.step('the clock advances past the timeout of the empty room', async () => {
    await user.tap('Site', 'Advance 15 min');
    await expect.poll(() => user.readLevels('Corridor')).not.toContain(100);
  });
});

test('the simulator panel enters the number that the app shows', async ({ user }) => {
  await user.page.setViewportSize({ width: 1200, height: 1400 });
  await user.launchApp('fresh', 'shown');
  await user.tap('Simulator', 'Site', 'Install a light that needs a code', 'Rooms');
  await user.tap('Create zone', 'Create', 'Add devices');
  await user.waitForText(/^8 devices found/);
  await user.tap('Select all', 'Add 8 devices', 'Add without a group');
  await user.waitForText('1 device waiting for you');

  await user.tap('Continue', 'Use another way', 'Enter a number on it', 'Start');
  const code = await user.getText(/^\d{6}$/).innerText();
  await user.tap('Close', /^Simulated /);
  await user.typeText('Number', code);
  await user.tap('Enter on the device');

  await user.waitForText('All 8 are ready');
});
