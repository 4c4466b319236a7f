import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { hasMeshErrorCode } from '../../mesh/errors';
import { waitFor } from '../../runtime/clock';
import { recordNoResponse } from '../health/noResponse';
import type { ZoneContext } from '../zoneContext';
import type { DeviceSyncer } from './DeviceSyncer';
import { findFailureCause } from './failureCause';
import type { PassScheduler, PassType } from './PassScheduler';
import type { ZonePlans } from './ZonePlans';

const INTERRUPTED_PASS_DELAY_MS = 1000;

interface ScheduledPassHost {
  context: ZoneContext;
  scheduler: PassScheduler;
  plans: ZonePlans;
  syncer: DeviceSyncer;
  /** Aborts when the zone is closed. */
  signal: AbortSignal;
  canContinue(): boolean;
  onProgress(): void;
}

/** Runs a pass that `PassScheduler` has started. Never rejects: a failure starts the device's backoff. */
export async function runScheduledPass(
  device: Device,
  type: PassType,
  host: ScheduledPassHost,
): Promise<void> {
  const { context, scheduler, signal } = host;
  try {
    await host.syncer.runPass(device, {
      request: { priority: type === 'write' ? 'normal' : 'background', signal },
      canRun: (step) =>
        (step.operation === 'verify') === (type === 'verify') &&
        !signal.aborted &&
        !scheduler.isPaused(device.id) &&
        host.canContinue(),
      onProgress: host.onProgress,
    });
    scheduler.clearFailure(device.id);
  } catch (error) {
    if (signal.aborted) return;
    if (!hasMeshErrorCode(error, 'disconnected', 'bluetoothUnavailable')) {
      recordFailure(device, error, host);
    } else if (context.transport.getConnectionState() === 'connected') {
      await waitFor(context.clock, INTERRUPTED_PASS_DELAY_MS);
    }
  }
}

function recordFailure(
  device: Device,
  error: unknown,
  { context, scheduler, plans }: ScheduledPassHost,
): void {
  const { index } = plans.update();
  const cause = findFailureCause(context, index, device, error);
  if (cause === 'notResponding' && isBatteryPowered(device)) {
    recordNoResponse(context, index, device);
    const stopProbes = context.wakeProbes.watch(device, () => scheduler.endBackoff(device.id));
    scheduler.recordFailure(device.id, cause, stopProbes);
  } else {
    context.findings.record(device.id, 'syncFailed', { cause });
    scheduler.recordFailure(device.id, cause);
  }
  const fields = { address: device.node.unicastAddress, cause, error: String(error) };
  context.logger.warn('Device sync failed', fields);
}
