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
/** A survey sends these between its measurements, so they disturb none. */
const SURVEY_OPCODES: IncomingMessage['opcode'][] = [
  'CONFIG_HEARTBEAT_PUBLICATION_STATUS',
  'CONFIG_HEARTBEAT_SUBSCRIPTION_STATUS',
];

/** Tells from the messages that reach the phone whether a measurement is disturbed. */
export class TrafficMonitor {
  private readonly unsubscribe: Unsubscribe;
  private readonly lastReplyTimesMs = new Map<number, number>();
  private window = { startMs: 0, publicationCount: 0, replyCount: 0 };
  private occupiedUntilMs = -Infinity;
  private crowdedByRepliesAtMs = -Infinity;
  private lastReplyAtMs = -Infinity;

  constructor(private readonly context: ZoneContext) {
    this.unsubscribe = context.transport.onMessage((message) => this.countMessage(message));
  }

  /** Whether the phone's own requests, which every relay repeats, have just been answered. */
  get hasRecentReply(): boolean {
    return this.context.clock.getMonotonicTimeMs() - this.lastReplyAtMs < QUIET_DURATION_MS;
  }

  /** Whether sensors and switches have overloaded the air since that monotonic time. */
  wasOccupiedSince(timeMs: number): boolean {
    return this.occupiedUntilMs > timeMs;
  }

  /** Whether they, or the phone's other requests, have. */
  wasCrowdedSince(timeMs: number): boolean {
    return this.wasOccupiedSince(timeMs) || this.crowdedByRepliesAtMs > timeMs;
  }

  /** `Infinity` for an address that has not answered since the zone was opened. */
  getTimeSinceReplyMs(address: number): number {
    const timeMs = this.lastReplyTimesMs.get(address) ?? -Infinity;
    return this.context.clock.getMonotonicTimeMs() - timeMs;
  }

  dispose(): void {
    this.unsubscribe();
  }

  private countMessage({ src, dst, opcode }: IncomingMessage): void {
    const timeMs = this.context.clock.getMonotonicTimeMs();
    if (timeMs - this.window.startMs >= WINDOW_MS)
      this.window = { startMs: timeMs, publicationCount: 0, replyCount: 0 };
    if (!isUnicastAddress(dst)) {
      if (this.isOverloadedBy(++this.window.publicationCount))
        this.occupiedUntilMs = timeMs + CROWDED_DURATION_MS;
      return;
    }
    this.lastReplyAtMs = timeMs;
    this.lastReplyTimesMs.set(src, timeMs);
    // The request of each reply has crossed the zone too.
    if (!SURVEY_OPCODES.includes(opcode) && this.isOverloadedBy(2 * ++this.window.replyCount))
      this.crowdedByRepliesAtMs = timeMs;
  }

  /** `messageCount` is of one window. */
  private isOverloadedBy(messageCount: number): boolean {
    const { data } = this.context.document;
    const relayCount = data.nodes.size - getTuning(data).nonRelayAddresses.length;
    return (messageCount * relayCount * 1000) / WINDOW_MS > MAX_RELAYED_PER_SECOND;
  }
}
