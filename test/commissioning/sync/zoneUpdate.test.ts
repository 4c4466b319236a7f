import { updateGroup } from '../../../src/domain/edits/groupEdits';
import { editSample, readSample } from '../../files/sampleFiles';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import {
  createReleasedSite,
  createReleasedStore,
  isWriteOpcode,
  recordOpcodes,
  SITE_FILE,
} from '../../support/releasedSite';
import { findDevice } from '../../support/testSite';

const LATER_STAMP = '0000009999@coworker';

async function openReleasedZone() {
  const { site, zoneId } = await createReleasedSite('fake');
  const openPhone = async () => {
    const phone = site.createPhone({ keyValueStore: createReleasedStore() });
    phone.app.openZone(zoneId);
    await site.waitForSync(phone);
    await site.clock.advanceTime(10_000);
    return phone;
  };
  const phone = await openPhone();
  const telinkNode = site.mesh.nodes.find((node) => node.isTelink);
  const telink = findDevice(phone, telinkNode);
  const getStatus = ({ id }) => phone.session.sync.getProgress(id).status;
  return {
    site,
    zoneId,
    phone,
    openPhone,
    telinkNode,
    telink,
    groupId: telink.groupIds[0],
    getStatus,
  };
}

async function updateZone(site, phone) {
  phone.session.update.start();
  await site.waitForSync(phone);
}

/** Imports the sample's file after a co-worker on format 1 has edited it. */
function importEditedFile(site, phone, editFile) {
  return importAndOpenZone(site, phone, editSample(SITE_FILE, editFile));
}

function editFileGroup(json, groupId, fields) {
  const group = json.groups.find(({ id }) => id === groupId);
  Object.assign(group, fields);
  for (const field of Object.keys(fields)) group.stamps.fields[field] = LATER_STAMP;
}

/** The settings of which a read of the device gives another value than planned. */
async function readDifferences(site, phone) {
  const { deviceCheck, sync, data } = phone.session;
  await site.clock.resolvePromise(deviceCheck.checkZone('full'));
  return [...data.devices.keys()].flatMap((id) => sync.getProgress(id).differences);
}

test('only a device whose plan has changed is outdated', async () => {
  const { phone, telink, getStatus } = await openReleasedZone();
  const bridge = [...phone.session.data.devices.values()].find(({ type }) => type === 'bridge');

  expect([getStatus(telink), getStatus(bridge)]).toEqual(['outdated', 'saved']);
});

test('the update brings every device to its plan', async () => {
  const { site, phone } = await openReleasedZone();

  await updateZone(site, phone);

  expect(phone.session.sync.counts).toMatchObject({ total: 10, saved: 10 });
  expect(await readDifferences(site, phone)).toEqual([]);
});

test('the update changes no record', async () => {
  const { site, phone } = await openReleasedZone();
  const { revision } = phone.session.data.zone;

  await updateZone(site, phone);

  expect(phone.session.data.zone.revision).toBe(revision);
});

test('an update that was killed midway resumes at the next connection', async () => {
  const { site, zoneId, phone } = await openReleasedZone();
  const listOpcodes = recordOpcodes(phone);
  phone.session.update.start();
  await site.clock.waitUntil(() => listOpcodes().includes('LIGHT_LC_PROPERTY_SET'));

  const restarted = phone.restart();
  restarted.app.openZone(zoneId);
  await site.waitForSync(restarted);

  expect(restarted.session.sync.counts).toMatchObject({ total: 10, saved: 10 });
  expect(await readDifferences(site, restarted)).toEqual([]);
});

test('Check devices finds nothing in outdated devices', async () => {
  const { site, phone, telinkNode } = await openReleasedZone();
  telinkNode.triggerMotion();
  await site.clock.advanceTime(5000);

  expect(await readDifferences(site, phone)).toEqual([]);
  expect(phone.session.devices.attentionDeviceIds).toEqual([]);
});

test('no part of an outdated light counts as saved', async () => {
  const { phone, telink } = await openReleasedZone();

  const counts = phone.session.sync.countDevices([telink.id], () => false);

  expect(counts).toMatchObject({ saved: 0, outdated: 1 });
});

test('the offer names what changes in a room', async () => {
  const { phone, groupId } = await openReleasedZone();

  expect(phone.session.update.createOffer().effects).toContainEqual({
    effect: 'basicController',
    deviceCount: 1,
    roomNames: [phone.session.data.groups.get(groupId).name],
  });
});

