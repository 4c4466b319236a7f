import { getLightAbilities } from '../../domain/automation/lightAbilities';
import {
  hasLitRecall,
  type LightProgram,
  planLightProgram,
  type ProgramScene,
} from '../../domain/automation/lightProgram';
import {
  findModelAddress,
  hasTelinkController,
  isLight,
  listButtons,
} from '../../domain/capabilities';
import type { Device, Scene } from '../../domain/schemas';
import { findPrimaryGroup, listDeviceGroups } from '../../domain/selectors';
import { ModelId } from '../../mesh/models';
import { planButtonAction } from '../../domain/planning/buttons';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { createLcPropertyKey, getStandbyLevel, TRIM_KEY } from '../../domain/planning/lightControl';
import {
  findLightAutomation,
  type LightAutomation,
  type ZoneIndex,
} from '../../domain/planning/zoneIndex';
import { createLightProfile, memoizeByProfile } from '../../domain/planning/lightProfiles';
import { type LcLevels, listLcLevels } from './lightState';
import {
  createSceneKey,
  formatCapturedSettings,
  formatSceneState,
  type OffMode,
  parseSceneState,
  SCENE_NUMBERS_KEY,
} from './sceneSetting';
import { createScheduleKey } from './scheduleKind';
import { TIME_PUBLICATION_KEY, TIME_ROLE_KEY } from './timeSharingKinds';

/** Carries the shared time, and the button recalls of scenes that span several groups. */
const ZONE_ADDRESS = 0xfeff;
/** Each publisher takes a replay list entry in every light that receives it, so there are few. */
const TIME_PUBLISHERS_PER_GROUP = 2;
/** A shorter list could fill with time publishers, and would then ignore new phones and switches. */
const MIN_TIME_SHARING_REPLAY_LIST_SIZE = 64;

/** A light with no scene and no scheduler entry gets no setting. */
export function createAutomationPlanner(
  index: ZoneIndex,
): (device: Device, plan: DevicePlan) => void {
  const getProgram = memoizeByProfile((profile) => planLightProgram(index.data, profile));
  return (device, plan) => {
    planSceneButtons(plan, index, device);
    if (!isLight(device)) return;
    const program = getProgram(createLightProfile(index, device));
    const { scenes, entries } = program;
    if (scenes.length > 0) planScenes(plan, index, device, program);
    if (entries.length > 0) planClock(plan, index, device);
    for (const entry of entries) plan.set(createScheduleKey(entry), true);
  };
}

function bindModels(plan: DevicePlan, device: Device, modelIds: number[]): void {
  for (const modelId of modelIds) plan.bind(findModelAddress(device, modelId), modelId);
}

function subscribeModel(plan: DevicePlan, device: Device, modelId: number, address: number): void {
  plan.subscribe(findModelAddress(device, modelId), modelId, address);
}

function getButtonAddress(index: ZoneIndex, scene: Scene): number {
  const [group, ...otherGroups] = scene.entries.flatMap(
    (entry) => index.data.groups.get(entry.groupId) ?? [],
  );
  return group && otherGroups.length === 0 ? group.groupAddress : ZONE_ADDRESS;
}

function planSceneButtons(plan: DevicePlan, index: ZoneIndex, device: Device): void {
  for (const binding of index.bindingsBySwitch.get(device.id) ?? []) {
    const scene = binding.targetType === 'scene' && index.data.scenes.get(binding.targetId);
    const button = listButtons(device)[binding.button - 1];
    if (!scene || !button) continue;
    plan.publish(button.elementAddress, ModelId.sceneClient, getButtonAddress(index, scene));
    planButtonAction(plan, device, button.number, 'recall', scene.sceneNumber);
  }
}

/** A dark Standby is used only where the schedule also brings the vacancy level back. */
function chooseOffMode(
  light: Device,
  automation: LightAutomation | undefined,
  program: LightProgram,
): OffMode {
  if (!automation || hasTelinkController(light)) return 'standby';
  if (automation.isLitInStandby) return 'disabled';
  return getStandbyLevel(automation) > 0 && hasLitRecall(program) ? 'darkStandby' : 'standby';
}

