import { saveCircadianProfile } from '../../../src/domain/edits/circadianEdits';
import { updateGroup } from '../../../src/domain/edits/groupEdits';
import { editScene } from '../../../src/domain/edits/sceneEdits';
import { RuleError } from '../../../src/domain/errors';
import { deleteRecord } from '../../../src/domain/records/references';
import { includesChange } from '../../../src/domain/records/zoneData';
import { applyTemplate } from '../../../src/domain/templates/applyTemplate';
import { previewTemplate } from '../../../src/domain/templates/previewTemplate';
import { createTemplate } from '../../../src/domain/templates/template';
import { encodeTemplateFile } from '../../../src/files/templateFile';
import { runStepsSync } from '../../../src/runtime/steps';
import { parseFile, readSample, TEMPLATE_SAMPLE } from '../../files/sampleFiles';
import { createPopulatedPhone, DataPhone } from '../../support/DataPhone';
import { createThreePeers, mergeInEveryOrder } from '../merge/mergePhones';

const source = createPopulatedPhone();
const template = createTemplate(source.data, { id: 'template', name: 'Office', createdAt: 0 });

function applyTo(phone, createsGroups = false) {
  const options = { random: phone.random, timeMs: phone.clock.getTimeMs(), createsGroups };
  return runStepsSync(applyTemplate(template, phone.document, options));
}

function previewOn({ document, random }) {
  const state = document.copyStampedZone();
  return runStepsSync(
    previewTemplate(template, state, document.installationId, { random, timeMs: 0 }),
  );
}

function createTarget(...groupNames) {
  const phone = DataPhone.createWithZone(2);
  const groups = groupNames.map((name) => phone.addGroup(name));
  const apply = () => applyTo(phone);
  return { phone, groups, apply };
}

test('holds no key, address or ID of the zone', () => {
  expect(JSON.stringify(template)).not.toMatch(/key|address|device|[0-9a-f]{8}/i);
});

test('maps groups by name, ignoring case and Unicode form', () => {
  const { phone, groups, apply } = createTarget('OPEN OFFICE', 'cafe\u0301 廊下');
  expect(apply().skipped).toEqual([]);
  expect(phone.data.groups.get(groups[0].id).occupancyTimeoutS).toBe(600);
  expect(phone.data.circadian.get(groups[1].id).enabled).toBe(true);
});

describe('the optional settings of a group', () => {
  const settings = { lowEndTrim: 10, afterHours: { turnOnLevel: 40, occupancyTimeoutS: 120 } };

  test('are cleared where the template’s group had none', () => {
    const phone = DataPhone.createWithZone(2);
    const { id } = phone.addGroup('Open office', settings);
    applyTo(phone);
    const { lowEndTrim, afterHours } = phone.data.groups.get(id);
    expect([lowEndTrim, afterHours]).toEqual([undefined, undefined]);
  });

  test.each([
    ['as released', (released) => released],
    ['shared again', (released) => parseFile(runStepsSync(encodeTemplateFile(released))).template],
  ])('stay with a template of format 1, %s', (_name, passOn) => {
    const released = passOn(parseFile(readSample(TEMPLATE_SAMPLE)).template);
    const [group] = released.groups;
    const phone = DataPhone.createWithZone(2);
    const { id } = phone.addGroup(group.name, { ...settings, occupancyTimeoutS: 31 });
    runStepsSync(applyTemplate(released, phone.document, { random: phone.random, timeMs: 0 }));
    expect(phone.data.groups.get(id)).toMatchObject({ ...settings, ...group.settings });
  });
});

test('points a timer at the scene that it created', () => {
  const { phone, apply } = createTarget('Open office');
  apply();
  const timer = [...phone.data.timers.values()].find(({ action }) => action === 'recall');
  expect(timer.sceneId).toBe(phone.data.zone.defaultSceneId);
});

test('reports 1 skipped for one absent group, although a scene and a curve use it', () => {
  expect(createTarget('Open office').apply().skipped).toEqual([
    { kind: 'group', name: 'Café 廊下', reason: { code: 'groupNotFound' } },
  ]);
});

test('gives the reason for each item when no group matches', () => {
  const reasons = createTarget('Lobby')
    .apply()
    .skipped.map(({ kind, reason }) => `${kind} ${reason.code}`);
  expect(reasons.sort()).toEqual([
    'group groupNotFound',
    'group groupNotFound',
    'scene sceneGroupsNotFound',
    'timer groupNotFound',
    'timer sceneNotFound',
  ]);
});

test('changes nothing the second time', () => {
  const { phone, apply } = createTarget('Open office', 'Café 廊下');
  apply();
  const { revision } = phone.data.zone;
  expect(apply().applied.map((item) => item.hasChanged)).toEqual(Array(6).fill(false));
  expect(phone.data.zone.revision).toBe(revision);
});

test("keeps an existing scene's entries for other groups", () => {
  const { phone, groups, apply } = createTarget('Open office', 'Lobby');
  const scene = phone.addScene('evening', [groups[1]]);
  apply();
  expect(phone.data.scenes.get(scene.id).entries.map((entry) => entry.groupId)).toEqual([
    groups[1].id,
    groups[0].id,
  ]);
});

