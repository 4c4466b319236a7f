import { MeshError } from '../../mesh/errors';
import { waitFor } from '../../runtime/clock';
import type { ZoneContext } from '../zoneContext';

const POLL_INTERVAL_MS = 1000;
/** For each device of the room, so that polls which only update the screen leave the proxy free. */
const ROUTINE_INTERVAL_PER_DEVICE_MS = 500;

interface PollOptions {
  signal: AbortSignal;
  deviceCount: number;
  /** Whether the test's result can depend on the reply. */
  isUrgent(): boolean;
  poll(): Promise<void>;
}

/** Polls one device. The transport paces the requests of all devices to what the proxy accepts. */
export async function pollUntilAborted(
  { clock, logger }: ZoneContext,
  { signal, deviceCount, isUrgent, poll }: PollOptions,
): Promise<void> {
  const routineIntervalMs = deviceCount * ROUTINE_INTERVAL_PER_DEVICE_MS;
  let lastPollMs = clock.getMonotonicTimeMs();
  while (!signal.aborted) {
    if (isUrgent() || clock.getMonotonicTimeMs() - lastPollMs >= routineIntervalMs) {
      await poll().catch((error: unknown) => {
        if (error instanceof MeshError) return;
        logger.error('Walk test request failed', { error: String(error) });
      });
      lastPollMs = clock.getMonotonicTimeMs();
    }
    await waitFor(clock, POLL_INTERVAL_MS);
  }
}
