import { waitForResult } from '../../runtime/waitForResult';
import type { ZoneContext } from '../zoneContext';

/** Resolves to whether the device advertised as unprovisioned before the timeout or the abort. */
export async function waitForUnprovisioned(
  { transport, clock }: ZoneContext,
  uuid: string,
  options: { timeoutMs: number; signal: AbortSignal },
): Promise<boolean> {
  const result = await waitForResult<true>(clock, options, (resolve) =>
    transport.startScan(
      (scan) => scan.kind === 'unprovisioned' && scan.uuid === uuid && resolve(true),
    ),
  );
  return result !== null;
}
