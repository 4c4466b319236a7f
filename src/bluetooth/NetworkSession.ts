import { hasMeshErrorCode } from '../mesh/errors';
import type { IncomingMessage } from '../mesh/messages';
import type { MeshNetwork, ProvisioningCallbacks } from '../mesh/transport';
import type { Unsubscribe } from '../runtime/Emitter';
import { deriveNetworkKeys } from './crypto/keys';
import type { Connector } from './gatt/Connector';
import type { Scanner } from './gatt/Scanner';
import { MessageExchange } from './MessageExchange';
import { NetworkState } from './network/NetworkState';
import type { ProvisionOptions } from './provisioning/Provisioner';
import { ProxyFinder } from './proxy/ProxyFinder';
import { ProxyPool } from './proxy/ProxyPool';
import type { StackServices } from './stackServices';

const NODE_CONNECTION_TIMEOUT_MS = 20_000;
/** How long provisioning waits for a proxy's beacon before it uses the stored IV state. */
const IV_CHECK_TIMEOUT_MS = 8_000;
/** An IV state lasts at least 96 hours, so a check this recent is not repeated. */
const IV_CHECK_VALIDITY_MS = 3_600_000;

/** The stack components whose lifetime is that of the open `MeshNetwork`. */
export class NetworkSession {
  readonly finder: ProxyFinder;
  readonly pool: ProxyPool;
  readonly messages: MessageExchange;
  private readonly state: NetworkState;
  private ivCheckedAtMs = -Infinity;

  constructor(
    private readonly network: MeshNetwork,
    private readonly radio: { scanner: Scanner; connector: Connector },
    private readonly services: StackServices,
    onMessage: (message: IncomingMessage) => void,
  ) {
    const keys = deriveNetworkKeys(network.netKey);
    this.state = new NetworkState(network, services);
    this.finder = new ProxyFinder(radio.scanner, network, keys, services.dropLog);
    this.pool = new ProxyPool(this.finder, radio.connector, {
      keys,
      state: this.state,
      services,
      onNetworkPdu: (pdu) => this.messages.receivePdu(pdu),
    });
    this.messages = new MessageExchange(network, this.state, this.pool, services, onMessage);
  }

  /** Messages use the zone's proxy while the direct link opens, and if it cannot be opened. */
  async connectToNode(address: number): Promise<Unsubscribe> {
    const release = this.pool.requestDirectLink(address);
    try {
      await this.waitForProxy(NODE_CONNECTION_TIMEOUT_MS);
      return release;
    } catch (error) {
      release();
      throw error;
    }
  }

  createProvisionOptions(callbacks: ProvisioningCallbacks): ProvisionOptions {
    const { netKey, netKeyIndex } = this.network;
    return {
      networkReady: this.checkIvState(),
      allocateAddress: (elementCount) => callbacks.allocateAddress(elementCount),
      saveNode: (node, peripheralId) => {
        callbacks.saveNode(node);
        this.messages.resetNode(node);
        this.finder.setPeripheralAddress(peripheralId, node.address);
      },
      getNetworkData: () => ({ netKey, netKeyIndex, ...this.state.getBeaconState() }),
    };
  }

  /** `scanDurationMs` excludes the scanner's `getStartDelayMs()`. */
  private waitForProxy(scanDurationMs: number): Promise<void> {
    return this.pool.waitUntilConnected(this.radio.scanner.getStartDelayMs() + scanDurationMs);
  }

  /** The stored IV state may be stale, so it waits for a proxy's beacon if the network has nodes. */
  private async checkIvState(): Promise<void> {
    const { clock, logger } = this.services;
    // Monotonic time would leave out the hours in which the phone slept.
    const isCheckDue = Math.abs(clock.getTimeMs() - this.ivCheckedAtMs) > IV_CHECK_VALIDITY_MS;
    if (!isCheckDue) return;
    if (this.pool.getState() !== 'connected' && this.network.listNodeAddresses().length > 0) {
      try {
        await this.waitForProxy(IV_CHECK_TIMEOUT_MS);
      } catch (error) {
        if (hasMeshErrorCode(error, 'disconnected')) return;
        logger.warn('Provisioning with the stored IV state', { reason: String(error) });
      }
    }
    this.ivCheckedAtMs = clock.getTimeMs();
  }
}
