import type { NodeRecord } from '../../domain/records/schemas';
import type { ZoneContext } from '../zoneContext';
import { waitForUnprovisioned } from './advertisements';

const RESET_TIMEOUT_MS = 10_000;

/**
 * Resolves to whether the node confirmed its reset in time. A node that has reset answers no
 * repeated request, so its unprovisioned advertisement counts as the confirmation too.
 */
export async function resetNode(
  context: ZoneContext,
  node: NodeRecord,
  callerSignal?: AbortSignal,
): Promise<boolean> {
  const { document, transport, logger } = context;
  const abortController = new AbortController();
  const { signal } = abortController;
  const abort = (): void => abortController.abort();
  callerSignal?.addEventListener('abort', abort);
  let hasStatus = false;

  const sendReset = async (): Promise<void> => {
    const dst = node.unicastAddress;
    if (signal.aborted) return;
    // The transport encrypts with the key of the node that has the address now, and would reset that one.
    if (document.findDeviceByAddress(dst)?.nodeId !== node.id) return;
    try {
      const options = { signal, priority: 'live' } as const;
      await transport.request({ dst, opcode: 'CONFIG_NODE_RESET', params: {} }, options);
      hasStatus = true;
      abort();
    } catch (error) {
      if (!signal.aborted) logger.warn('Node Reset failed', { address: dst, error: String(error) });
    }
  };
  const unsubscribe = transport.onConnectionState((state) => {
    if (state === 'connected') void sendReset();
  });
  if (transport.getConnectionState() === 'connected') void sendReset();

  const wasSeen = await waitForUnprovisioned(context, node.macOrUuid, {
    timeoutMs: RESET_TIMEOUT_MS,
    signal,
  });
  unsubscribe();
  callerSignal?.removeEventListener('abort', abort);
  abort();
  return hasStatus || wasSeen;
}
