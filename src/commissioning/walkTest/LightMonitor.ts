import { ignoresManualOn } from '../../domain/devices/lightCapabilities';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { IncomingMessage } from '../../mesh/messages';
import type { PlannedLink } from '../clients/deviceLink';
import { isCommandFor } from '../lights/CommandWatch';
import { findNextEntryMs } from '../lights/scheduledCommands';
import { type CommandKind, LightCycle, type LightObservation } from './LightCycle';
import { isSwitchedOnByTest, readIsLit } from './lightStage';
import { LINK_HOLD_S, WALK_TEST_TIMEOUT_S } from './walkTestTimes';

/** Covers the error of a light's clock. Telink takes TAI for UTC, so its entries run 37 s early. */
const ENTRY_MARGIN_MS = 40_000;

/** Follows one light through a walk test. Controllers publish nothing, so the light is read. */
export class LightMonitor {
  readonly isManualOn: boolean;
  /** The link sensors that have been seen to keep the light on. */
  readonly holdingSensorIds = new Set<string>();
  private readonly cycle: LightCycle;
  /** When the test restarted the light's timeout. */
  private readonly startMs: number;
  private readonly subscribedAddresses: Set<number>;
  /** By the phone's date and time, like the light's scheduler entries. */
  private lastReadAt: number;

  constructor(
    readonly link: PlannedLink,
    isLit: boolean,
    private readonly onObservation: (observation: LightObservation) => void,
  ) {
    const { context, device, plan } = link;
    this.isManualOn = !plan.getValue({ kind: 'occupancyMode' }) && !ignoresManualOn(device);
    // With `holdLevels`, a light also goes down as soon as its sensor reports no motion.
    const minLitMs = plan.holdLevels ? 0 : WALK_TEST_TIMEOUT_S * 1000;
    this.cycle = new LightCycle({ isManualOn: this.isManualOn, minLitMs });
    this.subscribedAddresses = new Set(plan.list('subscription').map(({ address }) => address));
    this.lastReadAt = context.clock.getTimeMs();
    this.startMs = this.getNowMs();
    if (isSwitchedOnByTest(link)) {
      this.cycle.recordReading(false, this.getNowMs(), this.getNowMs());
      this.recordCommand('onButton');
    }
    this.cycle.recordReading(isLit, this.getNowMs(), this.getNowMs());
  }

  get observation(): LightObservation {
    return this.cycle.observation;
  }

  get isComplete(): boolean {
    return this.cycle.isComplete;
  }

  /** False while motion holds the light on, which leaves the proxy to the reads of the sensors. */
  get needsReading(): boolean {
    return !this.isComplete && !this.cycle.isHeldOn(this.getNowMs());
  }

  /** Whether the light would be down by now without motion in the last `LINK_HOLD_S`. */
  get isHeldByMotion(): boolean {
    const holdStartMs = this.getNowMs() - LINK_HOLD_S * 1000;
    return this.startMs < holdStartMs && this.cycle.isLitByMotionSince(holdStartMs);
  }

  async read(link: PlannedLink = this.link): Promise<void> {
    const requestMs = this.getNowMs();
    try {
      const isLit = await readIsLit(link, this.observation.isLit === true);
      const hasChanged = isLit !== this.observation.isLit;
      if (hasChanged && this.mayHaveRunEntry()) this.recordCommand('other');
      this.lastReadAt = link.context.clock.getTimeMs();
      this.cycle.recordReading(isLit, requestMs, this.getNowMs());
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout')) throw error;
      this.cycle.recordNoAnswer();
    }
    this.onObservation(this.observation);
  }

  /** Returns whether the light receives reports to `dst`. */
  recordMotionReport(dst: number): boolean {
    if (!this.subscribedAddresses.has(dst)) return false;
    this.cycle.recordMotion(this.getNowMs());
    return true;
  }

  /** Returns whether `message` is a command for the light. */
  recordMessage(message: IncomingMessage): boolean {
    if (!isCommandFor(this.link, message)) return false;
    const source = this.link.context.document.findDeviceByAddress(message.src);
    const isOnButton = source !== undefined && this.isOnCommand(message);
    // A sensor in switch mode sends On for motion.
    if (isOnButton && source.switchMode && !this.isManualOn) return true;
    this.recordCommand(isOnButton ? 'onButton' : 'other');
    return true;
  }

  recordCommand(kind: CommandKind): void {
    this.cycle.recordCommand(kind, this.getNowMs());
  }

  private mayHaveRunEntry(): boolean {
    const nextEntryMs = findNextEntryMs(this.link, this.lastReadAt - ENTRY_MARGIN_MS);
    return nextEntryMs <= this.link.context.clock.getTimeMs() + ENTRY_MARGIN_MS;
  }

  private isOnCommand(message: IncomingMessage): boolean {
    if (message.opcode !== 'SCENE_RECALL') return 'isOn' in message.params && message.params.isOn;
    const { sceneNumber } = message.params;
    return this.link.plan.getValue({ kind: 'scene', sceneNumber })?.mode === 'on';
  }

  private getNowMs(): number {
    return this.link.context.clock.getMonotonicTimeMs();
  }
}
