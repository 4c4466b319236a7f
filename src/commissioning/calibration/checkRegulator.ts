import { getModelAddress } from '../../domain/devices/capabilities';
import { findSensorInput } from '../../domain/planning/lightInputs';
import type { LcProperties } from '../../domain/settings/setting';
import {
  listConfirmedSettings,
  markConfirmed,
  markUnknown,
} from '../../domain/settings/settingState';
import { createCancelledError, hasMeshErrorCode } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import { waitFor } from '../../runtime/clock';
import { bindModel } from '../clients/bindModel';
import type { DeviceLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { lightClient } from '../clients/lightClient';

/** `runLevel` is below the lowest trim, so that the level can rise. */
const UNREGULATED_PROPERTIES = { runLevel: 5, runLux: 0, runTimeMs: 30_000 } satisfies LcProperties;
/** So far above any report that even small regulator coefficients raise the level in seconds. */
const TARGET_LUX = 10_000;
const MIN_LEVEL_RISE = 2;
const REPORT_INTERVAL_MS = 1000;
const MAX_REPORT_COUNT = 8;

/**
 * Whether the light's controller brightens when it is told that the room is dark. Some firmware stores
 * the regulator's properties, but has no regulator. The caller has reserved the light, which is left lit.
 */
export async function checkRegulator(link: DeviceLink, signal: AbortSignal): Promise<boolean> {
  try {
    await bindModel(
      link,
      getModelAddress(link.device, ModelId.lcSetupServer),
      ModelId.lcSetupServer,
    );
    return await runWithSavedProperties(link, () => observeLevelRise(link, signal));
  } catch (error) {
    if (!hasMeshErrorCode(error, 'timeout', 'refused')) throw error;
    // This rejects if the whole light is silent. Else its controller lacks a property.
    await lightClient.getOutput(link);
    return false;
  }
}

/** Until the properties are written back they are stored as unknown, which covers a crash. */
async function runWithSavedProperties<Result>(
  link: DeviceLink,
  run: () => Promise<Result>,
): Promise<Result> {
  const { context, device } = link;
  const original = await lcClient.getProperties(link, UNREGULATED_PROPERTIES);
  const settings = listConfirmedSettings(context.statuses.get(device.id).settings).filter(
    (setting) => setting.kind === 'lcProperty' && setting.property in original,
  );
  context.statuses.updateSettings(device.id, (states) => markUnknown(states, settings));
  try {
    return await run();
  } finally {
    await lcClient.setMode(link, false);
    await lcClient.setProperties(link, original);
    context.statuses.updateSettings(device.id, (states) =>
      settings.reduce((next, setting) => markConfirmed(next, setting), states),
    );
  }
}

async function observeLevelRise(link: DeviceLink, signal: AbortSignal): Promise<boolean> {
  const input = findSensorInput(link.device);
  if (input === undefined) return false;
  await bindModel(link, input.address, input.modelId);
  await lcClient.setProperties(link, UNREGULATED_PROPERTIES);
  await lcClient.setMode(link, true);
  await lcClient.setOnOff(link, true, { transitionMs: 0 });
  const unregulated = await lightClient.getOutput(link);

  // The target applies when a fade starts, which the Set of the lightness causes.
  const { runLevel } = UNREGULATED_PROPERTIES;
  await lcClient.setProperties(link, { runLux: TARGET_LUX, runLevel });
  return reachesLevelInDarkness(link, unregulated.level + MIN_LEVEL_RISE, signal);
}

/** Sends the light's controller reports of 0 lux, until it has `minLevel` or they run out. */
export async function reachesLevelInDarkness(
  link: DeviceLink,
  minLevel: number,
  signal: AbortSignal,
): Promise<boolean> {
  const { transport, clock } = link.context;
  const input = findSensorInput(link.device);
  if (input === undefined) return false;
  for (let reportCount = 0; reportCount < MAX_REPORT_COUNT; reportCount++) {
    if (signal.aborted) throw createCancelledError();
    await transport.send({ dst: input.address, opcode: 'SENSOR_STATUS', params: { lux: 0 } });
    await waitFor(clock, REPORT_INTERVAL_MS);
    const { level } = await lightClient.getOutput(link);
    if (level >= minLevel) return true;
  }
  return false;
}
