import type { Group } from '../../domain/records/schemas';
import { waitFor } from '../../runtime/clock';
import type { ZoneContext } from '../zoneContext';

/** So far above any target that a regulator reaches its minimum in one step. */
const SATURATING_LUX = 100_000;
/** The report is unacknowledged. */
const TRANSMISSION_COUNT = 3;
const REPEAT_INTERVAL_MS = 500;

/**
 * Regulators that share a sensor make equal steps, so those that started at different times stay
 * apart. This brings all to their minimum, from which the sensor's next reports raise them together.
 */
export async function resetRegulators(
  { transport, clock }: ZoneContext,
  { sensorAddress: dst }: Group,
): Promise<void> {
  for (let count = 0; count < TRANSMISSION_COUNT; count++) {
    await transport.send({ dst, opcode: 'SENSOR_STATUS', params: { lux: SATURATING_LUX } });
    await waitFor(clock, REPEAT_INTERVAL_MS);
  }
}
