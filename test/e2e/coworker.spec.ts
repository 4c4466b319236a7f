import type { AppUser } from './AppUser';
import { expect, test } from './fixtures';

/** Each page simulates the devices itself, so the state of the building is copied between them. */
async function copyDevices(source: AppUser, target: AppUser): Promise<void> {
  const snapshotJson = await source.page.evaluate(() =>
    JSON.stringify(simulator.mesh.createSnapshot()),
  );
  // A snapshot holds timestamps, so the target's clock must not be behind the source's.
  const sourceTimeMs = await source.page.evaluate(() => simulator.clock.getTimeMs());
  const targetTimeMs = await target.page.evaluate(() => simulator.clock.getTimeMs());
  await target.advanceTime(Math.max(0, sourceTimeMs - targetTimeMs) + 1000);
  await target.page.evaluate((json) => {
    for (const node of [...simulator.mesh.nodes]) simulator.mesh.removeNode(node);
    simulator.mesh.loadSnapshot(JSON.parse(json));
  }, snapshotJson);
}

test('a co-worker adds a room from a second phone, and both phones keep their work', async ({
  user,
  coworker,
}) => {
  // Tall enough for the virtualised list to render the seventh group.
  await user.page.setViewportSize({ width: 390, height: 1400 });
  await Promise.all([user.launchApp('office'), coworker.launchApp('fresh')]);
  await copyDevices(user, coworker);

  await test.step('import the shared zone file', async () => {
    await user.tap('Options for Second Floor', 'Export');
    const filePath = await user.shareFile('Share file');
    await coworker.pickFile('Import a co-worker’s zone', filePath);
    await coworker.tap('Import zone', 'Open zone');
    await coworker.waitForText('Connected');
  });

  await test.step('add a room while the first phone renames the zone', async () => {
    await user.tap('Options for Second Floor', 'Rename');
    await user.typeText('Zone name', 'East Wing');
    await user.tap('Save');

    await coworker.tap('Add', 'Add devices');
    await coworker.waitForText('7 devices found');
    await coworker.tap('Select all', 'Add 7 devices', 'New group', 'Classroom', 'Create group');
    await coworker.waitForText('All 7 are ready');
    await coworker.tap('Back', 'More', /^Export zone/);
  });

  await test.step('merge the work, and control the new room from the first phone', async () => {
    const filePath = await coworker.shareFile('Share file');
    await copyDevices(coworker, user);
    await user.tap('Import file');
    await user.pickFile('Choose file', filePath);
    await user.tap('Merge into zone', 'Open zone');
    await user.waitForText('Connected');
    await expect(user.getText('East Wing')).toBeVisible();
    await user.tap('Classroom lights');
    await expect.poll(() => user.readLevels('New devices')).not.toContain(0);
  });
});
