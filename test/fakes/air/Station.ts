import type { Retransmission } from '../../../src/mesh/tables/configuration';
import type { StationSet } from './StationSet';

const QUEUE_CAPACITY = 32;
const MESSAGE_CACHE_CAPACITY = 64;
/** Also the time from the last event of a PDU to the first of a relayed one. */
const MIN_EVENT_INTERVAL_MS = 20;

/** One network PDU, which all its copies on the air share. */
export interface Frame {
  /** The stations that hold it in their message cache. */
  readonly cachedBy: StationSet;
  /** Called when a station receives a copy that its message cache does not hold. */
  handleReception(stationIndex: number, ttl: number): void;
}

/** A frame in the queue of one station. */
export interface QueuedFrame {
  frame: Frame;
  ttl: number;
  retransmission: Retransmission;
}

/** The queues and the message cache of one node's radio. */
export class Station {
  /** When its next advertising event starts; Infinity while it has none. */
  nextEventMs = Infinity;
  lastEventMs = -Infinity;
  private readonly ownQueue: QueuedFrame[] = [];
  private readonly relayQueue: QueuedFrame[] = [];
  private current: QueuedFrame | undefined;
  private sentEventCount = 0;
  /** A ring of the `cachedBy` sets of its latest frames. */
  private readonly cache: StationSet[] = [];
  private nextCacheIndex = 0;

  constructor(
    readonly index: number,
    /** Its offset in the cycle of scanned channels. */
    readonly scanPhaseMs: number,
  ) {}

  /** Returns false when the queue is full. */
  enqueue(queued: QueuedFrame, origin: 'own' | 'relayed'): boolean {
    const queue = origin === 'own' ? this.ownQueue : this.relayQueue;
    if (queue.length === QUEUE_CAPACITY) return false;
    queue.push(queued);
    return true;
  }

  /** Returns what the event carries: a repeat, else its own next frame, else a relayed one. */
  startEvent(): QueuedFrame | undefined {
    const queued = this.current ?? this.ownQueue.shift() ?? this.relayQueue.shift();
    this.sentEventCount = this.current ? this.sentEventCount + 1 : 1;
    const isLast = this.sentEventCount > (queued?.retransmission.retransmitCount ?? 0);
    this.current = isLast ? undefined : queued;
    return queued;
  }

  /**
   * The least time from its last event to its next; null when it has nothing to send. Its own frames
   * follow each other without a pause, which gives Zephyr's measured rate of one per 60 ms.
   */
  getEventIntervalMs(): number | null {
    if (this.current) {
      return Math.max(MIN_EVENT_INTERVAL_MS, this.current.retransmission.retransmitIntervalMs);
    }
    if (this.ownQueue.length > 0) return 0;
    return this.relayQueue.length > 0 ? MIN_EVENT_INTERVAL_MS : null;
  }

  cacheFrame({ cachedBy }: Frame): void {
    this.cache[this.nextCacheIndex]?.delete(this.index);
    this.cache[this.nextCacheIndex] = cachedBy;
    this.nextCacheIndex = (this.nextCacheIndex + 1) % MESSAGE_CACHE_CAPACITY;
    cachedBy.add(this.index);
  }

  /** Discards the queued frames, as a power cut does. */
  clearQueues(): void {
    this.ownQueue.length = 0;
    this.relayQueue.length = 0;
    this.current = undefined;
  }
}
