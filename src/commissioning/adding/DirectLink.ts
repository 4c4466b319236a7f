import type { Unsubscribe } from '../../runtime/Emitter';
import type { ZoneContext } from '../zoneContext';

/** Composition data crosses a loaded but working mesh within this time. */
const SLOW_REPLY_MS = 3000;

/**
 * A connection to a node that is being added. Each one delays the next device's provisioning, so it
 * is opened only when the path through the connected proxy is missing or poor.
 */
export class DirectLink {
  private release: Promise<Unsubscribe> | undefined;

  constructor(
    private readonly context: ZoneContext,
    private readonly address: number,
  ) {}

  async open(): Promise<void> {
    this.release ??= this.context.transport.connectToNode(this.address);
    await this.release;
  }

  async openIfSlow(request: Promise<void>): Promise<void> {
    const { clock, logger } = this.context;
    const cancelTimer = clock.startTimer(SLOW_REPLY_MS, () => {
      this.open().catch((error: unknown) =>
        logger.warn('Direct connection failed', { address: this.address, error: String(error) }),
      );
    });
    await request.finally(cancelTimer);
  }

  /** A connection that failed to open has been reported by `open`, and holds nothing. */
  close(): void {
    this.release?.then(
      (release) => release(),
      () => undefined,
    );
  }
}
