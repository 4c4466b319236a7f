import { MeshError } from '../../mesh/errors';
import type { ConnectionState } from '../../mesh/transport';
import { Emitter, type Unsubscribe } from '../../runtime/Emitter';
import { waitForResult } from '../../runtime/waitForResult';
import type { Connector } from '../gatt/Connector';
import type { GattBearer } from '../gatt/GattBearer';
import type { ProxyAdvertisement, ProxyFinder } from './ProxyFinder';
import { type LinkContext, ProxyLink } from './ProxyLink';
import { ProxySelector } from './ProxySelector';

const MAX_DIRECT_ATTEMPTS = 3;
/** About the signal of a luminaire in the phone's own room. */
const NEAR_PROXY_RSSI = -70;
const NEAR_PROXY_SEARCH_MS = 5000;

/** A caller's request for a direct connection to the node at `address`. */
interface DirectRequest {
  address: number;
  attemptCount: number;
}

interface ConnectAttempt {
  address: number | null;
  controller: AbortController;
}

/**
 * The connections to one network. The primary link is the zone's proxy: it carries all messages,
 * except those for a node that has a direct link because it is being configured. A node that cannot
 * be a proxy is the primary link only until the search finds one that can.
 */
export class ProxyPool {
  /** In the order of connection, by peripheral. */
  private readonly links = new Map<string, ProxyLink>();
  private readonly attempts = new Map<string, ConnectAttempt>();
  private readonly directRequests = new Set<DirectRequest>();
  private readonly listenRequests = new Set<{ addresses: number[] }>();
  private readonly stateChanges = new Emitter<ConnectionState>();
  private readonly selector: ProxySelector;
  private primaryLink: ProxyLink | null = null;
  /** During `seekNearProxy`, the primary link that a near proxy will replace. */
  private outgoingLink: ProxyLink | null = null;
  private state: ConnectionState = 'disconnected';
  private lastConnectError: MeshError | null = null;
  private stopSearch: Unsubscribe | null = null;
  private unsubscribeFromLimit: Unsubscribe | null = null;

  constructor(
    private readonly finder: ProxyFinder,
    private readonly connector: Connector,
    private readonly context: LinkContext,
  ) {
    this.selector = new ProxySelector(context.services.clock, (proxy) => void this.connect(proxy));
  }

  getState(): ConnectionState {
    return this.state;
  }

  onStateChange(listener: (state: ConnectionState) => void): Unsubscribe {
    return this.stateChanges.subscribe(listener);
  }

  start(): void {
    this.unsubscribeFromLimit ??= this.connector.onLimitReached(() => this.updateLinks());
    this.updateLinks();
  }

  stop(): void {
    this.unsubscribeFromLimit?.();
    this.unsubscribeFromLimit = null;
    this.selector.clearCandidates();
    for (const attempt of this.attempts.values()) attempt.controller.abort();
    this.attempts.clear();
    for (const link of this.links.values()) this.closeLink(link);
    this.updateLinks();
  }

  hasDirectLink(nodeAddress: number): boolean {
    return this.getLink(nodeAddress)?.address === nodeAddress;
  }

  /** The link for messages to a node or group; null while no proxy is connected. */
  getLink(nodeAddress: number): ProxyLink | null {
    return this.listReadyLinks().find((link) => link.address === nodeAddress) ?? this.primaryLink;
  }

  pauseOverhearing(): void {
    const addresses = [...this.listenRequests].flatMap((request) => request.addresses);
    this.primaryLink?.pauseOverhearing(addresses);
  }

  /** Exempts `addresses` from each pause that runs or starts before the result is called. */
  keepListening(addresses: number[]): Unsubscribe {
    const request = { addresses };
    this.listenRequests.add(request);
    this.primaryLink?.acceptAddresses(addresses);
    return () => void this.listenRequests.delete(request);
  }

  /** Keeps the primary link unless a proxy of `NEAR_PROXY_RSSI` connects within `NEAR_PROXY_SEARCH_MS`. */
  seekNearProxy(): void {
    if (this.outgoingLink !== null) return;
    this.outgoingLink = this.primaryLink;
    this.context.services.clock.startTimer(NEAR_PROXY_SEARCH_MS, () => {
      this.outgoingLink = null;
      this.updateLinks();
    });
    this.updateLinks();
  }

  /** Opens a direct link in the background, and keeps it until the result is called. */
  requestDirectLink(address: number): Unsubscribe {
    const request = { address, attemptCount: 0 };
    this.directRequests.add(request);
    this.updateLinks();
    return () => {
      this.directRequests.delete(request);
      this.updateLinks();
    };
  }

  async waitUntilConnected(timeoutMs: number): Promise<void> {
    let state: ConnectionState | null = this.state;
    if (state === 'connecting') {
      state = await waitForResult(this.context.services.clock, { timeoutMs }, (resolve) =>
        this.onStateChange(resolve),
      );
    }
    if (state === 'connected') return;
    if (state === 'disconnected')
      throw new MeshError('disconnected', 'The proxy search has stopped');
    throw (
      this.lastConnectError ?? new MeshError('deviceNotFound', `No proxy within ${timeoutMs} ms`)
    );
  }

