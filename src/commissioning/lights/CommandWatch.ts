import type { LightState } from '../../domain/planning/sceneState';
import { listDeviceGroups } from '../../domain/records/selectors';
import type { IncomingMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { DeviceLink, PlannedLink } from '../clients/deviceLink';
import { SLIDER_TRANSITION_MS, SWITCH_TRANSITION_MS } from '../live/lightCommands';
import { isLightCommand, listAddressedGroups } from '../live/overheardCommands';
import { applyCommands, type TimedCommand } from './commandEffects';
import { clearLightRestore, saveLightRestore } from './lightRestore';
import { applyLightState, type KnownLightState, UNKNOWN_LIGHT_STATE } from './lightState';
import { findNextEntryMs, listScheduledCommands } from './scheduledCommands';

/** Covers the error of a light's clock, and the time to restore it. */
const ENTRY_MARGIN_MS = 5000;
/** No operation lasts longer. An entry of a later month would overflow a system timeout. */
const MAX_ENTRY_DELAY_MS = 7 * 24 * 60 * 60_000;

/** Whether the light may run a scheduler entry at any moment. */
export function isEntryImminent(link: DeviceLink): boolean {
  const nowMs = link.context.clock.getTimeMs();
  return findNextEntryMs(link, nowMs - ENTRY_MARGIN_MS) <= nowMs + ENTRY_MARGIN_MS;
}

/** Collects the commands for a light that an operation changes, so that restoring it keeps them. */
export class CommandWatch {
  private readonly startMs: number;
  /** By transaction, since a repeated message replaces the earlier one. */
  private readonly commands = new Map<string | symbol, TimedCommand>();
  private readonly subscriptions: (Unsubscribe | CancelTimer)[];
  private commandCount = 0;

  /** Create it before reading the light. `onCommand` is also called shortly before an entry runs. */
  constructor(
    private readonly link: PlannedLink,
    private readonly onCommand: () => void = () => undefined,
  ) {
    const { clock, transport, operations } = link.context;
    this.startMs = clock.getTimeMs();
    this.subscriptions = [
      transport.keepListening(listCommandAddresses(link)),
      transport.onMessage((message) => {
        if (!isCommandFor(link, message)) return;
        const { src, opcode, tid } = message;
        this.record(message, tid === undefined ? undefined : `${src}:${opcode}:${tid}`);
      }),
      operations.sentCommands.subscribe(({ deviceIds, command }) => {
        if (deviceIds.includes(link.device.id)) this.record(command);
      }),
    ];
    const delayMs = findNextEntryMs(link, this.startMs) - ENTRY_MARGIN_MS - this.startMs;
    if (delayMs <= MAX_ENTRY_DELAY_MS) {
      this.subscriptions.push(clock.startTimer(Math.max(0, delayMs), () => this.countCommand()));
    }
  }

  /** True once the operation must leave the light alone. */
  get hasCommand(): boolean {
    return this.commandCount > 0;
  }

  /** Gives the light, which is in `current`, its `original` state with the commands applied. */
  async restoreLight(current: KnownLightState, original: LightState): Promise<void> {
    const { link } = this;
    let appliedCount;
    do {
      appliedCount = this.countAllCommands();
      const scheduled = listScheduledCommands(link, this.startMs);
      const target = applyCommands(link, original, [...this.commands.values(), ...scheduled]);
      if (appliedCount > 0) saveLightRestore(link, target);
      await applyLightState(link, appliedCount > 0 ? UNKNOWN_LIGHT_STATE : current, target);
    } while (this.countAllCommands() !== appliedCount);
    clearLightRestore(link);
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private countAllCommands(): number {
    return this.commandCount + listScheduledCommands(this.link, this.startMs).length;
  }

  private record(command: TimedCommand['command'], key: string | symbol = Symbol()): void {
    this.commands.set(key, { command, timeMs: this.link.context.clock.getTimeMs() });
    this.countCommand();
  }

  private countCommand(): void {
    this.commandCount += 1;
    this.onCommand();
  }
}

/** Not the sensors' address, whose reports are what overloads a proxy. */
export function listCommandAddresses({ context, device, plan }: PlannedLink): number[] {
  const groups = listDeviceGroups(context.document.data, device);
  const recalls = plan
    .list('subscription')
    .filter(({ modelId }) => modelId === ModelId.sceneServer);
  return [
    ...new Set([
      ...groups.flatMap(({ controlAddress, groupAddress }) => [controlAddress, groupAddress]),
      ...recalls.map(({ address }) => address),
    ]),
  ];
}

export function isCommandFor(
  { context, device, plan }: PlannedLink,
  message: IncomingMessage,
): boolean {
  if (!isLightCommand(message)) return false;
  const { document } = context;
  if (document.findDeviceByAddress(message.dst)?.id === device.id) {
    return document.findDeviceByAddress(message.src) !== undefined || isLiveControl(message);
  }
  if (message.opcode === 'SCENE_RECALL' && !plan.has({ kind: 'scene', ...message.params })) {
    return false;
  }
  return (
    plan.list('subscription').some(({ address }) => address === message.dst) ||
    listAddressedGroups(document.data, message.dst).some(({ id }) => device.groupIds.includes(id))
  );
}

/** Another phone's operations also send by unicast. Only the transition tells its user's commands. */
function isLiveControl({ params }: IncomingMessage): boolean {
  const transitionMs = 'isOn' in params ? SWITCH_TRANSITION_MS : SLIDER_TRANSITION_MS;
  return 'transitionMs' in params && params.transitionMs === transitionMs;
}