test('the code check does not judge an outdated room', async () => {
  const { phone, groupId } = await openReleasedZone();

  expect(phone.session.compliance.checks.find(({ group }) => group.id === groupId)).toMatchObject({
    status: 'notChecked',
    findings: [{ fix: { screen: 'update' } }],
  });
});

test('the report lists an outdated light as a problem', async () => {
  const { phone, telink } = await openReleasedZone();

  const problem = phone.session.compliance.reportSummary.problems.find(
    ({ label }) => label === 'Needs update',
  );

  expect(problem.records.map(({ id }) => id)).toContain(telink.id);
});

describe('the update of a room', () => {
  test.each([
    [
      'an edit of its settings',
      ({ phone, groupId }) =>
        phone.session.context.document.commit([updateGroup(groupId, { occupancyTimeoutS: 420 })]),
    ],
    ['a repair', ({ phone, telink }) => phone.session.diagnostics.repair([telink.id])],
    [
      'a light that joins it',
      ({ site, phone, groupId }) =>
        site.addDevices(phone, [site.mesh.addNode('onOffFixture')], groupId),
    ],
    [
      'a walk test',
      async ({ site, phone, groupId }) => {
        await site.clock.resolvePromise(phone.session.walkTest.start(groupId));
        phone.session.walkTest.cancel();
      },
    ],
  ])('starts with %s', async (_cause, act) => {
    const zone = await openReleasedZone();
    const { site, phone, groupId, getStatus } = zone;

    await act(zone);
    await site.waitForSync(phone);

    expect(new Set(phone.session.live.getMembers(groupId).map(getStatus))).toEqual(
      new Set(['saved']),
    );
    expect(await readDifferences(site, phone)).toEqual([]);
  });

  test.each([
    ['its new name', ({ groupId }) => updateGroup(groupId, { name: 'Studio' })],
    [
      'an edit of another room',
      ({ phone, groupId }) => {
        const otherId = [...phone.session.data.groups.keys()].find((id) => id !== groupId);
        return updateGroup(otherId, { occupancyTimeoutS: 420 });
      },
    ],
  ])('does not start with %s', async (_cause, createChange) => {
    const zone = await openReleasedZone();

    zone.phone.session.context.document.commit([createChange(zone)]);
    await zone.site.waitForSync(zone.phone);

    expect(zone.getStatus(zone.telink)).toBe('outdated');
  });
});

describe('work that the earlier release left open', () => {
  /** In `confirmed`, null is a write that format 1 left open. */
  async function importWithStates(site, node, confirmed) {
    const phone = site.createPhone();
    const listOpcodes = recordOpcodes(phone);
    await importEditedFile(site, phone, ({ devices }) => {
      const { status } = devices.find(({ macOrUuid }) => macOrUuid === node.uuid);
      Object.assign(status.confirmed, confirmed);
    });
    await site.waitForSync(phone);
    const progress = phone.session.sync.getProgress(findDevice(phone, node).id);
    return { ...progress, writes: listOpcodes().filter(isWriteOpcode) };
  }

  async function openFileWith(confirmed) {
    const { site } = await createReleasedSite('fake');
    return importWithStates(site, site.mesh.nodes[0], confirmed);
  }

  test.each(['lcProperty:runTimeMs', 'lcProperty:runLevel', 'lcMode', 'scene:1'])(
    'an open write of %s starts no update',
    async (key) => {
      const { status, writes } = await openFileWith({ [key]: null });

      expect(status).toBe('outdated');
      expect(writes.filter((opcode) => opcode !== 'LIGHT_LC_PROPERTY_SET')).toEqual([]);
    },
  );

  test('a light that was left in a walk test gets its earlier times back', async () => {
    const { site } = await createReleasedSite('fake');
    const [node] = site.mesh.nodes;
    const { lc } = node.output.state;
    const properties = { ...lc.properties };
    Object.assign(lc.properties, { runTimeMs: 15_000, prolongTimeMs: 5000 });

    await importWithStates(site, node, {
      'lcProperty:runTimeMs': null,
      'lcProperty:prolongTimeMs': null,
    });

    expect(lc.properties).toEqual(properties);
  });

  test('an open Config write is confirmed without the update', async () => {
    const { status, heldSteps } = await openFileWith({ defaultTtl: null });

    expect(status).toBe('outdated');
    expect(heldSteps.map(({ key }) => key)).not.toContain('defaultTtl');
  });

  test('a pending restore runs without the update', async () => {
    const { status, writes } = await openFileWith({ 'lightRestore:5000:1:0:40:3000': null });

    expect(status).toBe('outdated');
    expect(writes).toContain('LIGHT_LC_MODE_SET');
  });
});

