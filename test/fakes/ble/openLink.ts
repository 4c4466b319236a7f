import type { ConnectOptions } from '../../../src/bluetooth/BleCentral';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import { GattLink } from './GattLink';
import { ProvisioningServer } from './ProvisioningServer';
import { type PhoneQueues, ProxyServer } from './ProxyServer';
import type { SimulatedRadio } from './SimulatedRadio';
import {
  CONNECTION_INTERVAL_MS,
  MAX_UNICAST_REPLY_DELAY_MS,
  MESH_PDU_INTERVAL_MS,
  SUPERVISION_TIMEOUT_MS,
} from './timing';

/** Connects a phone to the service that `node` offers now, until either side ends the connection. */
export function openLink(
  radio: SimulatedRadio,
  node: SimulatedNode,
  client: ConnectOptions,
  queues: PhoneQueues,
  releaseNode: () => void,
): GattLink {
  const { clock } = radio;
  const nodeRadio = radio.getNodeRadio(node);
  const link = new GattLink(clock, nodeRadio.attMtu, client, radio.log.observeConnection());
  const proxy =
    node.credentials && new ProxyServer(radio, nodeRadio, node.credentials.netKey, link, queues);
  link.server = proxy ?? new ProvisioningServer(radio, nodeRadio, link);
  if (proxy) radio.proxies.add(proxy);

  const stopWatchingNode = radio.mesh.onNodeEvent((event) => {
    if (event.node !== node) return;
    if (event.type === 'powerCut' || event.type === 'removed') {
      loseLink();
    } else if (event.type === 'reset') {
      // The node disconnects once Node Reset Status has had time to reach the phone.
      link.server = null;
      const statusDelayMs =
        MAX_UNICAST_REPLY_DELAY_MS + queues.toPhone.backlogMs + MESH_PDU_INTERVAL_MS;
      clock.startTimer(statusDelayMs + CONNECTION_INTERVAL_MS, () => link.drop());
    }
  });
  const stopWatchingPhone = radio.air?.phone.moves.subscribe(() => {
    if (!radio.air?.phone.isInRange(node)) loseLink();
  });
  const stopWatchingLink = link.closings.subscribe(detachNode);

  function loseLink(): void {
    detachNode();
    clock.startTimer(SUPERVISION_TIMEOUT_MS, () => link.drop());
  }

  function detachNode(): void {
    stopWatchingPhone?.();
    stopWatchingNode();
    stopWatchingLink();
    link.server = null;
    if (proxy) radio.proxies.delete(proxy);
    nodeRadio.disconnectedAtMs = clock.getTimeMs();
    releaseNode();
  }

  if (proxy) link.notifyDuringSubscription(proxy.createBeacon());
  return link;
}