  /** Derives `primaryLink`, the proxy search and `state` from `links` and `directRequests`. */
  private updateLinks(): void {
    const isStarted = this.unsubscribeFromLimit !== null;
    this.updatePrimaryLink();
    if (this.primaryLink) this.closeUnneededConnections();
    const isSearching =
      isStarted &&
      (!this.hasProxy() || [...this.directRequests].some((request) => this.needsAttempt(request)));
    if (isSearching) {
      this.stopSearch ??= this.finder.subscribe((proxy) => this.handleAdvertisement(proxy));
    } else {
      this.stopSearch?.();
      this.stopSearch = null;
    }
    if (!isStarted) this.setState('disconnected');
    else this.setState(this.primaryLink ? 'connected' : 'connecting');
  }

  private updatePrimaryLink(): void {
    const readyLinks = this.listReadyLinks();
    const current = this.primaryLink;
    const otherLinks = readyLinks.filter((link) => link !== current);
    const otherProxy = otherLinks.filter((link) => this.isLastingProxy(link)).at(-1);
    if (current && readyLinks.includes(current)) {
      // An idle `primaryLink` is replaced when the connection limit blocks another request.
      const isIdleAtLimit =
        !this.isRequested(current.address) && this.connector.isWaitingForLimit();
      if (otherProxy === undefined || (this.hasProxy() && !isIdleAtLimit)) return;
    }
    const successor = otherProxy ?? otherLinks.at(-1) ?? null;
    this.primaryLink = successor;
    if (successor === null) return;
    successor.requestAllMessages();
    this.context.services.logger.info('Proxy selected', { address: successor.address });
  }

  private closeUnneededConnections(): void {
    const isNeeded = (connection: ProxyLink | ConnectAttempt): boolean =>
      this.isRequested(connection.address) ||
      (!this.hasProxy() && this.finder.canBeProxy(connection));
    for (const link of this.links.values()) {
      if (link !== this.primaryLink && !isNeeded(link)) this.closeLink(link);
    }
    for (const [peripheralId, attempt] of this.attempts) {
      if (isNeeded(attempt)) continue;
      this.attempts.delete(peripheralId);
      attempt.controller.abort();
    }
  }

  private handleAdvertisement(proxy: ProxyAdvertisement): void {
    const { peripheralId, address } = proxy;
    if (this.links.has(peripheralId) || this.attempts.has(peripheralId)) return;
    if (this.selector.isBackingOff(peripheralId)) return;
    const request = [...this.directRequests].find(
      (each) => each.address === address && this.needsAttempt(each),
    );
    if (request) {
      request.attemptCount++;
      void this.connect(proxy);
    } else if (this.isCandidate(proxy)) {
      this.selector.addCandidate(proxy);
    }
  }

  private isCandidate(proxy: ProxyAdvertisement): boolean {
    const connections = this.listConnections();
    if (connections.length === 0) return true;
    const isSeekingNearProxy = connections.some((each) => each === this.outgoingLink);
    if (isSeekingNearProxy && proxy.rssi < NEAR_PROXY_RSSI) return false;
    return this.finder.canBeProxy(proxy) && !connections.some((each) => this.isLastingProxy(each));
  }

  private async connect({ peripheralId, address }: ProxyAdvertisement): Promise<void> {
    const controller = new AbortController();
    this.selector.clearCandidates();
    this.attempts.set(peripheralId, { address, controller });
    let bearer: GattBearer | null = null;
    try {
      bearer = await this.connector.connect(peripheralId, 'proxy', controller.signal);
    } catch (error) {
      if (!(error instanceof MeshError)) throw error;
      if (!controller.signal.aborted) this.lastConnectError = error;
    }
    if (controller.signal.aborted) {
      bearer?.close();
      return;
    }
    this.attempts.delete(peripheralId);
    if (bearer?.isOpen()) this.addLink(new ProxyLink(bearer, address, this.context));
    else this.selector.recordFailure(peripheralId);
    this.updateLinks();
  }

  private addLink(link: ProxyLink): void {
    const { peripheralId } = link.bearer;
    this.links.set(peripheralId, link);
    link.bearer.onClose(() => {
      const wasClosedByPool = this.links.get(peripheralId) !== link;
      if (wasClosedByPool) return;
      this.context.services.logger.info('Proxy disconnected', { address: link.address });
      this.links.delete(peripheralId);
      this.selector.recordFailure(peripheralId);
      this.updateLinks();
    });
    link.start(() => {
      this.lastConnectError = null;
      this.selector.recordSuccess(peripheralId);
      this.updateLinks();
    });
  }

  private closeLink(link: ProxyLink): void {
    this.links.delete(link.bearer.peripheralId);
    link.bearer.close();
  }

  private hasProxy(): boolean {
    return this.primaryLink !== null && this.isLastingProxy(this.primaryLink);
  }

  private isLastingProxy(connection: ProxyLink | ConnectAttempt): boolean {
    return connection !== this.outgoingLink && this.finder.canBeProxy(connection);
  }

  private listConnections(): (ProxyLink | ConnectAttempt)[] {
    return [...this.links.values(), ...this.attempts.values()];
  }

  private listReadyLinks(): ProxyLink[] {
    return [...this.links.values()].filter((link) => link.isReady);
  }

  private isRequested(address: number | null): boolean {
    return [...this.directRequests].some((request) => request.address === address);
  }

  private needsAttempt({ address, attemptCount }: DirectRequest): boolean {
    const hasConnection = this.listConnections().some((each) => each.address === address);
    return attemptCount < MAX_DIRECT_ATTEMPTS && !hasConnection;
  }

  private setState(state: ConnectionState): void {
    if (state === this.state) return;
    this.state = state;
    this.stateChanges.emit(state);
  }
}