function planScenes(
  plan: DevicePlan,
  index: ZoneIndex,
  light: Device,
  program: LightProgram,
): void {
  const { scenes } = program;
  const automation = findLightAutomation(index, light);
  bindModels(plan, light, [ModelId.sceneServer, ModelId.sceneSetupServer]);
  if (automation && scenes.some((scene) => scene.cctK !== null)) {
    bindModels(plan, light, [ModelId.ctlTemperatureServer]);
  }
  planUserSceneRecall(plan, index, light, scenes);

  const offMode = chooseOffMode(light, automation, program);
  const capturedSettings = formatCapturedSettings(plan);
  const maxLevel = Number(plan.settings.get(TRIM_KEY) ?? 100);
  for (const scene of scenes) {
    // Scene Store captures the trimmed level, so another trim needs the scene stored again.
    const level = scene.level === null ? null : Math.min(scene.level, maxLevel);
    const value = formatSceneState({ ...scene, level }, automation, offMode) + capturedSettings;
    plan.set(createSceneKey(scene.sceneNumber), value);
    markRecalledLevels(plan, parseSceneState(value, plan).lcLevels);
  }
}

/** Any scene may change the turn-on level, also another phone's. Few change the vacancy level. */
function markRecalledLevels(plan: DevicePlan, sceneLevels: LcLevels): void {
  for (const [property, value] of listLcLevels(sceneLevels)) {
    const key = createLcPropertyKey(property);
    const keepsVacancyLevel = property.startsWith('standby') && value === plan.settings.get(key);
    if (!keepsVacancyLevel) plan.volatileKeys.add(key);
  }
}

/** Only the user's scenes are recalled by a message; the scheduler needs no subscription. */
function planUserSceneRecall(
  plan: DevicePlan,
  index: ZoneIndex,
  light: Device,
  scenes: ProgramScene[],
): void {
  const numbers = scenes
    .filter(({ source }) => source === 'scenes')
    .map((each) => each.sceneNumber);
  if (numbers.length === 0) return;
  plan.set(SCENE_NUMBERS_KEY, numbers.sort((first, second) => first - second).join());
  for (const group of listDeviceGroups(index.data, light)) {
    subscribeModel(plan, light, ModelId.sceneServer, group.groupAddress);
  }
  for (const scene of index.data.scenes.values()) {
    if (!numbers.includes(scene.sceneNumber) || !index.bindingsByTarget.has(scene.id)) continue;
    if (getButtonAddress(index, scene) !== ZONE_ADDRESS) continue;
    subscribeModel(plan, light, ModelId.sceneServer, ZONE_ADDRESS);
  }
}

function planClock(plan: DevicePlan, index: ZoneIndex, light: Device): void {
  const group = findPrimaryGroup(index.data, light);
  if (!group) return;
  bindModels(plan, light, [ModelId.schedulerServer, ModelId.schedulerSetupServer]);
  subscribeModel(plan, light, ModelId.timeServer, group.groupAddress);
  subscribeModel(plan, light, ModelId.timeSetupServer, group.groupAddress);
  if ((light.node.composition?.replayListSize ?? 0) >= MIN_TIME_SHARING_REPLAY_LIST_SIZE) {
    subscribeModel(plan, light, ModelId.timeServer, ZONE_ADDRESS);
  }

  const isPublisher = isTimePublisher(light, index.membersByGroup.get(group.id) ?? []);
  if (isPublisher) plan.set(TIME_PUBLICATION_KEY, ZONE_ADDRESS);
  plan.set(TIME_ROLE_KEY, isPublisher ? 'relay' : 'client');
  // Telink firmware needs no role, and loses it in a power cut.
  plan.volatileKeys.add(TIME_ROLE_KEY);
}

/** The lights with the lowest addresses publish, so that every phone chooses the same ones. */
function isTimePublisher(light: Device, members: Device[]): boolean {
  let precedingCount = 0;
  for (const member of members) {
    const precedes = member.node.unicastAddress < light.node.unicastAddress;
    if (precedes && isLight(member) && getLightAbilities(member).canSchedule) precedingCount++;
    if (precedingCount === TIME_PUBLISHERS_PER_GROUP) return false;
  }
  return true;
}
