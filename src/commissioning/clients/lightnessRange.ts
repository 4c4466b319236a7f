import { getModelAddress, hasModel } from '../../domain/devices/capabilities';
import {
  convertFromMessageLevel,
  convertToLightness,
  FULL_RANGE,
  inferFactoryRange,
} from '../../domain/devices/lightnessScale';
import { updateNode } from '../../domain/edits/nodeEdits';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import type { Device, LightnessRange } from '../../domain/records/schemas';
import { listNodeDevices } from '../../domain/records/selectors';
import type { SettingSubject } from '../../domain/settings/setting';
import { markUnknown } from '../../domain/settings/settingState';
import { ignoreTimeout } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import { LIGHTNESS_PER_LEVEL, MAX_LIGHTNESS } from '../../mesh/tables/lighting';
import { assertSuccess, assertValue, type DeviceLink, type PlannedLink } from './deviceLink';
import { getCurrentDevice } from './observedProfile';

export function isFactoryRangeUnread(device: Device): boolean {
  return device.node.factoryRange === undefined && hasModel(device, ModelId.lightnessServer);
}

/** Reads the range and stores it in the node's record, unless that has been done before. */
export async function loadFactoryRange(link: DeviceLink): Promise<LightnessRange> {
  if (isFactoryRangeUnread(getCurrentDevice(link))) {
    const range = await readFactoryRange(link);
    // A concurrent call may have stored it, and a trim may have followed.
    if (isFactoryRangeUnread(getCurrentDevice(link))) storeFactoryRange(link, range);
  }
  return getCurrentDevice(link).node.factoryRange ?? FULL_RANGE;
}

/** Each trim as a level. `NO_TRIMS` gives the factory range. */
type Trims = Record<'lowTrim' | 'trim', number>;

const NO_TRIMS: Trims = { lowTrim: 1, trim: 100 };

export function getPlannedTrims(plan: DevicePlan): Trims {
  return {
    lowTrim: plan.getValue({ kind: 'lowTrim' }) ?? NO_TRIMS.lowTrim,
    trim: plan.getValue({ kind: 'trim' }) ?? NO_TRIMS.trim,
  };
}

/** Returns the planned trim if the light holds the end of the range that this trim gives. */
export async function readTrim(link: PlannedLink, kind: keyof Trims): Promise<number> {
  const factoryRange = await loadFactoryRange(link);
  const planned = getPlannedTrims(link.plan);
  const end = kind === 'trim' ? 'maxLightness' : 'minLightness';
  const lightness = (await readRange(link))[end];
  if (lightness === trimRange(factoryRange, planned)[end]) return planned[kind];
  return convertFromMessageLevel(lightness / LIGHTNESS_PER_LEVEL, factoryRange.maxLightness);
}

/** One message sets both ends. The light applies them at its next command. */
export async function writeTrims(link: DeviceLink, trims: Trims): Promise<void> {
  const params = trimRange(await loadFactoryRange(link), trims);
  const dst = getModelAddress(link.device, ModelId.lightnessSetupServer);
  const reply = await link.request({ dst, opcode: 'LIGHT_LIGHTNESS_RANGE_SET', params });
  assertSuccess(reply);
  assertValue('maxLightness', params.maxLightness, reply.params.maxLightness);
  if (trims.lowTrim === NO_TRIMS.lowTrim) return;
  assertValue('minLightness', params.minLightness, reply.params.minLightness);
}

function trimRange(factoryRange: LightnessRange, { lowTrim, trim }: Trims): LightnessRange {
  const getLightness = (level: number): number =>
    Math.max(factoryRange.minLightness, convertToLightness(level, factoryRange.maxLightness));
  return {
    minLightness: lowTrim === NO_TRIMS.lowTrim ? factoryRange.minLightness : getLightness(lowTrim),
    maxLightness: getLightness(trim),
  };
}

async function readRange({ device, request }: DeviceLink): Promise<LightnessRange> {
  const dst = getModelAddress(device, ModelId.lightnessServer);
  return (await request({ dst, opcode: 'LIGHT_LIGHTNESS_RANGE_GET', params: {} })).params;
}

/** A light that ignores Range Get has the full range. */
async function readFactoryRange(link: DeviceLink): Promise<LightnessRange> {
  const range = await ignoreTimeout(readRange(link));
  if (range) return inferFactoryRange(range, link.device.node);
  // This rejects if the Lightness Server answers nothing. Else it may only have been unreachable.
  const dst = getModelAddress(link.device, ModelId.lightnessServer);
  await link.request({ dst, opcode: 'LIGHT_LIGHTNESS_GET', params: {} });
  const retriedRange = await ignoreTimeout(readRange(link));
  return retriedRange ? inferFactoryRange(retriedRange, link.device.node) : FULL_RANGE;
}

function storeFactoryRange({ context, device }: DeviceLink, factoryRange: LightnessRange): void {
  const { document, statuses } = context;
  if (!document.data.nodes.has(device.nodeId)) return;
  if (factoryRange.maxLightness !== MAX_LIGHTNESS) {
    // Their levels were written for the full range.
    for (const { id } of listNodeDevices(document.data, device.nodeId)) {
      statuses.updateSettings(id, (states) =>
        markUnknown(states, [...states.values()].map(({ setting }) => setting).filter(hasLevel)),
      );
    }
  }
  document.commit([updateNode(device.nodeId, { factoryRange })]);
}

function hasLevel(subject: SettingSubject): boolean {
  if (subject.kind === 'lcProperty') return subject.property.endsWith('Level');
  return subject.kind === 'scene' || subject.kind === 'trim';
}