test('restoring an outdated light writes no property of its new plan', async () => {
  const { site, phone, getStatus } = await openReleasedZone();
  const [node] = site.mesh.nodes;
  const light = findDevice(phone, node);
  const properties = { ...node.output.state.lc.properties };
  const { statuses } = phone.session.context;
  statuses.update(light.id, { pendingRestore: { savedAt: 0, state: null } });

  await site.clock.resolvePromise(phone.session.sync.configureDevice(light.id));
  await site.waitForSync(phone);

  expect([getStatus(light), statuses.get(light.id).pendingRestore]).toEqual([
    'outdated',
    undefined,
  ]);
  expect(node.output.state.lc.properties).toEqual(properties);
});

test('the offer includes an edit that the earlier release had not sent', async () => {
  const { site, phone } = await openReleasedZone();
  const [groupId] = findDevice(phone, site.mesh.nodes[0]).groupIds;
  const listEffects = () => phone.session.update.createOffer().effects.map(({ effect }) => effect);
  expect(listEffects()).not.toContain('sensorSettings');

  await importEditedFile(site, phone, (json) =>
    editFileGroup(json, groupId, { occupancyTimeoutS: 420 }),
  );
  await site.waitForSync(phone);

  expect(listEffects()).toContain('sensorSettings');
});

describe('with a second phone', () => {
  test('one that lacks the updated file writes nothing and finds no difference', async () => {
    const { site, phone, openPhone } = await openReleasedZone();
    await updateZone(site, phone);
    await site.disconnectPhone(phone);
    const second = await openPhone();
    const listOpcodes = recordOpcodes(second);

    expect(await readDifferences(site, second)).toEqual([]);
    expect(listOpcodes().filter(isWriteOpcode)).toEqual([]);
  });

  test('a file from before the update starts none on a new phone', async () => {
    const { site, phone } = await openReleasedZone();
    const second = site.createPhone();
    const listOpcodes = recordOpcodes(second);

    await importAndOpenZone(site, second, await exportZoneFile(site, phone));
    await site.waitForSync(second);

    expect(listOpcodes().filter(isWriteOpcode)).toEqual([]);
    expect(second.session.sync.counts).toEqual(phone.session.sync.counts);
  });

  test('a file from after the update ends the offer, and no scene is stored again', async () => {
    const { site, phone, openPhone } = await openReleasedZone();
    const second = await openPhone();
    await updateZone(site, phone);
    const listOpcodes = recordOpcodes(second);

    await importAndOpenZone(site, second, await exportZoneFile(site, phone));
    await site.waitForSync(second);

    expect(second.session.sync.counts).toMatchObject({ total: 10, saved: 10 });
    expect(listOpcodes().filter((opcode) => opcode.startsWith('SCENE_STORE'))).toEqual([]);
  });

  test.each([
    ['no edit', () => readSample(SITE_FILE)],
    [
      'a new name',
      (groupId) =>
        editSample(SITE_FILE, (json) => editFileGroup(json, groupId, { name: 'Studio' })),
    ],
  ])('a format 1 file with %s does not undo the update', async (_edit, createFile) => {
    const { site, phone, groupId } = await openReleasedZone();
    await updateZone(site, phone);
    const listOpcodes = recordOpcodes(phone);

    await importAndOpenZone(site, phone, createFile(groupId));
    await site.waitForSync(phone);

    expect(phone.session.sync.counts).toMatchObject({ total: 10, saved: 10 });
    expect(listOpcodes().filter(isWriteOpcode)).toEqual([]);
  });

  test('a format 1 file with new settings starts no update', async () => {
    const { site, phone, groupId, telink, getStatus } = await openReleasedZone();

    await importEditedFile(site, phone, (json) =>
      editFileGroup(json, groupId, { occupancyTimeoutS: 420 }),
    );
    await site.waitForSync(phone);

    expect(phone.session.data.groups.get(groupId).occupancyTimeoutS).toBe(420);
    expect(getStatus(telink)).toBe('outdated');
  });

  test('the new settings of a format 1 file reach an updated room', async () => {
    const { site, phone, groupId, telink, getStatus } = await openReleasedZone();
    await updateZone(site, phone);

    await importEditedFile(site, phone, (json) =>
      editFileGroup(json, groupId, { occupancyTimeoutS: 420 }),
    );
    await site.waitForSync(phone);

    expect(getStatus(telink)).toBe('saved');
    expect(phone.session.sync.getPlan(telink.id).getLcProperty('prolongTimeMs')).toBe(420_000);
  });
});
