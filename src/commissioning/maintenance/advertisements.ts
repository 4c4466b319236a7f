import type { ZoneContext } from '../zoneContext';

/** Resolves to whether the device advertised as unprovisioned before the timeout or the abort. */
export function waitForUnprovisioned(
  { transport, clock }: ZoneContext,
  uuid: string,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<boolean> {
  if (signal.aborted) return Promise.resolve(false);
  return new Promise((resolve) => {
    const finish = (wasSeen: boolean): void => {
      stopScan();
      cancelTimer();
      signal.removeEventListener('abort', handleEnd);
      resolve(wasSeen);
    };
    const handleEnd = (): void => finish(false);
    const cancelTimer = clock.startTimer(timeoutMs, handleEnd);
    const stopScan = transport.startScan((result) => {
      if (result.kind === 'unprovisioned' && result.uuid === uuid) finish(true);
    });
    signal.addEventListener('abort', handleEnd);
  });
}
