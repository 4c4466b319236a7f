import type { NodeRecord } from '../../domain/records/schemas';
import { waitForResult } from '../../runtime/waitForResult';
import type { ZoneContext } from '../zoneContext';

/** Leaves a margin above the receiver's sensitivity, since provisioning needs a steady connection. */
const MIN_RSSI = -85;
const SEARCH_TIMEOUT_MS = 5000;

/**
 * Resolves to whether the phone could provision `node` from where it is. Relays carry a Node Reset
 * much further than that. A node without Node Identity cannot be told apart, so its reply must do.
 */
export async function checkDirectRange(
  { document, transport, clock }: ZoneContext,
  { unicastAddress: dst, macOrUuid }: NodeRecord,
  signal: AbortSignal,
): Promise<boolean> {
  // A connected node may have stopped advertising.
  if (transport.hasDirectLink(dst)) return true;
  const options = { timeoutMs: SEARCH_TIMEOUT_MS, signal };
  const isAdvertising = await waitForResult<true>(clock, options, (resolve) => {
    const params = { netKeyIndex: document.data.zone.netKeyIndex, isEnabled: true };
    transport.request({ dst, opcode: 'CONFIG_NODE_IDENTITY_SET', params }, options).then(
      (reply) => !reply.params.isSupported && resolve(true),
      // A node that is already reset does not reply, but advertises its UUID.
      () => undefined,
    );
    return transport.startScan((scan) => {
      const isNode = scan.kind === 'provisioned' ? scan.address === dst : scan.uuid === macOrUuid;
      if (isNode && scan.rssi >= MIN_RSSI) resolve(true);
    });
  });
  return isAdvertising ?? transport.hasDirectLink(dst);
}
