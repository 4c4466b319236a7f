import { exportZoneFile, importAndOpenZone, pickFile } from '../support/fileTransfer';
import { createTestSite } from '../support/testSite';

/** Each phone makes its edit of the Kitchen apart. Then the first imports the file of the second. */
async function mergeEdits(editLocal, editOther) {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const groupId = await site.commissionGroup(phone, 'Kitchen', [site.mesh.addNode('fixture')]);
  const coworker = site.createPhone();
  await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
  editOther(coworker.session, groupId);
  await site.disconnectPhone(coworker);
  const file = await exportZoneFile(site, coworker);
  editLocal(phone.session, groupId);
  const { preview } = await pickFile(site, phone, file);
  await importAndOpenZone(site, phone, file);
  return { site, phone, groupId, conflicts: preview.conflicts };
}

function addTimers(action, times) {
  return ({ timers }, groupId) => {
    for (const time of times)
      timers.create({ time, action, groupIds: [groupId], weekdays: 0x7f, enabled: true });
  };
}

function addScenes(baseName, sceneCount) {
  return ({ scenes }, groupId) => {
    for (let index = 0; index < sceneCount; index++)
      scenes.create({
        name: `${baseName} ${index}`,
        entries: [{ groupId, level: 40, cctK: 3000 }],
      });
  };
}

describe('an On and an Off timer of one minute from two phones', () => {
  const mergeTimers = () => mergeEdits(addTimers('on', ['19:00']), addTimers('off', ['19:00']));

  test('are named in the preview', async () => {
    const { conflicts } = await mergeTimers();
    expect(conflicts).toMatchObject([
      { name: 'Kitchen', violation: { code: 'conflictingTimers', time: '19:00' } },
    ]);
  });

  test('are an open problem of the report until one is switched off', async () => {
    const { phone } = await mergeTimers();
    const { compliance, timers } = phone.session;
    const listProblems = () =>
      compliance.reportSummary.problems.filter(({ source }) => source === 'timers');
    expect(listProblems()).toMatchObject([{ records: [{ name: 'Kitchen' }] }]);

    timers.edit(timers.list[0].id, { enabled: false });

    expect(listProblems()).toEqual([]);
  });
});

const listTimes = (hour) => Array.from({ length: 9 }, (_, index) => `${hour}:0${index}`);

describe.each([
  ['schedule', addTimers('off', listTimes(19)), addTimers('off', listTimes(20))],
  ['scenes', addScenes('Day', 9), addScenes('Night', 9)],
])('a merge that overfills a light’s %s', (resource, editLocal, editOther) => {
  test('names the room in the preview', async () => {
    const { conflicts } = await mergeEdits(editLocal, editOther);
    expect(conflicts).toMatchObject([
      { name: 'Kitchen', violation: { code: 'capacityExceeded', resource } },
    ]);
  });

  test('leaves the light unsaved for that cause, until items are deleted', async () => {
    const { site, phone, groupId } = await mergeEdits(editLocal, editOther);
    const { sync, data, groups } = phone.session;
    const [lightId] = data.devices.keys();
    await site.clock.waitUntil(() => sync.getProgress(lightId).status === 'failed', 600_000);
    expect(sync.getProgress(lightId).cause).toBe('programFull');

    const store = resource === 'scenes' ? phone.session.scenes : phone.session.timers;
    const ids = [...data[resource === 'scenes' ? 'scenes' : 'timers'].keys()];
    for (const id of ids.slice(0, 2)) store.delete(id);
    await site.waitForSync(phone);

    expect(groups.getSavedCounts(groupId)).toMatchObject({ saved: 1, total: 1 });
  });
});
