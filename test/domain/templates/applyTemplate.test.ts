import { RuleError } from '../../../src/domain/errors';
import { includesChange } from '../../../src/domain/records/zoneData';
import { applyTemplate } from '../../../src/domain/templates/applyTemplate';
import { createTemplate } from '../../../src/domain/templates/template';
import { runStepsSync } from '../../../src/runtime/steps';
import { createPopulatedPhone, DataPhone } from '../../support/DataPhone';

const source = createPopulatedPhone();
const template = createTemplate(source.data, { id: 'template', name: 'Office', createdAt: 0 });

function createTarget(...groupNames) {
  const phone = DataPhone.createWithZone(2);
  const groups = groupNames.map((name) => phone.addGroup(name));
  const apply = () => runStepsSync(applyTemplate(template, phone.document, phone.random, 0));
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

test('points a timer at the scene that it created', () => {
  const { phone, apply } = createTarget('Open office');
  apply();
  const timer = [...phone.data.timers.values()].find(({ targetType }) => targetType === 'scene');
  expect(timer.targetId).toBe(phone.data.zone.defaultSceneId);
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
