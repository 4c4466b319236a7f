import type { SourceClaim } from '../../mesh/transport';
import type { CancelTimer } from '../../runtime/clock';
import type { NetworkKeys } from '../crypto/keys';
import type { GattBearer } from '../gatt/GattBearer';
import { decodeBeacon } from '../network/beacon';
import { decodeNetworkPdu, encodeNetworkPdu, type NetworkPdu } from '../network/networkPdu';
import type { NetworkState, PduOrigin } from '../network/NetworkState';
import type { StackServices } from '../stackServices';
import {
  decodeProxyConfiguration,
  encodeProxyConfiguration,
  type FilterType,
  type ProxyConfiguration,
} from './proxyConfiguration';
import { type ProxyMessage, ProxyMessageType } from './proxyPdu';
import { SourceCheck } from './SourceCheck';

/** A proxy sends a beacon as soon as the phone subscribes. */
const BEACON_TIMEOUT_MS = 1_500;
const READY_TIMEOUT_MS = 5_000;
const FILTER_RETRY_DELAY_MS = 1_000;
const MAX_FILTER_ATTEMPTS = 3;
export const OVERHEARING_PAUSE_MS = 15_000;
/** With the phone's own address, they fill one proxy configuration PDU. */
const ADDRESSES_PER_MESSAGE = 4;

export interface LinkContext {
  keys: NetworkKeys;
  state: NetworkState;
  services: StackServices;
  onNetworkPdu(pdu: NetworkPdu): void;
}

/** A connection to one proxy node. Messages go through it only once the IV index and the source address are confirmed. */
export class ProxyLink {
  isReady = false;
  private isIvIndexConfirmed = false;
  private readonly sourceCheck: SourceCheck;
  private requestedFilterType: FilterType | null = null;
  /** The group addresses in the accept list of the present pause. */
  private acceptedAddresses = new Set<number>();
  private cancelPause: CancelTimer | null = null;
  private cancelFilterRetry: CancelTimer | null = null;
  private onReady: () => void = () => undefined;

  constructor(
    readonly bearer: GattBearer,
    /** The node's primary address, if its advertisement or its Filter Status has shown it. */
    public address: number | null,
    private readonly context: LinkContext,
  ) {
    this.sourceCheck = new SourceCheck(context.state, context.services, {
      sendProbe: (origin) =>
        this.sendConfiguration({ kind: 'setFilterType', filterType: 'reject' }, origin),
      onFinished: (claim) => this.finishSourceCheck(claim),
    });
  }

  /** Calls `onReady` once, or else closes the bearer. */
  start(onReady: () => void): void {
    const { clock } = this.context.services;
    this.onReady = onReady;
    const cancelTimers = [
      // Without the beacon, a Filter Status also shows that the proxy accepts the phone's IV index.
      clock.startTimer(BEACON_TIMEOUT_MS, () => {
        if (this.isIvIndexConfirmed) return;
        if (this.needsSourceCheck()) this.sourceCheck.start();
        else this.requestAllMessages();
      }),
      clock.startTimer(READY_TIMEOUT_MS, () => {
        if (!this.isIvIndexConfirmed) this.closeUnusable('No beacon or Filter Status');
      }),
      () => this.cancelFilterRetry?.(),
      () => this.cancelPause?.(),
      () => this.sourceCheck.stop(),
    ];
    this.bearer.onClose(() => cancelTimers.forEach((cancelTimer) => cancelTimer()));
    this.bearer.setMessageListener((message) => this.receiveMessage(message));
  }

  sendNetworkPdu(pdu: NetworkPdu): void {
    const data = encodeNetworkPdu(this.context.keys, pdu);
    this.bearer.send({ type: ProxyMessageType.network, data });
  }

  /**
   * Selects an empty reject list, so that the proxy forwards everything whatever its filter's
   * capacity. Until then, and if it never answers, it forwards the replies to the phone.
   */
  requestAllMessages(): void {
    if (this.requestedFilterType === null) this.setFilterType('reject');
  }

  /** Selects an accept list for `OVERHEARING_PAUSE_MS`. The proxy adds the source of each PDU to it. */
  pauseOverhearing(keptAddresses: number[]): void {
    if (this.requestedFilterType !== 'reject') return;
    this.acceptedAddresses = new Set(keptAddresses);
    this.setFilterType('accept');
    this.cancelPause = this.context.services.clock.startTimer(OVERHEARING_PAUSE_MS, () =>
      this.setFilterType('reject'),
    );
  }

  /** Does nothing outside a pause, when the proxy forwards everything. */
  acceptAddresses(addresses: number[]): void {
    if (this.requestedFilterType !== 'accept') return;
    const newAddresses = addresses.filter((address) => !this.acceptedAddresses.has(address));
    for (const address of newAddresses) this.acceptedAddresses.add(address);
    this.sendAddresses(newAddresses);
  }

