import { hasModel, isBatteryPowered, isLight } from '../../domain/devices/capabilities';
import { hasDaylightFollower, mayFollowDaylight } from '../../domain/planning/daylightLimitations';
import { listGroupLights } from '../../domain/planning/lightProfiles';
import { canReportLux } from '../../domain/planning/rowSensors';
import { createZoneIndex, type ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Calibration, Device, Group } from '../../domain/records/schemas';
import { hasMeshErrorCode, MeshError } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import { waitFor } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { DeviceLink } from '../clients/deviceLink';
import { lightClient } from '../clients/lightClient';
import { recordObservation } from '../clients/observedProfile';
import { CONCURRENT_LIGHT_LIMIT } from '../lights/LightReservations';
import type { ZoneContext } from '../zoneContext';
import { CalibrationError, type CalibrationFailureCause } from './calibrationError';
import { checkRegulator } from './checkRegulator';
import { analyzeReadings, findStableLux, type LuxReading } from './luxAnalysis';

export const CALIBRATION_LEVELS = [0, 25, 50, 75, 100];

/** Light sensors average over a second or two. */
const SETTLING_TIME_MS = 2000;
const SAMPLE_INTERVAL_MS = 750;
const MAX_SAMPLE_COUNT = 16;

export interface Measurement {
  context: ZoneContext;
  group: Group;
  /** The group's lights, reserved by the caller. */
  links: DeviceLink[];
  signal: AbortSignal;
  /** Called with every stable reading so far. */
  onReadings(readings: LuxReading[]): void;
  /** Called after the last reading, if a light's regulator has yet to be checked. */
  onCheckingRegulators(): void;
}

/**
 * The devices whose lux reports can drive the room or row. Ceiling sensors come first: they serve every
 * light, and are mounted to see the room.
 */
export function listLuxSensors(index: ZoneIndex, groupId: string): Device[] {
  const group = index.data.groups.get(groupId);
  if (!group) return [];
  return (index.membersByGroup.get(group.roomId ?? groupId) ?? [])
    .filter(
      (device) =>
        device.node.state === 'active' &&
        canReportLux(index.data, device, group) &&
        !device.disableMotion &&
        !isBatteryPowered(device),
    )
    .sort((first, second) => Number(isLight(first)) - Number(isLight(second)));
}

/** The reason why the group cannot be calibrated at all, or null. */
export function findPreconditionFailure(
  index: ZoneIndex,
  groupId: string,
): CalibrationFailureCause | null {
  if (listLuxSensors(index, groupId).length === 0) return 'noLightSensor';
  const lights = listGroupLights(index, [groupId]);
  if (lights.some(mayFollowDaylight)) return null;
  return lights.some((light) => hasModel(light, ModelId.lcServer)) ? 'noRegulator' : 'noController';
}

/** Rejects with a `CalibrationError`, or with a `MeshError` when cancelled or disconnected. */
export async function measureGroup(measurement: Measurement, sensor: Device): Promise<Calibration> {
  const { context, group, links } = measurement;
  if (links.length === 0) throw new CalibrationError('lightsNotResponding', 'no light answered');

  const measureLevel = async (level: number): Promise<number> => {
    await setLevels(measurement, () => level);
    return readStableLux(measurement, sensor);
  };
  const readings: LuxReading[] = [];
  for (const level of CALIBRATION_LEVELS) {
    readings.push({ level, lux: await measureLevel(level) });
    measurement.onReadings([...readings]);
  }
  const result = analyzeReadings(readings, await measureLevel(0), group.highEndTrim);
  await checkRegulators(measurement);
  return {
    ...result,
    sensorDeviceId: sensor.id,
    readings,
    measuredAt: context.clock.getTimeMs(),
  };
}

/** A light that has once regulated is not checked again. */
export async function checkRegulators(measurement: Measurement): Promise<void> {
  const { context, group, signal } = measurement;
  const links = measurement.links.filter(
    ({ device }) =>
      device.node.isManaged &&
      mayFollowDaylight(device) &&
      !device.node.observedProfile?.hasRegulator,
  );
  if (links.length > 0) measurement.onCheckingRegulators();
  await forEachLight({ ...measurement, links }, async (link) =>
    recordObservation(link, { hasRegulator: await checkRegulator(link, signal) }),
  );
  if (!hasDaylightFollower(createZoneIndex(context.document.data), group.id))
    throw new CalibrationError('noRegulator', `checkedLightCount=${links.length}`);
}

/** Resolves once the sensors have settled. */
export async function setLevels(
  measurement: Measurement,
  getLevel: (light: Device) => number,
): Promise<void> {
  await forEachLight(measurement, (link) =>
    lightClient.setOutput(link, { level: getLevel(link.device), cctK: null }),
  );
  await waitFor(measurement.context.clock, SETTLING_TIME_MS);
}

export async function readStableLux(measurement: Measurement, sensor: Device): Promise<number> {
  const samples: number[] = [];
  while (samples.length < MAX_SAMPLE_COUNT) {
    samples.push(await readLux(measurement, sensor));
    const stableLux = findStableLux(samples);
    if (stableLux !== undefined) return stableLux;
    await waitFor(measurement.context.clock, SAMPLE_INTERVAL_MS);
  }
  throw new CalibrationError(
    'unstableReadings',
    `sensorId=${sensor.id}, samples=${samples.join()}`,
  );
}

/** Settles only when no request is pending, so that none can arrive after the lights are restored. */
async function forEachLight(
  { links, signal }: Measurement,
  changeLight: (link: DeviceLink) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  await forEachConcurrently(links, CONCURRENT_LIGHT_LIMIT, async (link) => {
    if (signal.aborted || errors.length > 0) return;
    await changeLight(link).catch((error: unknown) => errors.push(error));
  });
  if (signal.aborted) throw new MeshError('cancelled', 'Calibration was cancelled');
  if (errors.length > 0) throw convertTimeoutError(errors[0], 'lightsNotResponding');
}

async function readLux({ context, signal }: Measurement, sensor: Device): Promise<number> {
  const elementIndex = sensor.sensors.find(({ kind }) => kind === 'lux')?.elementIndex ?? 0;
  const dst = sensor.node.unicastAddress + elementIndex;
  const reply = await context.transport
    .request({ dst, opcode: 'SENSOR_GET', params: { property: 'lux' } }, { signal })
    .catch((error: unknown) => Promise.reject(convertTimeoutError(error, 'sensorNotResponding')));
  const { lux } = reply.params;
  if (typeof lux !== 'number') throw new CalibrationError('luxUnknown', `dst=${dst}`);
  return lux;
}

function convertTimeoutError(error: unknown, code: CalibrationFailureCause): Error {
  if (hasMeshErrorCode(error, 'timeout')) return new CalibrationError(code, String(error));
  return error instanceof Error ? error : new Error(String(error));
}
