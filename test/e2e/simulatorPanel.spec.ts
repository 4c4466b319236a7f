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
