import type { MeshNetwork, NetworkCounters, SourceClaim } from '../../mesh/transport';
import type { StackServices } from '../stackServices';
import type { NetworkBeacon } from './beacon';
import type { NetworkPdu } from './networkPdu';

const SEQUENCE_COUNT = 2 ** 24;
/** One storage write reserves this many sequence numbers. A restart skips the unused ones. */
const SEQUENCE_BLOCK_SIZE = 1024;
/** IV Index Recovery (Mesh Protocol 1.1, section 3.11.6). */
const MAX_IV_RECOVERY_STEP = 42;
const MIN_IV_UPDATE_PERIOD_MS = 192 * 3_600_000;

type IvState = Pick<NetworkCounters, 'ivIndex' | 'isIvUpdateActive'>;

/** The fields that make a network PDU's nonce unique. */
export type PduOrigin = Pick<NetworkPdu, 'ivIndex' | 'src' | 'seq'>;

/** During an IV update, nodes still transmit with the previous index. */
function getTransmitIvIndex({ ivIndex, isIvUpdateActive }: IvState): number {
  return isIvUpdateActive ? Math.max(0, ivIndex - 1) : ivIndex;
}

function isLaterIvState(state: IvState, previous: IvState): boolean {
  if (state.ivIndex !== previous.ivIndex) return state.ivIndex > previous.ivIndex;
  return previous.isIvUpdateActive && !state.isIvUpdateActive;
}

/**
 * The phone's IV state, source address and sequence numbers in one network.
 * Invariant: no (IV index, source, sequence number) is returned twice, across restarts too.
 */
export class NetworkState {
  private counters: NetworkCounters;
  /** 0 until the first transmission, because claiming an address is a storage write. */
  private src = 0;
  private nextSeq = 0;
  private isKeyRefreshActive = false;
  /** Replies to an earlier source address can still arrive after it has been replaced. */
  private readonly ownAddresses = new Set<number>();

  constructor(
    private readonly network: MeshNetwork,
    private readonly services: StackServices,
  ) {
    this.counters = network.getCounters();
  }

  /** The IV index and flags, as a beacon or Provisioning Data carries them. */
  getBeaconState(): NetworkBeacon {
    const { ivIndex, isIvUpdateActive } = this.counters;
    return { ivIndex, isIvUpdateActive, isKeyRefreshActive: this.isKeyRefreshActive };
  }

  getSourceAddress(): number {
    return this.src;
  }

  isOwnAddress(address: number): boolean {
    return this.ownAddresses.has(address);
  }

  listSourceClaims(): SourceClaim[] {
    return this.network.listSourceClaims();
  }

  getClaimOrigin({ address, sequence }: SourceClaim): PduOrigin {
    return { ivIndex: getTransmitIvIndex(this.counters), src: address, seq: sequence };
  }

  /** Throws if storage fails. */
  finishSourceCheck(answeredClaim: SourceClaim | undefined): void {
    this.network.finishSourceCheck(answeredClaim);
    this.loadSourceAddress();
  }

  /** Applies an authenticated beacon. Returns whether its sender accepts the phone's messages. */
  applyBeacon(beacon: NetworkBeacon): boolean {
    this.isKeyRefreshActive = beacon.isKeyRefreshActive;
    if (this.shouldAdopt(beacon)) this.adoptIvState(beacon);
    const difference = beacon.ivIndex - getTransmitIvIndex(this.counters);
    return difference === 0 || difference === 1;
  }

  /** Returns the first of `count` consecutive sequence numbers. Throws if storage fails. */
  takeSequenceNumbers(count: number): PduOrigin {
    if (this.network.getSourceAddress() !== this.src) this.loadSourceAddress();
    if (this.nextSeq + count > SEQUENCE_COUNT) this.replaceSourceAddress('sequenceExhausted');
    const seq = this.nextSeq;
    if (seq + count > this.counters.sequenceLimit) {
      const sequenceLimit = Math.min(SEQUENCE_COUNT, seq + count + SEQUENCE_BLOCK_SIZE);
      const counters = { ...this.counters, sequenceLimit };
      this.network.saveCounters(counters);
      this.counters = counters;
    }
    this.nextSeq = seq + count;
    return { ivIndex: getTransmitIvIndex(this.counters), src: this.src, seq };
  }

  /**
   * Returns true for an echo of one of the phone's own PDUs. A PDU from `src` with a `seq` of at
   * least `nextSeq` comes from another device, and the source address is then replaced.
   */
  checkForEcho({ src, seq, ivIndex }: PduOrigin): boolean {
    if (src !== this.src) return false;
    if (ivIndex < getTransmitIvIndex(this.counters) || seq < this.nextSeq) return true;
    this.runStorageWrite(() => {
      this.replaceSourceAddress('addressInUse');
      this.ownAddresses.delete(src);
    });
    return false;
  }

  private shouldAdopt(beacon: NetworkBeacon): boolean {
    const { ivIndex, isIvUpdateActive, ivChangedAt, sequenceLimit } = this.counters;
    // An equal state confirms nothing: the phone may have given it to the sender in provisioning.
    if (beacon.ivIndex === ivIndex && beacon.isIvUpdateActive === isIvUpdateActive) return false;
    if (ivChangedAt === null) {
      // A zone file has no IV Update flag. The transmit index may decrease only while it is unused.
      const isDecrease = getTransmitIvIndex(beacon) < getTransmitIvIndex(this.counters);
      return beacon.ivIndex >= ivIndex && (!isDecrease || sequenceLimit === 0);
    }
    // `elapsedMs` can be years, so `maxStep` grows at the maximum rate of IV updates.
    const elapsedMs = Math.max(0, this.services.clock.getTimeMs() - ivChangedAt);
    const maxStep = MAX_IV_RECOVERY_STEP + Math.floor(elapsedMs / MIN_IV_UPDATE_PERIOD_MS);
    return isLaterIvState(beacon, this.counters) && beacon.ivIndex <= ivIndex + maxStep;
  }

  private adoptIvState({ ivIndex, isIvUpdateActive }: IvState): void {
    const previous = this.counters;
    const ivChangedAt = this.services.clock.getTimeMs();
    this.counters = { ...previous, ivIndex, isIvUpdateActive, ivChangedAt };
    if (getTransmitIvIndex(this.counters) > getTransmitIvIndex(previous)) {
      this.counters.sequenceLimit = 0;
      this.nextSeq = 0;
    }
    this.services.logger.info('IV state changed', { ivIndex, isIvUpdateActive });
    // If this write fails, the next reservation stores the state before any number is used.
    this.runStorageWrite(() => this.network.saveCounters(this.counters));
  }

  private replaceSourceAddress(reason: string): void {
    this.network.replaceSourceAddress();
    this.loadSourceAddress();
    this.services.logger.warn('Source address replaced', { reason, address: this.src });
  }

  private loadSourceAddress(): void {
    this.src = this.network.getSourceAddress();
    this.nextSeq = this.network.getCounters().sequenceLimit;
    this.counters = { ...this.counters, sequenceLimit: this.nextSeq };
    this.ownAddresses.add(this.src);
  }

  /** For a write that radio input causes, which has no caller to report to. */
  private runStorageWrite(write: () => void): void {
    try {
      write();
    } catch (error) {
      this.services.logger.error('Network state was not stored', { reason: String(error) });
    }
  }
}
