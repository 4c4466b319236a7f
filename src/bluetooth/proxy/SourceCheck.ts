import type { SourceClaim } from '../../mesh/transport';
import type { CancelTimer } from '../../runtime/clock';
import type { NetworkState, PduOrigin } from '../network/NetworkState';
import type { StackServices } from '../stackServices';

const STATUS_TIMEOUT_MS = 1_000;

interface CheckedLink {
  /** Every installation sends the same message, so equal nonces give equal PDUs. */
  sendProbe(origin: PduOrigin): void;
  /** Gets the claim that the proxy has answered, if any. */
  onFinished(claim: SourceClaim | undefined): void;
}

/**
 * Asks one proxy whether a source address is free. The proxy drops a probe as a replay if it has
 * received that address with the same or a higher sequence number, and else sends a Filter Status.
 * A dropped probe takes no entry in its replay list.
 */
export class SourceCheck {
  private claim: SourceClaim | undefined;
  private cancelTimeout: CancelTimer | null = null;

  constructor(
    private readonly state: NetworkState,
    private readonly services: StackServices,
    private readonly link: CheckedLink,
  ) {}

  get isRunning(): boolean {
    return this.claim !== undefined;
  }

  start(): void {
    if (!this.isRunning) this.tryClaim(0);
  }

  handleFilterStatus(): void {
    const { claim } = this;
    this.stop();
    this.link.onFinished(claim);
  }

  stop(): void {
    this.cancelTimeout?.();
    this.claim = undefined;
  }

  private tryClaim(index: number): void {
    this.claim = this.state.listSourceClaims()[index];
    if (this.claim === undefined) return this.link.onFinished(undefined);
    const { address } = this.claim;
    this.link.sendProbe(this.state.getClaimOrigin(this.claim));
    this.cancelTimeout = this.services.clock.startTimer(STATUS_TIMEOUT_MS, () => {
      this.services.logger.info('Source address may be in use', { address });
      this.tryClaim(index + 1);
    });
  }
}
