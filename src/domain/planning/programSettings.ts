import { ModelId } from '../../mesh/models';
import { findModelAddress, isLight } from '../devices/capabilities';
import { getLightCapabilities } from '../devices/lightCapabilities';
import { getTimeAddress } from '../devices/timeServer';
import type { LightProfile, LightProgram, SceneState } from '../programs/lightProgram';
import { hasLitRecall } from '../programs/weeklySchedule';
import type { AfterHours, Device, Group } from '../records/schemas';
import { findPrimaryGroup, listOtherOutputs } from '../records/selectors';
import { getMinLevel } from '../sensorBehaviour';
import {
  type ControllerSettings,
  type LcProperties,
  listLcProperties,
  type SceneValue,
} from '../settings/setting';
import { planLcLevel } from './daylightRegulator';
import type { DevicePlan } from './DevicePlan';
import { hasSceneLevel } from './groupBehaviour';
import { getStandbyLevel } from './lightControl';
import { createLightProfile, memoizeByProfile, planStoredProgram } from './lightProfiles';
import { planDeviceConfig } from './planDeviceConfig';
import { planSceneButtons, planUserSceneRecall, ZONE_ADDRESS } from './sceneRecall';
import { getSceneState } from './sceneState';
import { canReceiveTime, listTimePublishers } from './timeSharing';
import { findSensorControl, type SensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

const TIME_PUBLICATION_PERIOD_S = 600;
/** Time Status is not relayed (Mesh Model 1.1, section 5.3.1.2.2), so it cannot flood the mesh. */
const SINGLE_HOP_TTL = 0;

/** Returns the function that gives every setting of a device, its scenes and schedule included. */
export function createDevicePlanner(index: ZoneIndex): (device: Device) => DevicePlan {
  const getProgram = memoizeByProfile((profile) => planStoredProgram(index, profile));
  const publishersByGroup = new Map<string, Device[]>();
  const isTimePublisher = (light: Device, groupId: string): boolean => {
    const publishers =
      publishersByGroup.get(groupId) ?? listTimePublishers(index.membersByGroup.get(groupId));
    publishersByGroup.set(groupId, publishers);
    return publishers.some(({ id }) => id === light.id);
  };
  return (device) => {
    const profile = isLight(device) ? createLightProfile(index, device) : null;
    const program = profile && getProgram(profile);
    const plan = planDeviceConfig(index, device, {
      hasSceneLevel: program !== null && hasSceneLevel(program),
    });
    planSceneButtons(plan, index, device);
    if (profile === null || program === null) return plan;
    if (program.scenes.length > 0) planScenes(plan, index, device, profile, program);
    const group = findPrimaryGroup(index.data, device);
    if (group && program.entries.length > 0) {
      planClock(plan, index, device, group, isTimePublisher(device, group.id));
    }
    for (const { source, ...action } of program.entries)
      plan.add({ kind: 'schedule', ...action, value: true });
    return plan;
  };
}

function bindModels(plan: DevicePlan, device: Device, modelIds: number[]): void {
  for (const modelId of modelIds) plan.bind(findModelAddress(device, modelId), modelId);
}

/** A dark Standby is used only where the schedule also brings the vacancy level back. */
export function chooseOffMode(
  sensorControl: SensorControl | undefined,
  program: LightProgram,
): SceneValue['mode'] {
  if (!sensorControl) return 'standby';
  if (sensorControl.isLitInStandby) return 'disabled';
  return getStandbyLevel(sensorControl) > 0 && hasLitRecall(program) ? 'darkStandby' : 'standby';
}

function planScenes(
  plan: DevicePlan,
  index: ZoneIndex,
  light: Device,
  { workingHours }: LightProfile,
  program: LightProgram,
): void {
  const { scenes } = program;
  const sensorControl = findSensorControl(index, light);
  bindModels(plan, light, [ModelId.sceneServer, ModelId.sceneSetupServer]);
  if (sensorControl && scenes.some((scene) => scene.cctK !== null)) {
    bindModels(plan, light, [ModelId.ctlTemperatureServer]);
  }
  planUserSceneRecall(plan, index, light, scenes);

  const offMode = chooseOffMode(sensorControl, program);
  const targetLux = sensorControl?.targetLux ?? null;
  const controller = plan.getControllerSettings();
  const maxLevel = sensorControl?.group.highEndTrim ?? plan.getValue({ kind: 'trim' }) ?? 100;
  const minLevel = sensorControl
    ? getMinLevel(sensorControl.group)
    : (plan.getValue({ kind: 'lowTrim' }) ?? 1);
  const getUnlitMode = ({ staysOff, keepsVacancyLevel }: SceneState): SceneValue['mode'] => {
    if (staysOff) return 'disabled';
    return keepsVacancyLevel ? 'standby' : offMode;
  };
  const getValue = (state: SceneState): SceneValue => {
    const { isOn, cctK, isAfterHours } = state;
    const afterHours = isAfterHours ? sensorControl?.group.afterHours : undefined;
    const level = state.level ?? afterHours?.turnOnLevel;
    // Scene Store captures the trimmed level, so another trim needs the scene stored again.
    const trimmedLevel = level ? Math.max(minLevel, Math.min(level, maxLevel)) : 0;
    return {
      mode: isOn ? 'on' : getUnlitMode(state),
      level: planLcLevel(trimmedLevel, targetLux, minLevel).level,
      lux: planLcLevel(state.sensedLevel ?? trimmedLevel, targetLux, minLevel).lux,
      cctK,
      controller: controller && afterHours ? replaceTimeout(controller, afterHours) : controller,
    };
  };
  if (workingHours) {
    const scene = getValue({ isOn: true, level: null, cctK: null, isAfterHours: true });
    plan.afterHours = { workingHours, scene };
  }
  for (const { sceneNumber, ...state } of scenes) {
    const value = getValue(state);
    plan.add({ kind: 'scene', sceneNumber, value });
    markRecalledLevels(plan, getSceneState(value, plan).lcLevels);
  }
}

function replaceTimeout(
  controller: ControllerSettings,
  { occupancyTimeoutS }: AfterHours,
): ControllerSettings {
  const properties = { ...controller.properties, prolongTimeMs: occupancyTimeoutS * 1000 };
  return { ...controller, properties };
}

/** Any scene may change the turn-on level, also another phone's. Few change the vacancy level. */
function markRecalledLevels(plan: DevicePlan, sceneLevels: LcProperties): void {
  for (const [property, value] of listLcProperties(sceneLevels)) {
    const keepsVacancyLevel =
      property.startsWith('standby') && value === plan.getLcProperty(property);
    // The timeout has only two valid values, so any other is still a fault.
    if (keepsVacancyLevel || property === 'prolongTimeMs') continue;
    plan.markVolatile({ kind: 'lcProperty', property });
  }
}

function planClock(
  plan: DevicePlan,
  index: ZoneIndex,
  light: Device,
  group: Group,
  isPublisher: boolean,
): void {
  const timeAddress = getTimeAddress(light);
  bindModels(plan, light, [ModelId.schedulerServer, ModelId.schedulerSetupServer]);
  plan.subscribe(timeAddress, ModelId.timeServer, group.groupAddress);
  plan.subscribe(timeAddress, ModelId.timeSetupServer, group.groupAddress);
  if (canReceiveTime(index, light)) {
    plan.subscribe(timeAddress, ModelId.timeServer, ZONE_ADDRESS);
  }

  if (isPublisher) {
    const options = { periodS: TIME_PUBLICATION_PERIOD_S, ttl: SINGLE_HOP_TTL };
    plan.publish(timeAddress, ModelId.timeServer, ZONE_ADDRESS, options);
  }
  // The outputs of a node must plan one role, and a relay also does what a client does.
  const sharesTimeServer = listOtherOutputs(index.data, light).some(
    (output) => getLightCapabilities(output).canSchedule,
  );
  plan.add({ kind: 'timeRole', value: isPublisher || sharesTimeServer ? 'relay' : 'client' });
  // Telink firmware needs no role, and loses it in a power cut.
  plan.markVolatile({ kind: 'timeRole' });
}