test('skips an item that the zone refuses, and applies the rest', () => {
  const { phone, apply } = createTarget('Open office', 'Café 廊下');
  const violation = {
    code: 'subscriptionListFull',
    deviceName: 'Light',
    requiredCount: 9,
    capacity: 8,
  } as const;
  const commit = phone.document.commit.bind(phone.document);
  phone.document.commit = (changes) => {
    if (includesChange(changes, { circadian: 'all' })) throw new RuleError(violation);
    commit(changes);
  };
  const summary = apply();
  expect(summary.skipped).toEqual([
    { kind: 'circadian', name: 'Café 廊下', reason: { code: 'refused', violation } },
  ]);
  expect(summary.applied).toHaveLength(5);
});

test('keeps a room type that the template lacks', () => {
  const { phone, groups, apply } = createTarget('Open office');
  phone.commit(updateGroup(groups[0].id, { roomType: 'openOffice' }));
  apply();
  expect(phone.data.groups.get(groups[0].id).roomType).toBe('openOffice');
});

test('disables a curve that the template lacks, and keeps its points', () => {
  const { phone, groups, apply } = createTarget('Open office');
  const [{ points }] = source.data.circadian.values();
  phone.commit(...saveCircadianProfile(phone.data, groups[0].id, { enabled: true, points }));
  apply();
  expect(phone.data.circadian.get(groups[0].id)).toMatchObject({ enabled: false, points });
});

test('creates a scene again beside one that has been renamed', () => {
  const { phone, apply } = createTarget('Open office');
  apply();
  const [{ id, entries }] = phone.data.scenes.values();
  phone.commit(...editScene(phone.data, id, { name: 'Dusk', entries }));
  apply();
  expect([...phone.data.scenes.values()].map(({ name }) => name)).toEqual(['Dusk', 'Evening']);
});

test('creates its deleted groups, scenes and timers again', () => {
  const { phone } = createTarget();
  applyTo(phone, true);
  for (const collection of ['scenes', 'groups'] as const) {
    for (const id of [...phone.data[collection].keys()])
      phone.commit(...deleteRecord(phone.data, collection, id));
  }
  applyTo(phone, true);
  expect(createTemplate(phone.restart().data, template)).toEqual(template);
});

describe('the preview', () => {
  test('lists every record that changes, the default scene included', () => {
    const { phone, groups } = createTarget('Open office');
    phone.addScene('Morning', groups);
    expect(previewOn(phone)).toMatchObject({
      added: [{ kind: 'scenes' }, { kind: 'timers' }, { kind: 'timers' }],
      changed: [
        { kind: 'zone', fields: ['defaultSceneId'] },
        { kind: 'groups', fields: ['occupancyTimeoutS'] },
      ],
      skipped: [{ name: 'Café 廊下' }],
    });
  });

  test('leaves the zone as it is', () => {
    const { phone } = createTarget('Open office');
    const expected = phone.document.copyStampedZone();
    previewOn(phone);
    expect(phone.document.copyStampedZone()).toEqual(expected);
  });
});

describe('applied on two phones', () => {
  const countRecords = ({ data }) => [data.groups.size, data.scenes.size, data.timers.size];

  test('gives each scene and timer once after the merge, without a conflict', () => {
    const { phone } = createTarget('Open office', 'Café 廊下');
    const coworker = phone.createPeer(3);
    for (const each of [phone, coworker]) applyTo(each);
    expect(phone.importZone(coworker.exportZone())).toMatchObject({
      editConflicts: [],
      conflicts: [],
    });
    expect(countRecords(phone)).toEqual([2, 1, 2]);
  });

  test('gives each group that it creates once', () => {
    const { phone } = createTarget();
    const coworker = phone.createPeer(3);
    for (const each of [phone, coworker]) applyTo(each, true);
    phone.importZone(coworker.exportZone());
    expect(countRecords(phone)).toEqual([2, 1, 2]);
  });

  test('keeps an edit of its scene from before the other phone applied it', () => {
    const { phone, groups } = createTarget('Open office');
    const coworker = phone.createPeer(3);
    applyTo(phone);
    const [{ id, name }] = phone.data.scenes.values();
    const entries = [{ groupId: groups[0].id, level: 75, cctK: 4000 }];
    phone.commit(...editScene(phone.data, id, { name, entries }));
    coworker.setTime(phone.clock.getTimeMs() + 60_000);
    applyTo(coworker);
    phone.importZone(coworker.exportZone());
    expect(phone.data.scenes.get(id).entries).toEqual(entries);
  });

  test("orders its scene's levels alike in every order of imports", () => {
    const creator = DataPhone.createWithZone(2);
    const groupNames = ['North', 'East', 'South'];
    const entries = groupNames.map((groupName) => ({ groupName, level: 50, cctK: 3000 }));
    const scenes = [{ name: 'Cleaning', isDefault: false, entries }];
    const phones = createThreePeers(creator);
    for (const [index, phone] of phones.entries()) {
      phone.addGroup(groupNames[index]);
      const options = { random: phone.random, timeMs: 0 };
      runStepsSync(applyTemplate({ ...template, scenes }, phone.document, options));
    }
    const [first, ...others] = mergeInEveryOrder(phones).map((data) => [...data.scenes.values()]);
    expect(others).toEqual(Array(5).fill(first));
  });

  test("keeps its scene's level for a group that only one phone has", () => {
    const { phone } = createTarget('Open office');
    const coworker = phone.createPeer(3);
    phone.addGroup('Café 廊下');
    for (const each of [phone, coworker]) applyTo(each);
    coworker.importZone(phone.exportZone());
    expect([...coworker.data.scenes.values()].map(({ entries }) => entries.length)).toEqual([2]);
  });
});
