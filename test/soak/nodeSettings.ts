import { parseSceneState } from '../../src/commissioning/automation/sceneSetting';
import { createScheduleKey } from '../../src/commissioning/automation/scheduleKind';
import type { DevicePlan } from '../../src/commissioning/planner/DevicePlan';
import {
  createSettingKey,
  formatPublication,
  parseSettingKey,
  type SettingValue,
} from '../../src/domain/settingKeys';
import { ModelId } from '../../src/mesh/models';
import type { LcProperty } from '../../src/mesh/tables/lighting';
import { findSubscriptionKey } from '../fakes/mesh/models/subscriptionSharing';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';

// These functions read the simulated node's own state, and send no message.

const ANY_YEAR = 0x64;

function listScheduleKeys({ state }: SimulatedNode): string[] {
  return Object.values(state.schedule).flatMap((entry) => {
    const { hour, minute, second, action, transitionMs } = entry;
    if (action === 'none' || entry.year !== ANY_YEAR) return [];
    const secondOfDay = hour * 3600 + minute * 60 + second;
    return createScheduleKey({ ...entry, action, secondOfDay, fadeS: transitionMs / 1000 });
  });
}

/** Returns `value` when the stored scene is the planned one, and else says how it differs. */
function readScene(
  node: SimulatedNode,
  plan: DevicePlan,
  sceneNumber: number,
  value: SettingValue,
): SettingValue | undefined {
  const scene = node.state.scenes[sceneNumber];
  if (!scene) return undefined;
  const planned = parseSceneState(value, plan);
  const pairs: [name: string, actual: unknown, expected: unknown][] = [
    ['isLcEnabled', scene.isLcEnabled, planned.isAutomatic],
    ['cctK', Math.round(scene.cctK), planned.cctK ?? Math.round(scene.cctK)],
  ];
  if (planned.isAutomatic) {
    pairs.push(['isLcLightOn', scene.isLcLightOn, planned.isOn]);
    pairs.push(['occupancyMode', scene.isOccupancyModeOn, plan.settings.get('occupancyMode')]);
    for (const [property, actual] of Object.entries(scene.properties)) {
      const expected =
        planned.lcLevels[property as LcProperty] ??
        plan.settings.get(createSettingKey('lcProperty', property));
      pairs.push([property, actual, expected ?? actual]);
    }
  } else {
    pairs.push(['level', Math.round(scene.level), planned.level]);
  }
  const differences = pairs.filter(([, actual, expected]) => actual !== expected);
  return differences.map(([name, actual]) => `${name}=${String(actual)}`).join() || value;
}

/** By design, a recalled scene's levels stay in the controller until the next recall. */
function isPlannedSceneLevel(plan: DevicePlan, property: LcProperty, held: number): boolean {
  return [...plan.settings].some(
    ([key, value]) =>
      parseSettingKey(key).kindName === 'scene' &&
      parseSceneState(value, plan).lcLevels[property] === held,
  );
}

function readSetting(
  node: SimulatedNode,
  plan: DevicePlan,
  key: string,
  value: SettingValue,
): SettingValue | undefined {
  const { state } = node;
  const { kindName, args } = parseSettingKey(key);
  const [firstArgument = 0, modelId = 0, address = 0] = args.map(Number);
  const elementIndex = firstArgument - node.address;
  switch (kindName) {
    case 'appKey':
      return node.listAppKeys().length === 1;
    case 'defaultTtl':
      return node.defaultTtl;
    case 'feature':
      if (args[0] === 'proxy') return node.isProxyEnabled;
      return args[0] === 'relay' ? node.isRelayEnabled : state.config.isFriendEnabled;
    case 'binding':
      return node.isBound(modelId, elementIndex);
    case 'subscription':
      return node.listSubscriptions(modelId, elementIndex).includes(address);
    case 'publication': {
      const held = node.getPublication(modelId, elementIndex);
      return held && formatPublication(held.publishAddress, held.periodMs / 1000);
    }
    case 'trim':
      return state.light.maxLevel;
    case 'lcProperty': {
      const property = args[0] as LcProperty;
      const held = state.lc.properties[property];
      return state.hasRecalledScene && isPlannedSceneLevel(plan, property, held) ? value : held;
    }
    case 'occupancyMode':
      return state.lc.isOccupancyModeOn;
    case 'lcMode':
      return state.lc.isEnabled;
    case 'buttonAction': {
      const held = state.buttonActions[firstArgument];
      return held && `${held.action}/${held.sceneNumber}`;
    }
    case 'scene':
      return readScene(node, plan, firstArgument, value);
    case 'schedule':
      return listScheduleKeys(node).includes(key);
    case 'timePublication':
      return node.getPublication(ModelId.timeServer)?.publishAddress;
    case 'timeRole':
      // Telink firmware needs no role, and forgets it in a power cut.
      return node.isTelink ? value : state.timeRole;
    case 'sceneNumbers':
      // A step of the sync, which leaves nothing in the node.
      return value;
    default:
      throw new Error(`The soak test cannot read setting ${key}`);
  }
}

function listUnplannedSubscriptions(node: SimulatedNode, plan: DevicePlan): string[] {
  const planned = new Set<string>();
  for (const key of plan.settings.keys()) {
    const { kindName, args } = parseSettingKey(key);
    if (kindName !== 'subscription') continue;
    const [elementAddress = 0, modelId = 0, address] = args.map(Number);
    planned.add(`${findSubscriptionKey(node, elementAddress - node.address, modelId)}:${address}`);
  }
  return Object.entries(node.state.config.subscriptions)
    .flatMap(([listKey, addresses]) => addresses.map((address) => `${listKey}:${address}`))
    .filter((subscription) => !planned.has(subscription))
    .map((subscription) => `subscription:${subscription}`);
}

/** The settings that would make the node act although its plan does not have them. */
function listUnplannedSettings(node: SimulatedNode, plan: DevicePlan): string[] {
  const { config, scenes, light } = node.state;
  const publicationKeys = Object.values(config.publications)
    .filter(({ publishAddress }) => publishAddress !== 0)
    .map(({ elementAddress, modelId }) =>
      modelId === ModelId.timeServer
        ? 'timePublication'
        : createSettingKey('publication', elementAddress, modelId),
    );
  const heldKeys = [
    ...publicationKeys,
    ...Object.keys(scenes).map((sceneNumber) => createSettingKey('scene', sceneNumber)),
    ...listScheduleKeys(node),
    ...(light.maxLevel < 100 ? ['trim'] : []),
  ];
  return [
    ...heldKeys.filter((key) => !plan.settings.has(key)),
    ...listUnplannedSubscriptions(node, plan),
  ];
}

/** Describes each way in which the node differs from `plan`. */
export function listNodeDifferences(node: SimulatedNode, plan: DevicePlan): string[] {
  const differences = [...plan.settings].flatMap(([key, value]) => {
    const actual = readSetting(node, plan, key, value);
    return actual === value ? [] : `holds ${key} = ${actual}, expected ${value}`;
  });
  return [...differences, ...listUnplannedSettings(node, plan).map((key) => `holds extra ${key}`)];
}
