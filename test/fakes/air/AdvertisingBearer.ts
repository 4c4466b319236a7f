import type { Clock } from '../../../src/runtime/clock';
import type { SeededRandom } from '../SeededRandom';
import { type Floor, type Position, SENSITIVITY_DBM } from './floor';
import { convertDbToRatio, LinkTable } from './LinkTable';
import { type QueuedFrame, Station } from './Station';
import { StationSet } from './StationSet';

const CHANNEL_COUNT = 3;
const PACKET_DURATION_MS = 0.376;
const PACKET_SPACING_MS = 0.5;
const EVENT_DURATION_MS = (CHANNEL_COUNT - 1) * PACKET_SPACING_MS + PACKET_DURATION_MS;
const MAX_RANDOM_DELAY_MS = 10;
const SCAN_WINDOW_MS = 30;
const SENSITIVITY_MW = convertDbToRatio(SENSITIVITY_DBM);
/** How far a packet must exceed the sum of those that overlap it. */
const CAPTURE_RATIO = convertDbToRatio(10);
/** The clock gets one timer per step, however many events the step has. */
const STEP_MS = 5;

/** One packet on each channel. */
interface AdvertisingEvent {
  senderIndex: number;
  startMs: number;
  queued: QueuedFrame;
  /** The senders of the events that overlap it. They do so on all channels alike. */
  interfererIndexes: number[];
}

/** The three advertising channels of a floor: who sends when, and who receives it. */
export class AdvertisingBearer {
  readonly links: LinkTable;
  readonly scanningStations = new StationSet();
  eventCount = 0;
  /** The number of frames that found a queue full. */
  droppedCount = 0;

  private readonly stations: Station[] = [];
  /** Ordered so that the next to send is the last. */
  private readonly waitingStations: Station[] = [];
  /** Oldest first. */
  private readonly runningEvents: AdvertisingEvent[] = [];
  /** During a step, the time of the event at hand, which lies before the clock's. */
  private stepTimeMs: number | null = null;
  private isStepScheduled = false;

  constructor(
    floor: Floor,
    private readonly clock: Clock,
    private readonly random: SeededRandom,
  ) {
    this.links = new LinkTable(floor, random);
  }

  addStation(position: Position): Station {
    const scanPhaseMs = this.random.getFraction() * CHANNEL_COUNT * SCAN_WINDOW_MS;
    const station = new Station(this.links.addStation(position), scanPhaseMs);
    this.stations.push(station);
    return station;
  }

  send(station: Station, queued: QueuedFrame, origin: 'own' | 'relayed'): void {
    if (!station.enqueue(queued, origin)) this.droppedCount++;
    if (station.nextEventMs === Infinity) this.scheduleEvent(station);
    if (!this.isStepScheduled) this.scheduleStep();
  }

  private scheduleEvent(station: Station): void {
    const intervalMs = station.getEventIntervalMs();
    if (intervalMs === null) return;
    const earliestMs = Math.max(
      this.stepTimeMs ?? this.clock.getMonotonicTimeMs(),
      station.lastEventMs + Math.max(intervalMs, EVENT_DURATION_MS),
    );
    station.nextEventMs = earliestMs + this.random.getFraction() * MAX_RANDOM_DELAY_MS;

    const { waitingStations } = this;
    let low = 0;
    let high = waitingStations.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (waitingStations[middle]!.nextEventMs > station.nextEventMs) low = middle + 1;
      else high = middle;
    }
    waitingStations.splice(low, 0, station);
  }

  private scheduleStep(): void {
    this.isStepScheduled = this.waitingStations.length + this.runningEvents.length > 0;
    if (this.isStepScheduled) this.clock.startTimer(STEP_MS, () => this.runStep());
  }

  /** Starts and ends the events up to the clock's time, in their order. */
  private runStep(): void {
    const { waitingStations, runningEvents } = this;
    const nowMs = this.clock.getMonotonicTimeMs();
    for (;;) {
      const startMs = waitingStations.at(-1)?.nextEventMs ?? Infinity;
      const endMs = (runningEvents[0]?.startMs ?? Infinity) + EVENT_DURATION_MS;
      this.stepTimeMs = Math.min(startMs, endMs);
      if (this.stepTimeMs > nowMs) break;
      if (startMs < endMs) this.startEvent(waitingStations.pop()!);
      else this.endEvent(runningEvents.shift()!);
    }
    this.stepTimeMs = null;
    this.scheduleStep();
  }

  private startEvent(station: Station): void {
    const { index: senderIndex, nextEventMs: startMs } = station;
    station.nextEventMs = Infinity;
    const queued = station.startEvent();
    if (!queued) return;
    const event: AdvertisingEvent = { senderIndex, startMs, queued, interfererIndexes: [] };
    for (const other of this.runningEvents) {
      if (startMs - other.startMs >= PACKET_DURATION_MS) continue;
      other.interfererIndexes.push(senderIndex);
      event.interfererIndexes.push(other.senderIndex);
    }
    this.runningEvents.push(event);
    this.eventCount++;
    station.lastEventMs = startMs;
    this.scheduleEvent(station);
  }

  private endEvent(event: AdvertisingEvent): void {
    const { frame, ttl } = event.queued;
    const neighbours = this.links.getNeighbours(event.senderIndex);
    for (const index of neighbours.filterMembers(this.scanningStations, frame.cachedBy)) {
      const receiver = this.stations[index]!;
      if (!this.isSignalClear(event, index) || !isScanningEvent(receiver, event)) continue;
      receiver.cacheFrame(frame);
      frame.handleReception(index, ttl);
    }
  }

  private isSignalClear(event: AdvertisingEvent, receiverIndex: number): boolean {
    const powerMw = this.links.drawPowerMw(event.senderIndex, receiverIndex);
    if (powerMw < SENSITIVITY_MW) return false;
    let marginMw = powerMw / CAPTURE_RATIO;
    for (const interfererIndex of event.interfererIndexes) {
      marginMw -= this.links.drawPowerMw(interfererIndex, receiverIndex);
      if (marginMw < 0) return false;
    }
    return true;
  }
}

/** True when `receiver` is on the channel of one of the event's packets, and silent, for all of it. */
function isScanningEvent(receiver: Station, { startMs }: AdvertisingEvent): boolean {
  const { scanPhaseMs, lastEventMs } = receiver;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const fromMs = startMs + channel * PACKET_SPACING_MS;
    const toMs = fromMs + PACKET_DURATION_MS;
    const windowIndex = Math.floor((fromMs + scanPhaseMs) / SCAN_WINDOW_MS);
    if (windowIndex % CHANNEL_COUNT !== channel) continue;
    const isInWindow = toMs + scanPhaseMs <= (windowIndex + 1) * SCAN_WINDOW_MS;
    const isSending = lastEventMs < toMs && fromMs < lastEventMs + EVENT_DURATION_MS;
    if (isInWindow && !isSending) return true;
  }
  return false;
}
