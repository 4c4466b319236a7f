import { getModelAddress, hasModel } from '../../domain/devices/capabilities';
import {
  convertFromMessageLevel,
  convertToLightness,
  FULL_RANGE,
  inferFactoryRange,
} from '../../domain/devices/lightnessScale';
import { updateNode } from '../../domain/edits/nodeEdits';
import type { Device, LightnessRange } from '../../domain/records/schemas';
import { listNodeDevices } from '../../domain/records/selectors';
import type { SettingSubject } from '../../domain/settings/setting';
import { markUnknown } from '../../domain/settings/settingState';
import { ignoreTimeout } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import { LIGHTNESS_PER_LEVEL, MAX_LIGHTNESS } from '../../mesh/tables/lighting';
import { assertSuccess, assertValue, type DeviceLink } from './deviceLink';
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

/** Returns `expectedTrim` if the light holds the range that this trim gives. */
export async function readTrim(link: DeviceLink, expectedTrim = 100): Promise<number> {
  const factoryRange = await loadFactoryRange(link);
  const { maxLightness } = await readRange(link);
  if (maxLightness === trimRange(factoryRange, expectedTrim).maxLightness) return expectedTrim;
  return convertFromMessageLevel(maxLightness / LIGHTNESS_PER_LEVEL, factoryRange.maxLightness);
}

/** A `trim` of 100 restores the factory range. The light applies it at its next command. */
export async function writeTrim(link: DeviceLink, trim: number): Promise<void> {
  const params = trimRange(await loadFactoryRange(link), trim);
  const dst = getModelAddress(link.device, ModelId.lightnessSetupServer);
  const reply = await link.request({ dst, opcode: 'LIGHT_LIGHTNESS_RANGE_SET', params });
  assertSuccess(reply);
  assertValue('maxLightness', params.maxLightness, reply.params.maxLightness);
}

function trimRange({ minLightness, maxLightness }: LightnessRange, trim: number): LightnessRange {
  return {
    minLightness,
    maxLightness: Math.max(minLightness, convertToLightness(trim, maxLightness)),
  };
}

async function readRange({ device, request }: DeviceLink): Promise<LightnessRange> {
  const dst = getModelAddress(device, ModelId.lightnessServer);
  return (await request({ dst, opcode: 'LIGHT_LIGHTNESS_RANGE_GET', params: {} })).params;
}

/** A light that ignores Range Get has the full range. */
async function readFactoryRange(link: DeviceLink): Promise<LightnessRange> {
  const range = await ignoreTimeout(readRange(link));
  if (range) return inferFactoryRange(range);
  // This rejects if the Lightness Server answers nothing. Else it may only have been unreachable.
  const dst = getModelAddress(link.device, ModelId.lightnessServer);
  await link.request({ dst, opcode: 'LIGHT_LIGHTNESS_GET', params: {} });
  const retriedRange = await ignoreTimeout(readRange(link));
  return retriedRange ? inferFactoryRange(retriedRange) : FULL_RANGE;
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
