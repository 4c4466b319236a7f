import { getTuning } from '../../domain/network/tuning';
import { isUnicastAddress } from '../../mesh/addresses';
import type { IncomingMessage } from '../../mesh/messages';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { ZoneContext } from '../zoneContext';

const WINDOW_MS = 2000;
/** Above this many repeats a second by all relays together, collisions make sound links look weak. */
const MAX_RELAYED_PER_SECOND = 5000;
/** Outlasts the time for which an overloaded proxy forwards no publications. */
const CROWDED_DURATION_MS = 30_000;
const QUIET_DURATION_MS = 500;

/** Tells from the messages that reach the phone whether a measurement would be disturbed. */
export class TrafficMonitor {
  private readonly unsubscribe: Unsubscribe;
  private windowStartMs = 0;
  private publicationCount = 0;
  private crowdedAtMs = -Infinity;
  private lastReplyAtMs = -Infinity;

  constructor(private readonly context: ZoneContext) {
    this.unsubscribe = context.transport.onMessage((message) => this.countMessage(message));
  }

  /** Whether sensors and switches load the air too much, as on an occupied floor that is not tuned. */
  get isCrowded(): boolean {
    return this.context.clock.getMonotonicTimeMs() - this.crowdedAtMs < CROWDED_DURATION_MS;
  }

  /** Whether the phone's own requests, which every relay repeats, have just been answered. */
  get hasRecentReply(): boolean {
    return this.context.clock.getMonotonicTimeMs() - this.lastReplyAtMs < QUIET_DURATION_MS;
  }

  dispose(): void {
    this.unsubscribe();
  }

  private countMessage(message: IncomingMessage): void {
    const { clock, document } = this.context;
    const timeMs = clock.getMonotonicTimeMs();
    if (isUnicastAddress(message.dst)) {
      this.lastReplyAtMs = timeMs;
      return;
    }
    if (timeMs - this.windowStartMs >= WINDOW_MS) {
      this.windowStartMs = timeMs;
      this.publicationCount = 0;
    }
    const relayCount = document.data.nodes.size - getTuning(document.data).nonRelayAddresses.length;
    const relayedPerSecond = (++this.publicationCount * relayCount * 1000) / WINDOW_MS;
    if (relayedPerSecond > MAX_RELAYED_PER_SECOND) this.crowdedAtMs = timeMs;
  }
}
