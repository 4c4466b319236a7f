import type { CancelTimer } from '../../runtime/clock';
import { Emitter, type Unsubscribe } from '../../runtime/Emitter';
import type { Advertisement, BleCentral, BleError } from '../BleCentral';
import type { StackServices } from '../stackServices';

/** Android refuses a sixth scan start within 30 s. The extra second is a margin. */
const MAX_STARTS_PER_WINDOW = 5;
const START_WINDOW_MS = 31_000;
/** From the last unsubscribe to the scan's end, so that consecutive operations share one start. */
const STOP_DELAY_MS = 10_000;
const RETRY_DELAY_MS = 3_000;
/** Android downgrades a long scan to opportunistic mode, so it is restarted. */
const MAX_SCAN_DURATION_MS = 4 * 60_000;

/** Shares one radio scan among its listeners, within the system's limit on scan starts. */
export class Scanner {
  private readonly advertisements = new Emitter<Advertisement>();
  private readonly listenerTokens = new Set<symbol>();
  private startTimesMs: number[] = [];
  private isEnabled = false;
  private stopRadioScan: Unsubscribe | null = null;
  private cancelStart: CancelTimer | null = null;
  private cancelStop: CancelTimer | null = null;

  constructor(
    private readonly central: BleCentral,
    private readonly services: StackServices,
  ) {}

  isRunning(): boolean {
    return this.stopRadioScan !== null;
  }

  /** The time until `MAX_STARTS_PER_WINDOW` allows a start; 0 while the scan runs. */
  getStartDelayMs(): number {
    if (this.isRunning()) return 0;
    const nowMs = this.services.clock.getMonotonicTimeMs();
    const recentStartsMs = this.startTimesMs.filter((timeMs) => timeMs > nowMs - START_WINDOW_MS);
    if (recentStartsMs.length < MAX_STARTS_PER_WINDOW) return 0;
    return Math.min(...recentStartsMs) + START_WINDOW_MS - nowMs;
  }

  /** Listeners stay subscribed while the scanner is disabled. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (isEnabled) this.startIfNeeded();
    else this.stopScan();
  }

  subscribe(listener: (advertisement: Advertisement) => void): Unsubscribe {
    const token = Symbol();
    const unsubscribe = this.advertisements.subscribe(listener);
    this.listenerTokens.add(token);
    this.cancelStop?.();
    this.startIfNeeded();
    return () => {
      unsubscribe();
      if (this.listenerTokens.delete(token) && this.listenerTokens.size === 0) {
        this.cancelStop = this.services.clock.startTimer(STOP_DELAY_MS, () => this.stopScan());
      }
    };
  }

  private startIfNeeded(): void {
    if (!this.isEnabled || this.listenerTokens.size === 0 || this.isRunning()) return;
    const delayMs = this.getStartDelayMs();
    if (delayMs > 0) {
      this.scheduleRestart(delayMs);
      return;
    }
    this.startTimesMs = [...this.startTimesMs, this.services.clock.getMonotonicTimeMs()].slice(
      -MAX_STARTS_PER_WINDOW,
    );
    this.scheduleRestart(MAX_SCAN_DURATION_MS);
    let hasFailed = false;
    const stopRadioScan = this.central.startScan({
      onAdvertisement: (advertisement) => this.advertisements.emit(advertisement),
      onError: (error) => {
        hasFailed = true;
        this.handleError(error);
      },
    });
    if (hasFailed) stopRadioScan();
    else this.stopRadioScan = stopRadioScan;
  }

  private handleError(error: BleError): void {
    this.services.logger.warn('Scan failed', { code: error.code, reason: error.message });
    this.stopScan();
    this.scheduleRestart(RETRY_DELAY_MS);
  }

  private scheduleRestart(delayMs: number): void {
    this.cancelStart?.();
    this.cancelStart = this.services.clock.startTimer(delayMs, () => {
      this.stopScan();
      this.startIfNeeded();
    });
  }

  private stopScan(): void {
    const stopRadioScan = this.stopRadioScan;
    this.stopRadioScan = null;
    this.cancelStart?.();
    stopRadioScan?.();
  }
}
