import { compareStructural } from 'mobx';

import type { DevicePlan } from '../../src/domain/planning/DevicePlan';
import { getSceneState } from '../../src/domain/planning/sceneState';
import { limitToMonths } from '../../src/domain/programs/months';
import { getSettingKey, type SceneValue, type Setting } from '../../src/domain/settings/setting';
import type { LcProperty } from '../../src/mesh/tables/lighting';
import { findSubscriptionKey } from '../fakes/mesh/models/subscriptionSharing';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';

// These functions read the simulated node's own state, and send no message.

const ANY_YEAR = 0x64;
const MAX_USER_SCENE_NUMBER = 255;

function listScheduleKeys({ output }: SimulatedNode): string[] {
  return Object.values(output.state.schedule).flatMap((entry) => {
    const { hour, minute, second, action, transitionMs, months, weekdays, sceneNumber } = entry;
    if (action === 'none' || entry.year !== ANY_YEAR) return [];
    const secondOfDay = hour * 3600 + minute * 60 + second;
    return getSettingKey({
      ...limitToMonths(months),
      dayOfMonth: entry.day || undefined,
      weekdays,
      sceneNumber,
      kind: 'schedule',
      action,
      secondOfDay,
      fadeS: transitionMs / 1000,
    });
  });
}

/** Returns `value` when the stored scene is the planned one, and else says how it differs. */
function readScene(
  node: SimulatedNode,
  plan: DevicePlan,
  sceneNumber: number,
  value: SceneValue,
): SceneValue | string | undefined {
  const scene = node.output.state.scenes[sceneNumber];
  if (!scene) return undefined;
  const planned = getSceneState(value, plan);
  const pairs: [name: string, actual: unknown, expected: unknown][] = [
    ['isLcEnabled', scene.isLcEnabled, planned.isAutomatic],
    ['cctK', Math.round(scene.cctK), planned.cctK ?? Math.round(scene.cctK)],
  ];
  if (planned.isAutomatic) {
    pairs.push(['isLcLightOn', scene.isLcLightOn, planned.isOn]);
    pairs.push([
      'occupancyMode',
      scene.isOccupancyModeOn,
      plan.getValue({ kind: 'occupancyMode' }),
    ]);
    for (const [property, actual] of Object.entries(scene.properties)) {
      const expected =
        planned.lcLevels[property as LcProperty] ?? plan.getLcProperty(property as LcProperty);
      pairs.push([property, actual, expected ?? actual]);
    }
  } else {
    pairs.push(['level', Math.round(scene.level), planned.level]);
  }
  const differences = pairs.filter(([, actual, expected]) => actual !== expected);
  return differences.map(([name, actual]) => `${name}=${String(actual)}`).join() || value;
}

/**
 * By design, the levels of a recalled scene or a saved curve stay in the controller until the next recall.
 * A light that was being added or stored meanwhile takes them from its room.
 */
function isPlannedSceneLevel(
  { mesh }: SimulatedNode,
  plan: DevicePlan,
  property: LcProperty,
  held: number,
): boolean {
  const wasSceneRecalled = mesh.nodes.some(({ output }) => output.state.hasRecalledScene);
  return plan
    .list('scene')
    .filter(({ sceneNumber }) => wasSceneRecalled || sceneNumber > MAX_USER_SCENE_NUMBER)
    .some(({ value }) => getSceneState(value, plan).lcLevels[property] === held);
}

function readSetting(node: SimulatedNode, plan: DevicePlan, setting: Setting): unknown {
  const { state } = node;
  const elementIndex = 'elementAddress' in setting ? setting.elementAddress - node.address : 0;
  switch (setting.kind) {
    case 'appKey':
      return node.listAppKeys().length === 1;
    case 'defaultTtl':
      return node.defaultTtl;
    case 'feature':
      if (setting.feature === 'proxy') return node.isProxyEnabled;
      return setting.feature === 'relay' ? node.isRelayEnabled : state.config.isFriendEnabled;
    case 'binding':
      return node.isBound(setting.modelId, elementIndex);
    case 'subscription':
      return node.listSubscriptions(setting.modelId, elementIndex).includes(setting.address);
    case 'publication': {
      const held = node.getPublication(setting.modelId, elementIndex);
      return held && { address: held.publishAddress, periodS: held.periodMs / 1000, ttl: held.ttl };
    }
    case 'trim':
      return node.output.state.light.maxLevel;
    case 'lowTrim':
      return node.output.state.light.minLevel;
    case 'powerUp':
      return node.output.state.onPowerUp;
    case 'lcProperty': {
      const { property, value } = setting;
      const held = node.output.state.lc.properties[property];
      return isPlannedSceneLevel(node, plan, property, held) ? value : held;
    }
    case 'occupancyMode':
      return node.output.state.lc.isOccupancyModeOn;
    case 'lcMode':
      return node.output.state.lc.isEnabled;
    case 'buttonAction':
      return state.buttonActions[setting.button];
    case 'scene':
      return readScene(node, plan, setting.sceneNumber, setting.value);
    case 'schedule':
      return listScheduleKeys(node).includes(getSettingKey(setting));
    case 'timeRole':
      // Telink firmware needs no role, and forgets it in a power cut.
      return node.isTelink ? setting.value : state.timeRole;
  }
}

function listUnplannedSubscriptions(node: SimulatedNode, plan: DevicePlan): string[] {
  const planned = new Set<string>();
  for (const { elementAddress, modelId, address } of plan.list('subscription')) {
    planned.add(`${findSubscriptionKey(node, elementAddress - node.address, modelId)}:${address}`);
  }
  return Object.entries(node.state.config.subscriptions)
    .flatMap(([listKey, addresses]) => addresses.map((address) => `${listKey}:${address}`))
    .filter((subscription) => !planned.has(subscription))
    .map((subscription) => `subscription:${subscription}`);
}

/** The settings that would make the node act although its plan does not have them. */
function listUnplannedSettings(node: SimulatedNode, plan: DevicePlan): string[] {
  const { config } = node.state;
  const { scenes, light } = node.output.state;
  // A light of few steps cannot go as low as level 1.
  const lowestLevel = Math.max(1, Math.ceil(100 / node.specification.maxLightness));
  const publicationKeys = Object.values(config.publications)
    .filter(({ publishAddress }) => publishAddress !== 0)
    .map(({ elementAddress, modelId }) =>
      getSettingKey({ kind: 'publication', elementAddress, modelId }),
    );
  const heldKeys = [
    ...publicationKeys,
    ...Object.keys(scenes).map((sceneNumber) =>
      getSettingKey({ kind: 'scene', sceneNumber: Number(sceneNumber) }),
    ),
    ...listScheduleKeys(node),
    ...(light.maxLevel < 100 ? ['trim'] : []),
    ...(light.minLevel > lowestLevel ? ['lowTrim'] : []),
  ];
  return [
    ...heldKeys.filter((key) => !plan.settings.has(key)),
    ...listUnplannedSubscriptions(node, plan),
  ];
}

/** Describes each way in which the node differs from `plan`. */
export function listNodeDifferences(node: SimulatedNode, plan: DevicePlan): string[] {
  const differences = [...plan.settings].flatMap(([key, setting]) => {
    const actual = readSetting(node, plan, setting);
    if (compareStructural(actual, setting.value)) return [];
    return `holds ${key} = ${JSON.stringify(actual)}, expected ${JSON.stringify(setting.value)}`;
  });
  return [...differences, ...listUnplannedSettings(node, plan).map((key) => `holds extra ${key}`)];
}
