import type { CancelTimer, Clock } from '../../runtime/clock';
import type { ProxyAdvertisement } from './ProxyFinder';

/** Proxies advertise once a second, so this compares about half of those in range. */
const SELECTION_WINDOW_MS = 500;
/** A candidate with at least this score is selected without waiting for `SELECTION_WINDOW_MS`. */
const SUFFICIENT_RSSI = -60;
const FAILURE_PENALTY_DB = 20;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8_000;

/** Chooses the proxy with the strongest signal, and backs off from those that have failed. */
export class ProxySelector {
  private readonly failures = new Map<string, { count: number; failedAtMs: number }>();
  private bestCandidate: ProxyAdvertisement | null = null;
  private cancelWindow: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onSelected: (proxy: ProxyAdvertisement) => void,
  ) {}

  addCandidate(proxy: ProxyAdvertisement): void {
    if (this.getScore(proxy) >= SUFFICIENT_RSSI) {
      this.selectProxy(proxy);
      return;
    }
    if (this.bestCandidate === null || this.getScore(proxy) > this.getScore(this.bestCandidate)) {
      this.bestCandidate = proxy;
    }
    this.cancelWindow ??= this.clock.startTimer(SELECTION_WINDOW_MS, () =>
      this.selectProxy(this.bestCandidate ?? proxy),
    );
  }

  clearCandidates(): void {
    this.cancelWindow?.();
    this.cancelWindow = null;
    this.bestCandidate = null;
  }

  isBackingOff(peripheralId: string): boolean {
    const failure = this.failures.get(peripheralId);
    if (failure === undefined) return false;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failure.count - 1));
    return this.clock.getMonotonicTimeMs() - failure.failedAtMs < delayMs;
  }

  recordFailure(peripheralId: string): void {
    const count = this.getFailureCount(peripheralId) + 1;
    this.failures.set(peripheralId, { count, failedAtMs: this.clock.getMonotonicTimeMs() });
  }

  recordSuccess(peripheralId: string): void {
    this.failures.delete(peripheralId);
  }

  private getFailureCount(peripheralId: string): number {
    return this.failures.get(peripheralId)?.count ?? 0;
  }

  private getScore({ peripheralId, rssi }: ProxyAdvertisement): number {
    return rssi - FAILURE_PENALTY_DB * this.getFailureCount(peripheralId);
  }

  private selectProxy(proxy: ProxyAdvertisement): void {
    this.clearCandidates();
    this.onSelected(proxy);
  }
}