  private setFilterType(filterType: FilterType): void {
    this.requestedFilterType = filterType;
    this.cancelFilterRetry?.();
    this.sendFilterType(filterType, 1);
  }

  private sendFilterType(filterType: FilterType, attempt: number): void {
    const { services } = this.context;
    if (attempt > MAX_FILTER_ATTEMPTS) {
      services.logger.warn('Proxy filter was not confirmed', { address: this.address });
      return;
    }
    this.cancelFilterRetry = services.clock.startTimer(FILTER_RETRY_DELAY_MS, () =>
      this.sendFilterType(filterType, attempt + 1),
    );
    this.sendConfiguration({ kind: 'setFilterType', filterType });
    if (filterType === 'accept') this.sendAddresses([...this.acceptedAddresses]);
  }

  /** The phone's address comes first, since a full list would have no room for the replies. */
  private sendAddresses(addresses: number[]): void {
    const ownAddress = this.context.state.getSourceAddress();
    for (let start = 0; start < addresses.length; start += ADDRESSES_PER_MESSAGE) {
      const part = addresses.slice(start, start + ADDRESSES_PER_MESSAGE);
      this.sendConfiguration({ kind: 'addAddresses', addresses: [ownAddress, ...part] });
    }
  }

  private sendConfiguration(message: ProxyConfiguration, origin?: PduOrigin): void {
    const { keys, state, services } = this.context;
    const transportPdu = encodeProxyConfiguration(message);
    try {
      const pdu = {
        ...(origin ?? state.takeSequenceNumbers(1)),
        isControl: true,
        ttl: 0,
        dst: 0,
        transportPdu,
      };
      const data = encodeNetworkPdu(keys, pdu, 'proxy');
      this.bearer.send({ type: ProxyMessageType.configuration, data });
    } catch (error) {
      services.logger.error('Proxy filter was not sent', { reason: String(error) });
    }
  }

  private receiveMessage({ type, data }: ProxyMessage): void {
    if (!this.bearer.isOpen()) return;
    if (type === ProxyMessageType.network) this.receiveNetworkPdu(data);
    else if (type === ProxyMessageType.beacon) this.receiveBeacon(data);
    else if (type === ProxyMessageType.configuration) this.receiveConfiguration(data);
  }

  private receiveNetworkPdu(data: Uint8Array): void {
    const { keys, state, services, onNetworkPdu } = this.context;
    const pdu = services.dropLog.tryDecode('network', () =>
      decodeNetworkPdu(keys, state.getBeaconState().ivIndex, data),
    );
    if (pdu) onNetworkPdu(pdu);
  }

  private receiveBeacon(data: Uint8Array): void {
    const { keys, state, services } = this.context;
    const beacon = services.dropLog.tryDecode('beacon', () => decodeBeacon(keys, data));
    if (beacon === null) return;
    if (state.applyBeacon(beacon)) this.confirmIvIndex();
    else if (!this.isReady) this.closeUnusable(`Incompatible ivIndex=${beacon.ivIndex}`);
  }

  private receiveConfiguration(data: Uint8Array): void {
    const { keys, state, services } = this.context;
    const received = services.dropLog.tryDecode('proxyConfiguration', () => {
      const pdu = decodeNetworkPdu(keys, state.getBeaconState().ivIndex, data, 'proxy');
      return { src: pdu.src, message: decodeProxyConfiguration(pdu.transportPdu) };
    });
    if (received?.message.kind !== 'filterStatus') return;
    this.address ??= received.src;
    if (this.sourceCheck.isRunning) return this.sourceCheck.handleFilterStatus();
    if (received.message.filterType !== this.requestedFilterType) return;
    this.cancelFilterRetry?.();
    this.confirmIvIndex();
  }

  private needsSourceCheck(): boolean {
    return this.context.state.listSourceClaims().length > 0;
  }

  private confirmIvIndex(): void {
    this.isIvIndexConfirmed = true;
    if (this.isReady) return;
    if (this.needsSourceCheck()) return this.sourceCheck.start();
    this.isReady = true;
    this.onReady();
  }

  private finishSourceCheck(answeredClaim: SourceClaim | undefined): void {
    if (answeredClaim === undefined && !this.isIvIndexConfirmed) return;
    try {
      // Another link may have finished its check first.
      if (this.needsSourceCheck()) this.context.state.finishSourceCheck(answeredClaim);
    } catch (error) {
      return this.closeUnusable(`Source address was not stored: ${String(error)}`);
    }
    this.confirmIvIndex();
  }

  private closeUnusable(reason: string): void {
    this.context.services.logger.warn('Proxy is unusable', { address: this.address, reason });
    this.bearer.close();
  }
}
