import { expect, test } from './fixtures';

test('a technician replaces a dead fixture and changes a timer', async ({ user }) => {
  await user.launchApp('office');

  await test.step('find the fixture that does not respond', async () => {
    await user.tap(/^Second Floor/);
    await user.waitForText('1 not responding');
    await user.tap(/^Corridor, /, '1 light not responding, Corridor Light 4');
  });

  await test.step('replace it', async () => {
    await user.page.evaluate(() =>
      simulator.mesh.addNode('fixture', { room: 'Corridor', rssi: -30 }),
    );
    await user.tap('Replace fixture');
    await user.tap(/^Fixture, .*−30/, /^Replace with/, 'Replace');
    await user.waitForText('Ready to use');
    await expect(user.getText('Corridor Light 4')).toBeVisible();
    await user.tap('Done');
    await user.triggerMotion('Corridor');
    expect(await user.readLevels('Corridor')).toEqual(Array(5).fill(100));
  });

  await test.step('move the nightly off timer to a few minutes from now', async () => {
    const time = await user.page.evaluate(() =>
      new Date(simulator.clock.getTimeMs() + 5 * 60_000).toLocaleTimeString('en-US', {
        timeStyle: 'short',
      }),
    );
    await user.tap('Timers', /, Turn off Reception, /);
    await user.typeText('Time', time);
    await user.tap('Save');
    await user.waitForText('Saved in 4 lights');
    expect(await user.readLevels('Reception')).not.toContain(0);
    await user.page.evaluate(() => simulator.transport.setBluetoothState('off'));
    await user.advanceTime(6 * 60_000);
    expect(await user.readLevels('Reception')).toEqual([0, 0, 0, 0]);
  });
});
