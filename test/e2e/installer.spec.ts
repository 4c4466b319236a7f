import { expect, test } from './fixtures';

const ROOM_NAME = 'New devices';
const MINUTE_MS = 60_000;

test('twenty fixtures reach a verified, code-passing group in at most 10 taps', async ({
  user,
}) => {
  await user.launchApp('fresh');
  await user.page.evaluate((room) => {
    for (const node of [...simulator.mesh.nodes]) simulator.mesh.removeNode(node);
    simulator.mesh.addNodes('fixture', 20, { room });
  }, ROOM_NAME);

  await user.tap('Create zone', 'Create', 'Add devices');
  await user.waitForText('20 devices found');
  await user.tap('Select all', 'Add 20 devices', 'Open office', 'Create group');
  await user.waitForText('All 20 are ready');

  expect(user.tapCount).toBeLessThanOrEqual(10);
  await user.tap('Open group');
  await expect(user.getText('Saved in 20 lights')).toBeVisible();
  await user.tap('Back', 'More');
  await expect(user.getText(/1 of 1 pass, daylight not judged$/)).toBeVisible();

  await user.page.evaluate(() => simulator.transport.setBluetoothState('off'));
  await user.triggerMotion(ROOM_NAME);
  expect(await user.readLevels(ROOM_NAME)).toHaveLength(20);
  expect(await user.readLevels(ROOM_NAME)).not.toContain(0);
  await user.advanceTime(20 * MINUTE_MS);
  expect(await user.readLevels(ROOM_NAME)).toEqual(Array(20).fill(0));
});

test('an installer takes a room from a fresh install to the handover', async ({ user }) => {
  await user.launchApp('fresh');

  await test.step('add every device to a new group', async () => {
    await expect(user.getText('No zones yet')).toBeVisible();
    await user.tap('Create zone', 'Create', 'Add devices');
    await user.waitForText('7 devices found');
    await user.tap('Select all', 'Add 7 devices', 'Private office', 'Create group');
    await user.waitForText('All 7 are ready');
  });

  await test.step('bind a switch button', async () => {
    await user.tap(/^Switch /, /^Button 4, /, 'Turn on', 'Save');
    await user.waitForText('Saved in the switch');
    await user.page.evaluate(() =>
      simulator.mesh.nodes.find((node) => node.buttonCount === 4)?.pressButton(4),
    );
    await user.advanceTime(5000);
    expect(await user.readLevels(ROOM_NAME)).not.toContain(0);
  });

  await test.step('calibrate the group', async () => {
    await user.tap('Back', 'Open group', /^Calibration/, 'Start');
    await user.waitForText('Accept');
    await user.tap('Accept', 'Back');
    await expect(user.getControl(/^Calibration, \d+\slux/)).toBeVisible();
    await user.waitForText('Saved in 7 devices');
    await user.advanceTime(3 * MINUTE_MS);
    const lux = await user.page.evaluate(
      (room) => simulator.mesh.getRoom(room).getLux(),
      ROOM_NAME,
    );
    // The preset's turn-on level of 70% is 49% of the 500 lux that the lights give.
    expect(Math.abs(lux - 245)).toBeLessThan(15);
  });

  await test.step('follow the guide through the check, the walk test and the handover', async () => {
    await user.tap('Back', /^Next: Check/, 'Check all devices');
    await user.waitForText('No problems found');
    await user.tap('Back');
    await expect(user.getText(/not responding/)).toBeHidden();
    await user.tap(/^Next: Walk-test/, 'Start walk test');
    await user.waitForText('Walk past each sensor');
    await user.advanceTime(MINUTE_MS);
    await user.triggerMotion(ROOM_NAME);
    await user.page.evaluate(() =>
      simulator.mesh.nodes.find((node) => node.buttonCount === 4)?.pressButton(4),
    );
    await user.waitForText('Everything works');
    await user.tap('Finish');
    await user.advanceTime(MINUTE_MS);
    await user.tap('Done');
    await user.tap(/^Next: Hand over/);
    await expect(user.getText('No known problems')).toBeVisible();
    await user.tap('Share PDF');
    const report = user.page.frameLocator('iframe[data-print]');
    await expect(report.locator('body')).toContainText('Private office');
    await user.tap('Export zone file');
    await user.shareFile('Share file');
    await user.tap('Back');
    await expect(user.getControl(/^Private office, /)).toBeVisible();
    await expect(user.getControl(/^Next: /)).toBeHidden();
  });
});
